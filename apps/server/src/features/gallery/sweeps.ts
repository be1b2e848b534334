import { sql } from 'kysely'

import { GALLERY_LIMITS } from '@crime-watch/contract/gallery'
import { londonDay, shift } from '@crime-watch/contract/london'

import type { Activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { JOB, write } from '#access/write'
import { eraseAttachments } from '#features/attachments'

import { EXPIRED, LAPSED, PHOTOS_DELETED } from './activities.ts'
import { eraseEntry } from './erase.ts'
import { ITEM_TYPE } from './queries.ts'
import { endShares } from './share-ends.ts'

function record(
	change: Change,
	activity: Activity,
	entries: { id: string; schemeId: string }[]
): void {
	for (const { id, schemeId } of entries) {
		change.log(activity, { schemeId, targetId: id })
		change.announce(schemeId, ['gallery'])
	}
}

const expireEntries: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const expired = await change.trx
			.updateTable('galleryEntries')
			.set({ status: 'expired' })
			.where('status', '=', 'active')
			.where('banEnd', '<', londonDay(now))
			.returning(['id', 'schemeId'])
			.execute()
		record(change, EXPIRED, expired)
		await endShares(
			change,
			'expired',
			sql`"entryId" = any(${expired.map(entry => entry.id)})`
		)
	})

/** Counted from the last day, so that neither downtime nor a late entry keeps a photo longer. */
const deleteOldPhotos: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const due = await change.trx
			.updateTable('galleryEntries')
			.set(eb => ({ version: eb('version', '+', 1) }))
			.where('status', '=', 'expired')
			.where(
				'banEnd',
				'<',
				sql<string>`${londonDay(now)}::date - ${sql.lit(GALLERY_LIMITS.photoDays)}`
			)
			.where(
				sql<boolean>`exists (select from attachments where "itemId" = "galleryEntries".id)`
			)
			.returning(['id', 'schemeId'])
			.execute()
		await eraseAttachments(
			change,
			ITEM_TYPE,
			due.map(entry => entry.id)
		)
		record(change, PHOTOS_DELETED, due)
	})

const eraseUnapproved: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const lapsed = await change.trx
			.selectFrom('galleryEntries')
			.select(['id', 'schemeId', 'status', 'createdBy'])
			.where('status', '=', 'pending')
			.where(
				'createdAt',
				'<=',
				shift(now, { days: -GALLERY_LIMITS.pendingDays })
			)
			.forNoKeyUpdate()
			.execute()
		for (const entry of lapsed) await eraseEntry(change, entry, LAPSED)
	})

export const daily: Sweep[] = [expireEntries, deleteOldPhotos, eraseUnapproved]
