import { z } from 'zod'

import { barrier, membership } from './membership.ts'
import { pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'
import { scheme } from './schemes.ts'

export const tileCounts = z.object({
	noticeboard: z.number(),
	chat: z.number(),
	gallery: z.number(),
	meetings: z.number(),
	votes: z.number(),
	members: z.number()
})
export type TileCounts = z.infer<typeof tileCounts>
export type CountedTile = keyof TileCounts

/** How a person likes one of their schemes, on every device. */
const schemeChoices = z.object({
	favourite: z.boolean(),
	/** Only urgent posts notify, or count towards what waits elsewhere. */
	muted: z.boolean()
})

const myScheme = schemeChoices.extend({
	scheme,
	membership,
	/** Null while the person has access. Otherwise every count is 0. */
	barrier: barrier.nullable(),
	counts: tileCounts,
	/** How many of the unread posts are urgent. */
	urgent: z.number(),
	/** The name of the scheme's force area. */
	forceName: z.string().nullable()
})
export type MyScheme = z.infer<typeof myScheme>

export const listMySchemes = route({
	method: 'GET',
	path: '/me/schemes',
	summary: 'All the caller’s schemes, with what waits on each tile',
	access: 'user',
	topics: ['schemes'],
	// The app needs them all at once, so this list pages only when asked to.
	query: pageQuery.extend({
		limit: pageQuery.shape.limit.unwrap().optional()
	}),
	reply: pageOf(myScheme)
})

export const arrangeScheme = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/my-choices',
	summary: 'Make the scheme a favourite, or mute all but its urgent posts',
	access: 'enrolled',
	logs: true,
	quiet: true,
	topics: ['schemes', 'posts'],
	body: schemeChoices.partial()
})

const schemeGrouping = z.enum(['pressing', 'town', 'force'])
export type SchemeGrouping = z.infer<typeof schemeGrouping>

const grouped = z.object({ grouping: schemeGrouping })

export const getSchemeGrouping = route({
	method: 'GET',
	path: '/me/scheme-grouping',
	summary: 'How the caller has their schemes grouped',
	access: 'user',
	topics: ['me'],
	reply: grouped
})

export const setSchemeGrouping = route({
	method: 'PUT',
	path: '/me/scheme-grouping',
	summary: 'Group the caller’s schemes, on every device',
	access: 'user',
	logs: true,
	topics: ['me'],
	body: grouped
})
