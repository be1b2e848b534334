import type { Activity, ActivityEntry } from '#access/activity'
import type { Change } from '#access/change'
import { notify } from '#access/notify'
import { holds, standings } from '#access/standing'
import { JOB } from '#access/write'

import type { EntryRow } from './queries.ts'

export type EntryRef = Pick<
	EntryRow,
	'id' | 'schemeId' | 'status' | 'createdBy'
>

/** An incident shows its link only while the entry can be seen. */
export const ENTRY_TOPICS = ['gallery', 'incidents'] as const

/** Logs with no actor, as one scheme's log must not name another's people. */
export function logUnnamed(
	change: Change,
	kind: Activity,
	entry: ActivityEntry
): void {
	const { actor } = change
	change.actor = JOB
	change.log(kind, entry)
	change.actor = actor
}

/** Has those who can see the entry fetch again. Nobody else hears of a pending one. */
export async function refreshViewers(
	change: Change,
	{ schemeId, status, createdBy }: EntryRef
): Promise<void> {
	const topics = ENTRY_TOPICS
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
		to: { schemeIds: [schemeId], userIds: createdBy ? [createdBy] : [] }
	})
}
