import { shift } from '@crime-watch/contract/london'
import {
	answerMeeting,
	cancelMeeting,
	createMeeting,
	getMeeting,
	listMeetings,
	updateMeeting
} from '@crime-watch/contract/meetings'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

/** The fields of a meeting that lasts an hour. */
export function meetingAt(startAt: string) {
	return {
		title: 'Monthly meeting',
		place: 'The Corn Hall',
		startAt,
		endAt: shift(startAt, { hours: 1 })
	}
}

const soon = (t: TestServer) => meetingAt(shift(t.clock.now(), { days: 3 }))

async function aMeeting(t: TestServer, { params, coordinator }: Cast) {
	const body = soon(t)
	const { id } = await t.call(coordinator, createMeeting, { params, body })
	return { params: { ...params, meetingId: id } }
}

export const examples = [
	example(listMeetings),
	example(createMeeting, (t, { params }) => ({ params, body: soon(t) })),
	example(getMeeting, aMeeting),
	example(cancelMeeting, aMeeting),
	example(updateMeeting, async (t, cast) => ({
		...(await aMeeting(t, cast)),
		body: soon(t)
	})),
	example(answerMeeting, async (t, cast) => ({
		...(await aMeeting(t, cast)),
		body: { rsvp: 'yes' as const }
	}))
]
