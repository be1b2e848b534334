import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { getReach } from '@crime-watch/contract/post-sharing'
import {
	POST_LIMITS,
	countAlerts,
	createPost,
	listAlerts,
	readPost,
	removePost
} from '@crime-watch/contract/posts'

import { castOf, enrol, newPerson } from '#test/cast'
import { overlap } from '#test/overlap'
import { WORDS, postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

import { TOLD_AT_ONCE } from './fan-out.ts'

const t = await startTestServer()
const { post, board, unread, notificationsOf } = postHelpers(t)
const ALL = { audience: 'all' }
const toAll = (who, { params }) =>
	t.send(who, createPost, { params, body: { ...WORDS, ...ALL } })

/** From here on, a post to all is for too many people to tell at once. */
async function addCrowd() {
	const { schemeId } = await castOf(t)
	await sql`
		with people as (
			insert into users (id, "displayName", "nameKey", "createdAt")
			select ${schemeId} || n, 'Person', 'person', now() from generate_series(1, ${TOLD_AT_ONCE}::int) as n
			returning id
		)
		insert into memberships (id, "schemeId", "userId", role, permissions, status, "joinedAt")
		select id, ${schemeId}, id, 'member', '{}', 'active', now() from people
	`.execute(t.db)
}

test('two new schemes on a private server exchange posts to all, with the permission', async () => {
	const [shops, pubs] = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	expect((await toAll(shops.member, shops)).status).toBe(403)
	expect(
		await t.call(shops.authority, getReach, { params: shops.params })
	).toMatchObject({ all: 1, linked: 0 })
	await post(shops, ALL, shops.authority)
	await post(pubs, ALL)
	expect((await board(pubs)).map(item => item.origin?.name)).toEqual([
		undefined,
		'Riverside Shops'
	])
	expect(await unread(shops.member, shops)).toEqual([2])
	expect(await board(await castOf(t))).toEqual([])
})

test('the daily cap counts recalled posts, holds against a burst, and lifts the next day', async () => {
	const cast = await castOf(t)
	const { coordinator, params } = cast
	const { under } = await post(cast, { ...ALL, clientId: 'first' })
	await t.call(coordinator, removePost, { params: under() })
	const burst = await Promise.all(
		Array.from({ length: POST_LIMITS.toAllEachDay }, () =>
			toAll(coordinator, cast)
		)
	)
	expect(burst.filter(sent => sent.error)).toMatchObject([
		{ status: 429, error: { code: 'daily_cap' } }
	])
	expect((await t.call(coordinator, getReach, { params })).leftToday).toBe(0)
	await t.advance({ days: 1 })
	expect((await toAll(coordinator, cast)).status).toBe(200)
})

test('through five schemes it shows once, notifies once, and is read everywhere', async () => {
	await addCrowd()
	const [origin, five] = [await castOf(t), []]
	while (five.length < 5) five.push(await castOf(t))
	const reader = await newPerson(t)
	for (const { schemeId } of five) await enrol(t, schemeId, reader)
	const away = five[0].member
	await t.db
		.updateTable('users')
		.set({ lastSeenAt: null })
		.where('id', '=', away.id)
		.execute()
	const socket = await openSocket(t, reader)
	const { id, under } = await post(origin, ALL)
	expect(await notificationsOf(reader, id)).toEqual([])
	await t.drain()

	await socket.settle()
	expect(socket.frames.map(frame => frame.type).sort()).toEqual([
		'badge.update',
		'changed',
		'notification.new'
	])
	expect(await notificationsOf(away, id)).toHaveLength(1)
	expect(await notificationsOf(origin.coordinator, id)).toEqual([])
	const { items } = await t.call(reader, listAlerts)
	expect(items).toMatchObject([{ id, unread: true }])
	expect(await t.call(reader, countAlerts)).toMatchObject({ unread: 1 })
	expect(await unread(reader, ...five)).toEqual([1, 1, 1, 1, 1])
	await t.call(reader, readPost, { params: under(five[3]) })
	expect(await unread(reader, ...five)).toEqual([0, 0, 0, 0, 0])
})

test('a late fan-out skips a reader, a recalled post and a scheme verified since', async () => {
	await addCrowd()
	const [origin, other] = [await castOf(t), await castOf(t)]
	const [kept, recalled] = [await post(origin, ALL), await post(origin, ALL)]
	await t.call(origin.member, readPost, { params: kept.under() })
	await t.call(origin.coordinator, removePost, { params: recalled.under() })
	await t.advance({ seconds: 1 })
	const newcomer = await castOf(t)
	await t.drain()
	expect(await unread(origin.member, origin)).toEqual([0])
	expect(await unread(other.member, other)).toEqual([1])
	expect(await board(other)).toMatchObject([{ id: kept.id }])
	expect(await notificationsOf(other.member, recalled.id)).toEqual([])
	expect(await board(newcomer)).toEqual([])
})

test('a scheme that loses its verification before the fan-out reaches nobody', async () => {
	await addCrowd()
	const [origin, other] = [await castOf(t), await castOf(t)]
	await post(origin, ALL)
	await t.operate('unverify-scheme', origin.scheme.slug)
	await t.drain()
	expect(await board(other)).toEqual([])
})

test('a scheme that is losing its verification as the fan-out runs gets nothing', async () => {
	await addCrowd()
	const [origin, other] = [await castOf(t), await castOf(t)]
	const { id } = await post(origin, ALL)
	await overlap<unknown>(
		t,
		() => t.operate('unverify-scheme', other.scheme.slug),
		() => t.drain()
	)
	expect(await board(other)).toEqual([])
	expect(await notificationsOf(other.member, id)).toEqual([])
})
