import {
	type LibraryFile,
	addFile,
	listFiles,
	removeFile,
	whyNotRemoveFile
} from '@crime-watch/contract/files'

import { activity } from '#access/activity'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { found, refuseIf } from '#access/refusal'
import type { Scope } from '#access/standing'
import {
	claimAttachments,
	eraseAttachments,
	withThumbnail
} from '#features/attachments'
import type { Db } from '#platform/database/tables'

import { FILE, visibleFiles } from './queries.ts'

const ADDED = activity('file.added', FILE, 'added a file to the library')
const REMOVED = activity(
	'file.removed',
	FILE,
	'removed a file from the library'
)

async function loadFile(
	db: Db,
	scope: Scope,
	fileId: string
): Promise<LibraryFile> {
	return found(
		await visibleFiles(db, scope)
			.where('files.id', '=', fileId)
			.executeTakeFirst(),
		'file'
	)
}

export const endpoints: Endpoint[] = [
	answers(listFiles, async call => {
		const { items, next } = await paginate(
			visibleFiles(call.db, call.scope),
			call.query,
			{ by: ['files.createdAt', 'files.id'], descending: true }
		)
		return {
			items: items.map(file => ({
				...file,
				attachment: withThumbnail(call, file.attachment)
			})),
			next
		}
	}),

	writes(addFile, async (change, { scope, standing, body }) => {
		const { schemeId, userId } = standing
		const id = body.attachmentId
		await claimAttachments(
			change,
			{ itemType: FILE, itemId: id, schemeId },
			[id],
			{ field: 'attachmentId' }
		)
		const added = await change.trx
			.insertInto('files')
			.values({ id, schemeId, addedBy: userId, createdAt: change.now })
			.onConflict(clash => clash.doNothing())
			.returning('id')
			.executeTakeFirst()
		if (added) change.log(ADDED, { schemeId, targetId: id })
		return await loadFile(change.trx, scope, id)
	}),

	writes(removeFile, async (change, { scope, standing, params }) => {
		const file = await loadFile(change.trx, scope, params.fileId)
		refuseIf(
			whyNotRemoveFile(standing, file.addedBy.id === standing.userId)
		)
		await eraseAttachments(change, FILE, [file.id])
		change.log(REMOVED, { schemeId: file.schemeId, targetId: file.id })
	})
]
