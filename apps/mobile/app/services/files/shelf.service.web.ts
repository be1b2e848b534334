import { createStore, del, get, keys, set } from 'idb-keyval'

import type { Shelf } from './shelf.service'

export function openShelf(title: string): Shelf {
	const shelf = createStore(`crime-watch-${title}`, title)
	return {
		put: (name, bytes) => set(name, bytes, shelf),
		get: async name => (await get<Uint8Array>(name, shelf)) ?? null,
		remove: name => del(name, shelf),
		names: () => keys<string>(shelf)
	}
}
