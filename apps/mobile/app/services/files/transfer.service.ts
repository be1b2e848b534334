import { errorReply } from '@crime-watch/contract/route'

import {
	ApiError,
	offlineError,
	unexpectedError
} from '@/services/api/api-error'

/**
 * Runs an upload or a download, and fails as any other request does. These go
 * their own way for the sake of progress, and of text that is not UTF-8.
 */
export async function transfer<Content>(
	send: () => Promise<Response>,
	read: (response: Response) => Promise<Content>
): Promise<Content> {
	let response: Response
	try {
		response = await send()
		if (response.ok) return await read(response)
	} catch {
		throw offlineError()
	}
	const { status } = response
	const refusal = errorReply.safeParse(
		await response.json().catch(() => null)
	)
	throw refusal.success
		? new ApiError({ status, ...refusal.data.error })
		: unexpectedError(status)
}
