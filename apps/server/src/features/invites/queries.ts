import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import type {
	InviteChoice,
	InviteNarrowing
} from '@crime-watch/contract/invite-follow-up'
import type { InviteState } from '@crime-watch/contract/invites'
import { may } from '@crime-watch/contract/policy'

import type { Selection } from '#access/paging'
import { type Scope, holds } from '#access/standing'
import type { Config } from '#platform/config'
import type { Db, Tables } from '#platform/database/tables'

import type { Inviter } from './inviter.ts'
import type { StoredInvite } from './tables.ts'

/** What an invitation's state depends on, besides its row. */
export interface Setting {
	config: Config
	now: string
}

export interface DescribedInvite extends StoredInvite {
	state: InviteState
	inviterName: string
	premises: string | null
}

type Described = SelectQueryBuilder<Tables, 'invites', DescribedInvite>

export const isUnanswered = sql<boolean>`(invites."usedAt" is null and invites."declinedAt" is null and invites."revokedAt" is null)`

export const isStranded = sql<boolean>`invites."revokedFor" = 'inviter'`

/** Whether it can still be resent or revoked. */
export const isUnsettledRow = sql<boolean>`(${isUnanswered} or ${isStranded})`

/** Whether its code works. */
export function isOpen(now: string): RawBuilder<boolean> {
	return sql`(${isUnanswered} and invites."expiresAt" > ${now})`
}

export function stateOf({ config, now }: Setting): RawBuilder<InviteState> {
	return stateAt(now, Boolean(config.smtpUrl))
}

function stateAt(now: string, mails: boolean): RawBuilder<InviteState> {
	return sql`case
		when invites."usedAt" is not null then 'joined'
		when invites."declinedAt" is not null then 'declined'
		when invites."revokedAt" is not null then 'revoked'
		when invites."expiresAt" <= ${now} then 'expired'
		when invites.delivery = 'sent' then 'sent'
		when invites.delivery = 'failed' then 'undelivered'
		when invites.delivery in ('queued', 'held') and ${mails} then 'waiting'
		else 'not_emailed'
	end`
}

const inviterName = sql<string>`(select "displayName" from users where users.id = invites."invitedBy")`

export const premisesName = sql<
	string | null
>`(select name from premises where premises.id = invites."premisesId")`

/** The columns of a `DescribedInvite`, for a `returning` clause. */
export function describedColumns(
	now: string,
	mails: boolean
): RawBuilder<unknown> {
	return sql`invites.*, ${stateAt(now, mails)} as state, ${inviterName} as "inviterName", ${premisesName} as premises`
}

/** A manager of members looks after them all; a premises manager, those to that premises' staff. */
export function lookedAfterBy(inviter: Inviter): RawBuilder<boolean> {
	const inScheme = sql<boolean>`invites."schemeId" = ${inviter.schemeId}`
	return may(inviter, 'manageMembers')
		? inScheme
		: sql`${inScheme} and invites.role = 'member' and invites."premisesId" = any(${inviter.managed.map(({ id }) => id)})`
}

export function visibleInvites(
	db: Db,
	setting: Setting,
	inviter: Inviter,
	{ q, state }: InviteNarrowing = {}
): Described {
	let query = db
		.selectFrom('invites')
		.selectAll()
		.select([
			stateOf(setting).as('state'),
			inviterName.as('inviterName'),
			premisesName.as('premises')
		])
		.where(lookedAfterBy(inviter))
	if (state === 'open') query = query.where(isOpen(setting.now))
	else if (state === 'stranded') query = query.where(isStranded)
	else if (state) query = query.where(stateOf(setting), '=', state)
	if (q)
		query = query.where(sql<boolean>`(
			strpos(invites."nameKey", ${fold(q)}) > 0 or strpos(invites.email, ${q.toLowerCase()}) > 0
			or invites."premisesId" in (
				select id from premises where "schemeId" = ${inviter.schemeId} and strpos("nameKey", ${fold(q)}) > 0
			))`)
	return query
}

export function chosenInvites(
	db: Db,
	setting: Setting,
	inviter: Inviter,
	choice: InviteChoice
): Described {
	return 'ids' in choice
		? visibleInvites(db, setting, inviter).where(
				sql<boolean>`invites.id = any(${choice.ids})`
			)
		: visibleInvites(db, setting, inviter, choice.matching)
}

export type PendingInvite = Pick<
	StoredInvite,
	| 'id'
	| 'schemeId'
	| 'name'
	| 'nameKey'
	| 'role'
	| 'permissions'
	| 'presetId'
	| 'premisesId'
	| 'endsAt'
	| 'invitedBy'
	| 'createdAt'
> & { email: string | null }

/** People invited but not yet joined. The address is null unless the viewer manages members. */
export function pendingInvites(
	db: Db,
	scope: Scope
): Selection<'invites', PendingInvite> {
	return db
		.selectFrom('invites')
		.innerJoin(scope.mine, 'mine.schemeId', 'invites.schemeId')
		.select([
			'invites.id',
			'invites.schemeId',
			'invites.name',
			'invites.nameKey',
			'invites.role',
			'invites.permissions',
			'invites.presetId',
			'invites.premisesId',
			'invites.endsAt',
			'invites.invitedBy',
			'invites.createdAt',
			sql<
				string | null
			>`case when ${holds('manageMembers')} then invites.email end`.as(
				'email'
			)
		])
		.where(isOpen(scope.now))
}

/** Invitations that wait for a Coordinator to reissue or drop them. */
export function awaitingReissue(
	db: Db,
	scope: Scope
): Selection<'invites', { schemeId: string }> {
	return db
		.selectFrom('invites')
		.innerJoin(scope.mine, 'mine.schemeId', 'invites.schemeId')
		.select('invites.schemeId')
		.where(isStranded)
		.where(holds('runScheme'))
}
