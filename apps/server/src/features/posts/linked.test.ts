import { expect, test } from 'vitest'

import { confirmDeletion, requestDeletion } from '@crime-watch/contract/erasure'
import { endLink } from '@crime-watch/contract/links'
import {
	findGonePosts,
	getReach,
	listMutedSources,
	muteSource,
	reportPost,
	unmuteSource
} from '@crime-watch/contract/post-sharing'
import {
	addComment,
	editPost,
	getPost,
	listComments,
	pinPost,
	readPost,
	removePost
} from '@crime-watch/contract/posts'

import { PASSWORD, castOf, enrol, newPerson } from '#test/cast'
import { linkSchemes } from '#test/links'
import { WORDS, postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { canOpen, follow, linkTo, upload } from '#test/uploads'

const t = await startTestServer()
const { post, board, unread, notificationsOf } = postHelpers(t)
const LINKED = { audience: 'linked' }

async function scene() {
	const [shops, pubs] = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	const linkId = await linkSchemes(t, shops, pubs)
	const file = await upload(t, shops.member, shops.schemeId)
	const extra = { ...LINKED, attachmentIds: [file.id] }
	const shared = await post(shops, extra, shops.member)
	return { shops, pubs, linkId, file, shared }
}

test('a recipient sees its origin, author and files, and can change and say nothing', async () => {
	const { shops, pubs, file, shared } = await scene()
	await t.call(shops.member, addComment, {
		params: shared.under(),
		body: { body: 'Between us.' }
	})
	await t.call(shops.coordinator, pinPost, {
		params: shared.under(),
		body: { pinned: true }
	})
	expect(await board(pubs)).toMatchObject([
		{
			schemeId: shops.schemeId,
			viaSchemeId: pubs.schemeId,
			origin: { name: 'Riverside Shops', town: 'Avonbridge' },
			author: { displayName: 'Mel Brook' },
			commentCount: 0,
			pinned: false,
			unread: true
		}
	])
	expect(await canOpen(t, pubs.member, file.id)).toBe(true)

	const params = shared.under(pubs)
	const { coordinator } = pubs
	expect((await t.call(coordinator, listComments, { params })).items).toEqual(
		[]
	)
	const tries = [
		await t.send(coordinator, addComment, { params, body: { body: 'Hi' } }),
		await t.send(coordinator, pinPost, { params, body: { pinned: true } }),
		await t.send(coordinator, editPost, { params, body: WORDS }),
		await t.send(coordinator, removePost, { params }),
		await t.send(coordinator, getPost, { params: shared.under() })
	]
	expect(tries.map(tried => tried.status)).toEqual(Array(5).fill(403))
})

test('links do not chain, open no earlier posts, and carry no scheme’s own post', async () => {
	const { shops, pubs, shared } = await scene()
	const hotels = await castOf(t, 'Quay Hotels')
	await linkSchemes(t, pubs, hotels)
	await post(shops, LINKED)
	await post(shops)
	expect(await board(hotels)).toEqual([])
	expect(await board(pubs)).toHaveLength(2)
	await linkSchemes(t, shops, hotels)
	const params = shared.under(hotels)
	expect((await t.send(hotels.member, getPost, { params })).status).toBe(404)
})

test('the author is told its reach before, and its readers after', async () => {
	const { shops, pubs, shared } = await scene()
	expect(
		await t.call(shops.member, getReach, { params: shops.params })
	).toMatchObject({ linked: 1 })
	for (const [who, cast] of [
		[pubs.member, pubs],
		[pubs.member, pubs],
		[shops.authority, shops],
		[shops.member, shops]
	])
		await t.call(who, readPost, { params: shared.under(cast) })
	const open = (who, cast) =>
		t.call(who, getPost, { params: shared.under(cast) })
	expect((await open(shops.member, shops)).spread).toEqual({
		schemes: 2,
		readers: 2
	})
	expect(await open(pubs.member, pubs)).toMatchObject({
		spread: null,
		opened: true
	})
})

test('a correction shows everywhere at once, and notifies nobody again', async () => {
	const { shops, pubs, shared } = await scene()
	await t.call(pubs.member, readPost, { params: shared.under(pubs) })
	const { next } = await openSocket(t, pubs.member)
	await t.call(shops.member, editPost, {
		params: shared.under(),
		body: { title: 'Road open' }
	})
	expect((await next('changed')).topics).toContain('posts')
	expect(await board(pubs)).toMatchObject([
		{ title: 'Road open', unread: false }
	])
})

test.each([
	[
		'it is recalled',
		({ shops, shared }) =>
			t.call(shops.member, removePost, { params: shared.under() })
	],
	[
		'its own Coordinator takes it down',
		({ shops, shared }) =>
			t.call(shops.coordinator, removePost, { params: shared.under() })
	],
	[
		'the link ends',
		({ pubs, linkId }) =>
			t.call(pubs.coordinator, endLink, {
				params: { ...pubs.params, linkId }
			})
	],
	[
		'its source is muted',
		({ pubs, shared }) =>
			t.call(pubs.coordinator, muteSource, { params: shared.under(pubs) })
	]
])('the post, its files and its count go when %s', async (_, withdraw) => {
	const made = await scene()
	const { pubs, file, shared } = made
	const url = await linkTo(t, pubs.member, file.id)
	const { next } = await openSocket(t, pubs.member)
	const body = { items: [{ id: shared.id, viaSchemeId: pubs.schemeId }] }
	const gone = () => t.call(pubs.member, findGonePosts, { body })
	expect(await gone()).toEqual({ items: [] })
	await withdraw(made)

	await next('posts.withdrawn')
	expect(await board(pubs)).toEqual([])
	expect(await unread(pubs.member, pubs)).toEqual([0])
	expect(await notificationsOf(pubs.member, shared.id)).toEqual([])
	expect((await follow(t, url)).statusCode).toBe(404)
	expect(await gone()).toEqual(body)
})

test('someone who still has it through another scheme keeps it, unread', async () => {
	const { shops, pubs, linkId } = await scene()
	const hotels = await castOf(t, 'Quay Hotels')
	await linkSchemes(t, shops, hotels)
	const reader = await newPerson(t)
	for (const { schemeId } of [pubs, hotels]) await enrol(t, schemeId, reader)
	const { id } = await post(shops, LINKED)
	await t.db
		.updateTable('notifications')
		.set(pubs.params)
		.where('userId', '=', reader.id)
		.execute()
	await t.call(shops.coordinator, endLink, {
		params: { ...shops.params, linkId }
	})
	expect(await unread(reader, pubs, hotels)).toEqual([0, 1])
	expect(await notificationsOf(reader, id)).toMatchObject([hotels.params])
	expect(await board(shops)).toHaveLength(2)
})

test('a muted source reaches the scheme no more, until it is unmuted', async () => {
	const { shops, pubs, shared } = await scene()
	const mute = (who, cast) =>
		t.send(who, muteSource, { params: shared.under(cast) })
	expect((await mute(pubs.authority, pubs)).status).toBe(403)
	expect((await mute(shops.coordinator, shops)).status).toBe(409)
	await mute(pubs.coordinator, pubs)
	await post(shops, LINKED)
	const { coordinator, params } = pubs
	expect(
		(await t.call(coordinator, listMutedSources, { params })).items
	).toMatchObject([{ name: 'Riverside Shops' }])
	await t.call(coordinator, unmuteSource, {
		params: { ...params, sourceId: shops.schemeId }
	})
	const { id } = await post(shops, LINKED)
	expect((await board(pubs)).map(item => item.id)).toEqual([id])
})

test('the operator reads a report as it was made, and takes the post down or dismisses it', async () => {
	const { shops, pubs, shared } = await scene()
	const report = () =>
		t.call(pubs.coordinator, reportPost, {
			params: shared.under(pubs),
			body: { reason: 'An advert.\n\u001b[2JReally.' }
		})
	await report()
	await t.call(shops.member, editPost, {
		params: shared.under(),
		body: { title: 'Nothing to see' }
	})
	const listed = await t.operate('list-reports')
	expect(listed).toContain(`Title: ${WORDS.title}`)
	expect(listed).toContain(`Mel Brook of ${shops.scheme.slug}`)
	expect(listed).toContain('Reason: An advert. [2JReally.')

	await t.operate('dismiss-reports', shared.id)
	expect(await t.operate('list-reports')).toBe('No posts have been reported.')
	await expect(t.operate('take-down-post', shared.id)).rejects.toThrow(
		'No reported post'
	)
	await report()
	await t.operate('take-down-post', shared.id)
	expect([await board(shops), await board(pubs)]).toEqual([[], []])
})

test('an erased person’s reports and read marks go with them', async () => {
	const { pubs, shared } = await scene()
	const leaver = await enrol(
		t,
		pubs.schemeId,
		await newPerson(t),
		'coordinator'
	)
	const params = shared.under(pubs)
	await t.call(leaver, readPost, { params })
	await t.call(leaver, reportPost, { params, body: { reason: 'Names me.' } })
	await t.call(leaver, requestDeletion, { body: { password: PASSWORD } })
	await t.call(pubs.coordinator, confirmDeletion, {
		params: { ...pubs.params, membershipId: leaver.membershipId }
	})
	expect(await t.operate('list-reports')).not.toContain('Names me.')
	const marks = t.db.selectFrom('postReads').where('userId', '=', leaver.id)
	expect(await marks.selectAll().execute()).toEqual([])
})
