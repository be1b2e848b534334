import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import pLimit from 'p-limit'

import {
	ATTACHMENT_LIMITS,
	uploadAttachment
} from '@crime-watch/contract/attachments'
import { shift } from '@crime-watch/contract/london'

import { activity } from '#access/activity'
import type { Server } from '#access/feature'
import { type Endpoint, answers } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { badField } from '#access/refusal'
import { spend } from '#access/throttle'
import { makeFolder } from '#platform/disk'

import { REMOVE_FILES, removeUnlessKept, storageKey } from './erase.ts'
import { cleanImage } from './images.ts'
import { type Kind, inspect } from './inspect.ts'
import { incomingFolder, receive } from './receive.ts'

// Private, because the file may be for a chat.
const UPLOADED = activity(
	'attachment.uploaded',
	'attachment',
	'uploaded a file',
	{ private: true }
)

// An S3 store is sent a file from memory, so only a few go at once.
const inTurn = pLimit(3)

/** Returns what redrawing an image has changed. */
async function store(
	{ storage }: Server,
	id: string,
	path: string,
	{ image }: Kind
): Promise<{ sizeBytes?: number; width?: number; height?: number }> {
	if (!image) {
		await inTurn(() => storage.putFile(storageKey(id), path))
		return {}
	}
	const { full, thumbnail, ...shape } = await cleanImage(path, image)
	await storage.put(storageKey(id), full)
	await storage.put(storageKey(id, 'thumbnail'), thumbnail)
	return { ...shape, sizeBytes: full.length }
}

export const upload: Endpoint = answers(
	uploadAttachment,
	async ({ server, request, caller, write }) => {
		await spend(server, {
			key: `uploads ${caller.userId}`,
			most: ATTACHMENT_LIMITS.uploadsADay,
			minutes: 24 * 60
		})
		const id = newId()
		const path = join(incomingFolder(server), id)
		await makeFolder(incomingFolder(server))
		try {
			const { schemeId, name, sizeBytes } = await receive(request, path)
			await write(async change => {
				if (schemeId) await change.standing(schemeId)
				// Queued first, so that a crash before the row is added leaves no file.
				await change.enqueue(REMOVE_FILES, [{ attachmentId: id }], {
					startAfter: shift(change.now, { hours: 1 })
				})
			})
			const kind = await inspect(path, name)
			if (!schemeId && !kind.image)
				throw badField('schemeId', 'Say which scheme the file is for.')
			const stored = await store(server, id, path, kind)
			return await write(async change => {
				if (schemeId) await change.standing(schemeId)
				change.log(UPLOADED, { schemeId, targetId: id })
				const row = await change.trx
					.insertInto('attachments')
					.values({
						id,
						schemeId,
						uploadedBy: caller.userId,
						name: kind.name,
						mime: kind.mime,
						sizeBytes,
						createdAt: change.now,
						...stored
					})
					.returningAll()
					.executeTakeFirstOrThrow()
				return { ...row, storagePath: storageKey(id) }
			}).catch(async (error: unknown) => {
				await removeUnlessKept(server, id)
				throw error
			})
		} finally {
			await rm(path, { force: true })
		}
	}
)
