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
import { WORDS, postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

import { TOLD_AT_ONCE } from './fan-out.ts'

const t = await startTestServer()
const { post, board, unread, notificationsOf } = postHelpers(t)
const ALL = { audience: 'all' }
const toAll = (who, { params }) =>
	t.send(who, createPost, { params, body: { ...WORDS, ...ALL } })

async function manySchemes() {
	const casts = []
	while (casts.length <= TOLD_AT_ONCE) casts.push(await castOf(t))
	return casts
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
	const [origin, ...others] = await manySchemes()
	const five = others.slice(0, 5)
	const reader = await newPerson(t)
	for (const { schemeId } of five) await enrol(t, schemeId, reader)
	const away = others[6].member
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
	expect(await t.call(reader, countAlerts)).toEqual({ unread: 1 })
	expect(await unread(reader, ...five)).toEqual([1, 1, 1, 1, 1])
	await t.call(reader, readPost, { params: under(five[3]) })
	expect(await unread(reader, ...five)).toEqual([0, 0, 0, 0, 0])
})

test('a fan-out that runs late tells nobody who has read it, and nobody of a recalled post', async () => {
	const [origin, other] = [await castOf(t), await castOf(t)]
	const [kept, recalled] = [await post(origin, ALL), await post(origin, ALL)]
	await t.call(other.member, readPost, { params: kept.under(other) })
	await t.call(origin.coordinator, removePost, { params: recalled.under() })
	await t.drain()
	expect(await unread(other.member, other)).toEqual([0])
	expect(await unread(other.authority, other)).toEqual([1])
	expect(await notificationsOf(other.authority, recalled.id)).toEqual([])
})
