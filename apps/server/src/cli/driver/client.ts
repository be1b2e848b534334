import { readFile } from 'node:fs/promises'
import { type IncomingMessage, request as plainRequest } from 'node:http'
import { request as secureRequest } from 'node:https'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'

import {
	type ErrorReply,
	type Input,
	type Reply,
	type Route,
	urlFor
} from '@crime-watch/contract/route'

export interface Address {
	url: string
	/** The server's own certificate, which is then the only one trusted. */
	certificate?: string
}

export function readCertificate(dataDir: string): Promise<string> {
	return readFile(join(dataDir, 'tls/cert.pem'), 'utf8')
}

/** A file reply comes as its bytes. */
type Answer<R extends Route> = R extends { reply: string } ? Buffer : Reply<R>

export type Call = <R extends Route>(
	route: R,
	...input: object extends Input<R> ? [Input<R>?] : [Input<R>]
) => Promise<Answer<R>>

export class Refusal extends Error {
	readonly status: number
	readonly code: string

	constructor(route: Route, status: number, { error }: ErrorReply) {
		const fields = error.fields ? ` ${JSON.stringify(error.fields)}` : ''
		super(
			`${route.method} ${route.path} gave ${status}: ${error.message}${fields}`
		)
		this.status = status
		this.code = error.code
	}
}

async function encode(
	route: Route,
	body: unknown
): Promise<{ bytes?: Buffer; type?: string | null }> {
	if (body === undefined) return {}
	if (typeof route.body !== 'string') {
		return {
			bytes: Buffer.from(JSON.stringify(body)),
			type: 'application/json'
		}
	}
	const encoded = new Response(body as FormData | Blob | string)
	return {
		bytes: Buffer.from(await encoded.arrayBuffer()),
		type: encoded.headers.get('content-type') ?? 'application/octet-stream'
	}
}

/** Calls the contract's routes on a running server. A refusal throws. */
export function connect(
	{ url, certificate }: Address,
	accessToken?: string
): Call {
	const request = url.startsWith('https:') ? secureRequest : plainRequest

	return async <R extends Route>(route: R, ...[input]: [Input<R>?]) => {
		const { bytes, type } = await encode(route, input?.body)
		const headers = {
			...(type && { 'content-type': type }),
			...(accessToken && { authorization: `Bearer ${accessToken}` })
		}
		const response = await new Promise<IncomingMessage>(
			(resolve, reject) => {
				const options = {
					method: route.method,
					headers,
					ca: certificate
				}
				request(url + urlFor(route, input), options, resolve)
					.on('error', reject)
					.end(bytes)
			}
		)
		const reply = await buffer(response)
		const { statusCode: status = 0 } = response
		if (status >= 400)
			throw new Refusal(route, status, JSON.parse(String(reply)))
		if (typeof route.reply === 'string') return reply
		return route.reply && JSON.parse(String(reply))
	}
}
