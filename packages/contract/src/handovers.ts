import { z } from 'zod'

import { officerDetails } from './badges.ts'
import { day, email, id, instant } from './fields.ts'
import { waitingQuery } from './holdings.ts'
import { organisation, schemeLabel } from './organisations.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { workplace } from './premises.ts'
import { permission, role } from './roles.ts'
import { route } from './route.ts'

export const HANDOVER_LIMITS = {
	schemes: 300,
	daysAhead: 366,
	startsADay: 50,
	/** How long after its date a handover can still be answered, and is kept. */
	keptDays: 90
} as const

/** A handover ends the leaver's access on its date. Cover ends the stand-in's. */
const handoverKind = z.enum(['handover', 'cover'])
export type HandoverKind = z.infer<typeof handoverKind>

/** `offered` waits on the successor, who may have `refused`; `waiting` on a Coordinator, who may have `declined`. */
const handoverState = z.enum([
	'offered',
	'refused',
	'waiting',
	'approved',
	'trusted',
	'declined',
	'cancelled'
])
export type HandoverState = z.infer<typeof handoverState>

export function isAgreed(state: HandoverState): boolean {
	return state === 'approved' || state === 'trusted'
}

const handover = z.object({
	id,
	kind: handoverKind,
	leaver: person,
	namedBy: person,
	successorEmail: z.string(),
	/** Null until they accept. */
	successor: person.nullable(),
	endsAt: instant,
	/** An administrator is shown only those held for their organisation. */
	schemes: z.array(
		z.object({
			id,
			scheme: schemeLabel,
			role,
			state: handoverState,
			/** The leaver is its last Coordinator, and stays until there is another. */
			leaverStays: z.boolean()
		})
	),
	mayAnswer: z.boolean(),
	mayCancel: z.boolean()
})
export type Handover = z.infer<typeof handover>

/** One scheme's part of a handover, as its Coordinator sees it. */
export const handoverRequest = z.object({
	id,
	scheme: schemeLabel,
	kind: handoverKind,
	leaver: person,
	namedBy: person,
	successor: person,
	successorEmail: z.string(),
	officer: officerDetails.nullable(),
	/** The organisation that holds the membership, if the successor belongs to it too. */
	organisation: organisation.nullable(),
	role,
	permissions: z.array(permission),
	/** The leaver's, which the successor would work at or manage. */
	premises: z.array(workplace),
	endsAt: instant,
	/** The scheme has suspended or removed the successor before. */
	shutOutBefore: z.boolean()
})
export type HandoverRequest = z.infer<typeof handoverRequest>

const changing = { logs: true, topics: ['handovers', 'schemes'] } as const

export const listHandovers = route({
	method: 'GET',
	path: '/me/handovers',
	summary:
		'Handovers from or to the caller, or in an organisation that they administer',
	access: 'user',
	topics: ['handovers'],
	query: pageQuery,
	reply: pageOf(handover)
})

export const startHandover = route({
	...changing,
	method: 'POST',
	path: '/handovers',
	summary: 'Name a successor, or temporary cover, for some schemes',
	access: 'user',
	body: z.object({
		kind: handoverKind.default('handover'),
		/** Given by an administrator. Otherwise it is the caller. */
		leaverId: id.optional(),
		successorEmail: email,
		schemeIds: z
			.array(id)
			.min(1, 'Tick at least one scheme.')
			.max(HANDOVER_LIMITS.schemes),
		/** Access ends as this day begins. For a handover, today means at once. */
		endsOn: day.nullable().pipe(z.string('Enter a date.'))
	}),
	reply: handover
})

export const answerHandoverOffer = route({
	...changing,
	method: 'POST',
	path: '/handovers/:handoverId/answer',
	summary: 'Accept or refuse being named as a successor',
	access: 'user',
	body: z.object({ accept: z.boolean() })
})

export const cancelHandover = route({
	...changing,
	method: 'DELETE',
	path: '/handovers/:handoverId',
	summary: 'Call off whatever is not yet approved, or end cover early',
	access: 'user'
})

export const listHandoverRequests = route({
	method: 'GET',
	path: '/me/handover-requests',
	summary: 'Handovers that wait on the caller as a Coordinator',
	access: 'user',
	topics: ['handovers', 'members', 'premises'],
	query: waitingQuery,
	reply: pageOf(handoverRequest)
})

export const answerHandoverRequest = route({
	...changing,
	method: 'POST',
	path: '/schemes/:schemeId/handover-requests/:requestId',
	summary: 'Approve or decline a successor',
	access: 'runScheme',
	body: z.object({ approve: z.boolean() })
})

export const listSchemeOrganisations = route({
	method: 'GET',
	path: '/schemes/:schemeId/organisations',
	summary: 'Organisations with people in the scheme, and which are trusted',
	access: 'runScheme',
	topics: ['organisations', 'members'],
	reply: pageOf(
		organisation.extend({ people: z.number(), trusted: z.boolean() })
	)
})

export const trustOrganisation = route({
	method: 'PUT',
	path: '/schemes/:schemeId/organisations/:organisationId/trust',
	summary:
		'Let an organisation’s replacements in without approval, or stop doing so',
	access: 'runScheme',
	logs: true,
	topics: ['organisations'],
	body: z.object({ trusted: z.boolean() })
})
