import { Readable } from 'node:stream'

import { ARCHIVE_FILES_MB } from '@crime-watch/contract/erasure'

import type { Server } from '#access/feature'
import type { Scope } from '#access/standing'
import { type OwnFile, exportableFiles } from '#features/attachments'

const pathOf = ({ id, name }: OwnFile): string => `uploads/${id}/${name}`

/** Holds one piece of one file at a time, and reads on only as fast as it is sent. */
async function* zip(json: string, files: OwnFile[]): AsyncIterable<Uint8Array> {
	const { Zip, ZipPassThrough } = await import('fflate')
	const ready: Uint8Array[] = []
	const archive = new Zip((error, piece) => {
		if (error) throw error
		ready.push(piece)
	})

	async function* add(
		path: string,
		pieces: AsyncIterable<Uint8Array> | Uint8Array[]
	): AsyncIterable<Uint8Array> {
		const entry = new ZipPassThrough(path)
		archive.add(entry)
		for await (const piece of pieces) {
			entry.push(piece)
			yield* ready.splice(0)
		}
		entry.push(new Uint8Array(), true)
	}

	yield* add('my-data.json', [Buffer.from(json)])
	for (const file of files) {
		const content = await file.open()
		if (content) yield* add(pathOf(file), content)
	}
	archive.end()
	yield* ready
}

/** The sections as JSON, beside the uploads that they list, newest first up to the limit. */
export async function zipWithUploads(
	server: Server,
	scope: Scope,
	sections: Record<string, unknown>
): Promise<Readable> {
	const uploads = sections.uploads as { id: string }[]
	const listed = new Set(uploads.map(upload => upload.id))
	let room = ARCHIVE_FILES_MB * 1024 * 1024
	const paths = new Map<string, string>()
	const files: OwnFile[] = []
	for await (const file of exportableFiles(server, scope)) {
		if (!listed.has(file.id) || file.sizeBytes > room) continue
		room -= file.sizeBytes
		files.push(file)
		paths.set(file.id, pathOf(file))
	}
	const data = {
		...sections,
		uploads: uploads.map(upload => ({
			...upload,
			file: paths.get(upload.id) ?? null
		}))
	}
	return Readable.from(zip(JSON.stringify(data, null, '\t'), files))
}
