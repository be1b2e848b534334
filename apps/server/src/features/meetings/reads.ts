import { sql } from 'kysely'

import { getMeeting, listMeetings } from '@crime-watch/contract/meetings'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { markRead } from '#access/notify'
import { paginate } from '#access/paging'

import {
	RSVPS,
	SOONEST_FIRST,
	loadMeeting,
	presentMeeting,
	visibleMeetings
} from './queries.ts'

const NO_RSVPS: typeof RSVPS = sql`'{}'::json`

export const reads: Endpoint[] = [
	answers(listMeetings, async ({ db, scope, query, now }) => {
		const upcoming = query.when === 'upcoming'
		const meetings = visibleMeetings(db, scope)
			.select([
				'meetings.agenda',
				(query.rsvps ? RSVPS : NO_RSVPS).as('rsvps')
			])
			.$if(!!query.when, all =>
				all.where('meetings.endAt', upcoming ? '>' : '<=', now)
			)
		const order = { ...SOONEST_FIRST, descending: !upcoming }
		const { items, next } = await paginate(meetings, query, order)
		return { items: items.map(row => presentMeeting(row, now)), next }
	}),

	writes(getMeeting, async (change, { scope, params }) => {
		const meeting = await loadMeeting(change.trx, scope, params.meetingId)
		await markRead(change, 'meeting', meeting.id)
		return meeting
	})
]
