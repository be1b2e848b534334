import { expect, test } from 'vitest'

import {
	CHAT_LIMITS,
	getThread,
	listMessages,
	listThreads,
	readThread,
	sendMessage
} from '@crime-watch/contract/chat'
import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { scopeOf } from '#access/standing'
import { OPERATOR, write } from '#access/write'
import { endSessions } from '#features/identity'
import { castOf, editMembership, enrol } from '#test/cast'
import { say, startChat, transcript } from '#test/chat'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { aPhoto, canOpen, follow, upload } from '#test/uploads'

import { unreadThreads } from './index.ts'

const t = await startTestServer()
const tile = async who =>
	(await t.call(who, listMySchemes)).items[0].counts.chat
const typed = ({ frames }, type) => frames.filter(frame => frame.type === type)

async function aGroup() {
	const cast = await castOf(t)
	const { schemeId, member, authority } = cast
	return {
		...cast,
		params: await startChat(t, schemeId, 'group', member, authority)
	}
}

test('a message reaches the thread live, with a notification that holds none of it', async () => {
	const { params, member, authority, coordinator } = await aGroup()
	const [own, other, outsider] = await Promise.all(
		[member, authority, coordinator].map(who => openSocket(t, who))
	)
	const sent = await t.call(member, sendMessage, {
		params,
		body: { text: ' Red coat, by the bank ', clientId: 'c1' }
	})
	expect(sent).toMatchObject({
		text: 'Red coat, by the bank',
		clientId: 'c1',
		sender: { displayName: 'Mel Brook' }
	})
	expect((await own.next('message.new')).message).toEqual(sent)
	expect((await other.next('message.new')).message).toEqual({
		...sent,
		clientId: null
	})
	expect((await other.next('notification.new')).notification).toMatchObject({
		type: 'message',
		schemeId: params.schemeId,
		targetId: params.threadId,
		text: 'New message'
	})
	await Promise.all([own.settle(), outsider.settle()])
	expect([own.frames, outsider.frames]).toEqual([[], []])
})

test('a burst updates the badge each time but notifies once, until it is read or pauses', async () => {
	const { params, member, authority } = await aGroup()
	const socket = await openSocket(t, authority)
	const after = async (...texts) => {
		await socket.settle()
		socket.frames.length = 0
		for (const text of texts) await say(t, member, params, text)
		await socket.settle()
		return ['badge.update', 'notification.new'].map(
			type => typed(socket, type).length
		)
	}
	expect(await after('1', '2', '3')).toEqual([3, 1])
	await t.call(authority, readThread, { params, body: {} })
	expect(await after('4', '5')).toEqual([2, 1])
	await t.advance({ minutes: 2 })
	expect(await after('6')).toEqual([1, 1])
})

test('resending after a lost reply makes one message and one notification', async () => {
	const { params, member, authority } = await aGroup()
	const socket = await openSocket(t, authority)
	const file = await upload(t, member, params.schemeId)
	const resend = () =>
		t.call(member, sendMessage, {
			params,
			body: { text: 'Once', attachmentId: file.id, clientId: 'queued' }
		})
	const copies = await Promise.all([resend(), resend(), resend()])
	await t.advance({ minutes: 5 })
	copies.push(await resend())
	for (const copy of copies) expect(copy).toEqual(copies[0])
	await socket.settle()
	expect(typed(socket, 'message.new')).toHaveLength(1)
	expect(typed(socket, 'notification.new')).toHaveLength(1)
	expect((await say(t, member, params, 'Next')).position).toBe(2)
	expect(await transcript(t, authority, params)).toEqual(['Once', 'Next'])
})

test('someone who follows by `since` while many send at once misses nothing', async () => {
	const { params, member, authority } = await aGroup()
	const followed = []
	let sending = true
	const sent = Promise.all(
		Array.from({ length: 40 }, (_, n) =>
			say(t, n % 2 ? member : authority, params, `${n}`)
		)
	).finally(() => (sending = false))
	for (let more = true; more;) {
		more = sending
		const since = followed.at(-1)?.createdAt ?? '2000-01-01T00:00:00Z'
		const page = await t.call(member, listMessages, {
			params,
			query: { since, limit: 7 }
		})
		followed.push(...page.items)
		more ||= page.next !== null
	}
	expect(followed.map(m => m.id).sort()).toEqual(
		(await sent).map(m => m.id).sort()
	)
	expect(followed.map(m => m.position)).toEqual(followed.map((_, n) => n + 1))
})

test('messages that come together each keep their own sender, thread and outcome', async () => {
	const groups = [await aGroup(), await aGroup(), await aGroup()]
	const text = n => `{"${n}",NULL} \\ ’ 🚨`
	const replies = await Promise.all(
		groups.flatMap(({ params, member, authority, coordinator }, n) => [
			t.send(coordinator, sendMessage, {
				params,
				body: { text: 'Not in it' }
			}),
			t.send(authority, sendMessage, {
				params,
				body: { attachmentId: 'gone' }
			}),
			t.send(member, sendMessage, { params, body: { text: text(n) } })
		])
	)
	expect(replies.map(reply => reply.status)).toEqual(
		groups.flatMap(() => [404, 404, 200])
	)
	for (const [
		n,
		{ params, schemeId, member, authority }
	] of groups.entries()) {
		expect(await transcript(t, authority, params)).toEqual([text(n)])
		const rowsOf = table =>
			t.db.selectFrom(table).selectAll().where('schemeId', '=', schemeId)
		expect(
			await rowsOf('activity')
				.where('action', '=', 'message.sent')
				.execute()
		).toMatchObject([{ actorKind: 'user', actorId: member.id }])
		expect(
			await rowsOf('notifications')
				.where('type', '=', 'message')
				.execute()
		).toMatchObject([{ userId: authority.id }])
	}
})

test('a sender who is signed out or kept out is refused, and an idle one is recorded as seen', async () => {
	const { params, schemeId, member, authority } = await aGroup()
	const statusOf = async who =>
		(await t.send(who, sendMessage, { params, body: { text: 'Hello' } }))
			.status
	await t.advance({ days: 2 })
	const { createdAt } = await say(t, member, params, 'Back')
	const sessions = t.db
		.selectFrom('sessions')
		.select(['id', 'lastSeenAt'])
		.where('userId', '=', member.id)
	const session = await sessions.executeTakeFirstOrThrow()
	expect(session.lastSeenAt >= createdAt).toBe(true)
	await write(t.server, OPERATOR, change => endSessions(change, [session.id]))
	expect(await statusOf(member)).toBe(401)

	await t.call(authority, listThreads, { params })
	await editMembership(t, schemeId, authority, { status: 'suspended' })
	expect(await statusOf(authority)).toBe(403)
	await editMembership(t, schemeId, authority, { status: 'active' })
	expect(await transcript(t, authority, params)).toEqual(['Back'])
})

test('times still rise when the clock goes back', async () => {
	const { params, member } = await aGroup()
	const first = await say(t, member, params, 'First')
	await t.advance({ seconds: -20 })
	const second = await say(t, member, params, 'Second')
	await t.advance({ seconds: 20 })
	expect(Date.parse(second.createdAt)).toBe(Date.parse(first.createdAt) + 1)
})

test('pages run newest first, or oldest first from strictly after `since`', async () => {
	const { params, member } = await aGroup()
	const { createdAt } = await say(t, member, params, '1')
	for (const text of '234') await say(t, member, params, text)
	const pages = async query => {
		const first = await t.call(member, listMessages, { params, query })
		const rest = await t.call(member, listMessages, {
			params,
			query: { ...query, cursor: first.next }
		})
		expect(rest.next).toBeNull()
		return [first, rest].map(page => page.items.map(m => m.text).join(''))
	}
	expect(await pages({ limit: 2 })).toEqual(['43', '21'])
	expect(await pages({ limit: 2, since: createdAt })).toEqual(['23', '4'])
})

test('reading moves the count and the read state, only forwards and never past the end', async () => {
	const { params, member, authority, coordinator } = await aGroup()
	const socket = await openSocket(t, member)
	const first = await say(t, member, params, '1')
	await say(t, member, params, '2')
	await say(t, authority, params, 'A reply that waited in the queue')
	expect(
		await Promise.all([member, authority, coordinator].map(tile))
	).toEqual([1, 2, 0])

	const readUpTo = upTo =>
		t.call(authority, readThread, { params, body: { upTo } })
	await readUpTo(first.createdAt)
	await readUpTo('2001-01-01T00:00:00Z')
	const frame = await socket.next('message.read')
	expect(frame).toMatchObject({
		...params,
		userId: authority.id,
		readUpTo: first.createdAt
	})
	expect(await tile(authority)).toBe(1)
	const { items } = await t.call(member, listMessages, { params })
	expect(items.map(m => m.readBy)).toEqual([
		{},
		{},
		{ [authority.id]: frame.readAt }
	])
	expect(
		(await t.call(member, getThread, { params })).seats[0]
	).toMatchObject({ person: { id: authority.id }, readUpTo: first.createdAt })

	await readUpTo('2999-01-01T00:00:00Z')
	expect(await tile(authority)).toBe(0)
	await say(t, member, params, '3')
	expect(await tile(authority)).toBe(1)
})

test('the list leads with the latest thread, and unread threads gather across schemes', async () => {
	const { params, schemeId, member, authority } = await aGroup()
	const direct = await startChat(t, schemeId, 'direct', member, authority)
	const pubs = await castOf(t, 'Harbour Pubs')
	await enrol(t, pubs.schemeId, authority)
	const far = await startChat(
		t,
		pubs.schemeId,
		'direct',
		pubs.member,
		authority
	)
	await say(t, authority, direct, 'Only mine')
	await say(t, pubs.member, far, 'Hello')
	await say(t, member, params, 'x'.repeat(500))
	expect(
		(await t.call(authority, listThreads, { params })).items
	).toMatchObject([
		{
			id: params.threadId,
			unread: 1,
			lastMessage: {
				senderName: 'Mel Brook',
				text: 'x'.repeat(CHAT_LIMITS.preview)
			}
		},
		{ id: direct.threadId, unread: 0 }
	])
	const unread = await unreadThreads(
		t.db,
		scopeOf(authority.id, t.clock.now().toISOString())
	).execute()
	expect(unread.map(thread => thread.id).sort()).toEqual([
		params.threadId,
		far.threadId
	])
})

test('a Coordinator who is not in a thread can read neither it nor its files', async () => {
	const { params, member, authority, coordinator } = await aGroup()
	const socket = await openSocket(t, authority)
	const photo = await upload(t, member, params.schemeId, await aPhoto())
	await t.call(member, sendMessage, {
		params,
		body: { attachmentId: photo.id }
	})
	expect(
		(await socket.next('message.new')).message.attachment
	).not.toHaveProperty('thumbnailUrl')
	const [{ attachment }] = (await t.call(authority, listMessages, { params }))
		.items
	expect((await follow(t, attachment.thumbnailUrl)).statusCode).toBe(200)
	expect(await canOpen(t, authority, photo.id)).toBe(true)

	expect(await canOpen(t, coordinator, photo.id)).toBe(false)
	expect((await t.call(coordinator, listThreads, { params })).items).toEqual(
		[]
	)
	for (const route of [getThread, listMessages, readThread, sendMessage]) {
		const body = route.method === 'POST' ? { text: 'Let me in' } : undefined
		expect(
			(await t.send(coordinator, route, { params, body })).status
		).toBe(404)
	}
})

test('an empty or overlong message, or someone else’s file, is refused and leaves nothing', async () => {
	const { params, member, authority } = await aGroup()
	const theirs = await upload(t, authority, params.schemeId)
	for (const [body, status] of [
		[{}, 400],
		[{ text: ' \n ' }, 400],
		[{ text: 'x'.repeat(CHAT_LIMITS.text + 1) }, 400],
		[{ text: 'Look', attachmentId: theirs.id }, 404]
	])
		expect(
			(await t.send(member, sendMessage, { params, body })).status
		).toBe(status)
	expect(await transcript(t, member, params)).toEqual([])
})

test('activity rows for chat are private and hold no words', async () => {
	const { params, schemeId, member } = await aGroup()
	await say(t, member, params, 'Red coat')
	const rows = await t.db
		.selectFrom('activity')
		.selectAll()
		.where('schemeId', '=', schemeId)
		.where('actorId', '=', member.id)
		.orderBy('id')
		.execute()
	expect(rows).toMatchObject([
		{
			action: 'thread.created',
			private: true,
			subjectId: null,
			detail: null
		},
		{ action: 'message.sent', private: true, subjectId: null, detail: null }
	])
})
