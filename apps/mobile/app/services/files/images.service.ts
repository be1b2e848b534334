import type { ImageSize } from '@crime-watch/contract/attachments'

import { dataUri } from '@/utils/data-uri'

import { downloadAttachment, fetchLink } from './download.service'
import { keepThumbnail, keptThumbnail } from './kept-thumbnails.service'

export interface WantedImage {
	attachmentId: string
	size: ImageSize
	/** The link that came with a list, which may have lapsed. */
	thumbnailUrl?: string
	/** Keeps a gallery thumbnail on the disk, encrypted. */
	keepOffline?: boolean
}

const MOST_CHARACTERS = 24_000_000

// The app fetches images itself, so that no other cache ever holds one.
let remembered = new Map<string, string>()
let loading = new Map<string, Promise<string>>()

const keyOf = ({ attachmentId, size }: WantedImage): string =>
	`${size} ${attachmentId}`

function remember(memory: Map<string, string>, key: string, uri: string): void {
	memory.set(key, uri)
	let total = [...memory.values()].reduce((sum, kept) => sum + kept.length, 0)
	for (const [oldest, kept] of memory) {
		if (total <= MOST_CHARACTERS) return
		memory.delete(oldest)
		total -= kept.length
	}
}

async function fetchImage(wanted: WantedImage): Promise<Uint8Array> {
	const { attachmentId, size, thumbnailUrl, keepOffline } = wanted
	const afresh = (): Promise<Uint8Array> =>
		downloadAttachment(attachmentId, size)
	if (size === 'full') return afresh()
	const kept = keepOffline && (await keptThumbnail(attachmentId))
	if (kept) return kept
	const bytes = await (thumbnailUrl
		? fetchLink(thumbnailUrl).catch(afresh)
		: afresh())
	// A full disk is no reason not to show the picture.
	if (keepOffline) keepThumbnail(attachmentId, bytes).catch(console.error)
	return bytes
}

export function rememberedImage(wanted: WantedImage): string | undefined {
	return remembered.get(keyOf(wanted))
}

/** The image as a data URI. Callers that want the same one share a fetch. */
export function loadImage(wanted: WantedImage): Promise<string> {
	const key = keyOf(wanted)
	// A fetch that set out before a wipe must not refill the new maps.
	const [memory, running] = [remembered, loading]
	const load =
		running.get(key) ??
		fetchImage(wanted)
			.then(bytes => {
				const uri = dataUri(bytes)
				remember(memory, key, uri)
				return uri
			})
			.finally(() => running.delete(key))
	running.set(key, load)
	return load
}

export function forgetImages(): void {
	remembered = new Map()
	loading = new Map()
}
