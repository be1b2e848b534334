import { sayDayAndTime } from '@crime-watch/contract/london'
import { type Meeting, reminderTimes } from '@crime-watch/contract/meetings'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { notify } from '#access/notify'
import { JOB, write } from '#access/write'

const REMINDED = activity(
	'meeting.reminded',
	'meeting',
	'sent a reminder of a meeting'
)

/** The phone schedules the same reminder, and knows it again by its occasion. */
export function reminderAt(
	{ startAt }: Pick<Meeting, 'startAt'>,
	at: string
): Meeting['reminders'][number] {
	return {
		at,
		occasion: `reminder ${at}`,
		text: `Reminder: meeting on ${sayDayAndTime(startAt)}`
	}
}

/** The first reminder still to go, counting one that is due and not yet sent. */
export function nextReminder(
	meeting: Pick<Meeting, 'startAt' | 'reminderMinutes'>,
	now: string,
	unsent?: string | null
): string | null {
	return reminderTimes(meeting).find(at => at > now || at === unsent) ?? null
}

async function remind(change: Change, meetingId: string): Promise<void> {
	const { trx, now } = change
	// Locked and read again, as an edit or another instance may have got here first.
	const meeting = await trx
		.selectFrom('meetings')
		.select(['schemeId', 'startAt', 'endAt', 'reminderMinutes'])
		.where('id', '=', meetingId)
		.where('nextReminderAt', '<=', now)
		.forNoKeyUpdate()
		.executeTakeFirst()
	if (!meeting) return
	await trx
		.updateTable('meetings')
		.set({ nextReminderAt: nextReminder(meeting, now) })
		.where('id', '=', meetingId)
		.execute()

	// After downtime several may be due, and the latest stands for them all.
	const due = reminderTimes(meeting).findLast(at => at <= now)
	if (!due || meeting.endAt <= now) return
	const { schemeId } = meeting
	const mayCome = await trx
		.selectFrom('memberships')
		.select('userId')
		.where('schemeId', '=', schemeId)
		.except(
			trx
				.selectFrom('rsvps')
				.select('userId')
				.where('meetingId', '=', meetingId)
				.where('rsvp', '=', 'no')
		)
		.execute()
	const { occasion, text } = reminderAt(meeting, due)
	change.log(REMINDED, { schemeId, targetId: meetingId })
	await notify(change, {
		type: 'meeting',
		targetId: meetingId,
		occasion,
		text,
		to: { schemeIds: [schemeId], userIds: mayCome.map(row => row.userId) }
	})
}

export const sendReminders: Sweep = async (server, now) => {
	const due = await server.db
		.selectFrom('meetings')
		.select('id')
		.where('nextReminderAt', '<=', now)
		.orderBy('nextReminderAt')
		.execute()
	for (const { id } of due)
		await write(server, JOB, change => remind(change, id))
}
