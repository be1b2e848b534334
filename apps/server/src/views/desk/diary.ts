import { MEETING_LIMITS, listMyMeetings } from '@crime-watch/contract/meetings'

import { type Endpoint, answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import type { Scope } from '#access/standing'
import {
	type MeetingRow,
	SOONEST_FIRST,
	meetingsToCome,
	presentMeeting
} from '#features/meetings'
import type { Db } from '#platform/database/tables'

type Slot = Pick<
	MeetingRow,
	'id' | 'schemeId' | 'title' | 'startAt' | 'endAt' | 'myRsvp'
>

/** Every meeting during a page's span, since a clash may be on another page. */
async function during(db: Db, scope: Scope, page: Slot[]): Promise<Slot[]> {
	const start = page[0]?.startAt
	const end = page
		.map(meeting => meeting.endAt)
		.sort()
		.at(-1)
	if (!start || !end) return []
	return await db
		.selectFrom(meetingsToCome(db, scope).as('meeting'))
		.select(['id', 'schemeId', 'title', 'startAt', 'endAt', 'myRsvp'])
		.where('endAt', '>', start)
		.where('startAt', '<', end)
		.orderBy('startAt')
		.orderBy('id')
		.execute()
}

function clash(one: Slot, other: Slot): boolean {
	return (
		one.id !== other.id &&
		one.myRsvp !== 'no' &&
		other.myRsvp !== 'no' &&
		one.startAt < other.endAt &&
		other.startAt < one.endAt
	)
}

export const diary: Endpoint = answers(
	listMyMeetings,
	async ({ db, scope, query, now }) => {
		const page = await paginate(
			meetingsToCome(db, scope),
			query,
			SOONEST_FIRST
		)
		const others = await during(db, scope, page.items)
		const items = page.items.map(row => {
			const clashes = others.filter(other => clash(row, other))
			return {
				...presentMeeting(row, now),
				clashCount: clashes.length,
				clashes: clashes.slice(0, MEETING_LIMITS.clashesNamed)
			}
		})
		return { items, next: page.next }
	}
)
