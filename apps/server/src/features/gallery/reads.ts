import {
	GALLERY_LIMITS,
	listGallery,
	listGalleryVenues,
	openEntry
} from '@crime-watch/contract/gallery'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { markRead } from '#access/notify'
import { paginateAcross } from '#access/paging'
import { personAt } from '#access/people'
import type { Standing } from '#access/standing'
import { attachmentsOf, withThumbnail } from '#features/attachments'

import { OPENED } from './activities.ts'
import {
	ENTRY_ORDER,
	type EntryRow,
	ITEM_TYPE,
	entryById,
	oneEntry,
	presentEntry,
	shownEntries,
	venuesIn
} from './queries.ts'

/** An entry on a screen is fetched again at each change to the gallery, which is no new opening. */
async function logOpening(
	change: Change,
	{ schemeId, userId }: Standing,
	{ id: entryId, source }: EntryRow
): Promise<void> {
	const since = shift(change.now, { minutes: -GALLERY_LIMITS.openingMinutes })
	const logged = await change.trx
		.selectFrom('activity')
		.select('id')
		.where('actorId', '=', userId)
		.where('schemeId', '=', schemeId)
		.where('at', '>', since)
		.where('action', '=', OPENED.action)
		.where('targetId', '=', entryId)
		.executeTakeFirst()
	if (logged) return
	change.log(OPENED, { schemeId, targetId: entryId })
	if (source)
		await change.trx
			.updateTable('galleryShares')
			.set(eb => ({ opens: eb('opens', '+', 1) }))
			.where(eb => eb.and({ entryId, toId: schemeId }))
			.where('ending', 'is', null)
			.execute()
}

export const reads: Endpoint[] = [
	answers(listGallery, async call => {
		const { items, next } = await paginateAcross(
			call,
			scope => shownEntries(call.db, scope, call.query),
			call.query,
			ENTRY_ORDER
		)
		return { items: items.map(entry => presentEntry(call, entry)), next }
	}),

	answers(listGalleryVenues, async ({ db, scope }) => ({
		items: await venuesIn(db, scope),
		next: null
	})),

	writes(openEntry, async (change, call) => {
		const entry = await oneEntry(
			entryById(change.trx, call.scope, call.params.entryId).select([
				attachmentsOf(ITEM_TYPE, 'galleryEntries.id').as('photos'),
				personAt(
					'galleryEntries.createdBy',
					change.now,
					'mine.schemeId'
				).as('author'),
				personAt(
					'galleryEntries.approvedBy',
					change.now,
					'mine.schemeId'
				).as('approver')
			])
		)
		await logOpening(change, call.standing, entry)
		await markRead(change, 'gallery', entry.id)
		return {
			...presentEntry(call, entry),
			photos: entry.photos.map(photo =>
				withThumbnail(
					call,
					entry.source
						? {
								...photo,
								schemeId: entry.schemeId,
								uploadedBy: null
							}
						: photo
				)
			)
		}
	})
]
