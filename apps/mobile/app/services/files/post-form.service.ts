import { UploadType } from 'expo-file-system'

import type { UploadForm } from './file.types'
import { writeScratch } from './scratch.service'

/** Posts a multipart form, with the progress that `fetch` cannot give. */
export async function postForm(
	url: string,
	{ fields, file, headers, signal, onProgress }: UploadForm
): Promise<Response> {
	// iOS writes the copy's name into a header unescaped.
	const copy = await writeScratch({ ...file, name: 'upload' })
	try {
		const reply = await copy.upload(url, {
			uploadType: UploadType.MULTIPART,
			sessionType: 'foreground',
			fieldName: 'file',
			mimeType: file.mime,
			parameters: fields,
			headers,
			signal,
			onProgress: sent => onProgress(sent.bytesSent / sent.totalBytes)
		})
		return new Response(reply.body, reply)
	} finally {
		copy.parentDirectory.delete()
	}
}
