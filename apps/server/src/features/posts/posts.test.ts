import { expect, test } from 'vitest'

import { listMySchemes } from '@crime-watch/contract/my-schemes'
import {
	createPost,
	listAlerts,
	listPosts,
	readPost
} from '@crime-watch/contract/posts'

import {
	type TestPerson,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()
const body = { title: 'Road closed', body: 'Quay Street is shut until noon.' }
const unread = async (who: TestPerson) =>
	(await t.call(who, listMySchemes)).items[0].counts.noticeboard

test('a post is unread for the others until opened, and never for a later arrival', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const { next } = await openSocket(t, member)
	const { id } = await t.call(coordinator, createPost, { params, body })
	expect(await next('badge.update')).toMatchObject({ schemeId })
	expect((await next('notification.new')).notification).toMatchObject({
		targetId: id,
		title: 'Riverside Shops',
		text: 'New post'
	})
	const late = await enrol(t, schemeId, await newPerson(t))
	expect([
		await unread(coordinator),
		await unread(member),
		await unread(late)
	]).toEqual([0, 1, 0])
	await t.call(member, readPost, { params: { ...params, postId: id } })
	expect(await unread(member)).toBe(0)
})

test('resending a post makes nothing new', async () => {
	const { params, coordinator, member } = await castOf(t)
	const input = { params, body: { ...body, clientId: 'queued' } }
	const first = await t.call(coordinator, createPost, input)
	expect((await t.call(coordinator, createPost, input)).id).toBe(first.id)
	expect(await unread(member)).toBe(1)
})

test('an urgent post needs the permission', async () => {
	const { params, authority, member } = await castOf(t)
	const input = { params, body: { ...body, priority: 'urgent' as const } }
	expect((await t.send(member, createPost, input)).status).toBe(403)
	expect((await t.send(authority, createPost, input)).status).toBe(200)
})

test('pages run newest first, with each post once', async () => {
	const { params, member } = await castOf(t)
	for (const title of ['One', 'Two', 'Three'])
		await t.call(member, createPost, { params, body: { ...body, title } })
	const first = await t.call(member, listPosts, {
		params,
		query: { limit: 2 }
	})
	const rest = await t.call(member, listPosts, {
		params,
		query: { limit: 2, cursor: first.next ?? '' }
	})
	expect([...first.items, ...rest.items].map(post => post.title)).toEqual([
		'Three',
		'Two',
		'One'
	])
	expect(rest.next).toBeNull()
})

test('alerts gather the posts of every scheme that the caller has access to', async () => {
	const [shops, pubs, other] = [
		await castOf(t),
		await castOf(t),
		await castOf(t)
	]
	const officer = await enrol(t, pubs.schemeId, shops.authority, 'authority')
	for (const { params, member } of [shops, pubs, other])
		await t.call(member, createPost, { params, body })
	const sources = async () =>
		(await t.call(officer, listAlerts)).items.map(post => post.schemeId)
	expect(await sources()).toEqual([pubs.schemeId, shops.schemeId])
	await editMembership(t, pubs.schemeId, officer, { status: 'suspended' })
	expect(await sources()).toEqual([shops.schemeId])
})

test('a published urgent post can be resent after the permission has gone', async () => {
	const { params, schemeId, authority } = await castOf(t)
	const input = {
		params,
		body: { ...body, priority: 'urgent' as const, clientId: 'queued' }
	}
	const { id } = await t.call(authority, createPost, input)
	await editMembership(t, schemeId, authority, { permissions: [] })
	expect((await t.call(authority, createPost, input)).id).toBe(id)
})
