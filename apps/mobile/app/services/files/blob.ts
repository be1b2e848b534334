import type { LocalFile } from './file.types'

/** For browsers only: a phone's Blob cannot be made from bytes. */
export function blobOf({ name, mime, bytes }: LocalFile): File {
	return new File([bytes as Uint8Array<ArrayBuffer>], name, { type: mime })
}
