import { randomBytes } from 'node:crypto'
import { afterAll, expect, test } from 'vitest'

import { muteType } from '@crime-watch/contract/account'
import { signIn, signOut } from '@crime-watch/contract/auth'
import { createPost } from '@crime-watch/contract/posts'
import {
	type DevicePlatform,
	checkNotifications,
	saveDeviceToken
} from '@crime-watch/contract/push'

import { newId } from '#access/ids'
import { type Cast, PASSWORD, castOf, editMembership } from '#test/cast'
import { startGorush } from '#test/gorush'
import { type SignIn, startTestServer } from '#test/server'

const relay = await startGorush()
afterAll(relay.close)
const t = await startTestServer({
	PUSH_RELAY_URL: relay.url,
	APP_ID: 'org.example.watch'
})

const newToken = () => randomBytes(32).toString('hex')

async function phoneOf(
	who: SignIn,
	platform: DevicePlatform = 'ios',
	token = newToken()
) {
	await t.call(who, saveDeviceToken, { body: { token, platform } })
	return token
}

function post({ coordinator, params }: Cast, urgent = false) {
	return t.call(coordinator, createPost, {
		params,
		body: {
			title: 'Grey van',
			body: 'Seen at noon.',
			priority: urgent ? 'urgent' : 'normal'
		}
	})
}

async function pushed(token: string) {
	await t.drain()
	return relay.to(token)
}

const isKept = async (token: string) =>
	!!(await t.db
		.selectFrom('deviceTokens')
		.select('token')
		.where('token', '=', token)
		.executeTakeFirst())

test('each platform gets ids and the kind of item, in the form that the app reads', async () => {
	const cast = await castOf(t)
	const iphone = await phoneOf(cast.member)
	const android = await phoneOf(cast.authority, 'android')
	const authors = await phoneOf(cast.coordinator)
	const { id: targetId, createdAt } = await post(cast, true)
	const payload = {
		id: expect.any(String),
		schemeId: cast.schemeId,
		type: 'post',
		targetId
	}

	expect(await pushed(iphone)).toMatchObject([
		{
			platform: 1,
			topic: 'org.example.watch',
			title: 'Riverside Shops',
			message: 'Urgent post',
			priority: 'high',
			expiration: Math.floor(Date.parse(createdAt) / 1000) + 86_400
		}
	])
	expect(relay.to(iphone)[0].data).toEqual({
		body: { ...payload, userId: cast.member.id }
	})
	const [{ data, ...outer }] = relay.to(android)
	expect(outer).toEqual({
		notif_id: expect.any(String),
		platform: 2,
		tokens: [android],
		android: { priority: 'high', ttl: '86400s' }
	})
	expect({ ...data, body: JSON.parse(data.body as string) }).toEqual({
		title: 'Riverside Shops',
		message: 'Urgent post',
		channelId: 'urgent',
		tag: `post:${targetId}`,
		body: { ...payload, userId: cast.authority.id }
	})
	expect(relay.to(authors)).toEqual([])
	expect(JSON.stringify(relay.delivered)).not.toMatch(/van|noon/)
	expect(await t.mailTo(cast.member.email)).toEqual([])
})

test('a device that the relay reaches is given nothing by the check, but another is', async () => {
	const cast = await castOf(t)
	await phoneOf(cast.member)
	const other = await t.call(null, signIn, {
		body: { email: cast.member.email, password: PASSWORD }
	})
	await post(cast)
	expect((await t.call(cast.member, checkNotifications)).items).toEqual([])
	expect((await t.call(other, checkNotifications)).items).toHaveLength(1)
})

test('250 devices go in batches that the relay accepts', async () => {
	const cast = await castOf(t)
	const now = t.clock.now().toISOString()
	const userId = cast.member.id
	const ids = Array.from({ length: 250 }, newId)
	await t.db
		.insertInto('sessions')
		.values(
			ids.map(id => ({ id, userId, createdAt: now, lastSeenAt: now }))
		)
		.execute()
	await t.db
		.insertInto('deviceTokens')
		.values(
			ids.map(id => ({
				sessionId: id,
				userId,
				token: id,
				platform: 'android' as const,
				updatedAt: now
			}))
		)
		.execute()
	await t.drain()
	relay.batchSizes = []
	await post(cast)
	await t.drain()
	expect(relay.batchSizes.sort((a, b) => a - b)).toEqual([50, 100, 100])
	expect(ids.filter(id => relay.to(id).length !== 1)).toEqual([])
})

test.each([
	['ios', 'Unregistered'],
	['ios', 'BadDeviceToken'],
	['android', 'Requested entity was not found.'],
	['android', 'The registration token is not a valid FCM registration token']
] as const)(
	'a token is forgotten when %s says "%s"',
	async (platform, error) => {
		const cast = await castOf(t)
		const dead = await phoneOf(cast.member, platform)
		const alive = await phoneOf(cast.authority, platform)
		relay.errors.set(dead, error)
		await post(cast)
		expect(await pushed(alive)).toHaveLength(1)
		expect([await isKept(dead), await isKept(alive)]).toEqual([false, true])
	}
)

test('a passing failure is tried again for that device alone, and not for ever', async () => {
	const cast = await castOf(t)
	const [late, prompt, never] = [
		await phoneOf(cast.member),
		await phoneOf(cast.authority),
		await phoneOf(
			await t.call(null, signIn, {
				body: { email: cast.member.email, password: PASSWORD }
			})
		)
	]
	relay.errors.set(late, 'ServiceUnavailable').set(never, 'TooManyRequests')
	await post(cast)
	expect(await pushed(late)).toEqual([])
	relay.errors.delete(late)
	relay.batchSizes = []
	for (let hour = 0; hour < 5; hour++) {
		await t.advance({ hours: 1 })
		await t.drain()
	}
	expect([late, prompt].map(token => relay.to(token).length)).toEqual([1, 1])
	expect(relay.batchSizes).toEqual([2, 1, 1])
	expect(await isKept(never)).toBe(true)
})

test('a push outlasts a relay that is down, unless access is lost meanwhile', async () => {
	const cast = await castOf(t)
	const staying = await phoneOf(cast.authority)
	const removed = await phoneOf(cast.member)
	relay.down = true
	await post(cast)
	expect(await pushed(staying)).toEqual([])
	await editMembership(t, cast.schemeId, cast.member, { status: 'removed' })
	relay.down = false
	await t.advance({ minutes: 5 })
	expect(await pushed(staying)).toHaveLength(1)
	expect(relay.to(removed).map(push => push.message)).not.toContain(
		'New post'
	)
})

test('a muted scheme pushes only urgent posts, and a switch stops those too', async () => {
	const cast = await castOf(t)
	const token = await phoneOf(cast.member)
	await t.db
		.updateTable('memberships')
		.set({ muted: true })
		.where('id', '=', cast.member.membershipId)
		.execute()
	await post(cast)
	await post(cast, true)
	await t.drain()
	await t.call(cast.member, muteType, { body: { type: 'post', muted: true } })
	await post(cast, true)
	expect((await pushed(token)).map(push => push.message)).toEqual([
		'Urgent post'
	])
})

test('a token dies with its sign-in, even for a push that is already queued', async () => {
	const cast = await castOf(t)
	const token = await phoneOf(cast.member)
	await post(cast)
	await t.call(null, signOut, {
		body: { refreshToken: cast.member.refreshToken }
	})
	expect(await pushed(token)).toEqual([])
	expect(await isKept(token)).toBe(false)
})

test('a shared phone belongs to whoever registered it last', async () => {
	const [first, second] = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	const token = await phoneOf(first.member)
	await post(first)
	await phoneOf(second.member, 'ios', token)
	await post(second)
	expect((await pushed(token)).map(push => push.title)).toEqual([
		'Harbour Pubs'
	])
})

test('a new token replaces the sign-in’s old one, and a malformed one is refused', async () => {
	const cast = await castOf(t)
	const old = await phoneOf(cast.member)
	const fresh = await phoneOf(cast.member)
	expect([await isKept(old), await isKept(fresh)]).toEqual([false, true])
	for (const token of ['', 'has spaces in it, too', 'a'.repeat(1025)]) {
		const body = { token, platform: 'ios' as const }
		expect(
			(await t.send(cast.member, saveDeviceToken, { body })).status
		).toBe(400)
	}
})

test('nothing is pushed to a sign-in that has lapsed', async () => {
	const cast = await castOf(t)
	const token = await phoneOf(cast.member)
	await t.db
		.updateTable('sessions')
		.set({ lastSeenAt: '2020-01-01T00:00:00Z' })
		.where('userId', '=', cast.member.id)
		.execute()
	await post(cast)
	expect(await pushed(token)).toEqual([])
})
