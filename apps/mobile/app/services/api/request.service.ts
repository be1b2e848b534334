import type { Access } from '@crime-watch/contract/route'

import { currentToken, renewToken } from '@/services/session/tokens.service'
import { createSignal } from '@/utils/signal'

import { ApiError, signedOutError } from './api-error'
import { type HttpRequest, exchange } from './http.service'

export interface ApiRequest extends HttpRequest {
	access: Access
	schemeId: string | null
}

/** The id of a scheme that has just refused the caller. */
export const accessRefused = createSignal<string>()

function tokenWasRefused(error: unknown): boolean {
	return (
		error instanceof ApiError &&
		error.status === 401 &&
		error.code !== 'wrong_password'
	)
}

async function exchangeSignedIn(request: ApiRequest): Promise<unknown> {
	const token = await currentToken()
	if (!token) {
		if (request.access === 'public') return exchange(request)
		throw signedOutError()
	}
	try {
		return await exchange(request, token)
	} catch (error) {
		if (!tokenWasRefused(error)) throw error
		return exchange(request, await renewToken(token))
	}
}

/** Sends a request as the signed-in person, refreshing once on a 401. */
export async function sendRequest(request: ApiRequest): Promise<unknown> {
	try {
		return await exchangeSignedIn(request)
	} catch (error) {
		if (
			request.schemeId &&
			error instanceof ApiError &&
			error.code === 'no_access'
		)
			void accessRefused.send(request.schemeId)
		throw error
	}
}
