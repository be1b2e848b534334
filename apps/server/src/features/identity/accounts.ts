import { fold } from '@crime-watch/contract/fold'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { newId } from '#access/ids'
import { Refusal, conflict, signedOut } from '#access/refusal'
import { type Allowance, networkOf } from '#access/throttle'

import { issueCode } from './email-codes.ts'

const CREATED = activity('account.created', 'user', 'created their account')
const VERIFIED = activity(
	'account.verified',
	'user',
	'confirmed their email address'
)

export const EMAIL_TAKEN = 'email_taken'

export interface NewAccount {
	email: string
	displayName: string
	passwordHash: string
	/** True only when a secret that went by email alone came with the request. */
	verified: boolean
}

/** "Already registered" tells a stranger something, so it is rationed by network address. */
export function takenEmailAllowance(ip: string): Allowance {
	// Requests under way count too, so this leaves room for a crowd joining at once.
	return { key: `taken ${networkOf(ip)}`, most: 100, minutes: 15 }
}

export async function createAccount(
	change: Change,
	{ verified, ...account }: NewAccount
): Promise<string> {
	const userId = newId()
	const made = await change.trx
		.insertInto('users')
		.values({
			...account,
			id: userId,
			nameKey: fold(account.displayName),
			createdAt: change.now
		})
		.onConflict(clash => clash.column('email').doNothing())
		.returning('id')
		.executeTakeFirst()
	if (!made)
		throw conflict(
			EMAIL_TAKEN,
			'That address is already registered. Sign in instead.',
			'email'
		)
	change.actor = { kind: 'user', userId }
	change.log(CREATED, { schemeId: null, targetId: userId })
	if (verified)
		await markVerified(change, {
			userId,
			email: account.email,
			signedIn: false
		})
	else await issueCode(change, { userId, purpose: 'verify' }, account.email)
	return userId
}

export async function markVerified(
	change: Change,
	proof: { userId: string; email: string; signedIn: boolean }
): Promise<void> {
	const { numUpdatedRows } = await change.trx
		.updateTable('users')
		.set({ emailVerifiedAt: change.now })
		.where('id', '=', proof.userId)
		.where('email', '=', proof.email)
		.executeTakeFirst()
	if (!numUpdatedRows)
		throw new Refusal(
			409,
			'address_changed',
			'Your address has changed since that code was sent. Ask for a new one.'
		)
	change.log(VERIFIED, { schemeId: null, targetId: proof.userId })
	await change.emit('emailVerified', proof)
}

/** Holds the account still, and refuses if its password changed while the old one was being checked. */
export async function assertPasswordUnchanged(
	change: Change,
	userId: string,
	passwordHash: string | null
): Promise<void> {
	const user = await change.trx
		.selectFrom('users')
		.select('passwordHash')
		.where('id', '=', userId)
		.forNoKeyUpdate()
		.executeTakeFirst()
	if (user?.passwordHash !== passwordHash) throw signedOut()
}
