import { useMemo, useState } from 'react'

import type { Page } from '@crime-watch/contract/paging'
import {
	type Reply,
	type Route,
	type UrlParts,
	urlFor
} from '@crime-watch/contract/route'

import { api } from '@/store/api/api'
import { readTarget } from '@/store/api/read-target'
import { store } from '@/store/store'

import { type Read, type ReadArgs, skip } from './useRead'
import { useReadState } from './useReadState'

export interface List<Item, First = unknown> extends Omit<
	Read<unknown>,
	'data'
> {
	items: Item[]
	/** The first page, for the fields that it has beside its items. */
	page: First | undefined
	/** False while the rows are still those of the last search. */
	isCurrent: boolean
	hasMore: boolean
	isLoadingMore: boolean
	loadMore: () => void
}

export type ItemOf<R extends Route> =
	Reply<R> extends { items: (infer Item)[] } ? Item : never

type Pages = Page<unknown>[]

/** Keeps the last rows on screen while only the search changes. */
function useLastPages(
	listKey: string,
	pages: Pages | undefined,
	waiting: boolean
): Pages | undefined {
	const [last, setLast] = useState({ listKey, pages })
	if (waiting && last.listKey === listKey) return last.pages
	if (last.pages !== pages || last.listKey !== listKey)
		setLast({ listKey, pages })
	return pages
}

/** Reads a paged route, and keeps the pages loaded so far current. */
export function useList<R extends Route & { method: 'GET' }>(
	source: R,
	...[input]: ReadArgs<R>
): List<ItemOf<R>, Reply<R>> {
	const parts = input === skip ? null : ((input ?? {}) as UrlParts)
	const target = parts && readTarget('list', source, parts)
	const query = api.endpoints.list.useInfiniteQuery(target ?? skip)
	const livePages = query.currentData?.pages
	const { data, ...state } = useReadState<Pages>(target, {
		data: livePages?.length ? livePages : undefined,
		isFetching: query.isFetching,
		error: query.error
	})
	const pages = useLastPages(
		urlFor(source, { ...parts, query: { ...parts?.query, q: undefined } }),
		data,
		// A wiped list has live pages, but none in it.
		state.isLoading && livePages === undefined
	)
	const items = useMemo(
		() => pages?.flatMap(page => page.items) ?? [],
		[pages]
	)
	const hasMore = Boolean(data && livePages?.at(-1)?.next)

	return {
		...state,
		isLoading: state.isLoading && pages === undefined,
		items: items as ItemOf<R>[],
		page: pages?.[0] as Reply<R> | undefined,
		isCurrent: pages === data,
		hasMore,
		isLoadingMore: query.isFetchingNextPage,
		loadMore() {
			if (!target || !hasMore || query.isFetchingNextPage) return
			// Asked for during a refetch, the next page would be dropped.
			const running = store.dispatch(
				api.util.getRunningQueryThunk('list', target)
			)
			void Promise.resolve(running).then(() => query.fetchNextPage())
		},
		async refresh() {
			if (target) await query.refetch()
		}
	}
}
