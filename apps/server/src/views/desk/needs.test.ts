import { expect, test } from 'vitest'

import { publishAgreement } from '@crime-watch/contract/agreements'
import { askToLink } from '@crime-watch/contract/links'
import { answerMeeting } from '@crime-watch/contract/meetings'
import { listNeeds, needKind } from '@crime-watch/contract/needs'
import { castBallot } from '@crime-watch/contract/votes'

import { castOf, enrol, newPerson } from '#test/cast'
import { say, startChat } from '#test/chat'
import { allOf, busyScheme } from '#test/desk'
import { A_BAN, addIncident } from '#test/gallery'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const kindsFor = async who =>
	(await t.call(who, listNeeds)).items.map(need => need.kind)

test('lists every kind in order, with its count, at any size of page', async () => {
	const busy = await busyScheme(t)
	const ruled = await castOf(t)
	const cora = await enrol(t, ruled.schemeId, busy.coordinator)
	await t.call(ruled.coordinator, askToLink, {
		params: ruled.params,
		body: { slug: busy.scheme.slug }
	})
	await t.call(ruled.coordinator, publishAgreement, {
		params: ruled.params,
		body: { text: 'Keep it within the scheme.' }
	})
	await say(
		t,
		busy.member,
		await startChat(t, busy.schemeId, 'direct', busy.member, cora),
		'Hello'
	)
	await addIncident(t, busy.member, busy.schemeId)

	const { items, counts } = await t.call(cora, listNeeds)
	expect(items.map(need => need.kind)).toEqual([
		...needKind.options,
		'incident'
	])
	expect(counts).toEqual({
		...Object.fromEntries(needKind.options.map(kind => [kind, 1])),
		incident: 2
	})
	expect(items.map(need => need.schemeId)).toEqual([
		ruled.schemeId,
		...Array(10).fill(busy.schemeId)
	])
	for (const limit of [1, 2, 5, 10, 11])
		expect(await allOf(t, cora, listNeeds, { query: { limit } })).toEqual(
			items
		)
	expect(
		await t.call(cora, listNeeds, { query: { kind: 'incident' } })
	).toEqual({ items: items.slice(-2), counts, next: null })
})

test('asks only what each person can answer, and never names a gallery entry', async () => {
	const { member, authority, params, vote, meeting } = await busyScheme(t)
	expect(await kindsFor(authority)).toEqual([
		'gallery',
		'vote',
		'meeting',
		'incident'
	])
	expect(JSON.stringify(await t.call(authority, listNeeds))).not.toContain(
		A_BAN.name
	)
	expect(await kindsFor(member)).toEqual(['vote', 'meeting'])

	await t.call(member, castBallot, {
		params: { ...params, voteId: vote.id },
		body: { option: 0 }
	})
	await t.call(member, answerMeeting, {
		params: { ...params, meetingId: meeting.id },
		body: { rsvp: 'no' }
	})
	expect(await kindsFor(member)).toEqual([])
	expect(await kindsFor(await newPerson(t))).toEqual([])
})

test('refuses a cursor from another list', async () => {
	const { authority } = await busyScheme(t)
	for (const query of [
		{ cursor: 'nonsense' },
		{ cursor: 'vote.nonsense' },
		{ cursor: 'vote', kind: 'chat' as const }
	])
		expect((await t.send(authority, listNeeds, { query })).status).toBe(400)
})
