import { getMe, refresh, signOut } from '@crime-watch/contract/auth'

import { appModule, openSession, testServer, until } from '../jest/app'
import { disk } from '../jest/fakes/async-storage'
import { network, setConnected } from '../jest/fakes/network'
import { keychain } from '../jest/fakes/secure-store'
import { signIn } from '../jest/journeys'

const PAST_EXPIRY_MS = 16 * 60_000
const REFRESH = 'POST /auth/refresh'

const call = (...args) =>
	appModule('services/api/call-api.service').callApi(...args)
const session = () => appModule('store/store').store.getState().session
const vault = () => appModule('services/storage/vault.service').vault
const tokens = () => JSON.parse(keychain.items.get('tokens').value)
const refreshes = () =>
	network.requests.filter(request => request === REFRESH).length

async function signedIn() {
	const server = await testServer()
	const person = await server.cast.person('Dana Whitlock')
	await openSession()
	await signIn(person)
	await until(() =>
		expect([...network.sockets].at(-1)?.readyState).toBe(WebSocket.OPEN)
	)
	return { server, person }
}

test('tokens lie only in the keychain, under a class that never leaves the device', async () => {
	await signedIn()
	const { accessToken, refreshToken } = tokens()
	const elsewhere = JSON.stringify([
		[...disk.items],
		appModule('store/store').store.getState()
	])
	expect(elsewhere).not.toContain(accessToken)
	expect(elsewhere).not.toContain(refreshToken)
	const classes = [...keychain.items.values()].map(
		item => item.keychainAccessible
	)
	expect(new Set(classes)).toEqual(
		new Set([
			require('expo-secure-store').AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
		])
	)
})

test('many requests that meet a 401 together share one refresh', async () => {
	const { server, person } = await signedIn()
	await server.advance(PAST_EXPIRY_MS)
	const replies = await Promise.all(
		Array.from({ length: 8 }, () => call(getMe))
	)
	expect(replies.map(me => me.id)).toEqual(Array(8).fill(person.id))
	expect(refreshes()).toBe(1)
})

test('a lost reply or a 503 from the refresh keeps the person signed in', async () => {
	const { server, person } = await signedIn()

	network.intercept = async (request, send) => {
		const response = await send()
		if (request === REFRESH) throw new TypeError('Network request failed')
		return response
	}
	await server.advance(PAST_EXPIRY_MS)
	await expect(call(getMe)).rejects.toMatchObject({ offline: true })

	network.intercept = async (request, send) =>
		request === REFRESH ? new Response('Down', { status: 503 }) : send()
	await expect(call(getMe)).rejects.toMatchObject({
		status: 503,
		offline: false
	})
	expect(session().status).toBe('open')

	network.intercept = (_, send) => send()
	expect((await call(getMe)).id).toBe(person.id)
})

test('a sign-in ended from elsewhere loses its tokens, and keeps unsent work for that person alone', async () => {
	const { server, person } = await signedIn()
	await vault().setItem('unsent', 'Half a report')

	async function endRemotely() {
		await server.cast.visitor(signOut, {
			body: { refreshToken: tokens().refreshToken }
		})
		await until(() =>
			expect(session()).toMatchObject({
				status: 'signedOut',
				ending: 'lapsed'
			})
		)
	}

	await endRemotely()
	expect(keychain.items.has('tokens')).toBe(false)
	appModule('services/session/session.service').unlock()
	expect(session().status).toBe('signedOut')
	expect(await vault().getItem('unsent')).toBeNull()

	await openSession()
	await signIn(person)
	expect(await vault().getItem('unsent')).toBe('Half a report')

	await endRemotely()
	await signIn(await server.cast.person('Eli Marsh'))
	expect(await vault().names('unsent')).toEqual([])
})

test('signing out offline wipes the device, and ends the sign-in at the next contact', async () => {
	const { server, person } = await signedIn()
	const { refreshToken } = tokens()
	await vault().setItem('unsent', 'Half a report')

	setConnected(false)
	await expect(call(getMe)).rejects.toThrow('This needs a connection')
	await appModule('services/session/session.service').signOut()
	await openSession()
	expect(session().status).toBe('signedOut')
	expect(
		[...disk.items.keys()].filter(name => name.startsWith('vault'))
	).toEqual([])
	expect([...keychain.items.keys()].sort()).toEqual([
		'owed-sign-outs',
		expect.stringMatching(/^proof\./)
	])
	expect(JSON.stringify([...keychain.items])).not.toContain(person.email)

	setConnected(true)
	await until(() =>
		expect(keychain.items.get('owed-sign-outs').value).toBe('[]')
	)
	await expect(
		server.cast.visitor(refresh, { body: { refreshToken } })
	).rejects.toMatchObject({ status: 401 })
})

test('a refresh that is answered after sign-out does not bring the tokens back', async () => {
	const { server } = await signedIn()
	const { promise: released, resolve: release } = Promise.withResolvers()
	network.intercept = async (request, send) => {
		const response = await send()
		if (request === REFRESH) await released
		return response
	}
	await server.advance(PAST_EXPIRY_MS)
	const asked = call(getMe).catch(error => error)
	await until(() => expect(refreshes()).toBe(1))

	await appModule('services/session/session.service').signOut()
	release()
	expect(await asked).toMatchObject({ status: 401 })
	expect(keychain.items.has('tokens')).toBe(false)
})
