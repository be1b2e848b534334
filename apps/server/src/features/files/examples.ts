import { addFile, listFiles, removeFile } from '@crime-watch/contract/files'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'
import { upload } from '#test/uploads'

async function anUpload(t: TestServer, { params, coordinator }: Cast) {
	const { id } = await upload(t, coordinator, params.schemeId)
	return { params, body: { attachmentId: id } }
}

export const examples = [
	example(listFiles),
	example(addFile, anUpload),
	example(removeFile, async (t, cast) => {
		const input = await anUpload(t, cast)
		const { id } = await t.call(cast.coordinator, addFile, input)
		return { params: { ...cast.params, fileId: id } }
	})
]
