import { listMySchemes } from '@crime-watch/contract/my-schemes'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'
import { badCursor } from '#access/paging'

import { schemesOf } from './query.ts'

const listMySchemesEndpoint = answers(
	listMySchemes,
	async ({ server, scope, query: { cursor, limit } }) => {
		const all = await schemesOf(server, scope)
		const start = all.findIndex(({ scheme }) => scheme.id === cursor) + 1
		if (cursor && start === 0) throw badCursor()
		const end = start + (limit ?? all.length)
		const items = all.slice(start, end)
		const last = end < all.length ? items.at(-1) : undefined
		return { items, next: last?.scheme.id ?? null }
	}
)

export const feature: Feature = { endpoints: [listMySchemesEndpoint] }
