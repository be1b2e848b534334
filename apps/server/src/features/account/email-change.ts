import {
	askForEmailChange,
	confirmEmailChange
} from '@crime-watch/contract/account'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Endpoint, answers } from '#access/http/endpoint'
import { loadUser } from '#access/people'
import { badField, conflict } from '#access/refusal'
import { spend } from '#access/throttle'
import { errorCode } from '#access/write'
import {
	EMAIL_TAKEN,
	assertPasswordUnchanged,
	checkOwnPassword,
	consumeCode,
	issueCode,
	markVerified,
	proveCode,
	rationCodes,
	rememberAddress
} from '#features/identity'

import { refreshDirectories } from './profile.ts'
import { warnByEmail } from './warnings.ts'

const ASKED = activity(
	'account.email_change_asked',
	'user',
	'asked to change their email address'
)
const CHANGED = activity(
	'account.email_changed',
	'user',
	'changed their email address'
)

const UNIQUE_VIOLATION = '23505'

/** The badge and any codes belonged to the old address, and go with it. */
async function moveTo(
	change: Change,
	userId: string,
	email: string
): Promise<void> {
	await change.trx
		.updateTable('users')
		.set({ email, badgeKind: null, badgeLabel: null, badgeExpiresAt: null })
		.where('id', '=', userId)
		.execute()
		.catch((error: unknown) => {
			if (errorCode(error) !== UNIQUE_VIOLATION) throw error
			throw conflict(
				EMAIL_TAKEN,
				'That address already has its own account. Sign in to that one, or use another address.'
			)
		})
	await change.trx
		.deleteFrom('emailCodes')
		.where('userId', '=', userId)
		.execute()
}

export const emailChange: Endpoint[] = [
	// Whether the address is taken is told only to someone who can read its mail.
	answers(askForEmailChange, async ({ server, caller, body, write }) => {
		const { userId } = caller
		const user = await checkOwnPassword(server, caller, body.password)
		if (body.email === caller.email)
			throw badField('email', 'That is already your address.')
		await spend(server, {
			key: `email change ${userId}`,
			most: 5,
			minutes: 60
		})
		await rationCodes(server, body.email, 'change')
		await write(async change => {
			await assertPasswordUnchanged(change, userId, user.passwordHash)
			await issueCode(change, { userId, purpose: 'change' }, body.email)
			change.log(ASKED, { schemeId: null, targetId: userId })
		})
	}),

	answers(
		confirmEmailChange,
		async ({ server, caller: { userId }, body, write }) => {
			const proven = await proveCode(
				server,
				{ userId, purpose: 'change' },
				body.code
			)
			const after = proven.email
			return await write(async (change, { caller }) => {
				const before = caller.email
				await consumeCode(change, proven)
				await moveTo(change, userId, after)
				change.log(CHANGED, { schemeId: null, targetId: userId })
				await change.emit('emailChanged', { userId, before, after })
				await markVerified(change, {
					userId,
					email: after,
					signedIn: true
				})
				if (caller.emailVerified) {
					await rememberAddress(change, userId, before)
					await warnByEmail(change, 'email', before)
				}
				await refreshDirectories(change, userId)
				return await loadUser(change.trx, userId, change.now)
			})
		}
	)
]
