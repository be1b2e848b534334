import {
	type Meeting,
	getMeeting,
	listMeetings,
	listMyMeetings
} from '@crime-watch/contract/meetings'
import type { Page } from '@crime-watch/contract/paging'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { markRead } from '#access/notify'
import { paginate } from '#access/paging'

import {
	type MeetingRow,
	SOONEST_FIRST,
	loadMeeting,
	meetingsToCome,
	presentMeeting,
	visibleMeetings
} from './queries.ts'

function present(
	{ items, next }: Page<MeetingRow>,
	now: string
): Page<Meeting> {
	return { items: items.map(row => presentMeeting(row, now)), next }
}

export const reads: Endpoint[] = [
	answers(listMeetings, async ({ db, scope, query, now }) => {
		const upcoming = query.when === 'upcoming'
		const meetings = visibleMeetings(db, scope).$if(!!query.when, all =>
			all.where('meetings.endAt', upcoming ? '>' : '<=', now)
		)
		const order = { ...SOONEST_FIRST, descending: !upcoming }
		return present(await paginate(meetings, query, order), now)
	}),

	answers(listMyMeetings, async ({ db, scope, query, now }) =>
		present(
			await paginate(meetingsToCome(db, scope), query, SOONEST_FIRST),
			now
		)
	),

	writes(getMeeting, async (change, { scope, params }) => {
		const meeting = await loadMeeting(change.trx, scope, params.meetingId)
		await markRead(change, 'meeting', meeting.id)
		return meeting
	})
]
