import { hardware } from '../hardware'

export const keychain = hardware('keychain', () => ({
	items: new Map<string, { value: string; keychainAccessible?: number }>()
}))

// The constants are those of SecureStoreAccessible.swift.
globalThis.expo.modules.ExpoSecureStore = {
	AFTER_FIRST_UNLOCK: 0,
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	WHEN_UNLOCKED: 5,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
	getValueWithKeyAsync: async key => keychain.items.get(key)?.value ?? null,
	async setValueWithKeyAsync(value, key, { keychainAccessible }) {
		keychain.items.set(key, { value, keychainAccessible })
	},
	async deleteValueWithKeyAsync(key) {
		keychain.items.delete(key)
	}
}
