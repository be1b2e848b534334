import { type RawBuilder, sql } from 'kysely'

import { whyNotInvite } from '@crime-watch/contract/invite-policy'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import { wentToPastAddress } from '#features/identity'
import { preparedRows } from '#platform/database/prepared'

import { forgetAllowance } from './allowance.ts'
import { presentInviter } from './inviter.ts'
import { isUnanswered, isUnsettledRow } from './queries.ts'
import { revokeThese, revokeWhere } from './revoke.ts'

const openInvitesFrom = preparedRows(
	(
		{
			schemeId,
			userId,
			now
		}: Record<'schemeId' | 'userId' | 'now', string>,
		db
	) =>
		db
			.selectFrom('invites')
			.select(['id', 'role', 'permissions', 'premisesId'])
			.where('invitedBy', '=', userId)
			.where('schemeId', '=', schemeId)
			.where(isUnanswered)
			.where('expiresAt', '>', now)
)

const addressedTo = (userId: string): RawBuilder<boolean> =>
	sql`email = (select email from users where id = ${userId})`

/** Most members have no invitation either way, and one look settles both. */
const findInvolvement = preparedRows(
	({ schemeId, userId }: { schemeId: string; userId: string }) => {
		const unsettled = sql`select from invites where "schemeId" = ${schemeId} and ${isUnsettledRow}`
		return sql<{ sent: boolean; received: boolean }>`select
			exists (${unsettled} and "invitedBy" = ${userId}) as sent,
			exists (${unsettled} and ${addressedTo(userId)}) as received`
	}
)

/** Revokes whatever this person has sent and could no longer send. */
async function holdToCeiling(
	change: Change,
	{ schemeId, userId }: { schemeId: string; userId: string }
): Promise<void> {
	const sent = await openInvitesFrom(change.trx, {
		schemeId,
		userId,
		now: change.now
	})
	if (sent.length === 0) return
	const inviter = await presentInviter(change, schemeId, userId)
	await revokeThese(
		change,
		schemeId,
		sent.filter(invite => !inviter || whyNotInvite(inviter, invite)),
		'inviter'
	)
}

export const reactions: Reaction[] = [
	on('membershipChanged', async (change, { before, after }) => {
		const [involved] = await findInvolvement(change.trx, after)
		if (before && involved?.sent) await holdToCeiling(change, after)
		// A spare code must not bring back a role, or a place, that is later taken away.
		if (
			involved?.received &&
			(before?.status !== after.status || before.role !== after.role)
		)
			await revokeWhere(
				change,
				after.schemeId,
				addressedTo(after.userId),
				'membership'
			)
	}),
	on('premisesManagerEnded', holdToCeiling),
	on('premisesChangedHands', (change, { schemeId, premisesId }) =>
		revokeWhere(
			change,
			schemeId,
			sql`"premisesId" = ${premisesId} and role = 'member'`,
			'premises'
		)
	),
	on('emailVerified', (change, { userId }) =>
		change.trx
			.updateTable('invites')
			.set({ delivery: 'held' })
			.where('invitedBy', '=', userId)
			.where('delivery', '=', 'unverified')
			.execute()
	),
	on('userErased', async (change, { userId, email }) => {
		await change.trx
			.deleteFrom('invites')
			.where(eb =>
				eb.or([
					eb.or({ email, usedBy: userId }),
					eb('usedAt', 'is', null).and(
						wentToPastAddress(
							userId,
							'invites.email',
							eb.ref('createdAt')
						)
					)
				])
			)
			.execute()
		await change.trx
			.updateTable('invites')
			.set({ note: null })
			.where('invitedBy', '=', userId)
			.execute()
		await forgetAllowance(change, userId)
	}),
	on('schemeErased', (change, { schemeId }) =>
		forgetAllowance(change, schemeId)
	)
]
