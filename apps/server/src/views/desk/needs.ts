import { sql } from 'kysely'

import {
	type Need,
	type NeedKind,
	listNeeds,
	needKind
} from '@crime-watch/contract/needs'
import type { Page } from '@crime-watch/contract/paging'

import { type Endpoint, answers } from '#access/http/endpoint'
import { badCursor } from '#access/paging'
import { type Standing, scopeOf } from '#access/standing'
import { preparedRows } from '#platform/database/prepared'

import { type Asking, SOURCES } from './sources.ts'

type Counts = Record<NeedKind, number>

const KINDS = needKind.options

const countEachKind = preparedRows(
	({ userId, now }: { userId: string; now: string }, db) => {
		const scope = { userId, now, mine: sql<Standing>`held`.as('mine') }
		const counts = KINDS.map(
			kind =>
				sql`(select count(*) from ${SOURCES[kind].waiting(db, scope)} as waiting) as ${sql.id(kind)}`
		)
		return sql<Counts>`
			with held as materialized (select * from ${scopeOf(userId, now).mine})
			select ${sql.join(counts)}`
	}
)

/** Fills a page from one kind after another. A cursor is a kind, a dot, and that kind's own cursor. */
async function pageOfNeeds(call: Asking, counts: Counts): Promise<Page<Need>> {
	const { kind: only, cursor, limit } = call.query
	const kinds = only ? [only] : KINDS
	const [from, within] = cursor ? cursor.split('.') : [kinds[0]]
	const start = kinds.findIndex(kind => kind === from)
	if (start < 0) throw badCursor()

	const items: Need[] = []
	for (const kind of kinds.slice(start)) {
		if (counts[kind] === 0) continue
		if (items.length === limit) return { items, next: kind }
		const page = await SOURCES[kind].page(call, {
			cursor: kind === from ? within : undefined,
			limit: limit - items.length
		})
		items.push(...page.items)
		if (page.next) return { items, next: `${kind}.${page.next}` }
	}
	return { items, next: null }
}

export const needs: Endpoint = answers(listNeeds, async call => {
	const [counts] = (await countEachKind(call.db, call.scope)) as [Counts]
	return { ...(await pageOfNeeds(call, counts)), counts }
})
