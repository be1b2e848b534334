import type { SerializedError } from '@reduxjs/toolkit'
import { useMemo } from 'react'

import {
	ApiError,
	type Failure,
	unexpectedError
} from '@/services/api/api-error'
import { type ReadTarget, isBarred } from '@/store/api/read-target'

import { useStoreValue } from './useStoreValue'

export interface ReadState<Data> {
	/** The server's latest reply, or until that comes the saved copy. */
	data: Data | undefined
	/** There is nothing to show yet, and no error. */
	isLoading: boolean
	/** A request is on its way, so `data` may be about to change. */
	isFetching: boolean
	/** Being offline is no error while there is a saved copy to show. */
	error: ApiError | undefined
}

interface Live<Data> {
	data: Data | null | undefined
	isFetching: boolean
	error?: Failure | SerializedError
}

/** Joins a live query to its saved copy. Screens use `useRead` or `useList`. */
export function useReadState<Data>(
	target: ReadTarget | null,
	live: Live<Data>
): ReadState<Data> {
	const saved = useStoreValue(state =>
		target ? state.saved.replies[target.key]?.data : undefined
	) as Data | undefined
	const barred = useStoreValue(
		state => target !== null && isBarred(target, state.saved.lost)
	)
	const failure = useMemo(
		() =>
			live.error &&
			('status' in live.error
				? new ApiError(live.error)
				: unexpectedError()),
		[live.error]
	)

	const data = barred ? undefined : (live.data ?? saved)
	const error = failure?.offline && data !== undefined ? undefined : failure
	return {
		data,
		error,
		isLoading: target !== null && data === undefined && !error,
		isFetching: live.isFetching
	}
}
