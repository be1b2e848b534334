import { createReadStream } from 'node:fs'
import { open, opendir, rm } from 'node:fs/promises'
import { join, relative } from 'node:path'

import { ifPresent, writeDurably } from '#platform/disk'
import { type Storage, checkKey, isKey } from '#platform/storage/storage'

export function createDiskStorage(folder: string): Storage {
	const pathOf = (key: string) => join(folder, checkKey(key))

	async function* read(path: string): AsyncIterable<Buffer> {
		yield* createReadStream(path)
	}

	return {
		putFile: async (key, path) => writeDurably(pathOf(key), read(path)),
		put: async (key, bytes) => writeDurably(pathOf(key), bytes),
		async get(key) {
			const file = await ifPresent(open(pathOf(key)))
			return file?.createReadStream() ?? null
		},
		remove: async key => rm(pathOf(key), { force: true }),
		async *list() {
			const entries = await ifPresent(
				opendir(folder, { recursive: true })
			)
			for await (const entry of entries ?? []) {
				const name = relative(
					folder,
					join(entry.parentPath, entry.name)
				)
				if (entry.isFile() && isKey(name) && !name.endsWith('.draft'))
					yield name
			}
		}
	}
}
