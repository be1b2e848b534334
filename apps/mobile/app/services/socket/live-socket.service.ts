import {
	SOCKET_CLOSE,
	SOCKET_LIMITS,
	type ServerFrame
} from '@crime-watch/contract/socket'

import type { Dial, Line } from './socket.types'

const BACKOFF_MS = { first: 500, longest: 30_000 }
const ANSWER_MS = SOCKET_LIMITS.signInSeconds * 1000
const HEARTBEAT_MS = SOCKET_LIMITS.heartbeatSeconds * 1000

export interface LiveSocketParts {
	dial: Dial
	currentToken(): Promise<string | null>
	renewToken(stale: string): Promise<string>
	onFrame(frame: ServerFrame): void
	/** Once for each connection. Events before it may have been missed. */
	onConnected(): void
	onDropped(): void
}

/** Keeps a signed-in connection open until the returned function is called. */
export function keepSocketOpen(parts: LiveSocketParts): () => void {
	let line: Line | null = null
	let timer: ReturnType<typeof setTimeout> | undefined
	let failures = 0
	let refusedToken: string | null = null

	// At any moment the socket waits for one thing: an answer, a beat or a retry.
	function after(ms: number, next: () => void): void {
		clearTimeout(timer)
		timer = setTimeout(next, ms)
	}

	function hangUp(): void {
		clearTimeout(timer)
		line?.close()
		line = null
	}

	function retry(): void {
		hangUp()
		parts.onDropped()
		const wait = Math.min(
			BACKOFF_MS.first * 2 ** failures++,
			BACKOFF_MS.longest
		)
		// Jitter keeps a restarted server from meeting everyone at once.
		after(wait * (0.5 + Math.random() / 2), connect)
	}

	function connect(): void {
		let sentToken: string | null = null
		let ready = false

		async function sendNewToken(): Promise<void> {
			const token = await parts.currentToken()
			if (line !== mine || !token || token === sentToken) return
			sentToken = token
			mine.send({ type: 'auth', token })
		}

		// A failure to get a token shows as the server closing or not answering.
		const offerToken = (): void =>
			void sendNewToken().catch(() => undefined)

		function beat(): void {
			after(ANSWER_MS, retry)
			mine.send({ type: 'ping' })
			offerToken()
		}

		const mine = parts.dial({
			opened() {
				if (!refusedToken) return offerToken()
				parts.renewToken(refusedToken).then(offerToken, () => undefined)
			},
			frame(frame) {
				if (frame.type === 'ready' || frame.type === 'pong')
					after(HEARTBEAT_MS, beat)
				if (frame.type === 'ready' && !ready) {
					ready = true
					failures = 0
					refusedToken = null
					parts.onConnected()
				}
				parts.onFrame(frame)
			},
			closed(code) {
				if (code === SOCKET_CLOSE.signedOut) refusedToken = sentToken
				retry()
			}
		})
		line = mine
		after(ANSWER_MS, retry)
	}

	connect()
	return hangUp
}
