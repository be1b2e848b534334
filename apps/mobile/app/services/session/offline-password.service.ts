import { PIN_TRIES } from '@/schemas/pin.schema'
import { exclusively } from '@/services/storage/exclusive.service'
import {
	deleteSecret,
	readSecret,
	writeSecret
} from '@/services/storage/secure-store.service'

import {
	OFFLINE_PASSWORD,
	newSalt,
	readQuickLogin,
	saltedHash
} from './local-auth.service'

interface OfflinePassword {
	salt: string
	check: string
	failedAttempts: number
}

// About as strong as a PIN, and too short to single out the password if it is stolen.
const CHECK_HEX_DIGITS = 4

function checkOf(password: string, salt: string): string {
	return saltedHash(password, salt).slice(0, CHECK_HEX_DIGITS)
}

/** Lets someone with no PIN unlock with no signal. Call it with a password that the server has accepted. */
export function keepOfflinePassword(password: string): Promise<void> {
	return exclusively(OFFLINE_PASSWORD, async () => {
		if ((await readQuickLogin()).hasPin) return
		const salt = newSalt()
		const kept: OfflinePassword = {
			salt,
			check: checkOf(password, salt),
			failedAttempts: 0
		}
		await writeSecret(OFFLINE_PASSWORD, kept)
	})
}

export function dropOfflinePassword(): Promise<void> {
	return exclusively(OFFLINE_PASSWORD, () => deleteSecret(OFFLINE_PASSWORD))
}

/** Counts the try before checking it. Once the tries are used up, only the server can say. */
export function tryOfflinePassword(
	password: string
): Promise<'right' | 'wrong' | 'unknown'> {
	return exclusively(OFFLINE_PASSWORD, async () => {
		const kept = await readSecret<OfflinePassword>(OFFLINE_PASSWORD)
		if (!kept || kept.failedAttempts >= PIN_TRIES) return 'unknown'
		await writeSecret(OFFLINE_PASSWORD, {
			...kept,
			failedAttempts: kept.failedAttempts + 1
		})
		if (checkOf(password, kept.salt) !== kept.check) return 'wrong'
		await writeSecret(OFFLINE_PASSWORD, { ...kept, failedAttempts: 0 })
		return 'right'
	})
}
