import {
	type Attachment,
	uploadAttachment
} from '@crime-watch/contract/attachments'

import { type ApiError, signedOutError } from '@/services/api/api-error'
import { SERVER_URL } from '@/services/api/server-address.service'
import { currentToken, renewToken } from '@/services/session/tokens.service'
import { uploadProgressed } from '@/store/outbox/outbox.slice'
import { outboxStore } from '@/store/outbox/outbox.store'

import type { PickedFile } from './file.types'
import { pickedIn, withUploadIds } from './picked.service'
import { postForm } from './post-form.service'
import { transfer } from './transfer.service'

// A connection that dies quietly must not hold up the outbox for ever.
const STALLED_MS = 90_000

/** Uploads one file. `useUploadProgress` follows it by its id. */
export async function uploadFile(
	file: PickedFile,
	schemeId: string | null,
	signal?: AbortSignal
): Promise<Attachment> {
	const controller = new AbortController()
	const giveUp = (): void => controller.abort()
	let stalled: ReturnType<typeof setTimeout> | undefined

	function report(percent: number | null): void {
		clearTimeout(stalled)
		if (percent !== null) stalled = setTimeout(giveUp, STALLED_MS)
		outboxStore.dispatch(uploadProgressed({ fileId: file.id, percent }))
	}

	const send = (token: string): Promise<Attachment> =>
		transfer(
			() =>
				postForm(SERVER_URL + uploadAttachment.path, {
					headers: { authorization: `Bearer ${token}` },
					fields: { ...(schemeId && { schemeId }), name: file.name },
					file,
					signal: controller.signal,
					onProgress: share => report(Math.round(share * 100))
				}),
			response => response.json() as Promise<Attachment>
		)

	signal?.addEventListener('abort', giveUp)
	report(0)
	try {
		const token = await currentToken()
		if (!token || signal?.aborted) throw signedOutError()
		return await send(token).catch(async (error: ApiError) => {
			if (error.status !== 401) throw error
			return send(await renewToken(token))
		})
	} finally {
		signal?.removeEventListener('abort', giveUp)
		report(null)
	}
}

/**
 * For a form that needs a connection: uploads the picked files that its values
 * name, and gives the values back with the uploads' ids in their place.
 */
export async function uploadPicked<Body extends object>(
	body: Body,
	schemeId: string | null
): Promise<Body> {
	const uploadIds: Record<string, string> = {}
	for (const file of pickedIn(body))
		uploadIds[file.id] = (await uploadFile(file, schemeId)).id
	return withUploadIds(body, uploadIds)
}
