import type {} from '@fastify/multipart'

import type { FastifyRequest } from 'fastify'
import { createWriteStream } from 'node:fs'
import { readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { z } from 'zod'

import {
	ATTACHMENT_LIMITS,
	FILE_TOO_LARGE,
	safeFileName
} from '@crime-watch/contract/attachments'
import { id } from '@crime-watch/contract/fields'

import type { Server, Sweep } from '#access/feature'
import { checked } from '#access/http/validation'
import { Refusal, badField, tooLarge } from '#access/refusal'
import { ifPresent } from '#platform/disk'

export interface Received {
	schemeId: string | null
	name: string
	sizeBytes: number
}

const PARSING = {
	// A slash in a name is more often a date than a path.
	preservePath: true,
	throwFileSizeLimit: false,
	limits: {
		fileSize: ATTACHMENT_LIMITS.bytes,
		files: 1,
		fields: 10,
		fieldSize: 2000
	}
}
const ROOM_FOR_FIELDS = 64 * 1024
const LEFT_BY_A_CRASH_MS = 3_600_000

const uploadFields = z.object({
	schemeId: id.optional(),
	name: z.string().optional()
})

export function incomingFolder({ config }: Server): string {
	return join(config.dataDir, 'incoming')
}

function unreadable(error: unknown): never {
	if (error instanceof Refusal || (error as NodeJS.ErrnoException).syscall)
		throw error
	throw badField('file', 'Send one whole file, as multipart form data.')
}

async function readForm(
	request: FastifyRequest,
	path: string
): Promise<Received> {
	const declared = Number(request.headers['content-length'])
	if (declared > ATTACHMENT_LIMITS.bytes + ROOM_FOR_FIELDS)
		throw tooLarge(FILE_TOO_LARGE)
	const fields: Record<string, unknown> = {}
	let filename: string | undefined
	for await (const part of request.parts(PARSING)) {
		if (part.type === 'field') {
			fields[part.fieldname] = part.value
			continue
		}
		// Browsers write a quotation mark in a file's name this way.
		filename = String(part.filename ?? '').replaceAll('%22', '"')
		await pipeline(part.file, createWriteStream(path, { mode: 0o600 }))
		if (part.file.truncated) throw tooLarge(FILE_TOO_LARGE)
	}
	if (filename === undefined) throw badField('file', 'Choose a file.')
	const { size } = await stat(path)
	if (size === 0) throw badField('file', 'That file is empty.')
	const { schemeId = null, name = filename } = checked(uploadFields, fields)
	return { schemeId, name: safeFileName(name), sizeBytes: size }
}

/** Streams the form's one file to `path`, which is the caller's to delete. */
export function receive(
	request: FastifyRequest,
	path: string
): Promise<Received> {
	return readForm(request, path).catch(unreadable)
}

export const sweepIncoming: Sweep = async (server, now) => {
	const folder = incomingFolder(server)
	for (const name of (await ifPresent(readdir(folder))) ?? []) {
		const file = await ifPresent(stat(join(folder, name)))
		if (file && file.mtimeMs < Date.parse(now) - LEFT_BY_A_CRASH_MS)
			await rm(join(folder, name), { force: true })
	}
}
