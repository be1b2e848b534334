import {
	type ImageSize,
	getAttachmentLink
} from '@crime-watch/contract/attachments'

import { callApi } from '@/services/api/call-api.service'
import { SERVER_URL } from '@/services/api/server-address.service'

import { transfer } from './transfer.service'

// A link names the server's public address, which may not be the one in use.
function pathOf(url: string): string {
	return url.replace(/^https?:\/\/[^/]+/, '')
}

export async function freshLink(
	attachmentId: string,
	size?: ImageSize
): Promise<string> {
	const { url } = await callApi(getAttachmentLink, {
		params: { attachmentId },
		query: { size }
	})
	return SERVER_URL + pathOf(url)
}

export function fetchLink(url: string): Promise<Uint8Array> {
	return transfer(
		() => fetch(SERVER_URL + pathOf(url)),
		async response => new Uint8Array(await response.arrayBuffer())
	)
}

export async function downloadAttachment(
	attachmentId: string,
	size?: ImageSize
): Promise<Uint8Array> {
	return fetchLink(await freshLink(attachmentId, size))
}
