import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import tar from 'tar-stream'

import { writeDurably } from '#platform/disk'

export const FORMAT = 1

/**
 * A backup is a gzipped tar: `manifest.json`, then `rows/TABLE/N.json`,
 * `sequences.json`, `jobs.json` and `files/KEY`.
 */
export interface Entry {
	name: string
	content: Buffer
}

export interface Manifest {
	format: number
	createdAt: string
	migrations: string[]
	secret: string
}

export function jsonEntry(name: string, value: unknown): Entry {
	return { name, content: Buffer.from(JSON.stringify(value)) }
}

export function readJson(entry: Entry): unknown {
	return JSON.parse(entry.content.toString())
}

/** The file appears only once it is whole, and only its owner can read it. */
export async function writeArchive(
	path: string,
	entries: AsyncIterable<Entry>
): Promise<void> {
	const pack = tar.pack()

	async function fill(): Promise<void> {
		try {
			for await (const { name, content } of entries)
				await new Promise<void>((resolve, reject) => {
					pack.entry({ name, mode: 0o600 }, content, error =>
						error ? reject(error) : resolve()
					).on('error', reject)
				})
			pack.finalize()
		} catch (error) {
			pack.destroy(error as Error)
		}
	}

	// Most of a backup is photographs, which more effort would not shrink.
	const writing = pipeline(pack, createGzip({ level: 1 }), packed =>
		writeDurably(path, packed)
	)
	await Promise.all([fill(), writing])
}

/** Throws at the end if the file was cut short or altered. */
export async function* readArchive(path: string): AsyncIterable<Entry> {
	const extract = tar.extract()
	const reading = pipeline(createReadStream(path), createGunzip(), extract)
	// The loop below meets the same failure first.
	reading.catch(() => {})
	for await (const entry of extract)
		yield { name: entry.header.name, content: await buffer(entry) }
	await reading
}
