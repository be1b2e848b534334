import { timingSafeEqual } from 'node:crypto'

import {
	ATTACHMENT_LIMITS,
	type Attachment,
	type ImageSize,
	getAttachmentContent,
	isImage
} from '@crime-watch/contract/attachments'
import { urlFor } from '@crime-watch/contract/route'

import { lapseCutoff } from '#access/caller'
import type { Server } from '#access/feature'
import { Refusal } from '#access/refusal'

/** Any signed-in call is one. */
export interface Viewing {
	server: Server
	caller: { sessionId: string }
	now: string
}

const STEP_MS = ATTACHMENT_LIMITS.linkMinutes * 60_000

function passFor(
	{ keys }: Server,
	attachmentId: string,
	sessionId: string,
	expires: number
): string {
	const terms = `${sessionId}.${expires}`
	return `${terms}.${keys.digest('file link', `${attachmentId}.${terms}`)}`
}

/** Needs no query: whether the viewer may see the file is asked at each fetch. */
export function signLink(
	{ server, caller, now }: Viewing,
	attachmentId: string,
	size: ImageSize = 'full'
): { url: string; expiresAt: string } {
	// Rounded, so that a list fetched again has not changed and is not redrawn.
	const expires = (Math.floor(Date.parse(now) / STEP_MS) + 2) * STEP_MS
	const pass = passFor(server, attachmentId, caller.sessionId, expires)
	const path = urlFor(getAttachmentContent, {
		params: { attachmentId },
		query: { size, pass }
	})
	return {
		url: server.config.publicUrl + path,
		expiresAt: new Date(expires).toISOString()
	}
}

/** Adds the caller's own link to an image, so leave it off a frame sent to others. */
export function withThumbnail(viewing: Viewing, file: Attachment): Attachment {
	if (!isImage(file)) return file
	return {
		...file,
		thumbnailUrl: signLink(viewing, file.id, 'thumbnail').url
	}
}

function linkEnded(): Refusal {
	return new Refusal(
		403,
		'link_ended',
		'That link no longer works. Open the file from the app again.'
	)
}

/** The person whose sign-in a link was made for, while both still stand. */
export async function viewerOf(
	server: Server,
	attachmentId: string,
	pass: string,
	now: string
): Promise<string> {
	const [sessionId = '', ends] = pass.split('.')
	const expires = Number(ends)
	const given = Buffer.from(pass)
	const right = Buffer.from(passFor(server, attachmentId, sessionId, expires))
	const genuine =
		given.length === right.length && timingSafeEqual(given, right)
	if (!genuine || expires <= Date.parse(now)) throw linkEnded()
	const session = await server.db
		.selectFrom('sessions')
		.select('userId')
		.where('id', '=', sessionId)
		.where('lastSeenAt', '>', lapseCutoff(now))
		.executeTakeFirst()
	if (!session) throw linkEnded()
	return session.userId
}
