import { z } from 'zod'

import {
	flag,
	id,
	instant,
	instantInput,
	line,
	prose,
	version
} from './fields.ts'
import { shift } from './london.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { route } from './route.ts'

export const MEETING_LIMITS = {
	title: 120,
	place: 200,
	agenda: 5000,
	reminders: 3,
	reminderMinutes: 28 * 24 * 60,
	/** An unanswered meeting turns the tile red this many days ahead. */
	answerWithinDays: 7,
	clashesNamed: 5
} as const

export const DEFAULT_REMINDERS: readonly number[] = [1440, 60]

export const rsvp = z.enum(['yes', 'maybe', 'no'])
export type Rsvp = z.infer<typeof rsvp>

const meetingPeriod = z.enum(['upcoming', 'past'])
export type MeetingPeriod = z.infer<typeof meetingPeriod>

export const meeting = z.object({
	id,
	schemeId: id,
	title: z.string(),
	startAt: instant,
	endAt: instant,
	place: z.string(),
	reminderMinutes: z.array(z.number()),
	/** A cancelled meeting stays cancelled once its time has passed. */
	status: z.enum(['upcoming', 'past', 'cancelled']),
	myRsvp: rsvp.nullable(),
	/** Whether it counts on the caller’s tile. */
	awaitsAnswer: z.boolean(),
	going: z.number(),
	/** The reminders still to come for the caller, as the server will word them. */
	reminders: z.array(
		z.object({ at: instant, occasion: z.string(), text: z.string() })
	),
	version,
	createdAt: instant
})
export type Meeting = z.infer<typeof meeting>

const wholeMeeting = meeting.extend({
	agenda: z.string(),
	rsvps: z.record(id, rsvp)
})

const meetingDetail = wholeMeeting.extend({
	/** Everyone in `rsvps`, by name. */
	respondents: z.array(person)
})
export type MeetingDetail = z.infer<typeof meetingDetail>

const diaryEntry = meeting.extend({
	/** How many others overlap it. A meeting that the caller has declined clashes with none. */
	clashCount: z.number(),
	/** The earliest few of those. */
	clashes: z.array(
		meeting.pick({
			id: true,
			schemeId: true,
			title: true,
			startAt: true,
			endAt: true
		})
	)
})
export type DiaryEntry = z.infer<typeof diaryEntry>

interface Timed {
	startAt: string
	reminderMinutes: readonly number[]
}

/** Earliest first. An offset is elapsed time, whatever the clocks do meanwhile. */
export function reminderTimes({ startAt, reminderMinutes }: Timed): string[] {
	return reminderMinutes
		.map(minutes => shift(startAt, { minutes: -minutes }))
		.sort()
}

/** Why a meeting can no longer be answered, edited or cancelled. */
export function whyMeetingIsShut({
	status
}: Pick<Meeting, 'status'>): string | null {
	if (status === 'cancelled') return 'This meeting has been cancelled.'
	return status === 'past' ? 'This meeting is over.' : null
}

/** A meeting that is over cannot be edited, so a slip in its date could never be put right. */
export const ALREADY_OVER = 'That time has passed. Check the date.'

const times = z.object({ startAt: instantInput, endAt: instantInput })

export const meetingFields = times
	.extend({
		title: line(MEETING_LIMITS.title).min(1),
		place: line(MEETING_LIMITS.place).min(1),
		agenda: prose(MEETING_LIMITS.agenda).default(''),
		reminderMinutes: z
			.array(z.int().min(1).max(MEETING_LIMITS.reminderMinutes))
			// A plain maximum would stop the parse before the end time is checked.
			.refine(
				offsets => offsets.length <= MEETING_LIMITS.reminders,
				`Choose no more than ${MEETING_LIMITS.reminders} reminders.`
			)
			.overwrite(offsets => [...new Set(offsets)].sort((a, b) => b - a))
			.meta({ maxItems: MEETING_LIMITS.reminders })
			.default([...DEFAULT_REMINDERS]),
		/** For an edit: the version that it was made from. */
		version: version.optional()
	})
	.refine(({ startAt, endAt }) => endAt > startAt, {
		path: ['endAt'],
		error: 'The end must be after the start.',
		when: ({ value }) => times.safeParse(value).success
	})

export const listMeetings = route({
	method: 'GET',
	path: '/schemes/:schemeId/meetings',
	summary: 'Meetings: the upcoming soonest first, otherwise latest first',
	access: 'member',
	topics: ['meetings'],
	query: pageQuery.extend({
		when: meetingPeriod.optional(),
		/** Off, `rsvps` is left empty, which keeps a large scheme's pages small. */
		rsvps: flag.default(true)
	}),
	reply: pageOf(wholeMeeting)
})

export const listMyMeetings = route({
	method: 'GET',
	path: '/me/meetings',
	summary:
		'Meetings to come in all the caller’s schemes, soonest first, with their clashes',
	access: 'user',
	topics: ['meetings'],
	query: pageQuery,
	reply: pageOf(diaryEntry)
})

export const getMeeting = route({
	method: 'GET',
	path: '/schemes/:schemeId/meetings/:meetingId',
	summary: 'One meeting, with its agenda and replies',
	access: 'member',
	topics: ['meetings'],
	reply: meetingDetail
})

export const createMeeting = route({
	method: 'POST',
	path: '/schemes/:schemeId/meetings',
	summary: 'Schedule a meeting',
	access: 'manageMeetings',
	logs: true,
	topics: ['meetings', 'schemes'],
	body: meetingFields,
	reply: meetingDetail
})

export const updateMeeting = route({
	method: 'PUT',
	path: '/schemes/:schemeId/meetings/:meetingId',
	summary: 'Edit a meeting, which reschedules its reminders',
	access: 'manageMeetings',
	logs: true,
	topics: ['meetings', 'schemes'],
	body: meetingFields,
	reply: meetingDetail
})

export const cancelMeeting = route({
	method: 'POST',
	path: '/schemes/:schemeId/meetings/:meetingId/cancel',
	summary: 'Cancel a meeting, which stops its reminders',
	access: 'manageMeetings',
	logs: true,
	topics: ['meetings', 'schemes'],
	reply: meetingDetail
})

export const answerMeeting = route({
	method: 'PUT',
	path: '/schemes/:schemeId/meetings/:meetingId/rsvp',
	summary: 'Say whether you are going',
	access: 'member',
	logs: true,
	topics: ['meetings'],
	body: z.object({ rsvp }),
	reply: meetingDetail
})
