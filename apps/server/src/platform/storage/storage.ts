import type { Readable } from 'node:stream'

/** Once a put has resolved, the file survives a crash. */
export interface Storage {
	/** Copies the file at `path`, which stays the caller's to delete. */
	putFile(key: string, path: string): Promise<void>
	put(key: string, bytes: Uint8Array): Promise<void>
	get(key: string): Promise<Readable | null>
	/** Removing what is not there succeeds. */
	remove(key: string): Promise<void>
	/** Leaves out what cannot be ours, such as a .DS_Store. */
	list(): AsyncIterable<string>
}

const KEY = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/

/** Keys become paths and URLs, so none may climb out or need escaping. */
export const isKey = (name: string): boolean => KEY.test(name)

export function checkKey(key: string): string {
	if (!isKey(key)) throw new Error('That is not a valid storage key.')
	return key
}

/** The store could not be reached, or refused. */
export class StorageError extends Error {}

/** The store is up, and would refuse the same request again. */
export class StorageRefusal extends StorageError {
	readonly reason: string

	constructor(reason: string) {
		super(`The file store refused: ${reason}.`)
		this.reason = reason
	}
}
