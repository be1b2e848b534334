import { sql } from 'kysely'
import { randomInt } from 'node:crypto'

import { RECOVERY_CODES } from '@crime-watch/contract/two-step'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Server } from '#access/feature'

const USED = activity('two_step.recovered', 'user', 'used a recovery code')

// Leaves out what is easily misread on paper: 0, 1, I, L and O.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

function newCode(): string {
	return Array.from({ length: RECOVERY_CODES.length }, () =>
		ALPHABET.charAt(randomInt(ALPHABET.length))
	).join('')
}

function digestOf({ keys }: Server, userId: string, code: string): string {
	return keys.digest('recovery-code', `${userId} ${code}`)
}

/** Replaces them all. Only digests are kept, so this is the one sight of them. */
export async function issueRecoveryCodes(
	{ trx, server }: Change,
	userId: string
): Promise<string[]> {
	const codes = Array.from({ length: RECOVERY_CODES.count }, newCode)
	await trx
		.updateTable('authenticators')
		.set({
			recoveryDigests: codes.map(code => digestOf(server, userId, code))
		})
		.where('userId', '=', userId)
		.execute()
	const half = RECOVERY_CODES.length / 2
	return codes.map(code => `${code.slice(0, half)}-${code.slice(half)}`)
}

export async function spendRecoveryCode(
	change: Change,
	userId: string,
	code: string
): Promise<boolean> {
	const digest = digestOf(change.server, userId, code)
	const { numUpdatedRows } = await change.trx
		.updateTable('authenticators')
		.set({
			recoveryDigests: sql`array_remove("recoveryDigests", ${digest})`
		})
		.where('userId', '=', userId)
		.where(sql<boolean>`${digest} = any("recoveryDigests")`)
		.executeTakeFirst()
	if (!numUpdatedRows) return false
	change.log(USED, { schemeId: null, targetId: userId, subjectId: userId })
	change.refresh([userId], ['me'])
	return true
}
