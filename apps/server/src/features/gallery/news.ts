import type { Change } from '#access/change'
import { notify } from '#access/notify'
import { holds, standings } from '#access/standing'

import type { EntryRow } from './queries.ts'

export type EntryRef = Pick<
	EntryRow,
	'id' | 'schemeId' | 'status' | 'createdBy'
>

/** Has those who can see the entry fetch again. Nobody else hears of a pending one. */
export async function refreshViewers(
	change: Change,
	{ schemeId, status, createdBy }: EntryRef
): Promise<void> {
	// An incident shows its link only while the entry can be seen.
	const topics = ['gallery', 'incidents'] as const
	if (status !== 'pending') return change.announce(schemeId, topics)
	const viewers = await change.trx
		.selectFrom(standings(change.now).as('mine'))
		.select('userId')
		.where('schemeId', '=', schemeId)
		.where('barrier', 'is', null)
		.where(eb =>
			eb.or([eb('userId', '=', createdBy), holds('approveGallery')])
		)
		.execute()
	const userIds = viewers.map(viewer => viewer.userId)
	change.send(userIds, { type: 'changed', schemeId, topics })
	change.send(userIds, { type: 'badge.update', schemeId })
}

/** Tells the approvers of a proposal, and everyone of an entry that is in force. */
export async function tellOfEntry(
	change: Change,
	entry: EntryRef
): Promise<void> {
	await refreshViewers(change, entry)
	if (entry.status === 'expired') return
	const pending = entry.status === 'pending'
	await notify(change, {
		type: 'gallery',
		targetId: entry.id,
		text: pending ? 'Gallery entry to approve' : 'New gallery entry',
		to: {
			schemeIds: [entry.schemeId],
			holding: pending ? 'approveGallery' : undefined
		}
	})
}

export function tellAuthor(
	change: Change,
	{ id, schemeId, createdBy }: EntryRef,
	text: string
): Promise<void> {
	return notify(change, {
		type: 'gallery',
		targetId: id,
		text,
		to: { schemeIds: [schemeId], userIds: [createdBy] }
	})
}
