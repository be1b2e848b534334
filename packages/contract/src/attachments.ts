import { z } from 'zod'

import { id, instant } from './fields.ts'
import { route } from './route.ts'

export const ATTACHMENT_LIMITS = {
	bytes: 20 * 1024 * 1024,
	nameLength: 120,
	/** For one person. */
	uploadsADay: 500,
	longEdge: 2048,
	thumbnailEdge: 480,
	/** Stops a small file that unpacks to gigabytes. */
	megapixels: 52,
	/** A link lasts between this and twice this. */
	linkMinutes: 5,
	/** An upload that no item has claimed by then is deleted. */
	unclaimedHours: 24
} as const

/** The documents that may be attached, by extension. */
export const DOCUMENT_TYPES = {
	pdf: 'application/pdf',
	doc: 'application/msword',
	docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
	xls: 'application/vnd.ms-excel',
	xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
	ppt: 'application/vnd.ms-powerpoint',
	pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
	odt: 'application/vnd.oasis.opendocument.text',
	ods: 'application/vnd.oasis.opendocument.spreadsheet',
	odp: 'application/vnd.oasis.opendocument.presentation',
	rtf: 'application/rtf'
} as const

export const TEXT_TYPES = {
	txt: 'text/plain',
	csv: 'text/csv',
	tsv: 'text/plain',
	md: 'text/plain',
	log: 'text/plain'
} as const

export const FILE_TOO_LARGE = `A file can be up to ${ATTACHMENT_LIMITS.bytes / 1024 / 1024} MB, and that one is larger.`
export const FILE_TYPE_REFUSED =
	'That kind of file cannot be attached. Use a photo, a PDF, an Office document or a text file.'

/** The error code for an id that is not an unused upload of the caller's. */
export const UPLOAD_GONE = 'upload_gone'

export function isImage({ mime }: { mime: string }): boolean {
	return mime.startsWith('image/')
}

/** A name's stem, and its extension in lower case, which may be empty. */
export function splitFileName(name: string): [stem: string, extension: string] {
	const [, stem = name, extension = ''] =
		/^(.*)\.([a-z][a-z\d]{0,4})$/is.exec(name) ?? []
	return [stem, extension.toLowerCase()]
}

/** A name that any file system takes, that is no path and that hides nothing. */
export function safeFileName(given: string): string {
	const [stem, extension] = splitFileName(
		given
			.normalize('NFC')
			.replace(/\s+/g, ' ')
			.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
			.replace(/"/g, '”')
			.replace(/(^|[ (])”/g, '$1“')
			.replace(/[/\\:*?<>|]+/g, '-')
			.trim()
	)
	const ending = extension && `.${extension}`
	const letters = [...stem.replace(/^[-. ]+/, '')]
	const kept = letters.slice(0, ATTACHMENT_LIMITS.nameLength - ending.length)
	return (kept.join('').replace(/[. ]+$/, '') || 'File') + ending
}

export const attachment = z.object({
	id,
	/** Null for a profile photo. */
	schemeId: id.nullable(),
	name: z.string(),
	mime: z.string(),
	sizeBytes: z.number(),
	width: z.number().nullable(),
	height: z.number().nullable(),
	/** Null where the uploader is another scheme's person. */
	uploadedBy: id.nullable(),
	/** A signed link for this viewer, which saves the app asking for one. */
	thumbnailUrl: z.string().optional()
})
export type Attachment = z.infer<typeof attachment>

/** The ids of the caller's own uploads, in the order to show them. */
export function attachmentIds(
	most: number
): z.ZodDefault<z.ZodArray<typeof id>> {
	return z.array(id).max(most).default([])
}

export const imageSize = z.enum(['full', 'thumbnail'])
export type ImageSize = z.infer<typeof imageSize>

export const uploadAttachment = route({
	method: 'POST',
	path: '/attachments',
	summary:
		'Upload a file: the fields schemeId (not needed for an image), name (optional) and file',
	access: 'user',
	logs: true,
	topics: [],
	body: 'multipart',
	reply: attachment.extend({ storagePath: z.string() })
})

export const getAttachmentLink = route({
	method: 'GET',
	path: '/attachments/:attachmentId/link',
	summary: 'A short-lived link to a file that the caller may see',
	access: 'user',
	topics: [],
	query: z.object({ size: imageSize.default('full') }),
	reply: z.object({ url: z.string(), expiresAt: instant })
})

export const getAttachmentContent = route({
	method: 'GET',
	path: '/attachments/:attachmentId/content',
	summary: 'The file behind a signed link, while its viewer may still see it',
	access: 'public',
	topics: [],
	query: z.object({
		size: imageSize.default('full'),
		pass: z.string().max(200).default('')
	}),
	reply: 'application/octet-stream'
})
