import type { Topic } from '@crime-watch/contract/route'

import { MY_SCHEMES, type ReadTarget } from '@/store/api/read-target'

const HOUR_MS = 3_600_000

export const SAVED_LIMITS = {
	galleryMs: 72 * HOUR_MS,
	otherMs: 14 * 24 * HOUR_MS,
	/** Network time corrects a clock by less than this. */
	clockSlackMs: HOUR_MS / 12,
	/** In base 64 this stays under the 2 MB that Android can read as one row. */
	bytes: 1_200_000,
	bytesEach: 400_000,
	pages: 4
} as const

export interface SavedReply {
	target: ReadTarget
	data: unknown
	savedAt: number
	bytes: number
}

const CODE_TOPICS: readonly (Topic | undefined)[] = ['invites', 'joining']

/** The reply as it is stored, or null if it must stay off the disk. */
export function toSaved(
	target: ReadTarget,
	data: unknown,
	savedAt: number
): SavedReply | null {
	if (target.searched || target.topics.length === 0) return null
	const json = JSON.stringify({ target, data })
	if (CODE_TOPICS.includes(target.topics[0]) || json.includes('"code":"'))
		return null
	// redux-persist stores JSON inside JSON, so measure it escaped.
	const bytes = new TextEncoder().encode(JSON.stringify(json)).length
	return bytes > SAVED_LIMITS.bytesEach
		? null
		: { target, data, savedAt, bytes }
}

export function hasExpired(
	target: ReadTarget,
	savedAt: number,
	now: number
): boolean {
	const life = target.topics.includes('gallery')
		? SAVED_LIMITS.galleryMs
		: SAVED_LIMITS.otherMs
	return now - savedAt >= life
}

/** The keys of the oldest replies that do not fit. Home's is kept first. */
export function overflow(replies: SavedReply[]): string[] {
	const rank = ({ target, savedAt }: SavedReply): number =>
		target.key === MY_SCHEMES.key ? Infinity : savedAt
	let total = 0
	return [...replies]
		.sort((a, b) => rank(b) - rank(a))
		.filter(reply => (total += reply.bytes) > SAVED_LIMITS.bytes)
		.map(reply => reply.target.key)
}
