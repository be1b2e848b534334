import { sql } from 'kysely'

import {
	type GalleryHit,
	recheckEntries,
	searchGalleries
} from '@crime-watch/contract/gallery-search'
import type { Barrier } from '@crime-watch/contract/membership'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { badCursor } from '#access/paging'
import { type Scope, type Standing, standings } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { SEARCHED, SEARCHED_ELSEWHERE } from './activities.ts'
import { isSimilar, nameScorer } from './name-match.ts'
import { logUnnamed } from './news.ts'
import {
	type EntryRow,
	presentEntry,
	shownEntries,
	statusOn
} from './queries.ts'

interface Gallery {
	schemeId: string
	name: string
	barrier: Barrier | null
	/** A line for each entry: its id, status, whether it is the scheme's own, and `searchKey`. */
	names: string | null
}

interface Match {
	id: string
	schemeId: string
	schemeName: string
	score: number
	/** Sorts the best first, and is the cursor, so it holds no name. */
	rank: string
}

const RANK = /^\d{4}\.\d\./
const STATUS_ORDER = 'ape'

function inOne(scope: Scope): Scope {
	return { ...scope, mine: sql<Standing>`(select held.*)`.as('mine') }
}

/** One statement, so that every scheme is either searched or named as not searched. */
async function galleriesOf(db: Db, scope: Scope): Promise<Gallery[]> {
	const names = shownEntries(db, inOne(scope))
		.clearSelect()
		.select(
			sql`string_agg(
				"galleryEntries".id || chr(9) || left(${statusOn(scope.now)}, 1)
					|| case when "sourceId" is null then '+' else '-' end || "searchKey",
				chr(13)
			)`.as('names')
		)
	const { rows } = await sql<Gallery>`
		select held."schemeId", schemes.name, held.barrier,
			case when held.barrier is null then ${names} end as names
		from (select * from ${standings(scope.now)} as standing where "userId" = ${scope.userId} offset 0) as held
		join schemes on schemes.id = held."schemeId"
		where coalesce(held.barrier not in ('removed', 'ended'), true)
		order by schemes.name, schemes.id
	`.execute(db)
	return rows
}

/** The best few after a rank. An entry seen in several schemes comes once, from its own if that is among them. */
function matchesIn(
	galleries: Gallery[],
	search: string,
	after: string,
	count: number
): Match[] {
	const scoreOf = nameScorer(search)
	let matches = new Map<string, Match>()
	let worst: string | undefined

	// A loose search matches thousands, and sorting them all would take longest.
	function keepBest(): Match[] {
		const best = [...matches.values()]
			.sort((a, b) => (a.rank < b.rank ? -1 : 1))
			.slice(0, count)
		matches = new Map(best.map(match => [match.id, match]))
		worst = best.at(-1)?.rank
		return best
	}

	for (const { schemeId, name: schemeName, names } of galleries)
		for (const line of names?.split('\r') ?? []) {
			const tab = line.indexOf('\t')
			const score = scoreOf(line.slice(tab + 3))
			if (score === Infinity) continue
			const id = line.slice(0, tab)
			const status = STATUS_ORDER.indexOf(line.charAt(tab + 1))
			const rank = `${String(score).padStart(4, '0')}.${status}.${id}`
			if (rank <= after || (worst && rank > worst)) continue
			if (line[tab + 2] !== '+' && matches.has(id)) continue
			matches.set(id, { id, schemeId, schemeName, score, rank })
			if (matches.size === 2 * count) keepBest()
		}
	return keepBest()
}

/** Those of these entries that the viewer may see in the scheme named with each. */
async function lookUp(
	db: Db,
	scope: Scope,
	wanted: { id: string; schemeId: string }[]
): Promise<EntryRow[]> {
	const entry = shownEntries(db, inOne(scope))
		.where(sql<boolean>`"galleryEntries".id = held."entryId"`)
		.offset(sql.lit(0))
	const { rows } = await sql<EntryRow>`
		select entry.* from (
			select * from (select * from ${scope.mine} offset 0) as mine
			join unnest(${wanted.map(one => one.schemeId)}::text[], ${wanted.map(one => one.id)}::text[])
				as wanted ("schemeId", "entryId") using ("schemeId")
		) as held, lateral ${entry} as entry
	`.execute(db)
	return rows
}

/** Records which entries were shown, and never what was typed. */
function logSearch(change: Change, hits: GalleryHit[]): void {
	const rowFor = (schemeId: string, shown: GalleryHit[]) => ({
		schemeId,
		targetId: schemeId,
		detail: { entryIds: shown.map(hit => hit.id) }
	})
	for (const [schemeId, shown] of Map.groupBy(hits, hit => hit.schemeId))
		change.log(SEARCHED, rowFor(schemeId, shown))
	for (const [sourceId, shown] of Map.groupBy(hits, hit => hit.source?.id))
		if (sourceId)
			logUnnamed(change, SEARCHED_ELSEWHERE, rowFor(sourceId, shown))
}

export const search: Endpoint[] = [
	writes(searchGalleries, async (change, call) => {
		const { q = '', cursor = '', limit } = call.query
		if (cursor && !RANK.test(cursor)) throw badCursor()
		const galleries = await galleriesOf(change.trx, call.scope)
		const matches = matchesIn(galleries, q, cursor, limit + 1)
		const page = matches.slice(0, limit)
		const entries = await lookUp(change.trx, call.scope, page)
		const items = page.flatMap(({ id, schemeName, score }) =>
			entries
				.filter(entry => entry.id === id)
				.map(entry => ({
					...presentEntry(call, entry),
					schemeName,
					similar: isSimilar(score)
				}))
		)
		logSearch(change, items)
		const unsearched = galleries.flatMap(({ schemeId, name, barrier }) =>
			barrier ? { schemeId, name, barrier } : []
		)
		return {
			items,
			next: matches.length > limit ? (page.at(-1)?.rank ?? null) : null,
			searched: galleries.length - unsearched.length,
			unsearched
		}
	}),

	answers(recheckEntries, async ({ db, scope, body }) => ({
		items: await lookUp(db, scope, body.entries)
	}))
]
