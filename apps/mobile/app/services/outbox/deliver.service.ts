import { UPLOAD_GONE } from '@crime-watch/contract/attachments'
import { DAILY_CAP } from '@crime-watch/contract/post-sharing'

import { ApiError } from '@/services/api/api-error'
import { sendRequest } from '@/services/api/request.service'
import { withUploadIds } from '@/services/files/picked.service'
import { uploadFile } from '@/services/files/upload.service'
import type { Queued } from '@/store/outbox/outbox.slice'

import { amendItem, openQueuedFile } from './queue.service'

const WORTH_ANOTHER_TRY = [401, 408, 429]

/** The server has said no, and would say it again. */
export function isFinal(error: unknown): error is ApiError {
	return (
		error instanceof ApiError &&
		error.status >= 400 &&
		error.status < 500 &&
		// An alert held back until tomorrow would be stale, and would block the rest.
		(error.code === DAILY_CAP || !WORTH_ANOTHER_TRY.includes(error.status))
	)
}

async function uploadRest(
	item: Queued,
	signal: AbortSignal
): Promise<Record<string, string>> {
	let { uploadIds } = item
	for (const queued of item.files) {
		if (uploadIds[queued.id]) continue
		const file = await openQueuedFile(queued)
		if (!file)
			throw new ApiError({
				status: 410,
				code: 'file_lost',
				message: `“${queued.name}” is no longer on this device.`
			})
		const { id } = await uploadFile(file, item.schemeId, signal)
		uploadIds = { ...uploadIds, [file.id]: id }
		await amendItem(item.clientId, { uploadIds })
	}
	return uploadIds
}

/** Sends an item's files and then the item, and gives the server's reply. */
export async function deliver(
	item: Queued,
	signal: AbortSignal
): Promise<{ id: string }> {
	const { route, url, schemeId, body, clientId } = item
	const uploadIds = await uploadRest(item, signal)
	try {
		return (await sendRequest({
			method: route.method,
			access: route.access,
			url,
			schemeId,
			signal,
			body: { ...withUploadIds(body, uploadIds), clientId }
		})) as { id: string }
	} catch (error) {
		// The server clears an upload that has waited a day for its item.
		const stale = Object.keys(item.uploadIds).length > 0
		if (stale && isFinal(error) && error.code === UPLOAD_GONE)
			return deliver({ ...item, uploadIds: {} }, signal)
		throw error
	}
}
