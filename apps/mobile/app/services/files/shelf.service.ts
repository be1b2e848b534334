import { Directory, File, Paths } from 'expo-file-system'

/** Named blobs on the disk. Only sealed bytes belong here. */
export interface Shelf {
	put(name: string, bytes: Uint8Array): Promise<void>
	get(name: string): Promise<Uint8Array | null>
	remove(name: string): Promise<void>
	names(): Promise<string[]>
}

// Not the cache, which the system may empty while something waits to be sent.
export function openShelf(title: string): Shelf {
	const folder = (): Directory => new Directory(Paths.document, title)
	return {
		async put(name, bytes) {
			const file = new File(folder(), name)
			file.create({ intermediates: true, overwrite: true })
			await file.write(bytes)
		},
		async get(name) {
			const file = new File(folder(), name)
			return file.exists ? file.bytes() : null
		},
		async remove(name) {
			const file = new File(folder(), name)
			if (file.exists) file.delete()
		},
		async names() {
			return folder().exists
				? folder()
						.list()
						.map(file => file.name)
				: []
		}
	}
}
