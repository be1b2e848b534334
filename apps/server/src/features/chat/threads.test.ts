import { sql } from 'kysely'
import { expect, test } from 'vitest'

import {
	CHAT_LIMITS,
	addToThread,
	createThread,
	getThread,
	leaveThread,
	listMessages,
	listThreads,
	sendMessage
} from '@crime-watch/contract/chat'
import { confirmDeletion, requestDeletion } from '@crime-watch/contract/erasure'
import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { OPERATOR, write } from '#access/write'
import { PASSWORD, castOf, editMembership, enrol, newPerson } from '#test/cast'
import { say, startChat, transcript } from '#test/chat'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { canOpen, isStored, upload } from '#test/uploads'

import { feature } from './index.ts'

const t = await startTestServer()
const threadsOf = async (who, { schemeId }) =>
	(await t.call(who, listThreads, { params: { schemeId } })).items

async function sendFile(who, params) {
	const { id } = await upload(t, who, params.schemeId)
	await t.call(who, sendMessage, { params, body: { attachmentId: id } })
	return id
}

test('a pair has one direct thread in a scheme, even if both start it at once', async () => {
	const { schemeId, member, authority, coordinator } = await castOf(t)
	const [other, outsider] = [
		await openSocket(t, authority),
		await openSocket(t, coordinator)
	]
	const [one, two] = await Promise.all([
		startChat(t, schemeId, 'direct', member, authority),
		startChat(t, schemeId, 'direct', authority, member, authority)
	])
	expect(two).toEqual(one)
	expect((await other.next('thread.new')).thread).toMatchObject({
		id: one.threadId,
		kind: 'direct',
		title: null,
		memberIds: [authority.id, member.id]
	})
	await Promise.all([other.settle(), outsider.settle()])
	expect(other.frames.map(frame => frame.type)).not.toContain('thread.new')
	expect(outsider.frames).toEqual([])

	const pubs = await castOf(t, 'Harbour Pubs')
	for (const who of [member, authority]) await enrol(t, pubs.schemeId, who)
	const far = await startChat(t, pubs.schemeId, 'direct', member, authority)
	expect(far.threadId).not.toBe(one.threadId)
	const crossed = { ...pubs.params, threadId: one.threadId }
	expect(
		(
			await t.send(member, sendMessage, {
				params: crossed,
				body: { text: 'Hello' }
			})
		).status
	).toBe(404)
})

test('a thread is only with people who are in the scheme and not suspended', async () => {
	const { params, schemeId, member, authority, coordinator } = await castOf(t)
	const suspended = await enrol(t, schemeId, await newPerson(t))
	await editMembership(t, schemeId, suspended, { status: 'suspended' })
	for (const [kind, people, status] of [
		['direct', [], 400],
		['direct', [member], 400],
		['direct', [authority, coordinator], 400],
		['direct', [await newPerson(t)], 404],
		['group', [authority, suspended], 404]
	]) {
		const body = { kind, memberIds: people.map(person => person.id) }
		expect(
			(await t.send(member, createThread, { params, body })).status
		).toBe(status)
	}
	expect(await threadsOf(member, params)).toEqual([])

	const all = await t.call(member, createThread, {
		params,
		body: { kind: 'group', everyone: true, title: 'All of us' }
	})
	expect(all).toMatchObject({
		title: 'All of us',
		memberIds: [coordinator.id, authority.id, member.id]
	})
})

test('a group past its limit is refused', async () => {
	const { params, schemeId, member } = await castOf(t)
	await sql`
		with people as (
			insert into users (id, "displayName", "nameKey", "createdAt")
			select 'crowd' || n, 'Person', 'person', now() from generate_series(1, ${CHAT_LIMITS.groupSize}::int) as n
			returning id
		)
		insert into memberships (id, "schemeId", "userId", role, permissions, status, "joinedAt")
		select id, ${schemeId}, id, 'member', '{}', 'active', now() from people`.execute(
		t.db
	)
	const { error } = await t.send(member, createThread, {
		params,
		body: { kind: 'group', everyone: true }
	})
	expect(error.code).toBe('group_full')
	expect(await threadsOf(member, params)).toEqual([])
})

test('someone added to a group sees nothing from before, and has nothing unread', async () => {
	const { schemeId, member, authority, coordinator } = await castOf(t)
	const params = await startChat(t, schemeId, 'group', member, authority)
	const fileId = await sendFile(member, params)
	await say(t, member, params, 'Before')
	const socket = await openSocket(t, coordinator)
	const body = { memberIds: [coordinator.id] }
	expect(
		(
			await t.send(coordinator, addToThread, {
				params,
				body: { everyone: true }
			})
		).status
	).toBe(404)
	await t.call(authority, addToThread, { params, body })

	const blank = { id: params.threadId, lastMessage: null, unread: 0 }
	expect((await socket.next('thread.new')).thread).toMatchObject(blank)
	expect(await threadsOf(coordinator, params)).toMatchObject([blank])
	expect(await canOpen(t, coordinator, fileId)).toBe(false)
	await say(t, member, params, 'After')
	await t.call(authority, addToThread, { params, body })
	const { items } = await t.call(coordinator, listMessages, {
		params,
		query: { since: '2000-01-01T00:00:00Z' }
	})
	expect(items.map(message => message.text)).toEqual(['After'])
})

test('a direct thread cannot be added to or left', async () => {
	const { schemeId, member, authority, coordinator } = await castOf(t)
	const params = await startChat(t, schemeId, 'direct', member, authority)
	const body = { memberIds: [coordinator.id] }
	expect((await t.send(member, addToThread, { params, body })).status).toBe(
		409
	)
	expect((await t.send(member, leaveThread, { params })).status).toBe(409)
})

test('leaving ends access, and the last to leave takes the thread and its files', async () => {
	const { schemeId, member, authority } = await castOf(t)
	const params = await startChat(t, schemeId, 'group', member, authority)
	const fileId = await sendFile(member, params)
	await t.call(authority, leaveThread, { params })
	const socket = await openSocket(t, authority)
	await say(t, member, params, 'Still there?')
	await socket.settle()
	expect(socket.frames).toEqual([])
	expect(await canOpen(t, authority, fileId)).toBe(false)
	expect((await t.send(authority, listMessages, { params })).status).toBe(404)
	expect((await t.call(authority, listMySchemes)).items[0].counts.chat).toBe(
		0
	)

	await t.call(member, leaveThread, { params })
	expect(await isStored(t, fileId)).toBe(false)
	for (const [table, column] of [
		['messages', 'threadId'],
		['notifications', 'targetId']
	])
		expect(
			await t.db
				.selectFrom(table)
				.selectAll()
				.where(column, '=', params.threadId)
				.execute()
		).toEqual([])
})

test('a suspended person is sent nothing, and finds the thread again afterwards', async () => {
	const { schemeId, member, authority } = await castOf(t)
	const params = await startChat(t, schemeId, 'direct', member, authority)
	await editMembership(t, schemeId, member, { status: 'suspended' })
	const socket = await openSocket(t, member)
	await say(t, authority, params, 'While away')
	await socket.settle()
	expect(socket.frames).toEqual([])
	await editMembership(t, schemeId, member, { status: 'active' })
	expect(await transcript(t, member, params)).toEqual(['While away'])
})

test('someone removed from a scheme is out of its chats alone, and rejoining brings none back', async () => {
	const { schemeId, member, authority } = await castOf(t)
	const pubs = await castOf(t, 'Harbour Pubs')
	await enrol(t, pubs.schemeId, member)
	await startChat(t, pubs.schemeId, 'direct', member, pubs.member)
	const params = await startChat(t, schemeId, 'direct', member, authority)
	await say(t, member, params, 'Before')
	await editMembership(t, schemeId, member, { status: 'removed' })
	expect(await t.call(authority, getThread, { params })).toMatchObject({
		memberIds: [authority.id],
		people: [{ id: authority.id }, { id: member.id }]
	})
	expect(await threadsOf(member, pubs.params)).toHaveLength(1)

	await enrol(t, schemeId, member)
	expect(await threadsOf(member, params)).toEqual([])
	expect(await startChat(t, schemeId, 'direct', member, authority)).toEqual(
		params
	)
	await say(t, member, params, 'After')
	expect(await transcript(t, member, params)).toEqual(['After'])
	expect(await transcript(t, authority, params)).toEqual(['Before', 'After'])
})

test('whoever reclaims an account gets none of its chats, by any route', async () => {
	const { schemeId, member, authority } = await castOf(t)
	const params = await startChat(t, schemeId, 'direct', member, authority)
	const input = { params, body: { text: 'Private', clientId: 'c1' } }
	await t.call(member, sendMessage, input)
	const fileId = await sendFile(member, params)
	const download = async () =>
		(await feature.exportUser(t.db, member.id)).messages
	expect(await download()).toMatchObject([
		{ text: 'Private' },
		{ attachmentId: fileId }
	])

	await write(t.server, OPERATOR, change =>
		change.emit('accountReclaimed', { userId: member.id })
	)
	await editMembership(t, schemeId, member, { status: 'active' })
	expect(await threadsOf(member, params)).toEqual([])
	await startChat(t, schemeId, 'direct', member, authority)
	expect(await transcript(t, member, params)).toEqual([])
	expect(await canOpen(t, member, fileId)).toBe(false)
	expect((await t.send(member, sendMessage, input)).status).toBe(404)
	expect(await download()).toEqual([])
	expect(await transcript(t, authority, params)).toEqual(['Private', null])
})

test('an erased person’s messages and files go from every thread, even one that they had left', async () => {
	const {
		params: inScheme,
		schemeId,
		member,
		authority,
		coordinator
	} = await castOf(t)
	const direct = await startChat(t, schemeId, 'direct', member, authority)
	const left = await startChat(t, schemeId, 'group', member, authority)
	await say(t, authority, direct, 'Hello')
	await say(t, member, direct, 'My address is 4 Quay Street')
	const fileId = await sendFile(member, left)
	await t.call(member, leaveThread, { params: left })
	await t.call(member, requestDeletion, { body: { password: PASSWORD } })
	await t.call(coordinator, confirmDeletion, {
		params: { ...inScheme, membershipId: member.membershipId }
	})

	expect(await transcript(t, authority, direct)).toEqual(['Hello'])
	expect(await isStored(t, fileId)).toBe(false)
	expect(await threadsOf(authority, inScheme)).toMatchObject([
		{ lastMessage: null, unread: 0 },
		{
			lastMessage: { text: 'Hello' },
			unread: 0,
			people: [{ id: authority.id }, { displayName: 'Former member' }]
		}
	])
})
