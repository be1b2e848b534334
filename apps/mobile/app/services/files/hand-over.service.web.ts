import { blobOf } from './blob'
import type { LocalFile } from './file.types'

export type Save = (file: LocalFile) => Promise<void>

export const SAVE_QUESTION = 'It will go to this browser’s downloads folder.'

const DOWNLOAD_STARTS_WITHIN_MS = 60_000

async function download(file: LocalFile): Promise<void> {
	const link = document.createElement('a')
	link.href = URL.createObjectURL(blobOf(file))
	link.download = file.name
	link.click()
	setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS)
}

/** A browser has no permission of its own to ask for. */
export async function askForDownloads(): Promise<Save | null> {
	return download
}

export async function shareFile(file: LocalFile): Promise<void> {
	const shared = { files: [blobOf(file)], title: file.name }
	if (!navigator.canShare?.(shared))
		throw new Error(
			'This browser cannot share that file. Save it instead, or use the phone app.'
		)
	await navigator.share(shared).catch((error: DOMException) => {
		if (error.name !== 'AbortError') throw error
	})
}

export async function previewLink(link: Promise<string>): Promise<void> {
	// Opened before the link arrives, or it would be blocked as a pop-up.
	const tab = window.open()
	try {
		const url = await link
		if (!tab)
			throw new Error('Allow pop-ups for this site to preview files.')
		tab.opener = null
		tab.location.replace(url)
	} catch (error) {
		tab?.close()
		throw error
	}
}
