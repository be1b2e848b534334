import { sql } from 'kysely'

import { LONDON, londonDay } from '@crime-watch/contract/london'
import {
	type ActivityFilter,
	MONTHS_SHOWN,
	type MonthCount
} from '@crime-watch/contract/reports'

import type { Standing } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { matching, shownTo } from './queries.ts'

const ZONE = sql.lit(LONDON)

/**
 * Private rows count towards a whole scheme's whole months, and to nothing
 * finer: a total for one person or one day would give the rows away.
 */
export async function monthlyCounts(
	db: Db,
	viewer: Standing,
	filter: ActivityFilter,
	now: string
): Promise<MonthCount[]> {
	const { schemeId } = viewer
	const rows = matching(db, viewer, filter)
	const count = (filter.userId ? shownTo(viewer, rows, filter) : rows)
		.select(({ fn }) => fn.countAll().as('count'))
		.where('at', '>=', sql<string>`(month at time zone ${ZONE})`)
		.where(
			'at',
			'<',
			sql<string>`((month + interval '1 month') at time zone ${ZONE})`
		)
	const last = sql`date_trunc('month', least(${filter.to ?? null}::timestamp, ${londonDay(now)}::timestamp))`
	const first = sql`date_trunc('month', greatest(
		coalesce(${filter.from ?? null}::timestamp, ${last} - make_interval(months => ${sql.lit(MONTHS_SHOWN - 1)})),
		(select min(at) from activity where "schemeId" = ${schemeId}) at time zone ${ZONE}
	))`
	const { rows: months } = await sql<MonthCount>`
		select to_char(month, 'YYYY-MM') as month, ${count} as count
		from generate_series(${last}, ${first}, interval '-1 month') as month
	`.execute(db)
	return months
}
