import { z } from 'zod'

import { email, flag, id, instant, search } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { displayName, person, soundsOfficial } from './people.ts'
import { role } from './roles.ts'
import { route } from './route.ts'

export const ORGANISATION_LIMITS = {
	invitationDays: 30,
	invitationsADay: 200,
	businessesEach: 10
} as const

export const ORGANISATION_KINDS = {
	force: 'Police force',
	council: 'Council',
	business: 'Business'
} as const

export const organisation = z.object({
	id,
	kind: z.enum(['force', 'council', 'business']),
	name: z.string(),
	/** A business's email domain, while one of its people has fresh proof of it. */
	domain: z.string().nullable()
})
export type Organisation = z.infer<typeof organisation>

export const schemeLabel = z.object({ id, name: z.string(), town: z.string() })
export type SchemeLabel = z.infer<typeof schemeLabel>

const myOrganisation = organisation.extend({
	admin: z.boolean(),
	/** The caller's memberships that are held for it, or that they could choose to hold for it. */
	memberships: z.array(
		z.object({ id, scheme: schemeLabel, role, held: z.boolean() })
	)
})
export type MyOrganisation = z.infer<typeof myOrganisation>

const colleague = z.object({
	person,
	email: z.string(),
	admin: z.boolean(),
	/** Only those held for the organisation. */
	schemes: z.array(
		schemeLabel.extend({
			role /** Whether they have access now. */,
			present: z.boolean()
		})
	)
})
export type Colleague = z.infer<typeof colleague>

const coveredScheme = schemeLabel.extend({
	/** Those with access now. Nobody means a gap. */
	holders: z.array(z.object({ person, endsAt: instant.nullable() })),
	/** The names of the business's confirmed premises. */
	premises: z.array(z.string()),
	/** A leaver who could not be taken out, as the scheme's last Coordinator. */
	lastCoordinator: person.nullable(),
	/** Shown only because somebody used to hold it. */
	dismissible: z.boolean()
})
export type CoveredScheme = z.infer<typeof coveredScheme>

const departure = z.object({
	ended: z.array(schemeLabel),
	needCoordinator: z.array(schemeLabel)
})
export type Departure = z.infer<typeof departure>

const reading = {
	method: 'GET',
	access: 'user',
	topics: ['organisations']
} as const
const changing = {
	access: 'user',
	logs: true,
	topics: ['organisations']
} as const

const businessDetails = z.object({
	name: displayName.refine(
		name => !soundsOfficial(name),
		'A business cannot be named as the police or a council. The server’s operator sets those up.'
	)
})

export const listMyOrganisations = route({
	...reading,
	path: '/me/organisations',
	summary: 'The caller’s organisations, and invitations to join others',
	topics: ['organisations', 'members'],
	reply: pageOf(myOrganisation).extend({
		invitations: z.array(z.object({ id, organisation, invitedBy: person }))
	})
})

export const createBusiness = route({
	...changing,
	method: 'POST',
	path: '/organisations',
	summary: 'Set up a business, with the caller as its administrator',
	body: businessDetails,
	reply: organisation
})

export const renameBusiness = route({
	...changing,
	method: 'PATCH',
	path: '/organisations/:organisationId',
	summary: 'Rename a business',
	body: businessDetails
})

export const listColleagues = route({
	...reading,
	path: '/organisations/:organisationId/people',
	summary:
		'For an administrator: its people and the schemes that they hold for it',
	query: pageQuery.extend({ q: search.optional(), userId: id.optional() }),
	reply: pageOf(colleague).extend({
		invitations: z.array(
			z.object({ id, email: z.string(), expiresAt: instant })
		)
	})
})

export const setAdministrator = route({
	...changing,
	method: 'PATCH',
	path: '/organisations/:organisationId/people/:userId',
	summary: 'Make someone an administrator, or stand them down',
	body: z.object({ admin: z.boolean() })
})

export const removeColleague = route({
	...changing,
	method: 'DELETE',
	path: '/organisations/:organisationId/people/:userId',
	summary:
		'Take a leaver, or oneself, out of the organisation and every scheme held for it',
	topics: ['organisations', 'handovers', 'schemes'],
	reply: departure
})

export const inviteColleague = route({
	...changing,
	method: 'POST',
	path: '/organisations/:organisationId/invitations',
	summary: 'Invite someone to the organisation',
	body: z.object({ email })
})

export const withdrawColleagueInvitation = route({
	...changing,
	method: 'DELETE',
	path: '/organisations/:organisationId/invitations/:invitationId',
	summary: 'Withdraw an invitation to the organisation'
})

export const answerOrganisationInvitation = route({
	...changing,
	method: 'POST',
	path: '/me/organisation-invitations/:invitationId',
	summary: 'Join an organisation, or decline to',
	body: z.object({ accept: z.boolean() })
})

export const listCoverage = route({
	...reading,
	path: '/organisations/:organisationId/coverage',
	summary:
		'For an administrator: who holds which scheme, and where nobody does',
	query: pageQuery.extend({ q: search.optional(), gaps: flag.optional() }),
	reply: pageOf(coveredScheme).extend({ total: z.number(), gaps: z.number() })
})

export const dismissGap = route({
	...changing,
	method: 'DELETE',
	path: '/organisations/:organisationId/gaps/:gapId',
	summary: 'Stop showing a scheme, by its id, that nobody holds any more'
})
