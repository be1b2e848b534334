import type { UnknownAction } from '@reduxjs/toolkit'

import type { Topic } from '@crime-watch/contract/route'

import type { Thunk } from '@/store/store'

import { ANY_SCHEME, EVERY_READ, api } from './api'
import { MY_SCHEMES, type ReadTarget } from './read-target'

/** Refetches these topics in one scheme and across schemes, or everywhere. */
export function refetch(
	topics: readonly Topic[],
	schemeId: string | null
): UnknownAction {
	const ids = topics.flatMap(topic =>
		schemeId ? [`${topic} ${schemeId}`, `${topic} ${ANY_SCHEME}`] : [topic]
	)
	return api.util.invalidateTags(ids.map(id => ({ type: 'topic', id })))
}

/** Spares the reads that have their own way to catch up. */
export function refetchEverything(spared: ReadTarget[]): Thunk {
	return (dispatch, getState) => {
		const stale = Object.keys(getState().api.queries)
			.filter(key => !spared.some(target => target.key === key))
			.map(id => ({ type: EVERY_READ, id }))
		dispatch(api.util.invalidateTags(stale))
	}
}

export function refetchReads(targets: ReadTarget[]): UnknownAction {
	return api.util.invalidateTags(
		targets.map(({ key }) => ({ type: EVERY_READ, id: key }))
	)
}

/** Resolves once a request that began after this call has finished. */
export function refetchMySchemes(): Thunk<Promise<void>> {
	return async (dispatch, getState) => {
		await dispatch(api.util.getRunningQueryThunk('read', MY_SCHEMES))
		if (!getState().session.user) return
		await dispatch(
			api.endpoints.read.initiate(MY_SCHEMES, {
				subscribe: false,
				forceRefetch: true
			})
		)
	}
}
