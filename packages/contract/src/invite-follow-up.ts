import { z } from 'zod'

import { day, email, id, search } from './fields.ts'
import {
	INVITE_LIMITS,
	INVITE_STATES,
	type Invite,
	OPEN_STATES,
	invite,
	inviteState,
	issuedInvite
} from './invites.ts'
import { pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'

/** A state, or `open` for any whose code works, or `stranded`. */
const inviteFilter = z.enum([...INVITE_STATES, 'open', 'stranded'])
export type InviteFilter = z.infer<typeof inviteFilter>

type Progress = Pick<Invite, 'state' | 'stranded'>

/** Whether it can still be resent, corrected or revoked. */
export function isUnsettled({ state, stranded }: Progress): boolean {
	return stranded || state === 'expired' || OPEN_STATES.includes(state)
}

const narrowing = z.object({
	q: search.optional(),
	state: inviteFilter.optional()
})
export type InviteNarrowing = z.infer<typeof narrowing>

export const listInvites = route({
	method: 'GET',
	path: '/schemes/:schemeId/invites',
	summary: 'The invitations that the caller looks after, newest first',
	access: 'member',
	topics: ['invites'],
	query: pageQuery.extend(narrowing.shape),
	reply: pageOf(invite)
})

export const exportInvites = route({
	method: 'GET',
	path: '/schemes/:schemeId/invites.csv',
	summary: 'The list of invitations as a spreadsheet, without their codes',
	access: 'member',
	logs: true,
	topics: [],
	query: narrowing,
	reply: 'text/csv'
})

export const PROGRESS_LIMITS = { weeks: 6, premises: 50 } as const

const inviteProgress = z.object({
	counts: z.record(inviteState, z.number()),
	stranded: z.number(),
	/** The latest weeks, oldest first, each by its Monday. */
	weeks: z.array(
		z.object({ from: day, invited: z.number(), joined: z.number() })
	),
	/** Premises with no active member, by name, with how many invitations are open. */
	emptyPremises: z.array(
		z.object({ id, name: z.string(), invited: z.number() })
	),
	emptyPremisesCount: z.number()
})
export type InviteProgress = z.infer<typeof inviteProgress>

export const getInviteProgress = route({
	method: 'GET',
	path: '/schemes/:schemeId/invites/progress',
	summary:
		'Invitations by state and by week, and the premises with nobody yet',
	access: 'member',
	topics: ['invites', 'premises'],
	reply: inviteProgress
})

export const getInvite = route({
	method: 'GET',
	path: '/schemes/:schemeId/invites/:inviteId',
	summary: 'One invitation',
	access: 'member',
	topics: ['invites'],
	reply: invite
})

export const resendInvite = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites/:inviteId/resend',
	summary:
		'Send a new code in place of the old, to a corrected address if one is given',
	access: 'member',
	logs: true,
	topics: ['invites', 'members'],
	body: z.object({ email: email.optional() }),
	reply: issuedInvite
})

export const revokeInvite = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/invites/:inviteId',
	summary: 'Stop an invitation’s code from working',
	access: 'member',
	logs: true,
	topics: ['invites', 'members']
})

/** The invitations with these ids, or all that match a search and a filter. */
const inviteChoice = z.union([
	z.object({ ids: z.array(id).min(1).max(INVITE_LIMITS.rows) }),
	z.object({ matching: narrowing })
])
export type InviteChoice = z.infer<typeof inviteChoice>

const bulkResult = z.object({
	done: z.number(),
	skipped: z.array(z.object({ id, email: z.string(), reason: z.string() }))
})
export type InviteBulkResult = z.infer<typeof bulkResult>

export const resendInvites = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites/resend',
	summary:
		'Resend many invitations, or reissue the stranded, in the caller’s name',
	access: 'member',
	logs: true,
	topics: ['invites', 'members'],
	body: inviteChoice,
	reply: bulkResult
})

export const revokeInvites = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites/revoke',
	summary: 'Revoke many invitations',
	access: 'member',
	logs: true,
	topics: ['invites', 'members'],
	body: inviteChoice,
	reply: bulkResult
})
