import type { Server } from '#access/feature'
import { type Scope, scopeOf } from '#access/standing'
import type { Db } from '#platform/database/tables'

import type { AttachmentRow } from './tables.ts'

/** A kind of item that can have attachments. */
export interface AttachmentOwner {
	itemType: string
	/** Finds a row if the viewer may see the item. The scope is all their schemes. */
	visible(
		db: Db,
		scope: Scope,
		itemId: string
	): { executeTakeFirst(): Promise<unknown> }
	/** The files are the scheme's, and stay when their uploader is erased. */
	outlivesUploader?: true
	/** The files go in their uploader's download. Leave it off photos of suspects. */
	exported?: true
}

declare module '#access/feature' {
	interface Feature {
		attachments?: AttachmentOwner[]
	}
}

export function ownersIn({ features }: Server): AttachmentOwner[] {
	return features.flatMap(feature => feature.attachments ?? [])
}

async function hasAccess(
	db: Db,
	{ userId, now }: Scope,
	schemeId: string
): Promise<boolean> {
	const standing = await db
		.selectFrom(scopeOf(userId, now, schemeId).mine)
		.select('schemeId')
		.executeTakeFirst()
	return standing !== undefined
}

export async function maySee(
	server: Server,
	scope: Scope,
	{ itemType, itemId, uploadedBy, schemeId }: AttachmentRow
): Promise<boolean> {
	if (itemId === null)
		return (
			uploadedBy === scope.userId &&
			(schemeId === null || (await hasAccess(server.db, scope, schemeId)))
		)
	const owner = ownersIn(server).find(kind => kind.itemType === itemType)
	const item = await owner
		?.visible(server.db, scope, itemId)
		.executeTakeFirst()
	return item !== undefined
}

export function findAttachment(
	db: Db,
	attachmentId: string
): Promise<AttachmentRow | undefined> {
	return db
		.selectFrom('attachments')
		.selectAll()
		.where('id', '=', attachmentId)
		.executeTakeFirst()
}

/** The attachment, if the viewer may see the item that it belongs to. */
export async function findVisible(
	server: Server,
	scope: Scope,
	attachmentId: string
): Promise<AttachmentRow | undefined> {
	const row = await findAttachment(server.db, attachmentId)
	return row && (await maySee(server, scope, row)) ? row : undefined
}
