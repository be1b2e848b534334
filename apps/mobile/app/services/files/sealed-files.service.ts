import { sealBytes, unsealBytes } from '@/services/storage/vault.service'

import { openShelf } from './shelf.service'

export interface SealedFiles {
	put(id: string, bytes: Uint8Array): Promise<void>
	/** Null if it is missing, or was sealed for someone else. */
	get(id: string): Promise<Uint8Array | null>
	remove(id: string): Promise<void>
	keepOnly(wanted: (id: string) => boolean): Promise<void>
}

/** Files on the disk, encrypted under the signed-in person's key. */
export function sealedFiles(title: string): SealedFiles {
	const shelf = openShelf(title)
	return {
		put: async (id, bytes) => shelf.put(id, await sealBytes(bytes)),
		async get(id) {
			const sealed = await shelf.get(id)
			return sealed && unsealBytes(sealed).catch(() => null)
		},
		remove: shelf.remove,
		async keepOnly(wanted) {
			for (const id of await shelf.names())
				if (!wanted(id)) await shelf.remove(id)
		}
	}
}
