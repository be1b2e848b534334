import { SOCKET_CLOSE } from '@crime-watch/contract/socket'

import { keepSocketOpen } from './live-socket.service'
import { createScriptedSocket } from './scripted-socket.service'

const pass = ms => jest.advanceTimersByTimeAsync(ms)

async function connected() {
	jest.useFakeTimers()
	jest.spyOn(Math, 'random').mockReturnValue(1)
	const socket = createScriptedSocket()
	const seen = { token: 'first', dials: [], frames: [], connections: 0 }
	const stop = keepSocketOpen({
		dial(listener) {
			seen.dials.push(Date.now())
			return socket.dial(listener)
		},
		currentToken: async () => seen.token,
		renewToken: async stale => (seen.token = `after ${stale}`),
		onFrame: frame => seen.frames.push(frame),
		onConnected: () => seen.connections++,
		onDropped() {}
	})
	await pass(0)
	return { socket, seen, stop }
}

test('signs in with its first frame, and passes on what the server sends', async () => {
	const { socket, seen } = await connected()
	socket.emit({ type: 'badge.update', schemeId: 's1' })
	expect(socket.sent).toEqual([{ type: 'auth', token: 'first' }])
	expect(seen.frames).toEqual([
		{ type: 'ready' },
		{ type: 'badge.update', schemeId: 's1' }
	])
})

test('backs off to 30 seconds, and starts again from the shortest wait once back', async () => {
	const { socket, seen } = await connected()
	socket.behave('refusing')
	socket.hangUp(1006)
	await pass(100_000)
	const waits = seen.dials.slice(1).map((at, index) => at - seen.dials[index])
	expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000])

	socket.behave('answering')
	await pass(30_000)
	expect(seen.connections).toBe(2)
	socket.hangUp(SOCKET_CLOSE.catchUp)
	await pass(500)
	expect(seen.connections).toBe(3)
})

test('redials a line that has stopped answering pings', async () => {
	const { socket, seen } = await connected()
	await pass(90_000)
	expect(seen.dials).toHaveLength(1)
	socket.behave('silent')
	await pass(40_500)
	expect(seen.dials).toHaveLength(2)
})

test('sends a fresh token on the open line, which is not a reconnection', async () => {
	const { socket, seen } = await connected()
	seen.token = 'second'
	await pass(60_000)
	const tokens = socket.sent
		.filter(frame => frame.type === 'auth')
		.map(frame => frame.token)
	expect(tokens).toEqual(['first', 'second'])
	expect(seen.connections).toBe(1)
})

test('renews a token that the server refused before using it again', async () => {
	const { socket } = await connected()
	socket.hangUp(SOCKET_CLOSE.signedOut)
	await pass(500)
	expect(socket.sent.at(-1)).toEqual({ type: 'auth', token: 'after first' })
})

test('once stopped, hears nothing and never redials', async () => {
	const { socket, seen, stop } = await connected()
	stop()
	socket.emit({ type: 'access.ended', schemeId: 's1' })
	await pass(120_000)
	expect(seen.frames).toEqual([{ type: 'ready' }])
	expect(seen.dials).toHaveLength(1)
})
