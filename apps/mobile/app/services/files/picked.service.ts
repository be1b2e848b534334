import { createId } from '@paralleldrive/cuid2'

import type { LocalFile, PickedFile } from './file.types'

// A form holds only ids, so the contract's schemas check it as they stand.
const held = new Map<string, PickedFile>()

export function holdPicked(file: LocalFile): PickedFile {
	const picked = { ...file, id: `picked-${createId()}` }
	held.set(picked.id, picked)
	return picked
}

export function findPicked(id: unknown): PickedFile | undefined {
	return typeof id === 'string' ? held.get(id) : undefined
}

export function releasePicked(id: string): void {
	held.delete(id)
}

/** The picked files that a request's fields name, alone or in a list. */
export function pickedIn(body: object): PickedFile[] {
	return Object.values(body)
		.flat()
		.flatMap(value => findPicked(value) ?? [])
}

/** The request with each picked file's id swapped for its upload's. */
export function withUploadIds<Body extends object>(
	body: Body,
	uploadIds: Record<string, string>
): Body {
	const swaps = new Map<unknown, string>(Object.entries(uploadIds))
	const swap = (value: unknown): unknown =>
		Array.isArray(value) ? value.map(swap) : (swaps.get(value) ?? value)
	return Object.fromEntries(
		Object.entries(body).map(([field, value]) => [field, swap(value)])
	) as Body
}
