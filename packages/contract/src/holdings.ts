import { z } from 'zod'

import { officerDetails } from './badges.ts'
import { id } from './fields.ts'
import { organisation, schemeLabel } from './organisations.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { route } from './route.ts'

const affiliation = z.object({
	officer: officerDetails.nullable(),
	/** Null for a personal membership. */
	heldFor: organisation.nullable(),
	/** The organisations for which the caller could have it held. */
	choices: z.array(organisation)
})
export type Affiliation = z.infer<typeof affiliation>

export const getAffiliation = route({
	method: 'GET',
	path: '/schemes/:schemeId/members/:membershipId/affiliation',
	summary:
		'The organisation for which a membership is held, and an officer’s details',
	access: 'member',
	topics: ['organisations', 'members'],
	reply: affiliation
})

export const setHolding = route({
	method: 'PUT',
	path: '/schemes/:schemeId/members/:membershipId/affiliation',
	summary: 'Hold a membership for an organisation, or make it personal',
	access: 'member',
	logs: true,
	topics: ['organisations'],
	body: z.object({ organisationId: id.nullable() })
})

export const premisesClaim = z.object({
	id,
	scheme: schemeLabel,
	premisesId: id,
	premisesName: z.string(),
	organisation,
	claimedBy: person,
	confirmed: z.boolean(),
	/** Whether the caller may decline, end or withdraw it. */
	mayEnd: z.boolean()
})
export type PremisesClaim = z.infer<typeof premisesClaim>

/** What waits on a Coordinator, in all their schemes or in one. */
export const waitingQuery = pageQuery.extend({ schemeId: id.optional() })

export const listWaitingClaims = route({
	method: 'GET',
	path: '/me/premises-claims',
	summary: 'Claims to premises that wait on the caller as a Coordinator',
	access: 'user',
	topics: ['organisations', 'premises'],
	query: waitingQuery,
	reply: pageOf(premisesClaim)
})

export const listPremisesClaims = route({
	method: 'GET',
	path: '/schemes/:schemeId/premises/:premisesId/claims',
	summary: 'The business that a premises belongs to, and claims to it',
	access: 'member',
	topics: ['organisations', 'premises'],
	reply: pageOf(premisesClaim).extend({
		/** The businesses for which the caller could claim it. */
		choices: z.array(organisation)
	})
})

export const claimPremises = route({
	method: 'POST',
	path: '/schemes/:schemeId/premises/:premisesId/claims',
	summary: 'Claim a premises for one of the caller’s businesses',
	access: 'member',
	logs: true,
	topics: ['organisations', 'schemes'],
	body: z.object({ organisationId: id }),
	reply: z.object({ id })
})

export const confirmClaim = route({
	method: 'POST',
	path: '/schemes/:schemeId/premises-claims/:claimId/confirm',
	summary: 'Confirm that a premises belongs to a business',
	access: 'runScheme',
	logs: true,
	topics: ['organisations', 'schemes', 'incidents']
})

export const endClaim = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/premises-claims/:claimId',
	summary: 'Decline, end or withdraw a claim to a premises',
	access: 'member',
	logs: true,
	topics: ['organisations', 'schemes', 'incidents']
})
