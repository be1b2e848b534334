import AsyncStorage from '@react-native-async-storage/async-storage'
import {
	AESEncryptionKey,
	AESSealedData,
	aesDecryptAsync,
	aesEncryptAsync
} from 'expo-crypto'

import { exclusively } from './exclusive.service'
import { deleteSecret, readSecret, writeSecret } from './secure-store.service'

interface StoredKey {
	userId: string
	hex: string
}

const VAULT = 'vault'
const PREFIX = `${VAULT}:`

let opened: (StoredKey & { key: AESEncryptionKey }) | null = null

async function storedNames(prefix: string): Promise<string[]> {
	const names = await AsyncStorage.getAllKeys()
	return names.filter(name => name.startsWith(PREFIX + prefix))
}

async function erase(): Promise<void> {
	opened = null
	await deleteSecret(VAULT)
	await AsyncStorage.multiRemove(await storedNames(''))
}

/** Opens this person's vault, first destroying anyone else's. */
export function openVault(userId: string): Promise<void> {
	return exclusively(VAULT, async () => {
		let stored = await readSecret<StoredKey>(VAULT)
		if (stored?.userId !== userId) {
			await erase()
			const made = await AESEncryptionKey.generate()
			stored = { userId, hex: await made.encoded('hex') }
			await writeSecret(VAULT, stored)
		}
		const key = await AESEncryptionKey.import(stored.hex, 'hex')
		opened = { ...stored, key }
	})
}

/** Forgets the key, leaving what is stored for the same person's return. */
export function closeVault(): Promise<void> {
	return exclusively(VAULT, async () => {
		opened = null
	})
}

export function destroyVault(): Promise<void> {
	return exclusively(VAULT, erase)
}

function openKey(): AESEncryptionKey {
	if (!opened) throw new Error('The vault is closed.')
	return opened.key
}

/** Encrypts bytes under the signed-in person's key, for keeping in a file. */
export async function sealBytes(bytes: Uint8Array): Promise<Uint8Array> {
	return (await aesEncryptAsync(bytes, openKey())).combined()
}

/** Takes bytes or base 64. Rejects what another key sealed. */
export async function unsealBytes(
	sealed: Uint8Array | string
): Promise<Uint8Array> {
	return aesDecryptAsync(AESSealedData.fromCombined(sealed), openKey())
}

/**
 * Encrypted text storage for the signed-in person, in the shape that
 * redux-persist takes. While closed, it reads as empty and keeps nothing.
 */
export const vault = {
	getItem(name: string): Promise<string | null> {
		return exclusively(VAULT, async () => {
			const sealed = opened && (await AsyncStorage.getItem(PREFIX + name))
			if (!sealed) return null
			return unsealBytes(sealed).then(
				bytes => new TextDecoder().decode(bytes),
				() => null
			)
		})
	},

	setItem(name: string, text: string): Promise<void> {
		return exclusively(VAULT, async () => {
			// Another tab may have signed out, or signed someone else in.
			const stored = await readSecret<StoredKey>(VAULT)
			if (!opened || stored?.hex !== opened.hex) return
			const bytes = new TextEncoder().encode(text)
			const sealed = await aesEncryptAsync(bytes, opened.key)
			await AsyncStorage.setItem(
				PREFIX + name,
				await sealed.combined('base64')
			)
		})
	},

	removeItem(name: string): Promise<void> {
		return exclusively(VAULT, () => AsyncStorage.removeItem(PREFIX + name))
	},

	async names(prefix: string): Promise<string[]> {
		const names = await exclusively(VAULT, () => storedNames(prefix))
		return names.map(name => name.slice(PREFIX.length))
	}
}
