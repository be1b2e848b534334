import { expect, test } from 'vitest'

import {
	MEETING_LIMITS,
	answerMeeting,
	cancelMeeting,
	listMyMeetings
} from '@crime-watch/contract/meetings'

import { castOf, enrol } from '#test/cast'
import { addMeeting, allOf } from '#test/desk'
import { startTestServer } from '#test/server'

const t = await startTestServer()

test('marks overlaps across schemes and pages, until one is declined or cancelled', async () => {
	const [a, b, other] = [await castOf(t), await castOf(t), await castOf(t)]
	const officer = await enrol(t, b.schemeId, a.authority)
	const long = await addMeeting(t, a, 10, 14, 'Long')
	const inside = await addMeeting(t, b, 11, 12, 'Inside')
	await addMeeting(t, b, 13, 15, 'Across')
	await addMeeting(t, a, 15, 16, 'Straight after')
	await addMeeting(t, other, 10, 16, 'Not theirs')
	const diary = async () =>
		(await allOf(t, officer, listMyMeetings, { query: { limit: 1 } })).map(
			({ title, clashes }) =>
				[title, ...clashes.map(one => one.title)].join(' / ')
		)

	expect(await diary()).toEqual([
		'Long / Inside / Across',
		'Inside / Long',
		'Across / Long',
		'Straight after'
	])
	await t.call(officer, answerMeeting, {
		params: { ...b.params, meetingId: inside.id },
		body: { rsvp: 'no' }
	})
	expect(await diary()).toEqual([
		'Long / Across',
		'Inside',
		'Across / Long',
		'Straight after'
	])
	await t.call(a.coordinator, cancelMeeting, {
		params: { ...a.params, meetingId: long.id }
	})
	expect(await diary()).toEqual(['Inside', 'Across', 'Straight after'])
})

test('counts every clash, and names only the first few', async () => {
	const cast = await castOf(t)
	for (let made = 0; made < 8; made++) await addMeeting(t, cast, 1, 2)
	const [first] = (await t.call(cast.member, listMyMeetings)).items
	expect(first.clashCount).toBe(7)
	expect(first.clashes).toHaveLength(MEETING_LIMITS.clashesNamed)
})
