import { z } from 'zod'

import { day, daysInOrder, id, instant } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'

/** What the log can be filtered by. The database sorts each action into one. */
export const ACTIVITY_TYPES = {
	post: 'Noticeboard',
	chat: 'Chat',
	gallery: 'Gallery',
	incident: 'Incidents',
	meeting: 'Meetings',
	vote: 'Votes',
	ballot: 'Ballots',
	file: 'File library',
	upload: 'Uploads',
	member: 'Members',
	invite: 'Invitations',
	premises: 'Premises',
	link: 'Linked schemes',
	homepage: 'Homepage',
	report: 'Reports',
	scheme: 'Scheme settings'
} as const

export type ActivityType = keyof typeof ACTIVITY_TYPES
export const activityType = z.enum(
	Object.keys(ACTIVITY_TYPES) as ActivityType[]
)

/** Rows of these types are shown only to the person who made them. */
export const PRIVATE_TYPES: readonly ActivityType[] = [
	'chat',
	'ballot',
	'upload'
]

export const MONTHS_SHOWN = 12

export const activityFilter = z
	.object({
		userId: id.optional(),
		type: activityType.optional(),
		/** The first and last days, in London. */
		from: day.optional(),
		to: day.optional()
	})
	.check(daysInOrder)
export type ActivityFilter = z.infer<typeof activityFilter>

const activityRow = z.object({
	id,
	schemeId: id,
	/** Null for a visitor, a job or the operator. */
	actorId: id.nullable(),
	actorName: z.string(),
	action: z.string(),
	type: activityType,
	targetType: z.string(),
	targetId: z.string(),
	/** The row as a sentence, such as "Ann Reed suspended Ben Cole". */
	text: z.string(),
	at: instant
})
export type ActivityRow = z.infer<typeof activityRow>

export const listActivity = route({
	method: 'GET',
	path: '/schemes/:schemeId/activity',
	summary:
		'The activity log, newest first. A Member sees only their own rows',
	access: 'member',
	topics: ['activity'],
	query: activityFilter.safeExtend(pageQuery.shape),
	reply: pageOf(activityRow)
})

const monthCount = z.object({
	/** As 2027-03, in London. */
	month: z.string(),
	count: z.number()
})
export type MonthCount = z.infer<typeof monthCount>

export const countActivity = route({
	method: 'GET',
	path: '/schemes/:schemeId/activity-counts',
	summary: 'Activity in each whole month that the dates touch, latest first',
	access: 'member',
	topics: ['activity'],
	query: activityFilter,
	reply: z.object({ months: z.array(monthCount) })
})

export const exportActivity = route({
	method: 'GET',
	path: '/schemes/:schemeId/activity.csv',
	summary: 'The activity log as a spreadsheet',
	access: 'member',
	logs: true,
	topics: [],
	query: activityFilter,
	reply: 'text/csv'
})
