import { type RawBuilder, sql } from 'kysely'

import {
	type Attachment,
	UPLOAD_GONE,
	isImage
} from '@crime-watch/contract/attachments'

import type { Change } from '#access/change'
import { Refusal, badField } from '#access/refusal'

import { eraseWhere } from './erase.ts'

export interface Item {
	itemType: string
	itemId: string
	/** Null for what belongs to a person rather than a scheme. */
	schemeId: string | null
}

export interface ClaimOptions {
	/** The request's field, which a refusal names. */
	field?: string
	imagesOnly?: boolean
}

const GONE = 'That file is no longer there to attach. Add it again.'

const AS_JSON = sql<Attachment>`json_build_object(
	'id', a.id, 'schemeId', a."schemeId", 'name', a.name, 'mime', a.mime, 'sizeBytes', a."sizeBytes",
	'width', a.width, 'height', a.height, 'uploadedBy', a."uploadedBy"
)`

/** In order, the attachments of the item whose id is in a column, such as `posts.id`. */
export function attachmentsOf(
	itemType: string,
	column: string
): RawBuilder<Attachment[]> {
	return sql`(
		select coalesce(json_agg(${AS_JSON} order by a.position), '[]')
		from attachments as a
		where a."itemId" = ${sql.ref(column)} and a."itemType" = ${sql.lit(itemType)}
	)`
}

/**
 * Gives the actor's own uploads to an item, for life, and returns them in
 * order. Those that the item has already may be named again.
 */
export async function claimAttachments(
	change: Change,
	{ itemType, itemId, schemeId }: Item,
	attachmentIds: readonly string[],
	{ field = 'attachmentIds', imagesOnly = false }: ClaimOptions = {}
): Promise<Attachment[]> {
	const ids = [...new Set(attachmentIds)]
	if (ids.length === 0) return []
	const { rows } = await sql<{ position: number; claimed: Attachment }>`
		update attachments as a
		set "itemType" = ${itemType}, "itemId" = ${itemId}, "schemeId" = ${schemeId},
			position = array_position(${ids}::text[], a.id)
		where a.id = any(${ids}) and coalesce(a."schemeId" = ${schemeId}, true) and (
			(a."itemType" = ${itemType} and a."itemId" = ${itemId})
			or (a."itemId" is null and a."uploadedBy" = ${change.actor.userId ?? ''})
		)
		returning a.position, ${AS_JSON} as claimed
	`.execute(change.trx)
	if (rows.length < ids.length)
		throw new Refusal(404, UPLOAD_GONE, GONE, { [field]: GONE })
	const claimed = rows
		.sort((a, b) => a.position - b.position)
		.map(row => row.claimed)
	if (imagesOnly && !claimed.every(isImage))
		throw badField(field, 'Only photos can be added here.')
	return claimed
}

/** For an edit: claims these, and erases the item's other attachments. */
export async function replaceAttachments(
	change: Change,
	item: Item,
	attachmentIds: readonly string[],
	options?: ClaimOptions
): Promise<Attachment[]> {
	await eraseWhere(
		change,
		sql`"itemType" = ${item.itemType} and "itemId" = ${item.itemId} and id <> all(${attachmentIds})`
	)
	return await claimAttachments(change, item, attachmentIds, options)
}

/** The rows go at once, and the files by a job. */
export async function eraseAttachments(
	change: Change,
	itemType: string,
	itemIds: readonly string[]
): Promise<void> {
	if (itemIds.length > 0)
		await eraseWhere(
			change,
			sql`"itemType" = ${itemType} and "itemId" = any(${itemIds})`
		)
}
