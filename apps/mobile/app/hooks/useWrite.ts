import { useCallback, useState } from 'react'

import type { Route } from '@crime-watch/contract/route'

import {
	type CallOptions,
	type InputArgs,
	type Result,
	callApi
} from '@/services/api/call-api.service'

export type Run<R extends Route> = (
	...input: InputArgs<R, [options?: CallOptions]>
) => Promise<Result<R>>

/** Calls a route on demand. `run` gives the reply, or throws an `ApiError`. */
export function useWrite<R extends Route>(
	target: R
): [run: Run<R>, state: { busy: boolean }] {
	const [running, setRunning] = useState(0)
	const run = useCallback<Run<R>>(
		async (...input) => {
			setRunning(count => count + 1)
			try {
				return await callApi(target, ...input)
			} finally {
				setRunning(count => count - 1)
			}
		},
		[target]
	)
	return [run, { busy: running > 0 }]
}
