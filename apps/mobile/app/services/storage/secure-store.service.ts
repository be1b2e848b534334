import * as SecureStore from 'expo-secure-store'

// Readable by a background check on a locked phone, and never in a backup.
const OPTIONS = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
}

export async function readSecret<Value>(name: string): Promise<Value | null> {
	const text = await SecureStore.getItemAsync(name, OPTIONS)
	return text === null ? null : (JSON.parse(text) as Value)
}

export function writeSecret(name: string, value: unknown): Promise<void> {
	return SecureStore.setItemAsync(name, JSON.stringify(value), OPTIONS)
}

export function deleteSecret(name: string): Promise<void> {
	return SecureStore.deleteItemAsync(name, OPTIONS)
}
