import { expect, test } from 'vitest'

import { londonDay, londonInstant, shift } from '@crime-watch/contract/london'
import {
	answerMeeting,
	cancelMeeting,
	createMeeting,
	getMeeting,
	listMeetings,
	listMyMeetings,
	updateMeeting
} from '@crime-watch/contract/meetings'
import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'

import { meetingAt } from './examples.ts'

const t = await startTestServer()
const inDays = days => meetingAt(shift(t.clock.now(), { days }))

async function schedule({ coordinator, params }, body) {
	const { id } = await t.call(coordinator, createMeeting, { params, body })
	return { ...params, meetingId: id }
}

const answer = (who, params, rsvp) =>
	t.call(who, answerMeeting, { params, body: { rsvp } })

const tileOf = async who =>
	(await t.call(who, listMySchemes)).items[0].counts.meetings

test('only someone with the permission schedules, edits or cancels', async () => {
	const cast = await castOf(t)
	const body = inDays(3)
	const params = await schedule(cast, body)
	const secretary = await enrol(
		t,
		cast.schemeId,
		await newPerson(t),
		'member',
		['meeting_manage']
	)
	for (const route of [createMeeting, updateMeeting, cancelMeeting]) {
		const input = { params, body }
		expect((await t.send(cast.member, route, input)).status).toBe(403)
		expect((await t.send(cast.authority, route, input)).status).toBe(403)
		expect((await t.send(secretary, route, input)).status).toBe(200)
	}
})

test.each([
	['an end before the start', { endAt: '2030-01-01T09:00:00Z' }, ['endAt']],
	['an end at the start', { endAt: '2030-01-01T11:00:00+01:00' }, ['endAt']],
	['a fourth offset', { reminderMinutes: [5, 6, 7, 8] }, ['reminderMinutes']],
	['a negative offset', { reminderMinutes: [-5] }, ['reminderMinutes.0']],
	['no start', { startAt: null }, ['startAt']],
	[
		'each of several faults',
		{
			title: undefined,
			endAt: '2030-01-01T09:00:00Z',
			reminderMinutes: [5, 6, 7, 8]
		},
		['title', 'reminderMinutes', 'endAt']
	]
])('%s is refused at its field', async (_, fault, fields) => {
	const { coordinator, params } = await castOf(t)
	const { status, error } = await t.send(coordinator, createMeeting, {
		params,
		body: { ...meetingAt('2030-01-01T10:00:00Z'), ...fault }
	})
	expect([status, Object.keys(error.fields)]).toEqual([400, fields])
})

test('upcoming meetings come soonest first, and past ones latest first', async () => {
	const cast = await castOf(t)
	for (const days of [5, -9, 2, -3, -0.01])
		await schedule(cast, { ...inDays(days), title: String(days) })
	const titles = async when =>
		(
			await t.call(cast.member, listMeetings, {
				params: cast.params,
				query: { when }
			})
		).items.map(meeting => meeting.title)

	expect(await titles('upcoming')).toEqual(['-0.01', '2', '5'])
	expect(await titles('past')).toEqual(['-3', '-9'])
	expect(await titles(undefined)).toHaveLength(5)
})

test('each person has one answer, which they can change', async () => {
	const cast = await castOf(t)
	const { member, authority } = cast
	const params = await schedule(cast, inDays(3))
	await answer(member, params, 'no')
	await answer(member, params, 'yes')

	expect(await answer(authority, params, 'maybe')).toMatchObject({
		myRsvp: 'maybe',
		going: 1,
		rsvps: { [member.id]: 'yes', [authority.id]: 'maybe' },
		respondents: [
			{ displayName: 'Arun Thorne' },
			{ displayName: 'Mel Brook' }
		]
	})

	await editMembership(t, cast.schemeId, member, { status: 'removed' })
	expect((await t.call(authority, getMeeting, { params })).rsvps).toEqual({
		[authority.id]: 'maybe'
	})
})

test('the list gives each meeting’s agenda and answers, unless the answers are not wanted', async () => {
	const cast = await castOf(t)
	const { member, authority } = cast
	const params = await schedule(cast, { ...inDays(3), agenda: 'Radios' })
	await answer(member, params, 'no')
	const listed = async query =>
		(await t.call(authority, listMeetings, { params, query })).items.map(
			({ agenda, rsvps }) => [agenda, rsvps]
		)
	expect(await listed({})).toEqual([['Radios', { [member.id]: 'no' }]])
	expect(await listed({ rsvps: false })).toEqual([['Radios', {}]])
})

test('the tile counts unanswered meetings in the next seven days', async () => {
	const cast = await castOf(t)
	const { member, coordinator } = cast
	const soon = await schedule(cast, inDays(6.9))
	const cancelled = await schedule(cast, inDays(1))
	await schedule(cast, inDays(7.5))
	await schedule(cast, inDays(-1))
	expect(await tileOf(member)).toBe(2)

	await t.call(coordinator, cancelMeeting, { params: cancelled })
	await answer(member, soon, 'no')
	expect([await tileOf(member), await tileOf(coordinator)]).toEqual([0, 1])

	await t.advance({ days: 1 })
	expect(await tileOf(member)).toBe(1)
})

test('answers survive a change of time, but not a change of day', async () => {
	const cast = await castOf(t)
	const day = londonDay(inDays(3).startAt)
	const params = await schedule(cast, meetingAt(londonInstant(day, '10:00')))
	const move = startAt =>
		t.call(cast.coordinator, updateMeeting, {
			params,
			body: meetingAt(startAt)
		})
	await answer(cast.member, params, 'yes')

	expect((await move(londonInstant(day, '14:00'))).going).toBe(1)
	expect((await move(inDays(5).startAt)).going).toBe(0)
})

test('an edit cannot move a meeting into the past, where it could not be put right', async () => {
	const cast = await castOf(t)
	const params = await schedule(cast, inDays(3))
	await answer(cast.member, params, 'yes')

	const { status, error } = await t.send(cast.coordinator, updateMeeting, {
		params,
		body: inDays(-362)
	})
	expect([status, Object.keys(error.fields)]).toEqual([400, ['startAt']])
	expect(await t.call(cast.member, getMeeting, { params })).toMatchObject({
		status: 'upcoming',
		going: 1
	})
})

test('an edit from an old copy, or to a meeting that is over or cancelled, is refused', async () => {
	const cast = await castOf(t)
	const { coordinator } = cast
	const body = { ...inDays(3), version: 0 }
	const params = await schedule(cast, body)
	await t.call(coordinator, updateMeeting, { params, body })
	const stale = await t.send(coordinator, updateMeeting, { params, body })
	expect(stale.error.code).toBe('edited_elsewhere')

	await t.call(coordinator, cancelMeeting, { params })
	const over = await schedule(cast, inDays(-1))
	for (const [shut, code] of [
		[params, 'meeting_cancelled'],
		[over, 'meeting_past']
	])
		for (const route of [updateMeeting, cancelMeeting, answerMeeting]) {
			const { status, error } = await t.send(coordinator, route, {
				params: shut,
				body: { ...inDays(3), rsvp: 'yes' }
			})
			expect([status, error.code]).toEqual([409, code])
		}
})

test('a person’s diary spans the schemes that they have access to now', async () => {
	const shops = await castOf(t)
	const pubs = await castOf(t, 'Harbour Pubs')
	const officer = await enrol(t, pubs.schemeId, shops.authority, 'authority')
	const later = await schedule(shops, inDays(4))
	const sooner = await schedule(pubs, inDays(2))
	await schedule(shops, inDays(-2))
	await t.call(pubs.coordinator, cancelMeeting, {
		params: await schedule(pubs, inDays(3))
	})
	const diary = async () =>
		(await t.call(officer, listMyMeetings)).items.map(meeting => meeting.id)

	expect(await diary()).toEqual([sooner.meetingId, later.meetingId])
	await editMembership(t, pubs.schemeId, officer, { status: 'suspended' })
	expect(await diary()).toEqual([later.meetingId])
})
