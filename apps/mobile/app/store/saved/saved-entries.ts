import type { GalleryEntry, OpenedEntry } from '@crime-watch/contract/gallery'

export type SavedEntry = GalleryEntry & Partial<Pick<OpenedEntry, 'photos'>>

/** Gives the entry as it should now be kept, or undefined if it must go. */
export type Revision = (entry: SavedEntry) => SavedEntry | undefined

/**
 * A reply with each gallery entry in it revised, however deep. A row that wraps
 * an entry goes with it. Whatever has not changed is the same object.
 */
export function reviseEntries(data: unknown, revise: Revision): unknown {
	if (typeof data !== 'object' || data === null) return data
	if ('banStart' in data && 'photoIds' in data)
		return revise(data as SavedEntry)
	const before = Object.values(data)
	const after = before.map(value => reviseEntries(value, revise))
	if (after.every((value, at) => value === before[at])) return data
	if (Array.isArray(data)) return after.filter(value => value !== undefined)
	if (after.includes(undefined)) return undefined
	return Object.fromEntries(
		Object.keys(data).map((key, at) => [key, after[at]])
	)
}

export function entriesIn(data: unknown): SavedEntry[] {
	const entries: SavedEntry[] = []
	reviseEntries(data, entry => {
		entries.push(entry)
		return entry
	})
	return entries
}

export function withoutPhotos(
	entry: SavedEntry,
	lost: readonly string[]
): SavedEntry {
	if (!entry.photoIds.some(id => lost.includes(id))) return entry
	const { photoIds, photos, cover } = entry
	return {
		...entry,
		photoIds: photoIds.filter(id => !lost.includes(id)),
		cover: cover && !lost.includes(cover.id) ? cover : null,
		...(photos && { photos: photos.filter(({ id }) => !lost.includes(id)) })
	}
}
