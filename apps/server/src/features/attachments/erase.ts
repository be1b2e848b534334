import { type RawBuilder, sql } from 'kysely'

import {
	ATTACHMENT_LIMITS,
	type ImageSize,
	imageSize
} from '@crime-watch/contract/attachments'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import { type Job, type Server, type Sweep, job } from '#access/feature'
import { JOB, write } from '#access/write'
import type { Queue } from '#platform/jobs/jobs'

import { findAttachment, ownersIn } from './owners.ts'

/** Removes an attachment's files, unless its row is there. */
export const REMOVE_FILES: Queue<{ attachmentId: string }> = {
	name: 'remove-attachment-files'
}

// An id ends in random digits, which spread the files over 256 folders.
export function storageKey(id: string, size: ImageSize = 'full'): string {
	return `${id.slice(-2)}/${id}${size === 'full' ? '' : `.${size}`}`
}

export async function removeUnlessKept(
	{ db, storage }: Server,
	attachmentId: string
): Promise<void> {
	if (await findAttachment(db, attachmentId)) return
	for (const size of imageSize.options)
		await storage.remove(storageKey(attachmentId, size))
}

export async function eraseWhere(
	change: Change,
	condition: RawBuilder<boolean>
): Promise<void> {
	const erased = await change.trx
		.deleteFrom('attachments')
		.where(condition)
		.returning('id as attachmentId')
		.execute()
	await change.enqueue(REMOVE_FILES, erased)
}

export const removeFiles: Job = job(REMOVE_FILES, (server, { attachmentId }) =>
	removeUnlessKept(server, attachmentId)
)

export const sweepAbandoned: Sweep = (server, now) => {
	const cutoff = shift(now, { hours: -ATTACHMENT_LIMITS.unclaimedHours })
	return write(server, JOB, change =>
		eraseWhere(change, sql`"itemId" is null and "createdAt" <= ${cutoff}`)
	)
}

export const reactions: Reaction[] = [
	on('schemeErased', (change, { schemeId }) =>
		eraseWhere(change, sql`"schemeId" = ${schemeId}`)
	),
	on('userErased', (change, { userId }) => {
		const kept = ownersIn(change.server)
			.filter(owner => owner.outlivesUploader)
			.map(owner => owner.itemType)
		return eraseWhere(
			change,
			sql`"uploadedBy" = ${userId} and coalesce("itemType", '') <> all(${kept})`
		)
	})
]
