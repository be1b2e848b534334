import { skipToken } from '@reduxjs/toolkit/query/react'

import type { Input, Reply, Route, UrlParts } from '@crime-watch/contract/route'

import { api } from '@/store/api/api'
import { readTarget } from '@/store/api/read-target'

import { type ReadState, useReadState } from './useReadState'

/** Passed in place of the input, to read nothing for now. */
export const skip: typeof skipToken = skipToken

export type ReadArgs<R extends Route> =
	Record<string, never> extends Input<R>
		? [input?: Input<R> | typeof skip]
		: [input: Input<R> | typeof skip]

export interface Read<Data> extends ReadState<Data> {
	refresh: () => Promise<void>
}

/** Reads a route, and keeps it current as its topics change. */
export function useRead<R extends Route & { method: 'GET' }>(
	source: R,
	...[input]: ReadArgs<R>
): Read<Reply<R>> {
	const target =
		input === skip ? null : readTarget('read', source, input as UrlParts)
	const query = api.endpoints.read.useQuery(target ?? skip)
	const state = useReadState(target, {
		data: query.currentData as Reply<R> | null | undefined,
		isFetching: query.isFetching,
		error: query.error
	})
	return {
		...state,
		async refresh() {
			if (target) await query.refetch()
		}
	}
}
