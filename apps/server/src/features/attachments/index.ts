import {
	getAttachmentContent,
	getAttachmentLink
} from '@crime-watch/contract/attachments'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'
import { found } from '#access/refusal'
import { scopeOf } from '#access/standing'

import { reactions, removeFiles, sweepAbandoned } from './erase.ts'
import { signLink, viewerOf } from './links.ts'
import { findVisible } from './owners.ts'
import { sweepIncoming } from './receive.ts'
import { openFile } from './serve.ts'
import { upload } from './upload.ts'

export {
	attachmentsOf,
	claimAttachments,
	eraseAttachments,
	replaceAttachments
} from './items.ts'
export { type Viewing, signLink, withThumbnail } from './links.ts'
export { type OwnFile, exportableFiles } from './own-files.ts'
export type { AttachmentOwner } from './owners.ts'
export { sendPublicImage } from './serve.ts'

const link = answers(getAttachmentLink, async call => {
	const { server, scope, params, query } = call
	const file = await findVisible(server, scope, params.attachmentId)
	return signLink(call, found(file, 'file').id, query.size)
})

const content = answers(
	getAttachmentContent,
	async ({ server, now, params: { attachmentId }, query, reply }) => {
		const userId = await viewerOf(server, attachmentId, query.pass, now)
		const scope = scopeOf(userId, now)
		const file = await findVisible(server, scope, attachmentId)
		return await openFile(server, reply, found(file, 'file'), query.size)
	}
)

export const feature: Feature = {
	endpoints: [upload, link, content],
	reactions,
	jobs: [removeFiles],
	daily: [sweepAbandoned],
	onEachInstance: [sweepIncoming],
	exportUser: async (db, userId) => ({
		uploads: await db
			.selectFrom('attachments')
			.select([
				'id',
				'schemeId',
				'name',
				'mime',
				'sizeBytes',
				'itemType',
				'createdAt'
			])
			.where('uploadedBy', '=', userId)
			.orderBy('id')
			.execute()
	})
}
