import { z } from 'zod'

import { id, instant } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { badge } from './people.ts'
import { premisesName } from './premises.ts'
import { role } from './roles.ts'
import { route } from './route.ts'
import { schemeType } from './schemes.ts'

export const JOINING_LIMITS = {
	waiting: 500,
	keptDays: 90,
	slips: 200
} as const

/** The token in a join link that was scanned or pasted, alone or within a message. */
export function readJoinToken(text: string): string | undefined {
	return /\/join\/ask\/([0-9a-f]+)/.exec(text)?.[1]
}

const joinLink = z.object({
	/** Null while the link is switched off. */
	url: z.string().nullable(),
	onHomepage: z.boolean()
})
export type JoinLink = z.infer<typeof joinLink>

export const getJoinLink = route({
	method: 'GET',
	path: '/schemes/:schemeId/join-link',
	summary: 'The link by which anyone can ask to join',
	access: 'manageMembers',
	topics: ['joining'],
	reply: joinLink
})

export const setJoinLink = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/join-link',
	summary:
		'Switch the join link on or off. Only a Coordinator can put it on the public page',
	access: 'manageMembers',
	logs: true,
	topics: ['joining'],
	body: z.object({ enabled: z.boolean(), onHomepage: z.boolean() }).partial(),
	reply: joinLink
})

export const replaceJoinLink = route({
	method: 'POST',
	path: '/schemes/:schemeId/join-link/replace',
	summary: 'Make a new join link, and stop the old one for good',
	access: 'manageMembers',
	logs: true,
	topics: ['joining'],
	reply: joinLink
})

export const printPoster = route({
	method: 'GET',
	path: '/schemes/:schemeId/join-link/poster.pdf',
	summary: 'An A4 poster with the join link as a QR code',
	access: 'manageMembers',
	logs: true,
	topics: [],
	reply: 'application/pdf'
})

export const printSlips = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites/slips.pdf',
	summary: 'A slip for each chosen invitation whose code works',
	access: 'member',
	logs: true,
	topics: [],
	body: z.object({
		ids: z
			.array(id)
			.min(1)
			.max(
				JOINING_LIMITS.slips,
				`Print up to ${JOINING_LIMITS.slips} slips at a time.`
			)
	}),
	reply: 'application/pdf'
})

const linkedScheme = z.object({
	name: z.string(),
	type: schemeType,
	town: z.string()
})
export type LinkedScheme = z.infer<typeof linkedScheme>

export const previewJoinLink = route({
	method: 'GET',
	path: '/join-links/:token',
	summary: 'The name of the scheme that a join link belongs to',
	access: 'public',
	topics: [],
	reply: linkedScheme
})

export const askingState = z.enum([
	'none',
	'waiting',
	'declined',
	'member',
	'suspended'
])
export type AskingState = z.infer<typeof askingState>

/** What came of asking one scheme. */
export const askingOutcome = z.enum([
	'asked',
	'full',
	...askingState.exclude(['none']).options
])
export type AskingOutcome = z.infer<typeof askingOutcome>

export const ASKING_MESSAGES: Record<
	Exclude<AskingOutcome, 'asked'>,
	string
> = {
	full: 'This scheme has too many requests to answer at the moment. Try again in a few days.',
	waiting:
		'Your request is with the people who run the scheme. It will appear on your Home screen if they approve it.',
	declined:
		'Your request to join was not approved. If that seems wrong, ask someone who runs the scheme to invite you.',
	member: 'You are a member of this scheme.',
	suspended:
		'Your membership is suspended. Only a manager of the scheme can lift that.'
}

export const getMyJoinRequest = route({
	method: 'GET',
	path: '/join-links/:token/request',
	summary: 'Where the caller stands with a join link’s scheme',
	access: 'user',
	topics: ['joining'],
	reply: z.object({ state: askingState, requestId: id.nullable() })
})

export const askToJoin = route({
	method: 'POST',
	path: '/join-links/:token/request',
	summary: 'Ask to join, with the account’s name and verified address',
	access: 'user',
	logs: true,
	topics: ['joining'],
	body: z.object({ premises: premisesName })
})

const askedRole = role.exclude(['coordinator'])
export type AskedRole = z.infer<typeof askedRole>

const myJoinRequest = z.object({
	id,
	scheme: linkedScheme,
	role: askedRole,
	declined: z.boolean(),
	createdAt: instant
})

export const listMyJoinRequests = route({
	method: 'GET',
	path: '/me/join-requests',
	summary: 'The caller’s requests that wait or were declined, newest first',
	access: 'user',
	topics: ['joining'],
	query: pageQuery,
	reply: pageOf(myJoinRequest)
})

export const withdrawJoinRequest = route({
	method: 'DELETE',
	path: '/me/join-requests/:requestId',
	summary: 'Take back a request that has not been answered',
	access: 'user',
	logs: true,
	topics: ['joining']
})

export const joinRequest = z.object({
	id,
	displayName: z.string(),
	email: z.string(),
	badge: badge.nullable(),
	/** Only a Coordinator sees, and can answer, a request to be an Authority. */
	role: askedRole,
	note: z.string().nullable(),
	/** Empty for an Authority. */
	premises: z.string(),
	/** Approving adds these premises to the scheme. */
	newPremises: z.boolean(),
	formerMember: z.boolean(),
	createdAt: instant
})
export type JoinRequest = z.infer<typeof joinRequest>

export const listJoinRequests = route({
	method: 'GET',
	path: '/schemes/:schemeId/join-requests',
	summary: 'Requests to join that await an answer, oldest first',
	access: 'manageMembers',
	topics: ['joining', 'premises'],
	query: pageQuery,
	reply: pageOf(joinRequest).extend({ total: z.number() })
})

const joinAnswer = z.enum(['approve', 'decline'])
export type JoinAnswer = z.infer<typeof joinAnswer>

export const answerJoinRequests = route({
	method: 'POST',
	path: '/schemes/:schemeId/join-requests/answer',
	summary:
		'Approve or decline requests to join. Any already answered are passed over',
	access: 'manageMembers',
	logs: true,
	topics: ['joining', 'schemes'],
	body: z.object({
		ids: z.array(id).min(1).max(JOINING_LIMITS.waiting),
		answer: joinAnswer
	}),
	reply: z.object({ done: z.number() })
})
