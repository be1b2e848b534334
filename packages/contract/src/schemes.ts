import { z } from 'zod'

import { id, instant, line, version } from './fields.ts'
import { fold } from './fold.ts'
import { route } from './route.ts'

export const SCHEME_TYPES = ['pub', 'shop', 'town', 'hotel', 'other'] as const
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
	closedAt: instant.nullable(),
	version,
	createdAt: instant
})
export type Scheme = z.infer<typeof scheme>

export const createScheme = route({
	method: 'POST',
	path: '/schemes',
	summary: 'Create a scheme, with the caller as its Coordinator',
	access: 'user',
	logs: true,
	topics: ['schemes'],
	body: z.object({
		name: line(100).min(1),
		type: schemeType,
		town: line(80).min(1),
		slug,
		advisersOnly: z.boolean().default(false)
	}),
	reply: scheme
})
