import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import type { Handover, HandoverRequest } from '@crime-watch/contract/handovers'

import type { Caller } from '#access/caller'
import type { Selection } from '#access/paging'
import { personAt } from '#access/people'
import { type Scope, holds } from '#access/standing'
import { officerAt } from '#features/badges'
import {
	organisationAt,
	organisationsOf,
	schemeAt
} from '#features/organisations'
import type { Db, Tables } from '#platform/database/tables'

import { premisesPassed } from './premises.ts'
import type { Part } from './tables.ts'

export const UNANSWERED = ['offered', 'waiting'] as const

export type Parts = SelectQueryBuilder<
	Tables,
	'handoverParts' | 'handovers',
	Part
>

export function parts(db: Db): Parts {
	return db
		.selectFrom('handoverParts')
		.innerJoin('handovers', 'handovers.id', 'handoverId')
		.selectAll('handoverParts')
		.select([
			'kind',
			'leaverId',
			'namedBy',
			'successorEmail',
			'successorId',
			'handovers.endsAt'
		])
		.orderBy('handoverParts.schemeId')
}

/** Whether the scheme has ever suspended or removed the successor. Leaving, or a handover's own date, is not that. */
export const SHUT_OUT_BEFORE = sql<boolean>`exists (
	select from activity as done
	where done."subjectId" = handovers."successorId" and done."schemeId" = "handoverParts"."schemeId"
		and done.detail -> 'after' ->> 'status' in ('suspended', 'removed')
		and done.action not in ('member.left', 'member.left_organisation', 'scheme.stepped_down')
		and done.action not like 'handover.%'
		and not (done.action = 'member.expired' and coalesce((
			select dated.action like 'handover.%' from activity as dated
			where dated."subjectId" = done."subjectId" and dated."schemeId" = done."schemeId"
				and dated.id < done.id and dated.detail -> 'after' ->> 'endsAt' is not null
			order by dated.id desc limit 1
		), false))
)`

/** Whether the successor belongs to the organisation that holds the membership. */
export const IS_COLLEAGUE = sql<boolean>`exists (
	select from "organisationPeople" as post
	where post."organisationId" = "handoverParts"."organisationId" and post."userId" = handovers."successorId"
)`

/** Whether the leaver or the successor is a stand-in there, or this would be the leaver’s second at once. */
export const ALREADY_LENT = sql<boolean>`exists (
	select from "handoverParts" as lent join handovers as cover on cover.id = lent."handoverId"
	where lent."schemeId" = "handoverParts"."schemeId" and lent.loan is not null
		and (cover."successorId" in (handovers."leaverId", handovers."successorId")
			or (handovers.kind = 'cover' and cover."leaverId" = handovers."leaverId"))
)`

/** The parts that the caller can call off: their own, and those held for an organisation that they administer. */
export function controlledBy(userId: string): RawBuilder<boolean> {
	return sql`(handovers."leaverId" = ${userId}
		or coalesce("handoverParts"."organisationId" in ${organisationsOf(userId, 'administered')}, false))`
}

export function offeredTo(caller: Caller): RawBuilder<boolean> {
	return sql`(handovers."successorId" is null and handovers."successorEmail" = ${caller.emailVerified ? caller.email : ''})`
}

/** The parts that calling off would change. */
export function stillOpen(now: string): RawBuilder<boolean> {
	return sql`("handoverParts".state in ('offered', 'waiting') or "handoverParts".loan is not null
		or (handovers.kind = 'handover' and "handoverParts".state in ('refused', 'declined') and handovers."endsAt" > ${now}))`
}

export function visibleHandovers(
	db: Db,
	caller: Caller,
	now: string
): Selection<'handovers', Handover> {
	const { userId } = caller
	const named = sql`(handovers."successorId" = ${userId} or ${offeredTo(caller)})`
	const itsParts = sql`from "handoverParts" where "handoverId" = handovers.id`
	return db
		.selectFrom('handovers')
		.select([
			'handovers.id',
			'kind',
			'successorEmail',
			'endsAt',
			personAt('handovers.leaverId', now).as('leaver'),
			personAt('handovers.namedBy', now).as('namedBy'),
			personAt('handovers.successorId', now).as('successor'),
			sql<Handover['schemes']>`(
				select json_agg(json_build_object(
					'id', "handoverParts".id, 'scheme', ${schemeAt('schemes.id')}, 'role', leaving.role, 'state', state,
					'leaverStays', kind = 'handover' and state in ('offered', 'refused', 'waiting', 'declined')
						and leaving.role = 'coordinator' and leaving.status = 'active' and leaving."endsAt" is null
				) order by schemes.name)
				from "handoverParts"
				join schemes on schemes.id = "handoverParts"."schemeId"
				join memberships as leaving on leaving.id = "membershipId"
				where "handoverId" = handovers.id and (${named} or ${controlledBy(userId)})
			)`.as('schemes'),
			sql<boolean>`${offeredTo(caller)} and exists (select ${itsParts} and state = 'offered')`.as(
				'mayAnswer'
			),
			sql<boolean>`exists (select ${itsParts} and ${controlledBy(userId)} and ${stillOpen(now)})`.as(
				'mayCancel'
			)
		])
		.where(
			sql<boolean>`handovers.id in (
				select id from handovers where "leaverId" = ${userId} or ${named}
				union select "handoverId" from "handoverParts" where "organisationId" in ${organisationsOf(userId, 'administered')}
			) and exists (select ${itsParts})`
		)
}

function awaiting(db: Db, scope: Scope) {
	return db
		.selectFrom('handoverParts')
		.innerJoin(scope.mine, 'mine.schemeId', 'handoverParts.schemeId')
		.where('handoverParts.state', '=', sql.lit('waiting' as const))
		.where(holds('runScheme'))
}

/** Handover requests that wait on the viewer as a Coordinator. */
export function waitingHandovers(
	db: Db,
	scope: Scope
): Selection<
	'handoverParts',
	{ id: string; schemeId: string; createdAt: string }
> {
	return awaiting(db, scope).select([
		'handoverParts.id',
		'handoverParts.schemeId',
		sql<string>`(select "createdAt" from handovers where handovers.id = "handoverId")`.as(
			'createdAt'
		)
	])
}

/** The same, with all that a Coordinator needs in order to decide. */
export function handoverRequests(
	db: Db,
	scope: Scope
): Selection<'handoverParts' | 'handovers', HandoverRequest> {
	const { now } = scope
	return awaiting(db, scope)
		.innerJoin('handovers', 'handovers.id', 'handoverId')
		.innerJoin(
			'memberships as leaving',
			'leaving.id',
			'handoverParts.membershipId'
		)
		.select([
			'handoverParts.id',
			'kind',
			'successorEmail',
			'handovers.endsAt',
			'leaving.role',
			'leaving.permissions',
			schemeAt('handoverParts.schemeId').as('scheme'),
			personAt('handovers.leaverId', now).as('leaver'),
			personAt('handovers.namedBy', now).as('namedBy'),
			personAt('handovers.successorId', now).as('successor'),
			officerAt('handovers.successorId', now).as('officer'),
			sql<HandoverRequest['organisation']>`case when ${IS_COLLEAGUE}
				then ${organisationAt('handoverParts.organisationId', now)} end`.as(
				'organisation'
			),
			premisesPassed(now).as('premises'),
			SHUT_OUT_BEFORE.as('shutOutBefore')
		])
}
