import { expect, test } from 'vitest'

import { setListing } from '@crime-watch/contract/directory'
import { listJoinRequests } from '@crime-watch/contract/joining'
import { askToLink } from '@crime-watch/contract/links'
import {
	arrangeScheme,
	getSchemeGrouping,
	listMySchemes,
	setSchemeGrouping
} from '@crime-watch/contract/my-schemes'
import { createPost, listPosts, readPost } from '@crime-watch/contract/posts'
import { editScheme } from '@crime-watch/contract/schemes'

import { castOf, editMembership, enrol } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()

const schemesOf = async who => (await t.call(who, listMySchemes)).items

test('lists every scheme by name, and pages when asked to', async () => {
	const { member } = await castOf(t, 'Wharf Pubs')
	await enrol(t, (await castOf(t, 'Abbey Shops')).schemeId, member)
	const page = async (query = {}) => {
		const { items, next } = await t.call(member, listMySchemes, { query })
		return { names: items.map(item => item.scheme.name), next }
	}
	expect(await page()).toEqual({
		names: ['Abbey Shops', 'Wharf Pubs'],
		next: null
	})
	const first = await page({ limit: 1 })
	expect(first.names).toEqual(['Abbey Shops'])
	expect(await page({ limit: 1, cursor: first.next })).toEqual({
		names: ['Wharf Pubs'],
		next: null
	})
})

test('favourites and muting follow the person to each device, and are theirs alone', async () => {
	const { member, coordinator, params } = await castOf(t)
	const socket = await openSocket(t, member)
	await t.call(member, arrangeScheme, { params, body: { favourite: true } })
	await t.call(member, arrangeScheme, { params, body: { muted: true } })
	expect(await socket.next('changed')).toMatchObject({
		topics: ['schemes', 'posts']
	})
	expect(await schemesOf(member)).toMatchObject([
		{ favourite: true, muted: true }
	])
	expect(await schemesOf(coordinator)).toMatchObject([
		{ favourite: false, muted: false }
	])

	await editMembership(t, params.schemeId, member, { status: 'removed' })
	await enrol(t, params.schemeId, member)
	expect(await schemesOf(member)).toMatchObject([
		{ favourite: false, muted: false }
	])
})

test('the grouping follows the person to each device, and is theirs alone', async () => {
	const { member, coordinator } = await castOf(t)
	const socket = await openSocket(t, member)
	await t.call(member, setSchemeGrouping, { body: { grouping: 'town' } })
	expect(await socket.next('changed')).toMatchObject({ topics: ['me'] })
	expect([
		await t.call(member, getSchemeGrouping),
		await t.call(coordinator, getSchemeGrouping)
	]).toEqual([{ grouping: 'town' }, { grouping: 'pressing' }])
})

test('a muted scheme raises only urgent posts, which are counted apart', async () => {
	const { member, coordinator, params } = await castOf(t)
	await t.call(member, arrangeScheme, { params, body: { muted: true } })
	const post = priority =>
		t.call(coordinator, createPost, {
			params,
			body: { title: 'Radio check', body: 'At ten.', priority }
		})
	await post('normal')
	const { id: postId } = await post('urgent')
	await t.drain()
	const raised = await t.db
		.selectFrom('notifications')
		.select('targetId')
		.where('userId', '=', member.id)
		.where('silent', '=', false)
		.execute()
	expect(raised).toEqual([{ targetId: postId }])
	expect(await schemesOf(member)).toMatchObject([
		{ counts: { noticeboard: 2 }, urgent: 1 }
	])
	await t.call(member, readPost, { params: { ...params, postId } })
	expect(await schemesOf(member)).toMatchObject([
		{ counts: { noticeboard: 1 }, urgent: 0 }
	])
})

test('a role, and a suspension, stay in their own scheme', async () => {
	const a = await castOf(t, 'Abbey Shops')
	const b = await castOf(t, 'Wharf Pubs')
	const cora = await enrol(t, b.schemeId, a.coordinator)
	const { params } = b
	for (const [route, input] of [
		[editScheme, { params, body: { name: 'Mine now' } }],
		[askToLink, { params, body: { slug: a.scheme.slug } }],
		[setListing, { params, body: { listed: true } }],
		[listJoinRequests, { params }]
	])
		expect((await t.send(cora, route, input)).status).toBe(403)

	await enrol(t, b.schemeId, a.member)
	for (const { coordinator, params: where } of [a, b])
		await t.call(coordinator, createPost, {
			params: where,
			body: { title: 'Radio check', body: 'At ten.', priority: 'urgent' }
		})
	await t.drain()
	await editMembership(t, a.schemeId, a.member, { status: 'suspended' })
	expect(await schemesOf(a.member)).toMatchObject([
		{ barrier: 'suspended', counts: { noticeboard: 0 }, urgent: 0 },
		{ barrier: null, counts: { noticeboard: 1 }, urgent: 1 }
	])
	expect((await t.send(a.member, listPosts, { params })).status).toBe(200)
})
