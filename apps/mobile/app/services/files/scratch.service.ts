import { createId } from '@paralleldrive/cuid2'
import { Directory, File, Paths } from 'expo-file-system'

import type { LocalFile } from './file.types'

const SCRATCH = 'scratch'
// Where Expo's pickers, image manipulator and, on iOS, uploads leave their copies.
const EXPO_FOLDERS = [
	'ImagePicker',
	'DocumentPicker',
	'ImageManipulator',
	'uploads'
]
// Where iOS itself copies a picked document, outside the cache.
const IOS_INBOX = /\/tmp\/[^/]+-Inbox\//

/** A plain copy, for a system service that takes only a path. */
export async function writeScratch({
	name,
	mime,
	bytes
}: LocalFile): Promise<File> {
	const folder = new Directory(Paths.cache, SCRATCH, createId())
	folder.create({ intermediates: true })
	const file = folder.createFile(name, mime)
	await file.write(bytes)
	return file
}

export function readCopy(uri: string): Promise<Uint8Array> {
	return new File(uri).bytes()
}

/** Deletes a picker's copy. A file anywhere else is the person's own. */
export function deleteCopy(uri: string): void {
	const file = new File(uri)
	const isCopy = uri.startsWith(Paths.cache.uri) || IOS_INBOX.test(uri)
	if (isCopy && file.exists) file.delete()
}

/** Deletes every plain copy, such as those left when the app was closed. */
export function clearScratch(): void {
	for (const name of [SCRATCH, ...EXPO_FOLDERS]) {
		const folder = new Directory(Paths.cache, name)
		if (folder.exists) folder.delete()
	}
}
