import { sql } from 'kysely'

import {
	type CoveredScheme,
	dismissGap,
	listCoverage
} from '@crime-watch/contract/organisations'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { personAt } from '#access/people'
import { found } from '#access/refusal'
import { matchesSearch } from '#features/directory'
import type { Db } from '#platform/database/tables'

import { GAP_DISMISSED } from './activities.ts'
import { assertAdministers, heldMemberships, isPresent } from './queries.ts'

/** Schemes that it holds or held, that have its premises, or that are listed in a force’s area. No personal membership is read. */
function coverageOf(db: Db, organisationId: string, now: string) {
	const held = heldMemberships(db, organisationId, now).select([
		'schemeId',
		'memberships.userId',
		'memberships.joinedAt',
		'endsAt',
		isPresent(now).as('present')
	])
	return sql<CoveredScheme & { gap: boolean }>`(
		with held as materialized ${held},
		owned as (
			select claim."schemeId", premises.name from "premisesClaims" as claim
			join premises on premises.id = claim."premisesId"
			where claim."organisationId" = ${organisationId} and claim."confirmedAt" is not null
		),
		stranded as (
			select "schemeId", "userId" from "strandedLeavers" join memberships on memberships.id = "membershipId"
			where "organisationId" = ${organisationId}
		),
		wanted as (
			select "schemeId" from held union select "schemeId" from owned union select "schemeId" from stranded
			union select "schemeId" from listings
				join schemes on schemes.id = "schemeId" and "verifiedAt" is not null
				join organisations on "forceId" = "forceArea" and organisations.id = ${organisationId}
		)
		select schemes.id, schemes.name, schemes.town, cover.holders,
			array(select name from owned where "schemeId" = schemes.id order by name) as premises,
			(select ${personAt('stranded.userId', now)} from stranded where "schemeId" = schemes.id limit 1) as "lastCoordinator",
			schemes.id not in (select "schemeId" from wanted) as dismissible,
			cover.people = 0 or schemes.id in (select "schemeId" from stranded) as gap
		from schemes, lateral (
			select count(*) as people, coalesce(json_agg(json_build_object(
				'person', ${personAt('held.userId', now, 'held.schemeId')},
				'endsAt', to_char(held."endsAt" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
			) order by held."joinedAt"), '[]') as holders
			from held where held."schemeId" = schemes.id and present
		) as cover
		where schemes."closedAt" is null and schemes.id in (
			select "schemeId" from wanted union select "schemeId" from vacancies where "organisationId" = ${organisationId}
		)
	)`.as('coverage')
}

export const coverage: Endpoint[] = [
	answers(
		listCoverage,
		async ({ db, now, caller, params: { organisationId }, query }) => {
			await assertAdministers(db, organisationId, caller.userId)
			const schemes = db.selectFrom(coverageOf(db, organisationId, now))
			const shown = schemes
				.selectAll()
				.where(matchesSearch('coverage', query.q ?? ''))
				.$if(!!query.gaps, rows => rows.where('gap', '=', true))
			return {
				...(await paginate(shown, query, { by: ['name', 'id'] })),
				...(await schemes
					.select([
						sql<number>`count(*)`.as('total'),
						sql<number>`count(*) filter (where gap)`.as('gaps')
					])
					.executeTakeFirstOrThrow())
			}
		}
	),

	writes(
		dismissGap,
		async (change, { caller, params: { organisationId, gapId } }) => {
			await assertAdministers(change.trx, organisationId, caller.userId)
			found(
				await change.trx
					.deleteFrom('vacancies')
					.where('organisationId', '=', organisationId)
					.where('schemeId', '=', gapId)
					.returning('schemeId')
					.executeTakeFirst(),
				'scheme'
			)
			change.log(GAP_DISMISSED, {
				schemeId: null,
				targetId: organisationId
			})
		}
	)
]
