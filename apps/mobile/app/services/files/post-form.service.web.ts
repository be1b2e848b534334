import { blobOf } from './blob'
import type { UploadForm } from './file.types'

/** Posts a multipart form, with the progress that `fetch` cannot give. */
export function postForm(
	url: string,
	{ fields, file, headers, signal, onProgress }: UploadForm
): Promise<Response> {
	const form = new FormData()
	for (const [name, value] of Object.entries(fields)) form.set(name, value)
	form.set('file', blobOf(file))

	return new Promise((resolve, reject) => {
		signal.throwIfAborted()
		const request = new XMLHttpRequest()
		request.open('POST', url)
		for (const [name, value] of Object.entries(headers))
			request.setRequestHeader(name, value)
		request.upload.onprogress = sent => onProgress(sent.loaded / sent.total)
		request.onloadend = () => {
			const { status, responseText } = request
			const type = request.getResponseHeader('content-type') ?? ''
			if (status === 0) reject(new Error('The upload got no reply.'))
			else
				resolve(
					new Response(responseText, {
						status,
						headers: { 'content-type': type }
					})
				)
		}
		signal.addEventListener('abort', () => request.abort())
		request.send(form)
	})
}
