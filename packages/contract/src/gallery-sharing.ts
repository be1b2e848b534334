import { z } from 'zod'

import { id, instant, prose } from './fields.ts'
import { person } from './people.ts'
import { route } from './route.ts'

export const SHARING_LIMITS = { reason: 500, schemes: 50 } as const

const shareEnding = z.enum(['withdrawn', 'expired', 'removed', 'link'])
export type ShareEnding = z.infer<typeof shareEnding>

/** One entry's stay with one linked scheme, as its source sees it. */
const entryShare = z.object({
	id,
	scheme: z.object({ id, name: z.string() }),
	reason: z.string(),
	sharedBy: person,
	createdAt: instant,
	/** How often it was opened there. The source is never told by whom. */
	opens: z.number(),
	ending: shareEnding.nullable()
})
export type EntryShare = z.infer<typeof entryShare>

const entrySharing = z.object({
	/** Newest first, with those that have ended. */
	items: z.array(entryShare),
	/** The linked schemes with which it could be shared now. */
	offered: z.array(z.object({ id, name: z.string(), verified: z.boolean() }))
})
export type EntrySharing = z.infer<typeof entrySharing>

export const listShares = route({
	method: 'GET',
	path: '/schemes/:schemeId/gallery/:entryId/shares',
	summary: 'Where an entry has been shared, why, and how often it was opened',
	access: 'approveGallery',
	topics: ['gallery', 'links'],
	reply: entrySharing
})

export const shareEntry = route({
	method: 'POST',
	path: '/schemes/:schemeId/gallery/:entryId/shares',
	summary: 'Share one active entry with the linked schemes named',
	access: 'approveGallery',
	logs: true,
	topics: ['gallery'],
	body: z.object({
		schemeIds: z
			.array(id)
			.min(1, 'Choose at least one scheme.')
			.max(SHARING_LIMITS.schemes),
		reason: prose(SHARING_LIMITS.reason).min(1)
	}),
	reply: entrySharing
})

export const withdrawShare = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/gallery/:entryId/shares/:shareId',
	summary: 'Take a shared entry back from one scheme',
	access: 'approveGallery',
	logs: true,
	topics: ['gallery']
})
