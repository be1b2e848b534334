import { type AliasedRawBuilder, type Expression, sql } from 'kysely'

import type { Change } from '#access/change'
import { type Scope, holds, standings } from '#access/standing'
import type { MembershipRow, UserRow } from '#access/tables'
import type { Db } from '#platform/database/tables'

interface Asked {
	membershipId: string
	schemeId: string
	userId: string
	requestedAt: string | null
	confirmedAt: string | null
}

/** The memberships whose schemes have a say in a deletion. A closed scheme has none. */
export function asked(now: string): AliasedRawBuilder<Asked, 'asked'> {
	return sql<Asked>`(
		select "membershipId", "schemeId", "userId", "confirmedAt",
			users."deletionRequestedAt" as "requestedAt"
		from ${standings(now)} as standing
		join users on users.id = standing."userId"
		join schemes on schemes.id = standing."schemeId" and schemes."closedAt" is null
		left join "deletionConfirmations" using ("membershipId")
		where coalesce(barrier not in ('removed', 'ended'), true)
	)`.as('asked')
}

export interface Waiting extends Omit<Asked, 'requestedAt' | 'confirmedAt'> {
	requestedAt: string
}

/** The requests that the viewer can confirm, which never include their own. */
export function awaitingViewer(db: Db, scope: Scope): Expression<Waiting> {
	return db
		.selectFrom(asked(scope.now))
		.innerJoin(scope.mine, 'mine.schemeId', 'asked.schemeId')
		.select(eb => [
			'asked.membershipId',
			'asked.schemeId',
			'asked.userId',
			eb.ref('requestedAt').$notNull().as('requestedAt')
		])
		.where(holds('runScheme'))
		.where('requestedAt', 'is not', null)
		.where('confirmedAt', 'is', null)
		.where('asked.userId', '<>', scope.userId)
}

/** Asking, cancelling, confirming and erasing take turns on the person's row. */
export function lockUser({ trx }: Change, userId: string): Promise<UserRow> {
	return trx
		.selectFrom('users')
		.selectAll()
		.where('id', '=', userId)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow()
}

/** The person's present memberships, read once their schemes are locked. */
export async function lockMemberships(
	change: Change,
	userId: string
): Promise<MembershipRow[]> {
	const held = change.trx
		.selectFrom('memberships')
		.selectAll()
		.where('userId', '=', userId)
		.where('status', '<>', 'removed')
	await change.lock((await held.execute()).map(row => row.schemeId))
	return await held.execute()
}

export async function forgetConfirmations(
	{ trx }: Change,
	userId: string
): Promise<void> {
	await trx
		.deleteFrom('deletionConfirmations')
		.using('memberships')
		.whereRef('memberships.id', '=', 'membershipId')
		.where('memberships.userId', '=', userId)
		.execute()
}
