import { sql } from 'kysely'

import type { Selection } from '#access/paging'
import { type Scope, holds } from '#access/standing'
import type { Db } from '#platform/database/tables'

export interface WaitingRequest {
	id: string
	schemeId: string
	userId: string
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
			'joinRequests.premises'
		])
		.where('declinedAt', 'is', null)
		.where('emailVerifiedAt', 'is not', null)
		.where('deletionRequestedAt', 'is', null)
		.where(holds('manageMembers'))
}

export const isNewPremises = sql<boolean>`not exists (
	select from premises p where p."schemeId" = "joinRequests"."schemeId" and p."nameKey" = "joinRequests"."premisesKey"
)`

export const isFormerMember = sql<boolean>`exists (
	select from memberships m where m."schemeId" = "joinRequests"."schemeId" and m."userId" = "joinRequests"."userId"
)`
