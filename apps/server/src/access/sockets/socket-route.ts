import websocket from '@fastify/websocket'
import type { FastifyInstance } from 'fastify'
import type { Writable } from 'node:stream'
import type { WebSocket } from 'ws'

import {
	type ClientFrame,
	SOCKET_CLOSE,
	SOCKET_LIMITS,
	SOCKET_PATH,
	type ServerFrame,
	clientFrame
} from '@crime-watch/contract/socket'

import { identify } from '../caller.ts'
import type { Server } from '../feature.ts'
import { checked } from '../http/validation.ts'
import { Refusal, signedOut } from '../refusal.ts'
import { type Connection, Hub, dropIfBehind, sendText } from './hub.ts'

/** How long a socket that has been told to close may take about it. */
const CLOSE_WAIT_MS = 2000

function readFrame(data: Buffer): ClientFrame {
	let json: unknown
	try {
		json = JSON.parse(data.toString())
	} catch {
		throw new Refusal(400, 'invalid', 'A frame must be JSON.')
	}
	return checked(clientFrame, json)
}

function attend(
	server: Server,
	hub: Hub,
	socket: WebSocket,
	stream: Writable
): void {
	let connection: Connection | undefined
	let answered = true
	const send = (frame: ServerFrame): void => {
		sendText(socket, JSON.stringify(frame))
	}
	const deadline = setTimeout(() => {
		socket.close(SOCKET_CLOSE.signedOut)
	}, SOCKET_LIMITS.signInSeconds * 1000)
	const heartbeat = setInterval(() => {
		if (answered) socket.ping()
		else socket.terminate()
		answered = false
	}, SOCKET_LIMITS.heartbeatSeconds * 1000)

	async function hear(data: Buffer): Promise<void> {
		const frame = readFrame(data)
		if (frame.type === 'ping') {
			send({ type: 'pong' })
			return
		}
		const bearer = server.tokens.read(frame.token)
		if (connection) {
			if (connection.sessionId !== bearer.sessionId) throw signedOut()
			return
		}
		if (hub.isFullFor(bearer.userId))
			throw new Refusal(
				429,
				'too_many',
				'Crime Watch is open in too many places. Close some.'
			)
		// Listed before it is checked, so that a sign-out in between still finds it.
		connection = { ...bearer, socket, stream, ready: false }
		hub.add(connection)
		await identify(server.db, bearer, server.clock.now().toISOString())
		clearTimeout(deadline)
		connection.ready = true
		send({ type: 'ready' })
	}

	// The library answers each ping by itself, read or not.
	socket.on('ping', () => dropIfBehind(socket))
	socket.on('pong', () => (answered = true))
	socket.on('close', () => {
		clearTimeout(deadline)
		clearInterval(heartbeat)
	})
	socket.on('message', (data: Buffer) => {
		hear(data).catch((error: unknown) => {
			if (error instanceof Refusal) {
				send({ type: 'error', message: error.message })
				socket.close(
					error.status === 401
						? SOCKET_CLOSE.signedOut
						: SOCKET_CLOSE.badFrame
				)
			} else {
				server.log.error(
					{ err: error },
					'A socket could not be signed in'
				)
				socket.close(SOCKET_CLOSE.catchUp)
			}
		})
	})
}

export async function serveSockets(
	http: FastifyInstance,
	server: Server
): Promise<void> {
	const hub = new Hub(server)
	const options = {
		maxPayload: SOCKET_LIMITS.frameBytes,
		closeTimeout: CLOSE_WAIT_MS
	}
	await http.register(websocket, {
		options,
		// A broken or oversized frame is the sender's fault, and no cause for alarm.
		errorHandler: (_, socket) => socket.terminate()
	})
	http.get(
		SOCKET_PATH,
		{ websocket: true, schema: { hide: true } },
		(socket, request) => {
			attend(server, hub, socket, request.socket)
		}
	)
}
