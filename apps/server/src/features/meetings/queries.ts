import { type Expression, type RawBuilder, sql } from 'kysely'

import {
	MEETING_LIMITS,
	type Meeting,
	type MeetingDetail,
	type Rsvp,
	reminderTimes
} from '@crime-watch/contract/meetings'

import type { Order, Selection } from '#access/paging'
import { personAt } from '#access/people'
import { found } from '#access/refusal'
import type { Scope } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { reminderAt } from './reminders.ts'

export type MeetingRow = Omit<Meeting, 'reminders'> & { reminded: boolean }

export const SOONEST_FIRST: Order = { by: ['meetings.startAt', 'meetings.id'] }

const MY_RSVP = sql<Rsvp | null>`(
	select rsvp from rsvps where "meetingId" = meetings.id and "userId" = mine."userId"
)`

export const RSVPS = sql<Record<string, Rsvp>>`(
	select coalesce(json_object_agg("userId", rsvp), '{}') from rsvps where "meetingId" = meetings.id
)`

function awaitsAnswer(now: string): RawBuilder<boolean> {
	const horizon = sql`${now}::timestamptz + make_interval(days => ${sql.lit(MEETING_LIMITS.answerWithinDays)})`
	return sql`(meetings."startAt" > ${now} and meetings."startAt" <= ${horizon}
		and meetings."cancelledAt" is null and ${MY_RSVP} is null)`
}

function meetingsIn(db: Db, scope: Scope): Selection<'meetings', object> {
	return db
		.selectFrom('meetings')
		.innerJoin(scope.mine, 'mine.schemeId', 'meetings.schemeId')
}

export function visibleMeetings(
	db: Db,
	scope: Scope
): Selection<'meetings', MeetingRow> {
	return meetingsIn(db, scope).select([
		'meetings.id',
		'meetings.schemeId',
		'meetings.title',
		'meetings.startAt',
		'meetings.endAt',
		'meetings.place',
		'meetings.reminderMinutes',
		'meetings.version',
		'meetings.createdAt',
		sql<Meeting['status']>`case
			when meetings."cancelledAt" is not null then 'cancelled'
			when meetings."endAt" > ${scope.now} then 'upcoming' else 'past' end`.as(
			'status'
		),
		MY_RSVP.as('myRsvp'),
		awaitsAnswer(scope.now).as('awaitsAnswer'),
		sql<number>`(select count(*) from rsvps where "meetingId" = meetings.id and rsvp = 'yes')`.as(
			'going'
		),
		sql<boolean>`not mine.muted
			and (select 'meeting' <> all("mutedTypes") from users where id = ${scope.userId})`.as(
			'reminded'
		)
	])
}

/** Those that are not yet over, and have not been cancelled. */
export function meetingsToCome(
	db: Db,
	scope: Scope
): Selection<'meetings', MeetingRow> {
	return visibleMeetings(db, scope)
		.where('meetings.endAt', '>', scope.now)
		.where('meetings.cancelledAt', 'is', null)
}

/** Those that start within a week, and that the viewer has not answered. */
export function unansweredMeetings(
	db: Db,
	scope: Scope
): Selection<'meetings', MeetingRow> {
	return visibleMeetings(db, scope).where(awaitsAnswer(scope.now))
}

export function meetingsWaiting(
	db: Db,
	scope: Scope
): Expression<{ schemeId: string }> {
	return unansweredMeetings(db, scope).clearSelect().select('mine.schemeId')
}

export function presentMeeting<Row extends MeetingRow>(
	row: Row,
	now: string
): Row & Pick<Meeting, 'reminders'> {
	const reminded =
		row.reminded && row.status === 'upcoming' && row.myRsvp !== 'no'
	return {
		...row,
		reminders: (reminded ? reminderTimes(row) : [])
			.filter(at => at > now)
			.map(at => reminderAt(row, at))
	}
}

export async function loadMeeting(
	db: Db,
	scope: Scope,
	meetingId: string
): Promise<MeetingDetail> {
	const row = found(
		await visibleMeetings(db, scope)
			.select('meetings.agenda')
			.where('meetings.id', '=', meetingId)
			.executeTakeFirst(),
		'meeting'
	)
	const replies = await db
		.selectFrom('rsvps')
		.innerJoin('meetings', 'meetings.id', 'rsvps.meetingId')
		.innerJoin('users', 'users.id', 'rsvps.userId')
		.select([
			'rsvp',
			personAt('rsvps.userId', scope.now, 'meetings.schemeId').as(
				'person'
			)
		])
		.where('meetingId', '=', meetingId)
		.orderBy('nameKey')
		.execute()
	return {
		...presentMeeting(row, scope.now),
		rsvps: Object.fromEntries(
			replies.map(({ person, rsvp }) => [person.id, rsvp])
		),
		respondents: replies.map(({ person }) => person)
	}
}
