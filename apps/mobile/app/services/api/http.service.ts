import { AppState } from 'react-native'

import {
	BACKGROUND_HEADER,
	type Route,
	errorReply
} from '@crime-watch/contract/route'

import { createSignal } from '@/utils/signal'

import { ApiError, offlineError, unexpectedError } from './api-error'
import { SERVER_URL } from './server-address.service'

// A file on a poor signal needs far longer than a list does.
const PATIENCE_MS = { json: 20_000, file: 600_000 }

export interface HttpRequest {
	method: Route['method']
	url: string
	body?: unknown
	/** The body is bytes, to be sent as it is. */
	raw?: boolean
	/** A file goes up or comes down. */
	slow?: boolean
	signal?: AbortSignal
}

/** Whether each request got any reply. */
export const serverAnswered = createSignal<boolean>()

function headersFor(
	request: HttpRequest,
	token: string | undefined
): Record<string, string> {
	const headers: Record<string, string> = {}
	if (token) headers.authorization = `Bearer ${token}`
	// iOS runs the whole app for a background check, so any request may be part of one.
	if (AppState.currentState === 'background') headers[BACKGROUND_HEADER] = '1'
	if (request.body !== undefined)
		headers['content-type'] = request.raw
			? 'application/octet-stream'
			: 'application/json'
	return headers
}

async function contentOf(response: Response): Promise<unknown> {
	const type = response.headers.get('content-type') ?? ''
	if (response.status === 204) return undefined
	if (type.startsWith('application/json')) return response.json()
	const bytes = new Uint8Array(await response.arrayBuffer())
	// Excel needs a CSV file's byte-order mark, which `text()` would drop.
	return type.startsWith('text/')
		? new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes)
		: bytes
}

/** One exchange with the server. Throws an `ApiError` unless it succeeds. */
export async function exchange(
	request: HttpRequest,
	token?: string
): Promise<unknown> {
	const controller = new AbortController()
	const giveUp = (): void => controller.abort()
	const timer = setTimeout(
		giveUp,
		PATIENCE_MS[request.slow ? 'file' : 'json']
	)
	if (request.signal?.aborted) giveUp()
	request.signal?.addEventListener('abort', giveUp)

	let response: Response
	let content: unknown
	try {
		response = await fetch(SERVER_URL + request.url, {
			method: request.method,
			headers: headersFor(request, token),
			body: request.raw
				? (request.body as RequestInit['body'])
				: JSON.stringify(request.body),
			signal: controller.signal
		})
		content = await contentOf(response)
	} catch {
		if (!request.signal?.aborted) void serverAnswered.send(false)
		throw offlineError()
	} finally {
		clearTimeout(timer)
		request.signal?.removeEventListener('abort', giveUp)
	}

	void serverAnswered.send(true)
	if (response.ok) return content
	const refusal = errorReply.safeParse(content)
	throw refusal.success
		? new ApiError({ status: response.status, ...refusal.data.error })
		: unexpectedError(response.status)
}
