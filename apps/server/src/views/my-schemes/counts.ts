import { sql } from 'kysely'

import type { CountedTile, TileCounts } from '@crime-watch/contract/my-schemes'

import type { Server } from '#access/feature'
import type { Scope, Standing } from '#access/standing'

const NOTHING: TileCounts = {
	noticeboard: 0,
	chat: 0,
	gallery: 0,
	meetings: 0,
	votes: 0,
	members: 0
}

/** What waits on each tile, for any number of schemes, in one query. */
export async function countWaiting(
	{ db, features }: Server,
	scope: Scope
): Promise<(schemeId: string) => TileCounts> {
	const shared: Scope = { ...scope, mine: sql<Standing>`held`.as('mine') }
	const parts = features
		.flatMap(feature => feature.counts ?? [])
		.map(
			count =>
				sql`select ${sql.lit(count.tile)} as tile, "schemeId" from ${count.waiting(db, shared)} as waiting`
		)
	const { rows } = await sql<{
		tile: CountedTile
		schemeId: string
		count: number
	}>`
		with held as materialized (select * from ${scope.mine})
		select tile, "schemeId", count(*) from (${sql.join(parts, sql` union all `)}) as parts group by 1, 2
	`.execute(db)

	const counts = new Map<string, TileCounts>()
	for (const { schemeId, tile, count } of rows)
		counts.set(schemeId, {
			...(counts.get(schemeId) ?? NOTHING),
			[tile]: count
		})
	return schemeId => counts.get(schemeId) ?? NOTHING
}
