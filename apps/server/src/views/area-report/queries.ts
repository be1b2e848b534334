import { type RawBuilder, sql } from 'kysely'

import {
	AREA_LIMITS,
	type AreaChoice,
	type IncidentFigures,
	type Period,
	type PremisesFigures,
	type SchemeFigures,
	monthAfter,
	monthsOf
} from '@crime-watch/contract/area-report'
import type { IncidentCategory } from '@crime-watch/contract/incidents'
import { LONDON, londonDay, londonInstant } from '@crime-watch/contract/london'

import { type Scope, holds, standings } from '#access/standing'
import { visibleEntries } from '#features/gallery'
import { claimedPremises } from '#features/organisations'
import type { Db } from '#platform/database/tables'
import { incidentsMatching } from '#views/desk'

export type Chosen = AreaChoice & Period

/** The incidents of one scheme, or of one premises, in one month or one category. */
export interface Tally {
	schemeId: string
	premisesId: string | null
	/** From 1, among the period's months. */
	month: number | null
	category: IncidentCategory | null
	count: number
}

function startOf(month: string): string {
	return londonInstant(`${month}-01`)
}

export async function tallyIncidents(
	db: Db,
	scope: Scope,
	chosen: Chosen
): Promise<Tally[]> {
	const starts = monthsOf(chosen).map(startOf)
	const incidents = incidentsMatching(db, scope, { ...chosen, ours: false })
		.clearSelect()
		.select([
			'incidents.schemeId',
			'incidents.category',
			sql`${chosen.ours ? sql.ref('incidents.premisesId') : sql`null::text`}`.as(
				'premisesId'
			),
			// Many times quicker than turning each instant into London's time.
			sql`width_bucket(incidents."occurredAt", ${starts}::timestamptz[])`.as(
				'month'
			)
		])
	// The offset keeps this one index look-up for each premises.
	const atOurs = incidents
		.where(
			sql<boolean>`incidents."premisesId" = claimed."premisesId" and mine."schemeId" = claimed."schemeId"`
		)
		.offset(sql.lit(0))
	const found = chosen.ours
		? sql`(select own.* from ${claimedPremises(db, scope)} as claimed, lateral ${atOurs} as own)`
		: incidents
	const { rows } = await sql<Tally>`
		select "schemeId", "premisesId", month, category, count(*) as count
		from ${found} as found
		group by "schemeId", "premisesId", grouping sets (month, category)
	`.execute(db)
	return rows
}

/** What a reader of reports can see a person do. An export is left out, or a report would change its own figures. */
const TAKING_PART = sql`not activity.private and activity."actionType" <> 'report'`

function currentMembers(now: string): RawBuilder<unknown> {
	return sql`${standings(now)} as member where member."schemeId" = mine."schemeId"
		and coalesce(member.barrier not in ('removed', 'ended', 'suspended'), true)`
}

function membersActive(now: string, { from, to }: Period): RawBuilder<number> {
	return sql`(select count((
		select 1 from activity
		where "actorId" = member."userId" and activity."schemeId" = member."schemeId" and ${TAKING_PART}
			and at >= ${londonInstant(from)} and at < ${londonInstant(to, '24:00')}
		order by at desc limit 1
	)) from ${currentMembers(now)})`
}

/**
 * An officer's round of every scheme does not make one lively, so Authorities
 * are left out. Chat counts, but only as the whole month that Reports shows.
 */
function lastActive({ to }: Period): RawBuilder<string | null> {
	const until = sql`activity."schemeId" = mine."schemeId" and at < ${startOf(monthAfter(to, 1))}`
	return sql`greatest(
		(select max(at) from activity where ${until} and "actionType" = 'chat'),
		(select at from activity where ${until} and ${TAKING_PART} and (
			select role <> 'authority' from memberships
			where memberships."schemeId" = activity."schemeId" and "userId" = "actorId"
		) order by at desc limit 1)
	)`
}

export async function describeSchemes(
	db: Db,
	scope: Scope,
	chosen: Chosen
): Promise<Omit<SchemeFigures, keyof IncidentFigures>[]> {
	const { now } = scope
	const bans = visibleEntries(db, scope, { status: 'active' })
		.where('galleryEntries.kind', '=', 'ban')
		.where('galleryEntries.banStart', '<=', londonDay(now))
		.clearSelect()
		.select(({ fn }) => [
			'galleryEntries.schemeId',
			fn.countAll().as('count')
		])
		.groupBy('galleryEntries.schemeId')
	const reads = holds('readReports')
	const quietSince = startOf(monthAfter(chosen.to, -AREA_LIMITS.quietMonths))
	const withOurs = chosen.ours
		? sql`where schemes.id = any(array(select "schemeId" from ${claimedPremises(db, scope)} as claimed))`
		: sql``
	const { rows } = await sql<Omit<SchemeFigures, keyof IncidentFigures>>`
		with bans as materialized ${bans}
		select mine."schemeId", schemes.name, schemes.town,
			coalesce(bans.count, 0) as "activeBans",
			(select count(*) from ${currentMembers(now)}) as members,
			case when ${reads} then ${membersActive(now, chosen)} end as "membersActive",
			to_char(latest.at at time zone ${sql.lit(LONDON)}, 'YYYY-MM') as "lastActiveMonth",
			case when ${reads} then coalesce(latest.at, schemes."createdAt") < ${quietSince} end as quiet
		from ${scope.mine}
		join schemes on schemes.id = mine."schemeId"
		left join bans on bans."schemeId" = mine."schemeId"
		cross join lateral (select case when ${reads} then ${lastActive(chosen)} end as at offset 0) as latest
		${withOurs}
		order by schemes.name, schemes.id
	`.execute(db)
	return rows
}

export function describePremises(
	db: Db,
	scope: Scope
): Promise<Omit<PremisesFigures, keyof IncidentFigures>[]> {
	return claimedPremises(db, scope)
		.innerJoin('premises', 'premises.id', 'premisesClaims.premisesId')
		.innerJoin('schemes', 'schemes.id', 'premisesClaims.schemeId')
		.select(['premises.name', 'schemes.town'])
		.orderBy('premises.name')
		.orderBy('premises.id')
		.execute()
}
