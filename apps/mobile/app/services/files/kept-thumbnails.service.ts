import { exclusively } from '@/services/storage/exclusive.service'
import { store } from '@/store/store'

import { sealedFiles } from './sealed-files.service'

// A thumbnail is kept only while a saved gallery reply names it. So it expires,
// is wiped and is bounded by the same rules as those replies.

const THUMBNAILS = 'thumbnails'
const thumbnails = sealedFiles(THUMBNAILS)

function savedGallery(): unknown[] {
	return Object.values(store.getState().saved.replies)
		.filter(reply => reply.target.topics.includes('gallery'))
		.map(reply => reply.data)
}

function inSavedGallery(): (attachmentId: string) => boolean {
	const text = JSON.stringify(savedGallery())
	return attachmentId => text.includes(`"${attachmentId}"`)
}

export function keptThumbnail(
	attachmentId: string
): Promise<Uint8Array | null> {
	return thumbnails.get(attachmentId)
}

export function keepThumbnail(
	attachmentId: string,
	bytes: Uint8Array
): Promise<void> {
	return exclusively(THUMBNAILS, async () => {
		if (inSavedGallery()(attachmentId))
			await thumbnails.put(attachmentId, bytes)
	})
}

/** Deletes thumbnails as their replies go, until the returned function is called. */
export function followSavedGallery(): () => void {
	let replies: unknown
	let gallery: unknown[] | undefined
	return store.subscribe(() => {
		const { session, saved } = store.getState()
		if (session.status === 'starting' || saved.replies === replies) return
		replies = saved.replies
		const before = gallery
		const now = (gallery = savedGallery())
		if (before?.every(data => now.includes(data))) return
		void exclusively(THUMBNAILS, () =>
			thumbnails.keepOnly(inSavedGallery())
		)
	})
}
