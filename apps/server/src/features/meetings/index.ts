import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { actions } from './actions.ts'
import { meetingsWaiting } from './queries.ts'
import { reads } from './reads.ts'
import { sendReminders } from './reminders.ts'

export {
	type MeetingRow,
	SOONEST_FIRST,
	meetingsToCome,
	presentMeeting,
	unansweredMeetings
} from './queries.ts'

export const feature: Feature = {
	endpoints: [...reads, ...actions],
	everyMinute: [sendReminders],
	counts: [{ tile: 'meetings', waiting: meetingsWaiting }],
	reactions: [
		on('membershipEnded', async (change, { membership }) => {
			const { userId, schemeId } = membership
			const { numDeletedRows } = await change.trx
				.deleteFrom('rsvps')
				.using('meetings')
				.whereRef('meetings.id', '=', 'rsvps.meetingId')
				.where('rsvps.userId', '=', userId)
				.where('meetings.schemeId', '=', schemeId)
				.where('meetings.endAt', '>', change.now)
				.executeTakeFirstOrThrow()
			if (numDeletedRows > 0) change.announce(schemeId, ['meetings'])
		}),
		on('userErased', ({ trx }, { userId }) =>
			trx.deleteFrom('rsvps').where('userId', '=', userId).execute()
		)
	],
	exportUser: async (db, userId) => ({
		meetingsScheduled: await db
			.selectFrom('meetings')
			.select(['id', 'schemeId', 'title', 'startAt', 'createdAt'])
			.where('createdBy', '=', userId)
			.orderBy('createdAt')
			.execute(),
		rsvps: await db
			.selectFrom('rsvps')
			.innerJoin('meetings', 'meetings.id', 'rsvps.meetingId')
			.select(['meetingId', 'schemeId', 'title', 'startAt', 'rsvp'])
			.where('userId', '=', userId)
			.orderBy('startAt')
			.execute()
	})
}
