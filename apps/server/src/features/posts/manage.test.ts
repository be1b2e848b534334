import { expect, test } from 'vitest'

import {
	addComment,
	createPost,
	editPost,
	getPost,
	listComments,
	listPosts,
	pinPost,
	removeComment,
	removePost
} from '@crime-watch/contract/posts'

import { castOf, editMembership } from '#test/cast'
import { WORDS, postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { canOpen, isStored, upload } from '#test/uploads'

const t = await startTestServer()
const { post, board, unread, notificationsOf } = postHelpers(t)

test('pinned posts stay on top across pages, and only leaders pin', async () => {
	const cast = await castOf(t)
	const one = await post(cast, { title: 'One' })
	const two = await post(cast, { title: 'Two' })
	await post(cast, { title: 'Three' })
	const pin = (who, { under }, pinned) =>
		t.send(who, pinPost, { params: under(), body: { pinned } })
	expect((await pin(cast.member, one, true)).status).toBe(403)
	await pin(cast.authority, one, true)
	await pin(cast.coordinator, two, true)

	const titles = []
	let cursor
	do {
		const page = await t.call(cast.member, listPosts, {
			params: cast.params,
			query: { limit: 1, cursor }
		})
		titles.push(page.items[0].title)
		cursor = page.next
	} while (cursor)
	expect(titles).toEqual(['Two', 'One', 'Three'])

	await pin(cast.authority, two, false)
	expect((await board(cast)).map(item => item.title)).toEqual([
		'One',
		'Three',
		'Two'
	])
})

test('only its author edits a post, and not from a stale copy', async () => {
	const cast = await castOf(t)
	const { member, coordinator, schemeId } = cast
	const [old, added] = [
		await upload(t, member, schemeId),
		await upload(t, member, schemeId)
	]
	const { under } = await post(cast, { attachmentIds: [old.id] }, member)
	const edit = (who, body) => t.send(who, editPost, { params: under(), body })
	expect((await edit(coordinator, { title: 'Mine now' })).status).toBe(403)

	const { body } = await edit(member, { title: 'Road open', version: 0 })
	expect(body).toMatchObject({
		title: 'Road open',
		body: WORDS.body,
		editedAt: expect.any(String),
		attachmentIds: [old.id]
	})
	expect((await edit(member, { title: 'Late', version: 0 })).status).toBe(409)

	await edit(member, { attachmentIds: [added.id] })
	expect(await isStored(t, old.id)).toBe(false)
	expect(await canOpen(t, coordinator, added.id)).toBe(true)
})

test('an urgent post cannot be rewritten once the permission has gone', async () => {
	const cast = await castOf(t)
	const { authority } = cast
	const { under } = await post(cast, { priority: 'urgent' }, authority)
	await editMembership(t, cast.schemeId, authority, { permissions: [] })
	const params = under()
	expect(
		(await t.send(authority, editPost, { params, body: WORDS })).status
	).toBe(403)
	expect((await t.send(authority, removePost, { params })).status).toBe(204)
})

test.each([
	['member', 204, 'post.deleted'],
	['coordinator', 204, 'post.taken_down'],
	['authority', 403, 'post.created']
])('a Member’s post, removed by the %s, gives %i', async (who, code, last) => {
	const cast = await castOf(t)
	const { id, under } = await post(cast, {}, cast.member)
	const { status } = await t.send(cast[who], removePost, { params: under() })
	expect(status).toBe(code)
	const rows = await t.db
		.selectFrom('activity')
		.select('action')
		.where('targetId', '=', id)
		.orderBy('id')
		.execute()
	expect(rows.at(-1).action).toBe(last)
})

test('a deleted post leaves no words, files, comments or count, and a resend does not bring it back', async () => {
	const cast = await castOf(t)
	const { coordinator, member, params } = cast
	const file = await upload(t, coordinator, cast.schemeId)
	const body = { ...WORDS, attachmentIds: [file.id], clientId: 'queued' }
	const { id, under } = await post(cast, body)
	await t.call(member, addComment, { params: under(), body: { body: 'Ta' } })
	const { next } = await openSocket(t, member)
	await t.call(coordinator, removePost, { params: under() })

	await next('posts.withdrawn')
	expect((await t.send(member, getPost, { params: under() })).status).toBe(
		404
	)
	expect(await unread(member, cast)).toEqual([0])
	expect(await notificationsOf(member, id)).toEqual([])
	expect(await isStored(t, file.id)).toBe(false)
	expect(
		await t.db
			.selectFrom('posts')
			.leftJoin('comments', 'comments.postId', 'posts.id')
			.select(['title', 'posts.body', 'comments.id'])
			.where('posts.id', '=', id)
			.execute()
	).toEqual([{ title: '', body: '', id: null }])
	await t.send(coordinator, createPost, { params, body })
	expect(await board(cast)).toEqual([])
})

test('comments run oldest first, are made once, and go by their author or a Coordinator', async () => {
	const cast = await castOf(t)
	const { coordinator, authority, member } = cast
	const params = (await post(cast)).under()
	const say = (who, body) =>
		t.call(who, addComment, { params, body: { body, clientId: body } })
	const first = await say(member, 'Which end?')
	const second = await say(authority, 'Both.')
	expect((await say(member, 'Which end?')).id).toBe(first.id)
	expect(
		(await t.call(member, listComments, { params })).items
	).toMatchObject([
		{ author: { displayName: 'Mel Brook' }, clientId: 'Which end?' },
		{ body: 'Both.', clientId: null }
	])
	expect((await board(cast))[0].commentCount).toBe(2)

	const remove = async (who, { id }) =>
		(
			await t.send(who, removeComment, {
				params: { ...params, commentId: id }
			})
		).status
	expect(await remove(authority, first)).toBe(403)
	expect(await remove(member, first)).toBe(204)
	expect(await remove(coordinator, second)).toBe(204)
	expect((await board(cast))[0].commentCount).toBe(0)
})
