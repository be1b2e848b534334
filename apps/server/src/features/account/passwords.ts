import {
	askForReset,
	changePassword,
	resetPassword
} from '@crime-watch/contract/account'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Job, type Server, job } from '#access/feature'
import { type Endpoint, answers } from '#access/http/endpoint'
import type { UserRow } from '#access/tables'
import { networkOf, spend } from '#access/throttle'
import { VISITOR, write } from '#access/write'
import {
	type ProvenCode,
	assertPasswordUnchanged,
	assertStrong,
	checkOwnPassword,
	consumeCode,
	hashNewPassword,
	issueCode,
	markVerified,
	passwordMatches,
	proveCode,
	rationCodes,
	signOutDevices
} from '#features/identity'
import type { Db } from '#platform/database/tables'
import type { Queue } from '#platform/jobs/jobs'

import { warnByEmail } from './warnings.ts'

const ASKED = activity(
	'account.reset_asked',
	'user',
	'asked to reset a password'
)
const RESET = activity(
	'account.password_reset',
	'user',
	'reset a password by email'
)
const CHANGED = activity(
	'account.password_changed',
	'user',
	'changed their password'
)

function accountAt(db: Db, email: string): Promise<UserRow | undefined> {
	return db
		.selectFrom('users')
		.selectAll()
		.where('email', '=', email)
		.forNoKeyUpdate()
		.executeTakeFirst()
}

/** Whatever the old password had opened or begun ends with it. */
async function replacePassword(
	change: Change,
	userId: string,
	passwordHash: string,
	keptSessionId?: string
): Promise<void> {
	await change.trx
		.updateTable('users')
		.set({ passwordHash })
		.where('id', '=', userId)
		.execute()
	await change.trx
		.deleteFrom('emailCodes')
		.where('userId', '=', userId)
		.where('purpose', 'in', ['reset', 'change'])
		.execute()
	await signOutDevices(change, userId, keptSessionId)
}

const SEAL = 'reset-request'
const RESET_REQUESTS: Queue<{ sealedAddress: string }> = {
	name: 'reset-request'
}

/** Only here is the address looked up, so a reply takes as long with no account as with one. */
export const issueResetCode: Job = job(
	RESET_REQUESTS,
	(server, { sealedAddress }) =>
		write(server, VISITOR, async change => {
			const email = server.keys.unseal(SEAL, sealedAddress)
			const user = await accountAt(change.trx, email)
			if (!user) return
			await issueCode(
				change,
				{ userId: user.id, purpose: 'reset' },
				email
			)
			change.log(ASKED, { schemeId: null, targetId: user.id })
		})
)

async function proveReset(
	server: Server,
	email: string,
	code: string
): Promise<ProvenCode & { displayName: string }> {
	const { id: userId = '', displayName = '' } =
		(await accountAt(server.db, email)) ?? {}
	return {
		...(await proveCode(server, { userId, purpose: 'reset' }, code)),
		displayName
	}
}

export const passwords: Endpoint[] = [
	answers(
		askForReset,
		async ({ server, body: { email }, request, write }) => {
			await spend(server, {
				key: `reset from ${networkOf(request.ip)}`,
				most: 60,
				minutes: 60
			})
			await rationCodes(server, email, 'reset')
			const sealedAddress = server.keys.seal(SEAL, email)
			await write(change =>
				change.enqueue(RESET_REQUESTS, [{ sealedAddress }])
			)
		}
	),

	answers(resetPassword, async ({ server, body, request, write }) => {
		const { email, code, newPassword } = body
		await spend(server, {
			key: `reset codes from ${networkOf(request.ip)}`,
			most: 60,
			minutes: 60
		})
		// Judged first so that a weak password costs no guess, and without the name, which a stranger must not probe.
		await assertStrong(newPassword, [email], 'newPassword')
		// Counting a guess writes only for a real account, so a slower hash runs beside it.
		const cover = passwordMatches(newPassword, null)
		const proven = await proveReset(server, email, code).finally(
			() => cover
		)
		const { userId, displayName } = proven
		const passwordHash = await hashNewPassword(
			newPassword,
			[email, displayName],
			'newPassword'
		)
		await write(async change => {
			const user = await accountAt(change.trx, email)
			await consumeCode(change, proven)
			await replacePassword(change, userId, passwordHash)
			change.log(RESET, { schemeId: null, targetId: userId })
			await warnByEmail(change, 'password', email)
			if (user?.emailVerifiedAt) return
			await change.emit('accountReclaimed', { userId })
			await markVerified(change, { userId, email, signedIn: false })
		})
	}),

	answers(changePassword, async ({ server, caller, body, write }) => {
		const { userId, sessionId, email, displayName } = caller
		const user = await checkOwnPassword(server, caller, body.password)
		const passwordHash = await hashNewPassword(
			body.newPassword,
			[email, displayName],
			'newPassword'
		)
		await write(async change => {
			await assertPasswordUnchanged(change, userId, user.passwordHash)
			await replacePassword(change, userId, passwordHash, sessionId)
			change.log(CHANGED, { schemeId: null, targetId: userId })
			if (caller.emailVerified)
				await warnByEmail(change, 'password', email)
		})
	})
]
