import sharp from 'sharp'

import {
	getAttachmentLink,
	uploadAttachment
} from '@crime-watch/contract/attachments'

import type { SignIn, TestServer } from './server.ts'

export function aPdf(name = 'Minutes.pdf') {
	return new File(['%PDF-1.4\n%%EOF\n'], name)
}

export async function aPhoto(name = 'Door.jpg', width = 64, height = 48) {
	const bytes = await sharp({
		create: { width, height, channels: 3, background: '#36c6e2' }
	})
		.jpeg()
		.toBuffer()
	return new File([new Uint8Array(bytes)], name)
}

export function formOf(schemeId: string | null, file: File) {
	const form = new FormData()
	if (schemeId) form.set('schemeId', schemeId)
	form.set('file', file)
	return form
}

/** Uploads a PDF, unless given another file. */
export function upload(
	t: TestServer,
	who: SignIn,
	schemeId: string | null,
	file = aPdf()
) {
	return t.call(who, uploadAttachment, { body: formOf(schemeId, file) })
}

export async function linkTo(t: TestServer, who: SignIn, attachmentId: string) {
	const params = { attachmentId }
	return (await t.call(who, getAttachmentLink, { params })).url
}

/** Follows a signed link as a browser would, with no token. */
export function follow(t: TestServer, url: string) {
	const { pathname, search } = new URL(url)
	return t.app.http.inject(pathname + search)
}

/** Whether this person can get a link to the file, and the file from it. */
export async function canOpen(
	t: TestServer,
	who: SignIn,
	attachmentId: string
) {
	const params = { attachmentId }
	const { status, body } = await t.send(who, getAttachmentLink, { params })
	return status === 200 && (await follow(t, body.url)).statusCode === 200
}

/** Runs the due jobs, then says whether anything of the file is in storage. */
export async function isStored(t: TestServer, attachmentId: string) {
	await t.drain()
	const keys = await Array.fromAsync(t.server.storage.list())
	return keys.some(key => key.includes(attachmentId))
}
