import {
	getAttachmentContent,
	getAttachmentLink,
	uploadAttachment
} from '@crime-watch/contract/attachments'

import { example } from '#test/example'
import { aPdf, formOf, upload } from '#test/uploads'

export const examples = [
	example(uploadAttachment, (_, { schemeId }) => ({
		body: formOf(schemeId, aPdf())
	})),
	example(getAttachmentLink, async (t, { coordinator, schemeId }) => {
		const { id } = await upload(t, coordinator, schemeId)
		return { params: { attachmentId: id } }
	}),
	example(getAttachmentContent, async (t, { coordinator, schemeId }) => {
		const { id } = await upload(t, coordinator, schemeId)
		const params = { attachmentId: id }
		const { url } = await t.call(coordinator, getAttachmentLink, { params })
		return { params, query: Object.fromEntries(new URL(url).searchParams) }
	})
]
