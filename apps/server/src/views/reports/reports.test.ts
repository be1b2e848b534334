import { describe, expect, test } from 'vitest'

import { updateProfile } from '@crime-watch/contract/account'
import {
	approveEntry,
	openEntry,
	removeEntry
} from '@crime-watch/contract/gallery'
import { londonDay } from '@crime-watch/contract/london'
import { updateMember } from '@crime-watch/contract/members'
import { createPost } from '@crime-watch/contract/posts'
import {
	PRIVATE_TYPES,
	countActivity,
	exportActivity,
	listActivity
} from '@crime-watch/contract/reports'
import { editScheme } from '@crime-watch/contract/schemes'
import { castBallot, createVote } from '@crime-watch/contract/votes'

import { knownActivities } from '#access/activity'
import { newId } from '#access/ids'
import { castOf } from '#test/cast'
import { say, startChat } from '#test/chat'
import { addEntry } from '#test/gallery'
import { startTestServer } from '#test/server'

import { radioVote } from '../../features/votes/examples.ts'

const t = await startTestServer()
const post = { title: 'Radio check', body: 'At ten.' }

async function logFor(who, params, query = {}) {
	const { items } = await t.call(who, listActivity, { params, query })
	return items
}

const textsFor = async (who, params, query = {}) =>
	(await logFor(who, params, query)).map(row => row.text)

const monthsFor = async (who, params, query = {}) =>
	(await t.call(who, countActivity, { params, query })).months

async function linesFor(who, params, query = {}) {
	const { body } = await t.send(who, exportActivity, { params, query })
	return body.split('\r\n').slice(0, -1)
}

/** Rows from the past, which no route can make. */
function backdate(schemeId, actorId, instants) {
	return t.db
		.insertInto('activity')
		.values(
			instants.map(at => ({
				id: newId(),
				schemeId,
				actorKind: 'user',
				actorId,
				action: 'post.created',
				targetType: 'post',
				targetId: 'old',
				private: false,
				at
			}))
		)
		.execute()
}

test('the log reads as sentences, newest first, and filters by person and type', async () => {
	const { params, coordinator, authority, member } = await castOf(t)
	await t.call(member, createPost, { params, body: post })
	await t.call(coordinator, createPost, { params, body: post })
	await t.call(coordinator, updateMember, {
		params: { ...params, membershipId: member.membershipId },
		body: { status: 'suspended', reason: 'Away' }
	})

	const log = await logFor(authority, params)
	expect(log[0]).toEqual({
		id: expect.any(String),
		schemeId: params.schemeId,
		actorId: coordinator.id,
		actorName: 'Cora Dunn',
		action: 'member.suspended',
		type: 'member',
		targetType: 'membership',
		targetId: member.membershipId,
		text: 'Cora Dunn suspended Mel Brook',
		at: expect.any(String)
	})
	expect(log.at(-1).text).toBe('Cora Dunn created the scheme')
	expect(await textsFor(authority, params, { type: 'post' })).toEqual([
		'Cora Dunn posted on the noticeboard',
		'Mel Brook posted on the noticeboard'
	])
	expect(await textsFor(authority, params, { userId: member.id })).toEqual([
		'Mel Brook posted on the noticeboard'
	])
	expect(
		await textsFor(authority, params, { userId: member.id, type: 'vote' })
	).toEqual([])
})

test('every activity that a feature declares reads as a sentence, under a type', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const declared = [...knownActivities().values()]
	await t.db
		.insertInto('activity')
		.values(
			declared.map(kind => ({
				id: newId(),
				schemeId,
				actorKind: 'user',
				actorId: coordinator.id,
				subjectId: member.id,
				action: kind.action,
				targetType: kind.targetType,
				targetId: 'any',
				private: kind.private ?? false,
				at: '2020-01-01T12:00:00Z'
			}))
		)
		.execute()

	const rows = []
	let cursor
	do {
		const page = await t.call(coordinator, listActivity, {
			params,
			query: { to: '2020-01-01', cursor }
		})
		rows.push(...page.items)
		cursor = page.next
	} while (cursor)

	expect(rows.map(row => row.action).sort()).toEqual(
		declared.map(kind => kind.action).sort()
	)
	for (const { action, text, type } of rows) {
		expect(text, action).toMatch(/^Cora Dunn [a-z][^{}_]*[^.\s]$/)
		if (PRIVATE_TYPES.includes(type))
			expect(knownActivities().get(action).private, action).toBe(true)
	}
})

test('without the role, a person gets their own activity by every route', async () => {
	const { params, coordinator, member } = await castOf(t)
	await t.call(member, createPost, { params, body: post })
	await t.call(coordinator, createPost, { params, body: post })

	expect(await textsFor(member, params)).toEqual([
		'Mel Brook posted on the noticeboard'
	])
	expect(await monthsFor(member, params)).toMatchObject([{ count: 1 }])
	expect((await linesFor(member, params)).join()).not.toContain('Cora')
	for (const route of [listActivity, countActivity, exportActivity]) {
		const query = { userId: coordinator.id }
		expect((await t.send(member, route, { params, query })).status).toBe(
			403
		)
	}
})

test('a ballot is shown only to its voter, and to others only in the scheme’s monthly total', async () => {
	const { params, coordinator, member } = await castOf(t)
	const vote = await t.call(coordinator, createVote, {
		params,
		body: radioVote(t)
	})
	await t.call(member, castBallot, {
		params: { ...params, voteId: vote.id },
		body: { option: 0 }
	})
	const type = 'ballot'
	const userId = member.id

	expect(await textsFor(member, params, { type })).toEqual([
		'Mel Brook cast a ballot'
	])
	for (const query of [{}, { type }, { userId }, { type, userId }]) {
		expect((await textsFor(coordinator, params, query)).join()).not.toMatch(
			/ballot/
		)
		expect((await linesFor(coordinator, params, query)).join()).not.toMatch(
			/ballot/i
		)
	}
	expect(await monthsFor(coordinator, params, { type })).toMatchObject([
		{ count: 1 }
	])
	for (const query of [{ userId }, { type, userId }])
		expect(await monthsFor(coordinator, params, query)).toMatchObject([
			{ count: 0 }
		])
})

test('an Authority who only advises learns of another’s gallery entry once it is approved', async () => {
	const { params, schemeId, coordinator, authority, member } = await castOf(t)
	await t.call(coordinator, editScheme, {
		params,
		body: { advisersOnly: true }
	})
	await addEntry(t, authority, schemeId)
	const waiting = await addEntry(t, member, schemeId)
	await t.call(coordinator, openEntry, waiting)
	await t.call(coordinator, removeEntry, await addEntry(t, member, schemeId))
	const rowsFor = async (who, query = { type: 'gallery' }) => [
		(await logFor(who, params, query)).length,
		(await linesFor(who, params, query)).length - 1,
		(await monthsFor(who, params, query))[0].count
	]

	expect(await rowsFor(coordinator)).toEqual([5, 5, 5])
	expect(await rowsFor(authority)).toEqual([1, 1, 1])
	expect(await rowsFor(authority, { userId: member.id })).toEqual([0, 0, 0])

	await t.call(coordinator, approveEntry, waiting)
	expect(await rowsFor(authority)).toEqual([4, 4, 4])
})

test('a chat’s rows are shown only to whoever made each, even within the chat', async () => {
	const { params, schemeId, coordinator, authority, member } = await castOf(t)
	const thread = await startChat(t, schemeId, 'direct', member, coordinator)
	await say(t, member, thread, 'Are you in today?')
	await say(t, coordinator, thread, 'From noon.')
	const type = 'chat'

	for (const query of [{}, { type }]) {
		const chatIn = lines => lines.filter(line => /chat/i.test(line))
		expect(chatIn(await textsFor(coordinator, params, query))).toEqual([
			'Cora Dunn sent a chat message'
		])
		expect(chatIn(await textsFor(authority, params, query))).toEqual([])
		expect(chatIn(await linesFor(authority, params, query))).toEqual([])
	}
	expect(await monthsFor(authority, params, { type })).toMatchObject([
		{ count: 3 }
	])
})

describe('days and months are London’s', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	await backdate(schemeId, member.id, [
		'2024-03-31T22:59:59.999Z',
		'2024-03-31T23:00:00.000Z',
		'2024-06-30T23:30:00.000Z',
		'2024-07-15T12:00:00.000Z',
		'2024-10-27T23:59:59.999Z'
	])

	test.each([
		['2024-03-31', '2024-03-31', ['2024-03-31T22:59:59.999Z']],
		['2024-04-01', '2024-06-30', ['2024-03-31T23:00:00.000Z']],
		['2024-10-27', '2024-10-27', ['2024-10-27T23:59:59.999Z']]
	])('from %s to %s', async (from, to, instants) => {
		const log = await logFor(coordinator, params, { from, to })
		expect(log.map(row => row.at)).toEqual(instants)
	})

	test('counts cover whole months, the empty ones too, from the scheme’s first', async () => {
		expect(
			await monthsFor(coordinator, params, {
				from: '1990-01-01',
				to: '2024-07-02'
			})
		).toEqual([
			{ month: '2024-07', count: 2 },
			{ month: '2024-06', count: 0 },
			{ month: '2024-05', count: 0 },
			{ month: '2024-04', count: 1 },
			{ month: '2024-03', count: 1 }
		])
	})

	test('with no first day, counts cover the last twelve months', async () => {
		const months = await monthsFor(coordinator, params, {
			to: '2999-01-01'
		})
		expect(months).toHaveLength(12)
		expect(months[0].month).toBe(londonDay(t.clock.now()).slice(0, 7))
	})

	test('the spreadsheet shows London’s clock', async () => {
		const query = { from: '2024-07-01', to: '2024-07-01' }
		expect(await linesFor(coordinator, params, query)).toEqual([
			'\uFEFFDate,Time (UK),Person,Type,What happened,Action,Item type,Item id',
			'2024-07-01,00:30:00,Mel Brook,Noticeboard,Mel Brook posted on the noticeboard,post.created,post,old'
		])
	})

	test('a range that ends before it starts is refused at that field', async () => {
		const { status, error } = await t.send(coordinator, listActivity, {
			params,
			query: { from: '2024-07-02', to: '2024-07-01' }
		})
		expect([status, Object.keys(error.fields)]).toEqual([400, ['to']])
	})
})

test('the spreadsheet keeps a name as text, has every row once, and is logged', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	await t.call(member, updateProfile, {
		body: { displayName: '=SUM(1,2) "Siân"' }
	})
	await backdate(
		schemeId,
		member.id,
		Array(2500).fill('2024-01-01T09:00:00Z')
	)

	const lines = await linesFor(coordinator, params, { type: 'post' })
	expect(lines).toHaveLength(2501)
	expect(lines[1]).toContain(
		`,"'=SUM(1,2) ""Siân""",Noticeboard,"'=SUM(1,2) ""Siân"" posted on`
	)
	expect(await textsFor(coordinator, params, { type: 'report' })).toEqual([
		'Cora Dunn exported the activity log'
	])
})
