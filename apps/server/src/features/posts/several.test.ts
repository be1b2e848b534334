import { expect, test } from 'vitest'

import {
	addComment,
	countAlerts,
	editPost,
	listAlerts,
	listComments,
	postToSeveral,
	readPost,
	removePost
} from '@crime-watch/contract/posts'
import { closeScheme } from '@crime-watch/contract/schemes'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { WORDS, postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'
import { canOpen, upload } from '#test/uploads'

import { feature } from './index.ts'

const t = await startTestServer()
const { post, board, unread, notificationsOf } = postHelpers(t)

/** Two schemes, with an officer and a reader in both. */
async function scene() {
	const casts = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	const [officer, reader] = [await newPerson(t), await newPerson(t)]
	for (const { schemeId } of casts) {
		await enrol(t, schemeId, officer, 'authority')
		await enrol(t, schemeId, reader)
	}
	const send = (extra = {}) =>
		t.call(officer, postToSeveral, {
			body: {
				...WORDS,
				schemeIds: casts.map(cast => cast.schemeId),
				...extra
			}
		})
	return { casts, officer, reader, send }
}

test('permission is checked in each scheme, and each gives its result', async () => {
	const { casts, officer, send } = await scene()
	const [shops, pubs] = casts
	const [asMember, stranger] = [await castOf(t), await castOf(t)]
	await enrol(t, asMember.schemeId, officer)
	await editMembership(t, pubs.schemeId, officer, { status: 'suspended' })
	const file = await upload(t, officer, asMember.schemeId)
	const all = [asMember, shops, pubs, stranger]
	const { items } = await send({
		priority: 'urgent',
		attachmentIds: [file.id],
		schemeIds: all.map(cast => cast.schemeId)
	})
	expect(items).toMatchObject([
		{ outcome: 'refused', reason: expect.stringContaining('permission') },
		{ outcome: 'posted', reason: null, schemeId: shops.schemeId },
		{ outcome: 'refused', reason: expect.stringContaining('suspended') },
		{ outcome: 'refused' }
	])
	const boards = await Promise.all(all.map(board))
	expect(boards.map(posts => posts.length)).toEqual([0, 1, 0, 0])
	expect(await canOpen(t, shops.member, file.id)).toBe(true)
	expect((await send({ schemeIds: [pubs.schemeId] })).postId).toBeNull()
})

test('it shows once, notifies once, and is read everywhere once opened', async () => {
	const { casts, reader, send } = await scene()
	const { postId } = await send({ clientId: 'once' })
	expect(await send({ clientId: 'once' })).toMatchObject({
		postId,
		items: [{ outcome: 'posted' }, { outcome: 'posted' }]
	})
	expect((await t.call(reader, listAlerts)).items).toMatchObject([
		{ id: postId, unread: true }
	])
	expect(await notificationsOf(reader, postId)).toHaveLength(1)
	expect(await t.call(reader, countAlerts)).toMatchObject({ unread: 1 })
	expect(await unread(reader, ...casts)).toEqual([1, 1])
	await t.call(reader, readPost, { params: { ...casts[1].params, postId } })
	expect(await unread(reader, ...casts)).toEqual([0, 0])
})

test('each scheme has the files, and learns nothing of the other', async () => {
	const { casts, officer, send } = await scene()
	const [shops, pubs] = casts
	const file = await upload(t, officer, shops.schemeId)
	const { postId } = await send({ attachmentIds: [file.id] })
	await t.call(shops.member, addComment, {
		params: { ...shops.params, postId },
		body: { body: 'Seen him.' }
	})
	const [shown] = await board(pubs)
	expect(shown).toMatchObject({ origin: null, commentCount: 0 })
	expect(JSON.stringify(shown)).not.toContain(shops.schemeId)
	expect(await canOpen(t, pubs.member, file.id)).toBe(true)
	const params = { ...pubs.params, postId }
	expect((await t.call(pubs.member, listComments, { params })).items).toEqual(
		[]
	)
	await t.call(pubs.member, readPost, { params })
	expect((await feature.exportUser(t.db, pubs.member.id)).postsRead).toEqual([
		params
	])
})

test('a take-down is for one scheme, and the author’s delete for all', async () => {
	const { casts, officer, reader, send } = await scene()
	const [shops, pubs] = casts
	const { postId } = await send()
	await t.call(shops.coordinator, removePost, {
		params: { ...shops.params, postId }
	})
	expect(await unread(reader, ...casts)).toEqual([0, 1])
	expect(await notificationsOf(reader, postId)).toMatchObject([pubs.params])

	const second = await send()
	await t.call(officer, removePost, {
		params: { ...shops.params, postId: second.postId }
	})
	expect((await board(pubs)).map(item => item.id)).toEqual([postId])
})

test('an author changes nothing in a scheme that they have left', async () => {
	const { casts, officer, send } = await scene()
	const [shops, pubs] = casts
	const params = { ...shops.params, postId: (await send()).postId }
	await editMembership(t, pubs.schemeId, officer, { status: 'removed' })
	const edit = { params, body: { title: 'Rewritten' } }
	expect((await t.send(officer, editPost, edit)).status).toBe(403)
	await t.call(officer, removePost, { params })
	expect(await board(shops)).toEqual([])
	expect(await board(pubs)).toMatchObject([WORDS])
})

test('alerts filter by urgent, unread and scheme, and page with each post once', async () => {
	const { casts, reader, send } = await scene()
	const [shops, pubs] = casts
	const seen = await post(shops, { title: 'Seen' })
	await send({ title: 'Both' })
	await post(pubs, { title: 'Urgent', priority: 'urgent' })
	await t.call(reader, readPost, { params: seen.under() })
	const page = query => t.call(reader, listAlerts, { query })
	const titles = async query => (await page(query)).items.map(at => at.title)
	expect(await titles({ urgent: true })).toEqual(['Urgent'])
	expect(await titles({ unread: true })).toEqual(['Urgent', 'Both'])
	expect(await titles(shops.params)).toEqual(['Both', 'Seen'])
	expect(await titles((await castOf(t)).params)).toEqual([])
	const { next } = await page({ limit: 2 })
	expect(await titles({ cursor: next })).toEqual(['Seen'])
})

test('it outlasts the scheme that it was first sent to', async () => {
	const { casts, officer, send } = await scene()
	const [shops, pubs] = casts
	const file = await upload(t, officer, shops.schemeId)
	await send({ attachmentIds: [file.id] })
	await t.call(shops.coordinator, closeScheme, {
		params: shops.params,
		body: {}
	})
	await t.advance({ days: 31 })
	await t.operate('run-jobs', 'daily')
	const left = t.db.selectFrom('schemes').where('id', '=', shops.schemeId)
	expect(await left.select('id').execute()).toEqual([])
	expect(await board(pubs)).toMatchObject([WORDS])
	expect(await canOpen(t, pubs.member, file.id)).toBe(true)
})
