import { type RawBuilder, sql } from 'kysely'

import type { Feature } from '#access/feature'
import type { Scope } from '#access/standing'
import type { Db } from '#platform/database/tables'

/** A row for each scheme in which anything waits, with `counts` by tile. */
export function countsBy(
	features: readonly Feature[],
	db: Db,
	scope: Scope
): RawBuilder<unknown> {
	const tiles = features
		.flatMap(feature => feature.counts ?? [])
		.map(
			count =>
				sql`select ${sql.lit(count.tile)} as tile, "schemeId" from ${count.waiting(db, scope)} as waiting`
		)
	const urgent = sql`
		select 'urgent', n."schemeId" from notifications n join ${scope.mine} using ("schemeId")
		where n."userId" = ${scope.userId} and n.type = 'post' and n."readAt" is null
			and n.urgent and n."createdAt" >= mine."joinedAt"`
	return sql`(
		select "schemeId", json_object_agg(tile, count) as counts from (
			select "schemeId", tile, count(*)
			from (${sql.join([...tiles, urgent], sql` union all `)}) as parts group by 1, 2
		) as tallies group by 1
	)`
}
