import { createStore, del, get, set } from 'idb-keyval'

import { exclusively } from './exclusive.service'

interface Sealed {
	iv: Uint8Array<ArrayBuffer>
	data: ArrayBuffer
}

const KEY_NAME = 'sealing-key'
const secrets = createStore('crime-watch', 'secrets')

/** The browser will use this key, but never give out its bytes. */
function sealingKey(): Promise<CryptoKey> {
	return exclusively(KEY_NAME, async () => {
		const kept = await get<CryptoKey>(KEY_NAME, secrets)
		if (kept) return kept
		const made = await crypto.subtle.generateKey(
			{ name: 'AES-GCM', length: 256 },
			false,
			['encrypt', 'decrypt']
		)
		await set(KEY_NAME, made, secrets)
		return made
	})
}

export async function readSecret<Value>(name: string): Promise<Value | null> {
	const sealed = await get<Sealed>(name, secrets)
	if (!sealed) return null
	const bytes = await crypto.subtle.decrypt(
		{ name: 'AES-GCM', iv: sealed.iv },
		await sealingKey(),
		sealed.data
	)
	return JSON.parse(new TextDecoder().decode(bytes)) as Value
}

export async function writeSecret(name: string, value: unknown): Promise<void> {
	const iv = crypto.getRandomValues(new Uint8Array(12))
	const data = await crypto.subtle.encrypt(
		{ name: 'AES-GCM', iv },
		await sealingKey(),
		new TextEncoder().encode(JSON.stringify(value))
	)
	await set(name, { iv, data } satisfies Sealed, secrets)
}

export function deleteSecret(name: string): Promise<void> {
	return del(name, secrets)
}
