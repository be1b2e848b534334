import { sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import {
	type EntryFields,
	approveEntry,
	createEntry,
	editEntry,
	removeEntry,
	whyNotEditEntry,
	whyNotRemoveEntry
} from '@crime-watch/contract/gallery'
import { may } from '@crime-watch/contract/policy'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { withdrawNotifications } from '#access/notify'
import { assertVersion, conflict, refuseIf } from '#access/refusal'
import { replaceAttachments } from '#features/attachments'

import { ADDED, APPROVED, EDITED, PROPOSED, REMOVED } from './activities.ts'
import { eraseEntry } from './erase.ts'
import { refreshViewers, tellAuthor, tellOfEntry } from './news.ts'
import {
	type EntryRow,
	ITEM_TYPE,
	entryById,
	lockEntry,
	oneEntry,
	presentEntry
} from './queries.ts'
import { endShares } from './share-ends.ts'
import { venueColumns } from './venues.ts'

/** Folding spells out ligatures, and a key must still fit in its index. */
const KEY_LENGTH = 800

function columnsOf(fields: EntryFields) {
	const { kind, name, alias, reason, banStart, banEnd } = fields
	return {
		kind,
		name,
		alias: alias || null,
		searchKey: fold(alias ? `${name}\n${alias}` : name).slice(
			0,
			KEY_LENGTH
		),
		reason,
		...venueColumns(fields.venues),
		banStart,
		banEnd
	}
}

async function setPhotos(
	change: Change,
	{ id, schemeId }: Pick<EntryRow, 'id' | 'schemeId'>,
	photoIds: string[]
): Promise<void> {
	await replaceAttachments(
		change,
		{ itemType: ITEM_TYPE, itemId: id, schemeId },
		photoIds,
		{ field: 'photoIds', imagesOnly: true }
	)
	// A file's own name can say who is in it or who took it, and goes wherever the photo does.
	await change.trx
		.updateTable('attachments')
		.set({ name: sql`regexp_replace(name, '^.*[.]', 'Photo.')` })
		.where('itemId', '=', id)
		.execute()
}

/** Those it is shared with see an edit at once. Renewing an expired entry does not share it again. */
async function passOnEdit(
	change: Change,
	before: EntryRow,
	after: EntryRow
): Promise<void> {
	if (before.status === 'expired' || after.status === 'expired')
		await endShares(change, 'expired', sql`"entryId" = ${after.id}`)
	const shares = await change.trx
		.selectFrom('galleryShares')
		.select('toId')
		.where('entryId', '=', after.id)
		.where('ending', 'is', null)
		.execute()
	for (const { toId } of shares) change.announce(toId, ['gallery'])
}

export const changes: Endpoint[] = [
	writes(createEntry, async (change, call) => {
		const { scope, standing, body } = call
		const { schemeId, userId } = standing
		const id = newId()
		const approved = may(standing, 'approveGallery')
		await change.trx
			.insertInto('galleryEntries')
			.values({
				...columnsOf(body),
				id,
				schemeId,
				status: approved ? 'active' : 'pending',
				createdBy: userId,
				approvedBy: approved ? userId : null,
				createdAt: change.now
			})
			.execute()
		await setPhotos(change, { id, schemeId }, body.photoIds)
		change.log(approved ? ADDED : PROPOSED, { schemeId, targetId: id })
		const entry = await oneEntry(entryById(change.trx, scope, id))
		await tellOfEntry(change, entry)
		return presentEntry(call, entry)
	}),

	writes(editEntry, async (change, call) => {
		const { scope, standing, params, body } = call
		const before = await lockEntry(change, scope, params.entryId)
		const { id, schemeId } = before
		refuseIf(whyNotEditEntry(standing, before))
		assertVersion(before.version, body.version)
		await change.trx
			.updateTable('galleryEntries')
			.set({
				...columnsOf(body),
				// A new last day can bring an expired entry back.
				...(before.status === 'expired' &&
					body.banEnd !== before.banEnd && { status: 'active' }),
				version: before.version + 1
			})
			.where('id', '=', id)
			.execute()
		await setPhotos(change, before, body.photoIds)
		change.log(EDITED, { schemeId, targetId: id })
		await refreshViewers(change, before)
		const after = await oneEntry(entryById(change.trx, scope, id))
		await passOnEdit(change, before, after)
		if (before.status === 'expired' && after.status === 'active') {
			await withdrawNotifications(change, 'gallery', id)
			await tellOfEntry(change, after)
		}
		return presentEntry(call, after)
	}),

	writes(approveEntry, async (change, call) => {
		const { scope, standing, params, body } = call
		const before = await lockEntry(change, scope, params.entryId)
		const { id, schemeId } = before
		if (before.status !== 'pending')
			throw conflict(
				'already_approved',
				'This entry has been approved already.'
			)
		assertVersion(before.version, body.version)
		await change.trx
			.updateTable('galleryEntries')
			.set({
				status: 'active',
				approvedBy: standing.userId,
				version: before.version + 1
			})
			.where('id', '=', id)
			.execute()
		change.log(APPROVED, { schemeId, targetId: id })
		await withdrawNotifications(change, 'gallery', id)
		await refreshViewers(change, before)
		await tellAuthor(change, before, 'Your gallery entry was approved')
		const entry = await oneEntry(entryById(change.trx, scope, id))
		await tellOfEntry(change, entry)
		return presentEntry(call, entry)
	}),

	writes(removeEntry, async (change, { scope, standing, params }) => {
		const entry = await lockEntry(change, scope, params.entryId)
		refuseIf(whyNotRemoveEntry(standing, entry))
		await eraseEntry(change, entry, REMOVED)
	})
]
