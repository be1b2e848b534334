import { hardware } from '../hardware'

export const disk = hardware('disk', () => ({
	items: new Map<string, string>()
}))

// Android cannot read a row of more than 2 MB, or keep more than 6 MB in all.
const ANDROID_BYTES = { row: 2 * 1024 * 1024, all: 6 * 1024 * 1024 }

const mockStorage = {
	async getItem(name) {
		const value = disk.items.get(name) ?? null
		if (value?.length > ANDROID_BYTES.row)
			throw new Error('Row too big to fit into CursorWindow')
		return value
	},
	async setItem(name, value) {
		const others = [...disk.items].filter(([other]) => other !== name)
		if (
			others.reduce((sum, [, kept]) => sum + kept.length, value.length) >
			ANDROID_BYTES.all
		)
			throw new Error('database or disk is full')
		disk.items.set(name, value)
	},
	removeItem: async name => void disk.items.delete(name),
	multiRemove: async names => names.forEach(name => disk.items.delete(name)),
	getAllKeys: async () => [...disk.items.keys()]
}

jest.mock('@react-native-async-storage/async-storage', () => ({
	__esModule: true,
	default: mockStorage
}))
