import { once } from 'node:events'
import { setImmediate } from 'node:timers/promises'
import { afterEach, expect, test, vi } from 'vitest'

import { SOCKET_CLOSE, SOCKET_LIMITS } from '@crime-watch/contract/socket'

import { endSessions } from '#features/identity'
import { newPerson } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

import { OPERATOR, write } from '../write.ts'

const t = await startTestServer()
const SIGN_IN_MS = SOCKET_LIMITS.signInSeconds * 1000
const BEAT_MS = SOCKET_LIMITS.heartbeatSeconds * 1000

afterEach(() => void vi.useRealTimers())

const takeOverTimers = () =>
	vi.useFakeTimers({
		toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval']
	})

/** A socket, with the server's end of it. */
async function connect(who) {
	const line = await openSocket(t, who)
	const held = [...t.app.http.websocketServer.clients].at(-1)
	line.socket.on('error', () => {})
	return {
		...line,
		held,
		dropped: new Promise(resolve => held.once('close', resolve))
	}
}

test('a socket that never signs in is closed, however often it pings', async () => {
	takeOverTimers()
	const { settle, closed, held } = await connect(null)
	vi.advanceTimersByTime(SIGN_IN_MS / 2)
	await settle()
	expect(held.readyState).toBe(held.OPEN)
	vi.advanceTimersByTime(SIGN_IN_MS / 2)
	expect(await closed).toBe(SOCKET_CLOSE.signedOut)
})

test('one that ignores being closed is cut off', async () => {
	takeOverTimers()
	const { socket, held, dropped } = await connect(null)
	socket.pause()
	vi.advanceTimersByTime(SIGN_IN_MS + 2000)
	await dropped
	expect(held.readyState).toBe(held.CLOSED)
	socket.terminate()
})

test('a signed-in socket stays while it answers the heartbeat, and is cut off once it stops', async () => {
	const person = await newPerson(t)
	takeOverTimers()
	const { socket, held, dropped } = await connect(person)
	for (let beat = 0; beat < 3; beat++) {
		vi.advanceTimersByTime(BEAT_MS)
		await once(held, 'pong')
	}
	expect(held.readyState).toBe(held.OPEN)
	socket.pause()
	vi.advanceTimersByTime(2 * BEAT_MS)
	await dropped
	socket.terminate()
})

test.each([
	[
		'frames sent to it',
		({ person }) =>
			t.server.bus.publish({
				deliveries: [
					{
						userIds: [person.id],
						frame: { type: 'error', message: 'x'.repeat(100_000) }
					}
				]
			})
	],
	[
		'the answers to its own pings',
		({ socket }) => {
			for (let n = 0; n < 800; n++) socket.ping(Buffer.alloc(125))
		}
	]
])(
	'a socket that does not read %s is cut off, and no other with it',
	async (_, pileUp) => {
		const person = await newPerson(t)
		const other = await connect(person)
		takeOverTimers()
		const { socket, held } = await connect(person)
		socket.pause()
		while (held.readyState === held.OPEN) {
			expect(held.bufferedAmount).toBeLessThanOrEqual(
				SOCKET_LIMITS.unreadBytes
			)
			pileUp({ person, socket })
			await setImmediate()
		}
		await other.settle()
		socket.terminate()
	}
)

test.each([
	['text that is not JSON', 'hello', SOCKET_CLOSE.badFrame],
	['an unknown frame', '{"type":"listen"}', SOCKET_CLOSE.badFrame],
	[
		'a token that is not ours',
		'{"type":"auth","token":"x"}',
		SOCKET_CLOSE.signedOut
	],
	['too large a frame', 'x'.repeat(SOCKET_LIMITS.frameBytes + 1), 1009]
])('%s closes the socket', async (_, text, code) => {
	const { socket, closed } = await connect(null)
	socket.send(text)
	expect(await closed).toBe(code)
})

test('an ended sign-in loses its socket and cannot open another', async () => {
	const person = await newPerson(t)
	const { closed } = await connect(person)
	const { sessionId } = t.server.tokens.read(person.accessToken)
	await write(t.server, OPERATOR, change => endSessions(change, [sessionId]))
	expect(await closed).toBe(SOCKET_CLOSE.signedOut)
	const again = await connect(null)
	again.socket.send(
		JSON.stringify({ type: 'auth', token: person.accessToken })
	)
	expect(await again.closed).toBe(SOCKET_CLOSE.signedOut)
})

test('one person’s sockets are limited, and closing one makes room', async () => {
	const [person, other] = [await newPerson(t), await newPerson(t)]
	const first = await connect(person)
	for (let open = 1; open < SOCKET_LIMITS.eachPerson; open++)
		await connect(person)
	const extra = await connect(null)
	extra.socket.send(
		JSON.stringify({ type: 'auth', token: person.accessToken })
	)
	expect((await extra.next('error')).message).toContain('too many places')
	expect(await extra.closed).toBe(SOCKET_CLOSE.badFrame)
	await connect(other)

	first.socket.close()
	await first.dropped
	await connect(person)
})
