import { once } from 'node:events'
import { vi } from 'vitest'
import { WebSocket } from 'ws'

import { SOCKET_PATH, type ServerFrame } from '@crime-watch/contract/socket'

import type { SignIn, TestServer } from './server.ts'

/** The server's address on loopback. It starts listening on first use. */
async function addressOf(t: TestServer): Promise<string> {
	if (!t.app.http.server.listening)
		await t.app.http.listen({ host: '127.0.0.1', port: 0 })
	return t.app.http.listeningOrigin
}

/** A real socket, signed in unless `who` is null. */
export async function openSocket(t: TestServer, who: SignIn | null) {
	return openSocketAt(await addressOf(t), who)
}

export async function openSocketAt(
	url: string,
	who: Pick<SignIn, 'accessToken'> | null
) {
	const socket = new WebSocket(url + SOCKET_PATH)
	const frames: ServerFrame[] = []
	const closed = once(socket, 'close').then(([code]) => code as number)
	socket.on('message', data => frames.push(JSON.parse(String(data))))
	await once(socket, 'open')

	/** Waits for a frame of this type, and takes it from `frames`. */
	function next<Type extends ServerFrame['type']>(type: Type) {
		return vi.waitFor(
			() => {
				const at = frames.findIndex(frame => frame.type === type)
				if (at < 0) throw new Error(`No ${type} frame has come`)
				return frames.splice(at, 1)[0] as Extract<
					ServerFrame,
					{ type: Type }
				>
			},
			{ timeout: 10_000, interval: 5 }
		)
	}

	/** Resolves once everything already sent to this socket has arrived. */
	async function settle() {
		socket.send(JSON.stringify({ type: 'ping' }))
		await next('pong')
	}

	if (who) {
		socket.send(JSON.stringify({ type: 'auth', token: who.accessToken }))
		await next('ready')
	}
	return { socket, frames, closed, next, settle }
}
