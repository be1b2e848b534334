import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react'

import type { Page } from '@crime-watch/contract/paging'

import { type Failure, asApiError } from '@/services/api/api-error'
import { sendRequest } from '@/services/api/request.service'
import type { SavedState } from '@/store/saved/saved.slice'

import { type ReadTarget, spansSchemes } from './read-target'

export const EVERY_READ = 'read'
export const ANY_SCHEME = 'any'

const fetchRead: BaseQueryFn<ReadTarget, unknown, Failure> = async (
	target,
	{ getState, signal }
) => {
	const wipes = (): number =>
		(getState() as { saved: SavedState }).saved.wipes
	try {
		// A reply that set out before a wipe may hold what was wiped.
		for (;;) {
			const before = wipes()
			const data = await sendRequest({ ...target, method: 'GET', signal })
			if (wipes() === before || !spansSchemes(target)) return { data }
		}
	} catch (thrown) {
		const { status, code, message, fields } = asApiError(thrown)
		return { error: { status, code, message, fields } }
	}
}

function tagsOf(target: ReadTarget): { type: string; id: string }[] {
	const id = target.schemeId ?? ANY_SCHEME
	return [
		{ type: EVERY_READ, id: target.key },
		...target.topics.map(topic => ({ type: 'topic', id: topic })),
		...target.topics.map(topic => ({ type: 'topic', id: `${topic} ${id}` }))
	]
}

function pageUrl(url: string, cursor: string | null): string {
	if (cursor === null) return url
	return `${url}${url.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}`
}

/** Two endpoints serve every route of the contract. */
export const api = createApi({
	baseQuery: fetchRead,
	tagTypes: [EVERY_READ, 'topic'] as string[],
	serializeQueryArgs: ({ queryArgs }) => (queryArgs as ReadTarget).key,
	refetchOnMountOrArgChange: true,
	// One slow request must not hold back a tile turning red.
	invalidationBehavior: 'immediately',
	endpoints: build => ({
		read: build.query<unknown, ReadTarget>({
			query: target => target,
			providesTags: (_, __, target) => tagsOf(target)
		}),
		list: build.infiniteQuery<Page<unknown>, ReadTarget, string | null>({
			infiniteQueryOptions: {
				initialPageParam: null,
				// A list that has been wiped has no last page.
				getNextPageParam: (page: Page<unknown> | undefined) =>
					page?.next
			},
			query: ({ queryArg, pageParam }) => ({
				...queryArg,
				url: pageUrl(queryArg.url, pageParam)
			}),
			providesTags: (_, __, target) => tagsOf(target)
		})
	})
})
