import { safeFileName } from '@crime-watch/contract/attachments'

import { toast } from '@/components/ui/toast'

import type { LocalFile } from '@/services/files/file.types'
import {
	SAVE_QUESTION,
	askForDownloads,
	shareFile
} from '@/services/files/hand-over.service'

import { useConfirm } from './useConfirm'

export interface Saveable {
	name: string
	mime: string
	/** Bytes, text or JSON, such as a route's reply. Called only once it is needed. */
	content: () => unknown
}

async function load({ name, mime, content }: Saveable): Promise<LocalFile> {
	const value = await content()
	const bytes = ArrayBuffer.isView(value)
		? (value as Uint8Array)
		: new TextEncoder().encode(
				typeof value === 'string'
					? value
					: JSON.stringify(value, null, '\t')
			)
	return { name: safeFileName(name), mime, bytes }
}

async function share(file: Saveable): Promise<void> {
	await shareFile(await load(file))
}

/** Saves to downloads, after asking, or opens the share sheet. */
export function useSaveFile(): Record<
	'save' | 'share',
	(file: Saveable) => Promise<void>
> {
	const confirm = useConfirm()

	async function save(file: Saveable): Promise<void> {
		const allowed = await confirm({
			title: 'Save to your downloads?',
			message: `Other apps will be able to open “${file.name}”. ${SAVE_QUESTION}`,
			action: 'Allow',
			cancel: 'Don’t allow'
		})
		const write = allowed && (await askForDownloads())
		if (write) {
			await write(await load(file))
			return toast.success(`Saved “${file.name}”.`)
		}
		const instead = await confirm({
			title: 'The file was not saved',
			message:
				'Crime Watch needs your permission to save to your downloads. You can share the file with another app instead.',
			action: 'Share',
			cancel: 'Not now'
		})
		if (instead) await share(file)
	}

	return { save, share }
}
