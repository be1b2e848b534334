import { randomUUID } from 'node:crypto'
import {
	link,
	mkdir,
	open,
	readFile,
	rename,
	rm,
	writeFile
} from 'node:fs/promises'
import { dirname } from 'node:path'

type Content = Parameters<typeof writeFile>[1]

export function hasCode(error: unknown, ...codes: string[]): boolean {
	return (
		error instanceof Error &&
		'code' in error &&
		codes.includes(String(error.code))
	)
}

/** Resolves to null where the file or folder does not exist. */
export async function ifPresent<T>(reading: Promise<T>): Promise<T | null> {
	try {
		return await reading
	} catch (error) {
		if (hasCode(error, 'ENOENT')) return null
		throw error
	}
}

export async function syncPath(path: string): Promise<void> {
	const handle = await open(path, 'r')
	try {
		await handle.sync()
	} finally {
		await handle.close()
	}
}

/** Makes a folder that only its owner can enter. */
export async function makeFolder(path: string): Promise<void> {
	const first = await mkdir(path, { recursive: true, mode: 0o700 })
	if (!first) return
	for (let made = path; made.length >= first.length; made = dirname(made))
		await syncPath(dirname(made))
}

async function writeThenPlace(
	path: string,
	content: Content,
	place: (draft: string, path: string) => Promise<void>
): Promise<void> {
	await makeFolder(dirname(path))
	const draft = `${path}.${randomUUID()}.draft`
	try {
		await writeFile(draft, content, { mode: 0o600, flush: true })
		await place(draft, path)
		await syncPath(dirname(path))
	} finally {
		await rm(draft, { force: true })
	}
}

/** After a crash the file is either whole or as it was before. */
export function writeDurably(path: string, content: Content): Promise<void> {
	return writeThenPlace(path, content, rename)
}

/** Processes that race to make the file all end up with the winner's text. */
export async function readOrCreate(
	path: string,
	create: () => string | Promise<string>
): Promise<string> {
	const existing = await ifPresent(readFile(path, 'utf8'))
	if (existing !== null) return existing
	try {
		await writeThenPlace(path, await create(), link)
	} catch (error) {
		if (!hasCode(error, 'EEXIST')) throw error
	}
	return readFile(path, 'utf8')
}
