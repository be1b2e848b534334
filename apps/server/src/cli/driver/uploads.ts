import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'

import {
	type Attachment,
	uploadAttachment
} from '@crime-watch/contract/attachments'

import type { Actor } from './cast.ts'

export interface NamedBytes {
	name: string
	bytes: Uint8Array
}

export function uploadAs(
	person: Actor,
	schemeId: string | null,
	{ name, bytes }: NamedBytes
): Promise<Attachment> {
	const body = new FormData()
	if (schemeId) body.set('schemeId', schemeId)
	body.set('file', new File([bytes as Uint8Array<ArrayBuffer>], name))
	return person.call(uploadAttachment, { body })
}

/** A page with a title and a paragraph. */
export async function pdfOf(title: string, text: string): Promise<NamedBytes> {
	const page = new PDFDocument({ size: 'A4' })
	page.fontSize(20).text(title).moveDown().fontSize(12).text(text).end()
	return { name: `${title}.pdf`, bytes: await buffer(page) }
}
