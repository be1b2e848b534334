import {
	createCipheriv,
	createDecipheriv,
	createHmac,
	hkdfSync,
	randomBytes
} from 'node:crypto'
import { join } from 'node:path'

import type { Config } from '#platform/config'
import { readOrCreate } from '#platform/disk'

/** Each purpose has keys of its own, so no value can stand in for another. */
export interface Keys {
	/** 32 bytes. */
	derive(purpose: string): Buffer
	/** HMAC-SHA-256, as base64url. */
	digest(purpose: string, text: string): string
	/** AES-256-GCM, as base64url. */
	seal(purpose: string, text: string): string
	/** Throws if the value was altered or sealed for another purpose. */
	unseal(purpose: string, sealed: string): string
}

const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

export function secretFile(config: Config): string {
	return join(config.dataDir, 'secret')
}

export async function loadSecret(config: Config): Promise<string> {
	if (config.secret) return config.secret
	const stored = await readOrCreate(secretFile(config), () =>
		randomBytes(32).toString('base64url')
	)
	return stored.replace(/\n$/, '')
}

export function createKeys(secret: string): Keys {
	const derived = new Map<string, Buffer>()

	function keyFor(use: keyof Keys, purpose: string): Buffer {
		const label = `${use}:${purpose}`
		let key = derived.get(label)
		if (!key) {
			key = Buffer.from(
				hkdfSync('sha256', secret, 'crime-watch', label, 32)
			)
			derived.set(label, key)
		}
		return key
	}

	return {
		derive: purpose => keyFor('derive', purpose),
		digest: (purpose, text) =>
			createHmac('sha256', keyFor('digest', purpose))
				.update(text)
				.digest('base64url'),
		seal(purpose, text) {
			const nonce = randomBytes(NONCE_BYTES)
			const cipher = createCipheriv(
				CIPHER,
				keyFor('seal', purpose),
				nonce
			)
			return Buffer.concat([
				nonce,
				cipher.update(text, 'utf8'),
				cipher.final(),
				cipher.getAuthTag()
			]).toString('base64url')
		},
		unseal(purpose, sealed) {
			const bytes = Buffer.from(sealed, 'base64url')
			const decipher = createDecipheriv(
				CIPHER,
				keyFor('seal', purpose),
				bytes.subarray(0, NONCE_BYTES),
				{ authTagLength: TAG_BYTES }
			)
			decipher.setAuthTag(bytes.subarray(-TAG_BYTES))
			return Buffer.concat([
				decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
				decipher.final()
			]).toString('utf8')
		}
	}
}
