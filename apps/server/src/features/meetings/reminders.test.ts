import { afterEach, expect, test, vi } from 'vitest'

import { shift } from '@crime-watch/contract/london'
import {
	answerMeeting,
	cancelMeeting,
	createMeeting,
	listMyMeetings,
	updateMeeting
} from '@crime-watch/contract/meetings'

import { runSweeps } from '#access/sweeps'
import { castOf, editMembership } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

import { meetingAt } from './examples.ts'

const t = await startTestServer()
const inMinutes = minutes => meetingAt(shift(t.clock.now(), { minutes }))

afterEach(() => {
	vi.unstubAllEnvs()
	vi.restoreAllMocks()
})

async function scheduled(body) {
	const cast = await castOf(t)
	const { coordinator } = cast
	const meeting = await t.call(coordinator, createMeeting, {
		params: cast.params,
		body
	})
	const params = { ...cast.params, meetingId: meeting.id }
	const told = (who = cast.member) =>
		t.db
			.selectFrom('notifications')
			.select(['occasion', 'text'])
			.where('targetId', '=', meeting.id)
			.where('userId', '=', who.id)
			.orderBy('createdAt')
			.execute()
	return {
		...cast,
		meeting,
		params,
		told,
		reminders: async who =>
			(await told(who)).filter(row => row.text.startsWith('Reminder')),
		edit: changed =>
			t.call(coordinator, updateMeeting, { params, body: changed })
	}
}

async function wait(minutes) {
	await t.advance({ minutes })
	await t.drain()
}

test('acceptance 9: 30 minutes into a 90-minute wait, the 60-minute reminder arrives', async () => {
	const { member, meeting, reminders } = await scheduled({
		...inMinutes(90),
		reminderMinutes: [60]
	})
	await wait(29)
	expect(await reminders()).toEqual([])

	await t.advance({ minutes: 1 })
	await t.call(member, listMyMeetings)
	const phone = await openSocket(t, member)
	await t.drain()
	expect((await phone.next('notification.new')).notification).toMatchObject({
		schemeId: meeting.schemeId,
		type: 'meeting',
		targetId: meeting.id,
		title: 'Riverside Shops',
		text: expect.stringMatching(/^Reminder: meeting on /)
	})
	phone.socket.close()

	await wait(30)
	expect(await reminders()).toHaveLength(1)
})

test.each(['UTC', 'America/Los_Angeles', 'Asia/Tokyo'])(
	'10:00 on the day the clocks go forward is reminded by elapsed time, on a server in %s',
	async zone => {
		vi.stubEnv('TZ', zone)
		vi.spyOn(t.clock, 'now').mockReturnValue(new Date('2027-03-20T12:00Z'))
		const { meeting, reminders } = await scheduled(
			meetingAt('2027-03-28T10:00:00+01:00')
		)
		const text = 'Reminder: meeting on 28 March 2027 at 10:00'
		expect(meeting.reminderMinutes).toEqual([1440, 60])
		expect(meeting.reminders).toMatchObject([
			{ at: '2027-03-27T09:00:00.000Z', text },
			{ at: '2027-03-28T08:00:00.000Z', text }
		])

		const sent = []
		for (const at of [
			'2027-03-27T08:59:59Z',
			'2027-03-27T09:00:00Z',
			'2027-03-28T07:59:59Z',
			'2027-03-28T08:00:00Z'
		]) {
			vi.mocked(t.clock.now).mockReturnValue(new Date(at))
			await runSweeps(t.server, 'everyMinute')
			sent.push((await reminders()).length)
		}
		expect(sent).toEqual([0, 1, 1, 2])
		expect(meeting.reminders).toMatchObject(await reminders())
	}
)

test('editing reschedules the reminders, and tells members of the move', async () => {
	const { edit, told, reminders } = await scheduled(inMinutes(90))
	await edit(inMinutes(180))
	expect(await told()).toMatchObject([
		{ text: expect.stringMatching(/^Meeting moved/) }
	])
	await wait(60)
	expect(await reminders()).toEqual([])
	await wait(60)
	expect(await reminders()).toHaveLength(1)
})

test('an edit neither loses a reminder that is due nor repeats one that has gone', async () => {
	const body = inMinutes(90)
	const { edit, reminders, meeting } = await scheduled(body)
	await t.advance({ minutes: 31 })
	await edit({ ...body, agenda: 'Radios' })
	await t.drain()
	await edit({ ...body, agenda: 'Radios and lighting' })
	await wait(5)

	expect(await reminders()).toHaveLength(1)
	expect(
		await t.db
			.selectFrom('activity')
			.select('actorKind')
			.where('targetId', '=', meeting.id)
			.where('action', '=', 'meeting.reminded')
			.execute()
	).toEqual([{ actorKind: 'job' }])
})

test('cancelling stops the reminders', async () => {
	const { coordinator, params, told } = await scheduled(inMinutes(90))
	const meeting = await t.call(coordinator, cancelMeeting, { params })
	await wait(45)
	expect(meeting.reminders).toEqual([])
	expect(await told()).toMatchObject([
		{ text: expect.stringMatching(/^Meeting cancelled/) }
	])
})

test('after downtime one reminder goes for a meeting to come, and none for one that is over', async () => {
	const reminderMinutes = [120, 90, 60]
	const over = await scheduled({ ...inMinutes(150), reminderMinutes })
	const toCome = await scheduled({ ...inMinutes(300), reminderMinutes })
	await t.advance({ minutes: 270 })
	await Promise.all([t.drain(), runSweeps(t.server, 'everyMinute')])
	await wait(1)

	expect(await over.reminders()).toEqual([])
	expect(await toCome.reminders()).toMatchObject([
		{ occasion: toCome.meeting.reminders[2].occasion }
	])
})

test('the organiser is reminded, but not someone who said no or was removed', async () => {
	const { coordinator, authority, member, params, schemeId, reminders } =
		await scheduled(inMinutes(90))
	const declined = await t.call(member, answerMeeting, {
		params,
		body: { rsvp: 'no' }
	})
	await editMembership(t, schemeId, authority, { status: 'removed' })
	await wait(31)

	expect(declined.reminders).toEqual([])
	expect(await reminders(coordinator)).toHaveLength(1)
	expect(await reminders(member)).toEqual([])
	expect(await reminders(authority)).toEqual([])
})

test('a phone is given no reminders to schedule for someone who has switched them off', async () => {
	const { member } = await scheduled(inMinutes(90))
	const toSchedule = async () =>
		(await t.call(member, listMyMeetings)).items[0].reminders
	expect(await toSchedule()).toHaveLength(1)
	await t.db
		.updateTable('users')
		.set({ mutedTypes: ['meeting'] })
		.where('id', '=', member.id)
		.execute()
	expect(await toSchedule()).toEqual([])
})
