import { sql } from 'kysely'

import { londonDay, sayDayAndTime } from '@crime-watch/contract/london'
import {
	ALREADY_OVER,
	type Meeting,
	answerMeeting,
	cancelMeeting,
	createMeeting,
	updateMeeting,
	whyMeetingIsShut
} from '@crime-watch/contract/meetings'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { markRead, notify, withdrawNotifications } from '#access/notify'
import { assertVersion, badField, conflict, found } from '#access/refusal'
import type { Scope } from '#access/standing'

import { type MeetingRow, loadMeeting, visibleMeetings } from './queries.ts'
import { nextReminder } from './reminders.ts'

const SCHEDULED = activity('meeting.created', 'meeting', 'scheduled a meeting')
const EDITED = activity('meeting.edited', 'meeting', 'changed a meeting')
const CANCELLED = activity(
	'meeting.cancelled',
	'meeting',
	'cancelled a meeting'
)
const ANSWERED = activity(
	'meeting.answered',
	'meeting',
	'said whether they are going to a meeting'
)

const NEXT_VERSION = sql<number>`version + 1`

/** Holds a meeting still until commit, or refuses one that is over or cancelled. */
async function lockUpcoming(
	{ trx }: Change,
	scope: Scope,
	meetingId: string
): Promise<MeetingRow & { nextReminderAt: string | null }> {
	const meeting = found(
		await visibleMeetings(trx, scope)
			.select('meetings.nextReminderAt')
			.where('meetings.id', '=', meetingId)
			.forNoKeyUpdate('meetings')
			.executeTakeFirst(),
		'meeting'
	)
	const shut = whyMeetingIsShut(meeting)
	if (shut) throw conflict(`meeting_${meeting.status}`, shut)
	return meeting
}

/** Replaces whatever members were told before, which is now out of date. */
async function tellMembers(
	change: Change,
	{ id, schemeId, version, startAt, endAt }: Meeting,
	lead: string
): Promise<void> {
	await withdrawNotifications(change, 'meeting', id)
	if (endAt <= change.now) return
	await notify(change, {
		type: 'meeting',
		targetId: id,
		occasion: `version ${version}`,
		text: `${lead}: ${sayDayAndTime(startAt)}`,
		to: { schemeIds: [schemeId] }
	})
}

export const actions: Endpoint[] = [
	writes(createMeeting, async (change, { scope, params, body }) => {
		const { schemeId } = params
		const id = newId()
		await change.trx
			.insertInto('meetings')
			.values({
				...body,
				id,
				schemeId,
				createdBy: scope.userId,
				nextReminderAt: nextReminder(body, change.now),
				version: 0,
				createdAt: change.now
			})
			.execute()
		change.log(SCHEDULED, { schemeId, targetId: id })
		const meeting = await loadMeeting(change.trx, scope, id)
		await tellMembers(change, meeting, 'New meeting')
		return meeting
	}),

	writes(updateMeeting, async (change, { scope, params, body }) => {
		const { trx, now } = change
		const { schemeId, meetingId } = params
		const before = await lockUpcoming(change, scope, meetingId)
		assertVersion(before.version, body.version)
		if (body.endAt <= now) throw badField('startAt', ALREADY_OVER)
		await trx
			.updateTable('meetings')
			.set({
				...body,
				nextReminderAt: nextReminder(body, now, before.nextReminderAt),
				version: NEXT_VERSION
			})
			.where('id', '=', meetingId)
			.execute()
		// An answer for one day says nothing about another.
		if (londonDay(body.startAt) !== londonDay(before.startAt))
			await trx
				.deleteFrom('rsvps')
				.where('meetingId', '=', meetingId)
				.execute()
		change.log(EDITED, { schemeId, targetId: meetingId })
		const meeting = await loadMeeting(trx, scope, meetingId)
		if (body.startAt !== before.startAt || body.place !== before.place)
			await tellMembers(change, meeting, 'Meeting moved')
		return meeting
	}),

	writes(cancelMeeting, async (change, { scope, params }) => {
		const { schemeId, meetingId } = params
		await lockUpcoming(change, scope, meetingId)
		await change.trx
			.updateTable('meetings')
			.set({
				cancelledAt: change.now,
				nextReminderAt: null,
				version: NEXT_VERSION
			})
			.where('id', '=', meetingId)
			.execute()
		change.log(CANCELLED, { schemeId, targetId: meetingId })
		const meeting = await loadMeeting(change.trx, scope, meetingId)
		await tellMembers(change, meeting, 'Meeting cancelled')
		return meeting
	}),

	writes(answerMeeting, async (change, { scope, params, body }) => {
		const { schemeId, meetingId } = params
		const { userId } = scope
		await lockUpcoming(change, scope, meetingId)
		await change.trx
			.insertInto('rsvps')
			.values({ ...body, meetingId, userId })
			.onConflict(clash =>
				clash.columns(['meetingId', 'userId']).doUpdateSet(body)
			)
			.execute()
		change.log(ANSWERED, { schemeId, targetId: meetingId })
		await markRead(change, 'meeting', meetingId)
		change.send([userId], { type: 'badge.update', schemeId })
		return await loadMeeting(change.trx, scope, meetingId)
	})
]
