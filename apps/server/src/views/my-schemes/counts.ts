import { type RawBuilder, sql } from 'kysely'

import { type CountedTile, tileCounts } from '@crime-watch/contract/my-schemes'

import type { Feature } from '#access/feature'
import type { Scope } from '#access/standing'
import { unreadPosts } from '#features/posts'
import type { Db } from '#platform/database/tables'

export type Counts = Record<CountedTile | 'urgent', number>

const KINDS = [...tileCounts.keyof().options, 'urgent'] as const

/** One JSON object, with a tally for each scheme in which anything waits. */
export function talliesBy(
	features: readonly Feature[],
	db: Db,
	scope: Scope
): RawBuilder<unknown> {
	const urgent = unreadPosts(db, scope).where(
		sql<boolean>`notifications.urgent`
	)
	const parts = [
		...features
			.flatMap(feature => feature.counts ?? [])
			.map(count => [count.tile, count.waiting(db, scope)] as const),
		['urgent', urgent] as const
	].map(
		([kind, waiting]) =>
			sql`select ${sql.lit(KINDS.indexOf(kind))} as kind, "schemeId" from ${waiting} as waiting`
	)
	const columns = KINDS.map(
		(_, index) => sql`count(*) filter (where kind = ${sql.lit(index)})`
	)
	return sql`(
		select jsonb_object_agg("schemeId", tally) from (
			select "schemeId", concat_ws(',', ${sql.join(columns)}) as tally
			from (${sql.join(parts, sql` union all `)}) as parts group by 1
		) as tallies
	)`
}

export function readTally(tally: string | null): Counts {
	const numbers = tally?.split(',')
	const counts = {} as Counts
	for (const [index, kind] of KINDS.entries())
		counts[kind] = Number(numbers?.[index] ?? 0)
	return counts
}
