import { z } from 'zod'

import { attachment, attachmentIds } from './attachments.ts'
import { day, id, instant, line, prose, search, version } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { type Holder, may, whyNot } from './policy.ts'
import { premisesName } from './premises.ts'
import { route } from './route.ts'

export const GALLERY_LIMITS = {
	name: 120,
	reason: 2000,
	photos: 5,
	venues: 100,
	/** Photos are deleted this long after an entry expires. */
	photoDays: 30,
	/** An entry that nobody has approved by then is erased. */
	pendingDays: 30,
	/** Fetches by one person within this time are logged as one opening. */
	openingMinutes: 5
} as const

const entryKind = z.enum(['ban', 'interest'])
export type EntryKind = z.infer<typeof entryKind>

const entryStatus = z.enum(['pending', 'active', 'expired', 'removed'])
export type EntryStatus = z.infer<typeof entryStatus>

export const galleryEntry = z.object({
	id,
	schemeId: id,
	kind: entryKind,
	name: z.string(),
	alias: z.string().nullable(),
	reason: z.string(),
	/** A ban that names none covers every premises in the scheme. */
	venues: z.array(z.string()),
	banStart: day,
	/** The last day, in London. */
	banEnd: day.nullable(),
	status: entryStatus,
	photoIds: z.array(id),
	/** The first photo, with a link, so that a grid need ask for none. */
	cover: z.object({ id, thumbnailUrl: z.string() }).nullable(),
	/** The linked scheme that shared it. `schemeId` is then the one that received it. */
	source: z.object({ id, name: z.string() }).nullable(),
	/** Null on a shared entry, which names none of its source's people. */
	createdBy: id.nullable(),
	approvedBy: id.nullable(),
	createdAt: instant,
	version
})
export type GalleryEntry = z.infer<typeof galleryEntry>

const openedEntry = galleryEntry.extend({
	photos: z.array(attachment),
	author: person.nullable(),
	approver: person.nullable()
})
export type OpenedEntry = z.infer<typeof openedEntry>

type Viewer = Holder & { userId: string }
type Owned = Pick<GalleryEntry, 'status' | 'createdBy' | 'source'>

export const SHARED_IS_READ_ONLY =
	'A linked scheme shared this entry, so it cannot be changed or passed on.'

function isOwnProposal(viewer: Viewer, entry: Owned): boolean {
	return entry.status === 'pending' && entry.createdBy === viewer.userId
}

export function whyNotEditEntry(viewer: Viewer, entry: Owned): string | null {
	if (entry.source) return SHARED_IS_READ_ONLY
	if (may(viewer, 'approveGallery')) return null
	return whyNot(
		viewer,
		isOwnProposal(viewer, entry) ? 'proposeGallery' : 'approveGallery'
	)
}

export function whyNotRemoveEntry(viewer: Viewer, entry: Owned): string | null {
	if (entry.source) return SHARED_IS_READ_ONLY
	return isOwnProposal(viewer, entry)
		? null
		: whyNot(viewer, 'approveGallery')
}

const entryFields = z
	.object({
		kind: entryKind.default('ban'),
		name: line(GALLERY_LIMITS.name).min(1),
		alias: line(GALLERY_LIMITS.name).nullish(),
		reason: prose(GALLERY_LIMITS.reason).min(1),
		photoIds: attachmentIds(GALLERY_LIMITS.photos),
		venues: z.array(premisesName).max(GALLERY_LIMITS.venues).default([]),
		banStart: day,
		banEnd: day.nullable().default(null)
	})
	.refine(({ banStart, banEnd }) => !banEnd || banEnd >= banStart, {
		path: ['banEnd'],
		error: 'The last day cannot be before the first day.'
	})
	.refine(({ kind, banEnd }) => kind === 'ban' || banEnd !== null, {
		path: ['banEnd'],
		error: 'A person of interest must have an end date.'
	})
	.refine(({ kind, venues }) => kind === 'ban' || venues.length === 0, {
		path: ['venues'],
		error: 'A person of interest is not banned from anywhere.'
	})
export type EntryFields = z.output<typeof entryFields>

const galleryFilters = z.object({
	status: entryStatus.optional(),
	/** Bans that cover this venue, by name or by covering every premises. */
	venue: premisesName.optional(),
	/** Part of a name or an alias. */
	q: search.optional()
})
export type GalleryFilters = z.infer<typeof galleryFilters>

export const listGallery = route({
	method: 'GET',
	path: '/schemes/:schemeId/gallery',
	summary: 'The gallery entries that the caller may see, newest first',
	access: 'member',
	topics: ['gallery'],
	query: pageQuery.extend(galleryFilters.shape),
	reply: pageOf(galleryEntry)
})

export const listGalleryVenues = route({
	method: 'GET',
	path: '/schemes/:schemeId/gallery/venues',
	summary: 'The venues to filter by: the premises, and any that a ban names',
	access: 'member',
	topics: ['gallery', 'premises'],
	reply: z.object({ items: z.array(z.string()), next: z.null() })
})

export const openEntry = route({
	method: 'GET',
	path: '/schemes/:schemeId/gallery/:entryId',
	summary: 'One gallery entry. Opening it is logged',
	access: 'member',
	logs: true,
	topics: ['gallery'],
	reply: openedEntry
})

// The writes are quiet because only those who can see an entry may hear of it.

export const createEntry = route({
	method: 'POST',
	path: '/schemes/:schemeId/gallery',
	summary: 'Add a gallery entry, which is pending unless an approver adds it',
	access: 'proposeGallery',
	logs: true,
	quiet: true,
	topics: ['gallery'],
	body: entryFields,
	reply: galleryEntry
})

export const editEntry = route({
	method: 'PUT',
	path: '/schemes/:schemeId/gallery/:entryId',
	summary: 'Replace a gallery entry’s details, erasing any photo left out',
	access: 'member',
	logs: true,
	quiet: true,
	topics: ['gallery'],
	body: entryFields.safeExtend({ version: version.optional() }),
	reply: galleryEntry
})

export const approveEntry = route({
	method: 'POST',
	path: '/schemes/:schemeId/gallery/:entryId/approve',
	summary: 'Approve a pending gallery entry',
	access: 'approveGallery',
	logs: true,
	quiet: true,
	topics: ['gallery'],
	body: z.object({ version: version.optional() }),
	reply: galleryEntry
})

export const removeEntry = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/gallery/:entryId',
	summary: 'Remove a gallery entry, erasing its words and photos',
	access: 'member',
	logs: true,
	quiet: true,
	topics: ['gallery']
})
