import { expect, test } from 'vitest'

import { exportMyData } from '@crime-watch/contract/erasure'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { editScheme } from '@crime-watch/contract/schemes'
import {
	castBallot,
	createVote,
	getVote,
	listVotes
} from '@crime-watch/contract/votes'

import { OPERATOR, write } from '#access/write'
import { castOf } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

import { radioVote } from './examples.ts'

const t = await startTestServer()

async function opened(fields = {}, cast?) {
	const scheme = cast ?? (await castOf(t))
	const { id } = await t.call(scheme.coordinator, createVote, {
		params: scheme.params,
		body: { ...radioVote(t), ...fields }
	})
	const params = { ...scheme.params, voteId: id }
	return {
		...scheme,
		params,
		vote: (who, option) =>
			t.send(who, castBallot, { params, body: { option } }),
		seenBy: who => t.call(who, getVote, { params }),
		told: async who =>
			(
				await t.db
					.selectFrom('notifications')
					.select('text')
					.where('targetId', '=', id)
					.where('userId', '=', who.id)
					.execute()
			).map(row => row.text)
	}
}

const tileOf = async who =>
	(await t.call(who, listMySchemes)).items[0].counts.votes

test('acceptance 8: hidden results reach nobody before close, and are right after it', async () => {
	const { coordinator, authority, member, params, vote, seenBy, told } =
		await opened({ hideResults: true })
	const watching = await openSocket(t, coordinator)
	await watching.settle()
	watching.frames.length = 0
	expect((await vote(member, 2)).body.tally).toBeNull()
	expect((await vote(authority, 0)).body.tally).toBeNull()
	await watching.settle()
	expect(watching.frames).toEqual([])
	watching.socket.close()

	await t.advance({ minutes: 59 })
	await t.drain()
	for (const who of [coordinator, authority, member]) {
		expect(await seenBy(who)).toMatchObject({ status: 'open', tally: null })
		const { items } = await t.call(who, listVotes, { params })
		expect(items).toMatchObject([{ tally: null }])
	}

	await t.advance({ minutes: 1 })
	await t.drain()
	for (const who of [coordinator, authority, member]) {
		expect(await seenBy(who)).toMatchObject({
			status: 'closed',
			tally: [1, 0, 1]
		})
		expect(await told(who)).toEqual([expect.stringMatching(/has closed/)])
	}
})

test('each person has one ballot, which they can change, even twice at once', async () => {
	const { member, authority, vote, seenBy } = await opened()
	await vote(authority, 1)
	await Promise.all([vote(member, 0), vote(member, 2)])
	await vote(member, 1)
	expect(await seenBy(member)).toMatchObject({
		tally: [0, 2, 0],
		myBallot: 1
	})
})

test('a ballot is refused after closing time, though no job has run', async () => {
	const { member, params, vote, seenBy } = await opened({ hideResults: true })
	await vote(member, 0)
	await t.advance({ hours: 1 })

	const { status, error } = await vote(member, 1)
	expect([status, error.code]).toEqual([409, 'vote_closed'])
	expect((await seenBy(member)).tally).toEqual([1, 0, 0])
	const listed = async status =>
		(await t.call(member, listVotes, { params, query: { status } })).items
	expect(await listed('open')).toEqual([])
	expect(await listed('closed')).toHaveLength(1)
})

test('nobody is shown another’s choice, and the log holds none', async () => {
	const { coordinator, member, params, vote, seenBy } = await opened()
	await vote(member, 2)
	await t.advance({ hours: 1 })

	expect((await seenBy(member)).ballots).toEqual({ [member.id]: 2 })
	const seen = await seenBy(coordinator)
	expect(seen.myBallot).toBeNull()
	expect(JSON.stringify(seen)).not.toContain(member.id)
	expect((await t.call(coordinator, exportMyData)).ballots).toEqual([])
	expect((await t.call(member, exportMyData)).ballots).toMatchObject([
		{ option: 2 }
	])
	expect(
		await t.db
			.selectFrom('activity')
			.select(['detail', 'private'])
			.where('targetId', '=', params.voteId)
			.where('actorId', '=', member.id)
			.execute()
	).toEqual([{ detail: null, private: true }])
})

test('the tile counts open votes that a person has not cast', async () => {
	const cast = await castOf(t)
	const { vote } = await opened({}, cast)
	await opened({}, cast)
	expect(await tileOf(cast.member)).toBe(2)
	await vote(cast.member, 0)
	expect(await tileOf(cast.member)).toBe(1)
	await t.advance({ hours: 1 })
	expect(await tileOf(cast.member)).toBe(0)
})

test('under “advisers only” an Authority reads a vote but is not asked to cast', async () => {
	const cast = await castOf(t)
	await t.call(cast.coordinator, editScheme, {
		params: cast.params,
		body: { advisersOnly: true }
	})
	const { authority, member, vote, seenBy, told } = await opened({}, cast)

	const { status, error } = await vote(authority, 0)
	expect(status).toBe(403)
	expect(error.message).toMatch(/advisers only/)
	expect([await tileOf(authority), await told(authority)]).toEqual([0, []])
	expect(await told(member)).toEqual([expect.stringMatching(/^New vote/)])
	await vote(member, 0)
	expect((await seenBy(authority)).tally).toEqual([1, 0, 0])
})

test('opening a vote needs the permission', async () => {
	const { params, member, authority } = await castOf(t)
	const input = { params, body: radioVote(t) }
	for (const who of [member, authority])
		expect((await t.send(who, createVote, input)).status).toBe(403)
})

test.each([
	[
		'a closing time in the past',
		{ closesAt: '2020-01-01T10:00:00Z' },
		'closesAt'
	],
	['one option', { options: ['Yes'] }, 'options'],
	['a seventh option', { options: [...'ABCDEFG'] }, 'options'],
	['an empty option', { options: ['Yes', ' '] }, 'options.1'],
	['a repeated option', { options: ['Yes', 'No', 'yes'] }, 'options.2']
])('%s is refused at its field', async (_, fault, field) => {
	const { coordinator, params } = await castOf(t)
	const { status, error } = await t.send(coordinator, createVote, {
		params,
		body: { ...radioVote(t), ...fault }
	})
	expect([status, Object.keys(error.fields)]).toEqual([400, [field]])
})

test('options are kept as typed, and a ballot must be for one of them', async () => {
	const options = ['NULL', 'a,b', '{"x"}', 'back\\slash', 'Siân', 'no']
	const { member, vote, seenBy } = await opened({ options })
	expect((await seenBy(member)).options).toEqual(options)
	for (const option of [-1, 6, 1.5, 2 ** 40])
		expect((await vote(member, option)).status).toBe(400)
	expect((await vote(member, 5)).body.tally).toEqual([0, 0, 0, 0, 0, 1])
})

test('an account’s new holder cannot read its old ballots, and no closed result changes', async () => {
	const cast = await castOf(t)
	const { member } = cast
	const closed = await opened({}, cast)
	await closed.vote(member, 1)
	await t.advance({ hours: 1 })
	const open = await opened({}, cast)
	await open.vote(member, 1)
	await write(t.server, OPERATOR, change =>
		change.emit('accountReclaimed', { userId: member.id })
	)

	expect(await closed.seenBy(cast.coordinator)).toMatchObject({
		tally: [0, 1, 0]
	})
	expect((await open.seenBy(cast.coordinator)).tally).toEqual([0, 0, 0])
	expect(
		await t.db
			.selectFrom('ballots')
			.selectAll()
			.where('userId', '=', member.id)
			.execute()
	).toEqual([])
})
