import { type RawBuilder, sql } from 'kysely'

import type {
	AskedRole,
	AskingState,
	JoinRequest
} from '@crime-watch/contract/joining'

import type { Selection } from '#access/paging'
import { badgeOf } from '#access/people'
import { type Scope, holds } from '#access/standing'
import type { Db } from '#platform/database/tables'

export interface WaitingRequest {
	id: string
	schemeId: string
	userId: string
	role: AskedRole
	premises: string
}

/** Unanswered requests in the schemes whose members the viewer manages. */
export function waitingRequests(
	db: Db,
	scope: Scope
): Selection<'joinRequests' | 'users', WaitingRequest> {
	return db
		.selectFrom('joinRequests')
		.innerJoin(scope.mine, 'mine.schemeId', 'joinRequests.schemeId')
		.innerJoin('users', 'users.id', 'joinRequests.userId')
		.select([
			'joinRequests.id',
			'joinRequests.schemeId',
			'joinRequests.userId',
			'joinRequests.role',
			'joinRequests.premises'
		])
		.where('declinedAt', 'is', null)
		.where('emailVerifiedAt', 'is not', null)
		.where('deletionRequestedAt', 'is', null)
		.where(holds('manageMembers'))
		.where(
			sql<boolean>`("joinRequests".role = 'member' or ${holds('runScheme')})`
		)
}

const isNewPremises = sql<boolean>`"joinRequests".role = 'member' and not exists (
	select from premises p where p."schemeId" = "joinRequests"."schemeId" and p."nameKey" = "joinRequests"."premisesKey"
)`

const isFormerMember = sql<boolean>`exists (
	select from memberships m where m."schemeId" = "joinRequests"."schemeId" and m."userId" = "joinRequests"."userId"
)`

/** The same, with all that a manager needs in order to decide. */
export function requestsInFull(
	db: Db,
	scope: Scope
): Selection<'joinRequests' | 'users', WaitingRequest & JoinRequest> {
	return waitingRequests(db, scope).select([
		'users.displayName',
		sql<string>`users.email`.as('email'),
		badgeOf('users', scope.now).as('badge'),
		isNewPremises.as('newPremises'),
		isFormerMember.as('formerMember'),
		'joinRequests.note',
		'joinRequests.createdAt'
	])
}

/** Where a person stands with each row of `schemes`. */
export function askingStateOf(
	userId: string,
	now: string
): RawBuilder<AskingState> {
	return sql`coalesce(
		(select case
			when m.status = 'suspended' or exists (
				select from "heldSuspensions" where "membershipId" = m.id and coalesce(until > ${now}, true)
			) then 'suspended'
			when m.status = 'active' and coalesce(m."endsAt" > ${now}, true) then 'member' end
			from memberships m where m."schemeId" = schemes.id and m."userId" = ${userId}),
		(select case when r."declinedAt" is null then 'waiting' else 'declined' end
			from "joinRequests" r where r."schemeId" = schemes.id and r."userId" = ${userId}),
		'none'
	)`
}
