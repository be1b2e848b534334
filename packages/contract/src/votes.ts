import { z } from 'zod'

import { id, instant, instantInput, line } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'

export const VOTE_LIMITS = {
	question: 300,
	option: 120,
	fewestOptions: 2,
	mostOptions: 6
} as const

export const TOO_MANY_OPTIONS = `A vote can have no more than ${VOTE_LIMITS.mostOptions} options.`

const voteStatus = z.enum(['open', 'closed'])
export type VoteStatus = z.infer<typeof voteStatus>

export const vote = z.object({
	id,
	schemeId: id,
	question: z.string(),
	options: z.array(z.string()),
	closesAt: instant,
	hideResults: z.boolean(),
	status: voteStatus,
	/** Ballots for each option, or null while the results are hidden. */
	tally: z.array(z.number()).nullable(),
	/** Holds the caller’s own ballot, and never anyone else’s. */
	ballots: z.record(id, z.number()),
	myBallot: z.number().nullable(),
	/** Whether it counts on the caller’s tile. */
	awaitsBallot: z.boolean(),
	createdAt: instant
})
export type Vote = z.infer<typeof vote>

const options = z
	.array(line(VOTE_LIMITS.option).min(1))
	.min(
		VOTE_LIMITS.fewestOptions,
		`A vote needs at least ${VOTE_LIMITS.fewestOptions} options.`
	)
	.max(VOTE_LIMITS.mostOptions, { error: TOO_MANY_OPTIONS, abort: true })
	.superRefine((given, context) => {
		const folded = given.map(option => option.toLowerCase())
		for (const [index, option] of folded.entries())
			if (option && folded.indexOf(option) < index)
				context.addIssue({
					code: 'custom',
					path: [index],
					message: 'This is the same as an earlier option.'
				})
	})

export const listVotes = route({
	method: 'GET',
	path: '/schemes/:schemeId/votes',
	summary: 'Votes: the open soonest to close first, otherwise latest first',
	access: 'member',
	topics: ['votes'],
	query: pageQuery.extend({ status: voteStatus.optional() }),
	reply: pageOf(vote)
})

export const getVote = route({
	method: 'GET',
	path: '/schemes/:schemeId/votes/:voteId',
	summary: 'One vote, with its tally unless that is hidden',
	access: 'member',
	topics: ['votes'],
	reply: vote
})

export const createVote = route({
	method: 'POST',
	path: '/schemes/:schemeId/votes',
	summary: 'Put a question to a vote',
	access: 'openVotes',
	logs: true,
	topics: ['votes', 'schemes'],
	body: z.object({
		question: line(VOTE_LIMITS.question).min(1),
		options,
		closesAt: instantInput,
		hideResults: z.boolean().default(false)
	}),
	reply: vote
})

export const castBallot = route({
	method: 'PUT',
	path: '/schemes/:schemeId/votes/:voteId/ballot',
	summary: 'Cast your ballot, or change it',
	access: 'castBallot',
	logs: true,
	quiet: true,
	topics: ['votes', 'schemes'],
	body: z.object({ option: z.int().min(0) }),
	reply: vote
})
