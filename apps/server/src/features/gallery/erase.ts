import { sql } from 'kysely'

import type { Activity } from '#access/activity'
import type { Change } from '#access/change'
import { withdrawNotifications } from '#access/notify'
import { eraseAttachments } from '#features/attachments'

import { type EntryRef, refreshViewers, tellAuthor } from './news.ts'
import { ITEM_TYPE } from './queries.ts'
import { endShares } from './share-ends.ts'

/** Erases everything that says who an entry was about. Lock its row first. */
export async function eraseEntry(
	change: Change,
	entry: EntryRef,
	activity: Activity
): Promise<void> {
	await change.trx
		.updateTable('galleryEntries')
		.set({
			status: 'removed',
			name: '',
			alias: null,
			searchKey: '',
			reason: '',
			venues: [],
			venueKeys: []
		})
		.where('id', '=', entry.id)
		.execute()
	await endShares(change, 'removed', sql`"entryId" = ${entry.id}`)
	await change.trx
		.updateTable('galleryShares')
		.set({ reason: '' })
		.where('entryId', '=', entry.id)
		.execute()
	await eraseAttachments(change, ITEM_TYPE, [entry.id])
	await withdrawNotifications(change, 'gallery', entry.id)
	change.log(activity, { schemeId: entry.schemeId, targetId: entry.id })
	await refreshViewers(change, entry)
	if (entry.status === 'pending')
		await tellAuthor(change, entry, 'Your gallery entry was not approved')
}
