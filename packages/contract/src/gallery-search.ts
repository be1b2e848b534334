import { z } from 'zod'

import { id, search } from './fields.ts'
import { galleryEntry } from './gallery.ts'
import { barrier } from './membership.ts'
import { pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'

/** More entries than fit in a device's saved replies. */
const RECHECK_MOST = 4000

const galleryHit = galleryEntry.extend({
	schemeName: z.string(),
	/** It matched only by a similar spelling, or with a word left out. */
	similar: z.boolean()
})
export type GalleryHit = z.infer<typeof galleryHit>

const unsearchedScheme = z.object({
	schemeId: id,
	name: z.string(),
	barrier
})
export type UnsearchedScheme = z.infer<typeof unsearchedScheme>

export const searchGalleries = route({
	method: 'GET',
	path: '/me/gallery',
	summary:
		'Search the caller’s galleries by name or alias, best match first. It is logged in each scheme whose entries it shows',
	access: 'user',
	logs: true,
	topics: ['gallery'],
	query: pageQuery.extend({ q: search.optional() }),
	reply: pageOf(galleryHit).extend({
		/** How many schemes were searched. */
		searched: z.number(),
		unsearched: z.array(unsearchedScheme)
	})
})

const placed = z.object({ id, schemeId: id })

export const recheckEntries = route({
	method: 'POST',
	path: '/me/gallery/recheck',
	summary:
		'Which of the entries saved on a device the caller may still see, and their photos',
	access: 'user',
	logs: { exempt: 'preview' },
	topics: [],
	bodyLimit: RECHECK_MOST * 200,
	body: z.object({ entries: z.array(placed).max(RECHECK_MOST) }),
	reply: z.object({
		items: z.array(placed.extend({ photoIds: z.array(id) }))
	})
})
