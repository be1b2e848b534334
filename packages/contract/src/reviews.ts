import { z } from 'zod'

import { id, instant } from './fields.ts'
import { memberDetail } from './members.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { route } from './route.ts'

export const REVIEW_LIMITS = {
	everyMonths: 6,
	warningDays: 7,
	/** How long a scheme may let someone go unseen before suspending them. */
	unseenDays: { least: 14, most: 365 },
	listed: 10
} as const

const decision = z.enum(['keep', 'suspend', 'remove'])
export type Decision = z.infer<typeof decision>

const tally = z.record(decision, z.number())
export type Tally = z.infer<typeof tally>

const suspendAfterDays = z
	.int()
	.min(REVIEW_LIMITS.unseenDays.least)
	.max(REVIEW_LIMITS.unseenDays.most)
	.nullable()

const reviewState = z.object({
	dueAt: instant,
	due: z.boolean(),
	/** The decisions made so far in the review under way. */
	decided: tally,
	remaining: z.number(),
	past: z.array(
		z.object({
			id,
			finishedAt: instant,
			finishedBy: person,
			decided: tally
		})
	),
	suspendAfterDays
})
export type ReviewState = z.infer<typeof reviewState>

export const getReview = route({
	method: 'GET',
	path: '/schemes/:schemeId/review',
	summary: 'When the next access review is due, its progress, and past ones',
	access: 'runScheme',
	topics: ['members'],
	reply: reviewState
})

export const listReviewQueue = route({
	method: 'GET',
	path: '/schemes/:schemeId/review/queue',
	summary: 'The members still to be reviewed, longest unseen first',
	access: 'runScheme',
	topics: ['members'],
	query: pageQuery,
	reply: pageOf(memberDetail)
})

export const decideReview = route({
	method: 'PUT',
	path: '/schemes/:schemeId/review/decisions/:membershipId',
	summary: 'Keep, suspend or remove one member, at once',
	access: 'runScheme',
	logs: true,
	topics: ['members'],
	body: z.object({ decision })
})

export const finishReview = route({
	method: 'POST',
	path: '/schemes/:schemeId/review/finish',
	summary: 'Record the review as done today',
	access: 'runScheme',
	logs: true,
	topics: ['members', 'schemes'],
	body: z.object({
		/** Without this, a review with people still to look at is refused. */
		keepRest: z.boolean().default(false)
	})
})

export const setDormancy = route({
	method: 'PUT',
	path: '/schemes/:schemeId/review/dormancy',
	summary: 'Suspend people who go unseen for so many days, or stop doing so',
	access: 'runScheme',
	logs: true,
	topics: ['members'],
	body: z.object({ suspendAfterDays })
})
