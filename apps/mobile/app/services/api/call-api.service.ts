import {
	type Input,
	type Reply,
	type Route,
	type UrlParts,
	urlFor
} from '@crime-watch/contract/route'

import { refetch, refetchMySchemes } from '@/store/api/refetch.actions'
import { store } from '@/store/store'

import { sendRequest } from './request.service'

/** JSON as the contract types it, text for a `text/…` file, or else bytes. */
export type Result<R extends Route> = R extends { reply: `text/${string}` }
	? string
	: R extends { reply: string }
		? Uint8Array
		: Reply<R>

/** The input, which may be left out when the route needs none. */
export type InputArgs<R extends Route, Rest extends unknown[] = []> =
	Record<string, never> extends Input<R>
		? [input?: Input<R>, ...Rest]
		: [input: Input<R>, ...Rest]

export interface CallOptions {
	signal?: AbortSignal
}

/** Calls any route. A write refetches the reads that share its topics. */
export async function callApi<R extends Route>(
	target: R,
	...[input, options]: InputArgs<R, [options?: CallOptions]>
): Promise<Result<R>> {
	const parts = (input ?? {}) as UrlParts & { body?: unknown }
	const schemeId = parts.params?.schemeId ?? null
	const raw = typeof target.body === 'string'
	const reply = await sendRequest({
		...options,
		method: target.method,
		url: urlFor(target, parts),
		access: target.access,
		schemeId,
		body: parts.body,
		raw,
		slow: raw || typeof target.reply === 'string'
	})

	if (target.method !== 'GET' && !isPreview(target.logs)) {
		store.dispatch(refetch(target.topics, schemeId))
		// The caller may go straight to a scheme that it has just joined.
		if (target.topics.includes('schemes'))
			await store.dispatch(refetchMySchemes())
	}
	return reply as Result<R>
}

function isPreview(logs: Route['logs']): boolean {
	return typeof logs === 'object' && logs.exempt === 'preview'
}
