import { Directory } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { openBrowserAsync } from 'expo-web-browser'

import { splitFileName } from '@crime-watch/contract/attachments'

import type { LocalFile } from './file.types'
import { writeScratch } from './scratch.service'

export type Save = (file: LocalFile) => Promise<void>

export const SAVE_QUESTION =
	'Your phone will ask which folder Crime Watch may use. Choose one in Downloads.'

// iOS refuses to replace a file, and a second export should not fail for that.
function freeName(folder: Directory, name: string): string {
	const taken = folder.list().map(entry => decodeURIComponent(entry.uri))
	const [stem, extension] = splitFileName(name)
	let free = name
	for (let copy = 2; taken.some(uri => uri.endsWith(`/${free}`)); copy++)
		free = `${stem} (${copy})${extension && `.${extension}`}`
	return free
}

/** Asks the system for a folder. Null if that is refused. */
export async function askForDownloads(): Promise<Save | null> {
	const folder = await Directory.pickDirectoryAsync().catch(() => null)
	return (
		folder &&
		(({ name, mime, bytes }) =>
			folder.createFile(freeName(folder, name), mime).write(bytes))
	)
}

/** The copy stays until the next start, as the other app may read it late. */
export async function shareFile(file: LocalFile): Promise<void> {
	const copy = await writeScratch(file)
	await shareAsync(copy.uri, { mimeType: file.mime, dialogTitle: file.name })
}

export async function previewLink(link: Promise<string>): Promise<void> {
	await openBrowserAsync(await link)
}
