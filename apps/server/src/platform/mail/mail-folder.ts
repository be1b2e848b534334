import { randomBytes } from 'node:crypto'
import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'

import type { Clock } from '#platform/clock'
import { ifPresent, writeDurably } from '#platform/disk'
import type { Keys } from '#platform/keys'

const KEPT_MS = 14 * 24 * 3600 * 1000

export interface MailFolder {
	write(address: string, message: Buffer): Promise<void>
	sweep(): Promise<void>
	forget(address: string): Promise<void>
}

/** Files are named `time.recipient.random.eml`, so they sort oldest first. */
export function createMailFolder(
	folder: string,
	keys: Keys,
	clock: Clock
): MailFolder {
	let lastTime = 0

	const recipientOf = (address: string) =>
		keys.digest('mail-folder', address.trim().toLowerCase()).slice(0, 16)

	async function removeWhere(
		matches: (time: number, recipient?: string) => boolean
	): Promise<void> {
		for (const name of (await ifPresent(readdir(folder))) ?? []) {
			const [time, recipient] = name.split('.')
			if (matches(Number(time), recipient))
				await rm(join(folder, name), { force: true })
		}
	}

	return {
		write(address, message) {
			lastTime = Math.max(lastTime + 1, clock.now().getTime())
			const unique = randomBytes(4).toString('hex')
			const name = `${lastTime}.${recipientOf(address)}.${unique}.eml`
			return writeDurably(join(folder, name), message)
		},
		sweep() {
			const oldest = clock.now().getTime() - KEPT_MS
			return removeWhere(time => time < oldest)
		},
		forget(address) {
			const theirs = recipientOf(address)
			return removeWhere((_, recipient) => recipient === theirs)
		}
	}
}
