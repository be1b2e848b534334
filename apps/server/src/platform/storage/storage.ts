import type { Readable } from 'node:stream'

/** Once a put has resolved, the file survives a crash. */
export interface Storage {
	/** Copies the file at `path`, which stays the caller's to delete. */
	putFile(key: string, path: string): Promise<void>
	put(key: string, bytes: Uint8Array): Promise<void>
	get(key: string): Promise<Readable | null>
	/** Removing what is not there succeeds. */
	remove(key: string): Promise<void>
	list(): AsyncIterable<string>
}

const KEY = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/

/** Keys become paths and URLs, so none may climb out or need escaping. */
export function checkKey(key: string): string {
	if (!KEY.test(key)) throw new Error('That is not a valid storage key.')
	return key
}

/** The store could not be reached, or refused. */
export class StorageError extends Error {}
