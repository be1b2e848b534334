import { pbkdf2 } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { getRandomValues } from 'expo-crypto'

import { PIN_TRIES, pinSchema } from '@/schemas/pin.schema'
import { exclusively } from '@/services/storage/exclusive.service'
import {
	deleteSecret,
	readSecret,
	writeSecret
} from '@/services/storage/secure-store.service'

interface LocalAuth {
	pinHash: string | null
	salt: string
	failedAttempts: number
	biometricEnabled: boolean
}

export interface QuickLoginState {
	hasPin: boolean
	triesLeft: number
	biometricEnabled: boolean
}

const LOCAL_AUTH = 'local-auth'
export const OFFLINE_PASSWORD = 'offline-password'

const NOTHING_SET: LocalAuth = {
	pinHash: null,
	salt: '',
	failedAttempts: 0,
	biometricEnabled: false
}

// No cost that Hermes can bear would protect 100,000 possible PINs. The secure
// store and the limit on tries do that, so the cost is kept low enough to be quick.
const ROUNDS = 1000

export function saltedHash(secret: string, salt: string): string {
	return bytesToHex(pbkdf2(sha256, secret, salt, { c: ROUNDS, dkLen: 32 }))
}

export function newSalt(): string {
	return bytesToHex(getRandomValues(new Uint8Array(16)))
}

async function read(): Promise<LocalAuth> {
	return (await readSecret<LocalAuth>(LOCAL_AUTH)) ?? NOTHING_SET
}

function change(fields: Partial<LocalAuth>): Promise<void> {
	return exclusively(LOCAL_AUTH, async () =>
		writeSecret(LOCAL_AUTH, { ...(await read()), ...fields })
	)
}

export async function readQuickLogin(): Promise<QuickLoginState> {
	const { pinHash, failedAttempts, biometricEnabled } = await read()
	return {
		hasPin: pinHash !== null,
		triesLeft: PIN_TRIES - failedAttempts,
		biometricEnabled
	}
}

export function storePin(pin: string): Promise<void> {
	const salt = newSalt()
	const pinHash = saltedHash(pinSchema.parse(pin), salt)
	return change({ pinHash, salt, failedAttempts: 0 })
}

export function erasePin(): Promise<void> {
	return change({ pinHash: null, salt: '', failedAttempts: 0 })
}

export function storeBiometricChoice(enabled: boolean): Promise<void> {
	return change({ biometricEnabled: enabled })
}

export function resetPinTries(): Promise<void> {
	return change({ failedAttempts: 0 })
}

export function eraseLocalAuth(): Promise<void> {
	return exclusively(LOCAL_AUTH, async () => {
		await deleteSecret(OFFLINE_PASSWORD)
		await deleteSecret(LOCAL_AUTH)
	})
}

/** Counts the try before checking it, so closing the app cannot undo one. */
export function tryPin(pin: string): Promise<'right' | 'wrong' | 'lockedOut'> {
	return exclusively(LOCAL_AUTH, async () => {
		const kept = await read()
		if (kept.pinHash === null || kept.failedAttempts >= PIN_TRIES)
			return 'lockedOut'
		const failedAttempts = kept.failedAttempts + 1
		await writeSecret(LOCAL_AUTH, { ...kept, failedAttempts })
		if (saltedHash(pin, kept.salt) !== kept.pinHash)
			return failedAttempts < PIN_TRIES ? 'wrong' : 'lockedOut'
		await writeSecret(LOCAL_AUTH, { ...kept, failedAttempts: 0 })
		return 'right'
	})
}
