import { z } from 'zod'

import { id, instant, line, prose, version } from './fields.ts'
import { fold } from './fold.ts'
import { shift } from './london.ts'
import { person } from './people.ts'
import { route } from './route.ts'

const SCHEME_TYPES = ['pub', 'shop', 'town', 'hotel', 'other'] as const
export const schemeType = z.enum(SCHEME_TYPES)
export type SchemeType = z.infer<typeof schemeType>

export const SCHEME_TYPE_LABELS: Record<SchemeType, string> = {
	pub: 'Pub watch',
	shop: 'Shop watch',
	town: 'Town watch',
	hotel: 'Hotel watch',
	other: 'Other'
}

const SLUG_LENGTH = 60

export const slug = z
	.string()
	.trim()
	.toLowerCase()
	.min(1)
	.max(SLUG_LENGTH)
	.regex(
		/^[a-z0-9]+(-[a-z0-9]+)*$/,
		'Use letters and numbers with hyphens between, such as riverside-shops.'
	)

export function suggestSlug(name: string): string {
	return fold(name)
		.replace(/&/g, ' and ')
		.replace(/[^a-z0-9]+/g, '-')
		.slice(0, SLUG_LENGTH)
		.replace(/^-|-$/g, '')
}

export const scheme = z.object({
	id,
	name: z.string(),
	type: schemeType,
	town: z.string(),
	slug: z.string(),
	forceArea: z.string().nullable(),
	advisersOnly: z.boolean(),
	requireTwoStep: z.boolean(),
	verified: z.boolean(),
	linkedSchemeIds: z.array(id),
	closedAt: instant.nullable(),
	version,
	createdAt: instant
})
export type Scheme = z.infer<typeof scheme>

/** "Pub watch · Eastmere" */
export function sayPlace({
	type,
	town
}: Pick<Scheme, 'type' | 'town'>): string {
	return type === 'other' ? town : `${SCHEME_TYPE_LABELS[type]} · ${town}`
}

export const SCHEME_LIMITS = { startedADay: 100 } as const

export const KEPT_AFTER_CLOSING_DAYS = 30

/** When a closed scheme is erased, unless it is reopened first. */
export function erasureDue(closedAt: string): string {
	return shift(closedAt, { days: KEPT_AFTER_CLOSING_DAYS })
}

export const OWN_TWO_STEP_FIRST =
	'Turn on two-step sign-in for yourself first, or this would lock you out.'

export const TWO_STEP_REQUIRED =
	'This scheme requires two-step sign-in of its Coordinators and Authorities. Turn it on in your profile to get back in. Until then you will get none of its alerts.'

const details = z.object({
	name: line(100).min(1),
	type: schemeType,
	town: line(80).min(1),
	slug,
	/** The id of a police force. */
	forceArea: id.nullable().optional(),
	advisersOnly: z.boolean().optional()
})

export const createScheme = route({
	method: 'POST',
	path: '/schemes',
	summary: 'Create a scheme, with the caller as its Coordinator',
	access: 'user',
	logs: true,
	topics: ['schemes'],
	body: details,
	reply: scheme
})

export const editScheme = route({
	method: 'PATCH',
	path: '/schemes/:schemeId',
	summary: 'Change the scheme’s settings',
	access: 'runScheme',
	logs: true,
	topics: ['schemes'],
	body: details.extend({ requireTwoStep: z.boolean(), version }).partial(),
	reply: scheme
})

export const listCoordinators = route({
	method: 'GET',
	path: '/schemes/:schemeId/coordinators',
	summary: 'Whom to ask, even while suspended or after the scheme has closed',
	access: 'enrolled',
	topics: ['members'],
	reply: z.object({
		items: z.array(person),
		next: z.null(),
		/** Whether the caller is a Coordinator without whom none would last. */
		restsOnCaller: z.boolean()
	})
})

export const handOverScheme = route({
	method: 'POST',
	path: '/schemes/:schemeId/succession',
	summary: 'Make a member Coordinator and step down, in one step',
	access: 'runScheme',
	logs: true,
	topics: ['members', 'schemes'],
	body: z.object({
		membershipId: id,
		/** What the caller does afterwards. */
		afterwards: z.enum(['member', 'authority', 'leave']).default('member')
	})
})

export const closeScheme = route({
	method: 'POST',
	path: '/schemes/:schemeId/close',
	summary: `Close the scheme, which is erased after ${KEPT_AFTER_CLOSING_DAYS} days unless reopened`,
	access: 'runScheme',
	logs: true,
	topics: ['schemes'],
	body: z.object({ reason: prose(500).optional() }),
	reply: scheme
})

export const reopenScheme = route({
	method: 'POST',
	path: '/schemes/:schemeId/reopen',
	summary: 'Reopen a closed scheme, as one of its Coordinators',
	access: 'enrolled',
	logs: true,
	topics: ['schemes'],
	reply: scheme
})
