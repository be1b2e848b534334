import { create as contentDisposition } from 'content-disposition'
import type { FastifyReply } from 'fastify'

import {
	DOCUMENT_TYPES,
	type ImageSize,
	isImage
} from '@crime-watch/contract/attachments'

import type { Server } from '#access/feature'
import type { FileReply } from '#access/http/endpoint'
import { found } from '#access/refusal'

import { storageKey } from './erase.ts'
import { THUMBNAIL_TYPE } from './images.ts'
import { findAttachment } from './owners.ts'
import type { AttachmentRow } from './tables.ts'

const RUNS_NOTHING = `default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'`

/** Opens a file, and sets the headers that keep a browser from running it. */
export async function openFile(
	{ storage }: Server,
	reply: FastifyReply,
	row: AttachmentRow,
	wanted: ImageSize
): Promise<Required<Pick<FileReply, 'content' | 'type'>>> {
	const size = isImage(row) ? wanted : 'full'
	const content = found(await storage.get(storageKey(row.id, size)), 'file')
	void reply.headers({
		'content-disposition': contentDisposition(row.name, { type: 'inline' }),
		// Some browsers' PDF viewers will not open in a sandbox.
		'content-security-policy':
			row.mime === DOCUMENT_TYPES.pdf
				? RUNS_NOTHING
				: `${RUNS_NOTHING}; sandbox allow-downloads`,
		...(size === 'full' && { 'content-length': row.sizeBytes })
	})
	return { content, type: size === 'full' ? row.mime : THUMBNAIL_TYPE }
}

/** Sends an image to anyone at all, for a page that has decided it is public. */
export async function sendPublicImage(
	server: Server,
	reply: FastifyReply,
	attachmentId: string,
	size: ImageSize = 'thumbnail'
): Promise<FastifyReply> {
	const row = await findAttachment(server.db, attachmentId)
	const image = found(row && isImage(row) ? row : undefined, 'image')
	const { content, type } = await openFile(server, reply, image, size)
	// The uploader's name for the file is not for the public.
	return await reply
		.removeHeader('content-disposition')
		.type(type)
		.send(content)
}
