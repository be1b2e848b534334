import {
	type SignedIn,
	confirmPassword,
	getMe,
	refresh,
	sendVerification,
	signIn,
	signOut,
	signUp,
	verifyEmail
} from '@crime-watch/contract/auth'

import { activity } from '#access/activity'
import {
	type Endpoint,
	answers,
	isBackground,
	writes
} from '#access/http/endpoint'
import { loadUser } from '#access/people'
import { signedOut } from '#access/refusal'
import { throttleFailures } from '#access/throttle'
import { signLink } from '#features/attachments'

import {
	EMAIL_TAKEN,
	assertPasswordUnchanged,
	createAccount,
	markVerified,
	takenEmailAllowance
} from './accounts.ts'
import {
	consumeCode,
	issueCode,
	proveCode,
	rationCodes
} from './email-codes.ts'
import { checkOwnPassword, checkSignIn } from './password-checks.ts'
import { hashNewPassword } from './passwords.ts'
import { throttleTwoStepCodes } from './second-step.ts'
import { endSessionOf, rotate, startSession } from './sessions.ts'

const CODE_ASKED = activity(
	'account.code_asked',
	'user',
	'asked for a code by email'
)

export const endpoints: Endpoint[] = [
	answers(
		signUp,
		({
			server,
			body: { email, displayName, password, deviceName },
			request,
			write
		}) =>
			throttleFailures(
				server,
				[takenEmailAllowance(request.ip)],
				EMAIL_TAKEN,
				async () => {
					const passwordHash = await hashNewPassword(password, [
						email,
						displayName
					])
					return await write(async change => {
						const userId = await createAccount(change, {
							email,
							displayName,
							passwordHash,
							verified: false
						})
						return await startSession(change, userId, deviceName)
					})
				}
			)
	),

	answers(signIn, async ({ server, body, request, write }) => {
		const user = await checkSignIn(server, { ...body, ip: request.ip })
		const { twoStepCode, deviceName } = body
		const enter = (): Promise<SignedIn> =>
			write(async change => {
				await assertPasswordUnchanged(
					change,
					user.id,
					user.passwordHash
				)
				await change.emit('signingIn', { userId: user.id, twoStepCode })
				return await startSession(change, user.id, deviceName)
			})
		return await (twoStepCode
			? throttleTwoStepCodes(server, user.id, enter)
			: enter())
	}),

	answers(refresh, async ({ body, request, write }) => {
		const tokens = await write(change =>
			rotate(change, body.refreshToken, !isBackground(request))
		)
		if (!tokens) throw signedOut()
		return tokens
	}),

	writes(signOut, (change, { body }) =>
		endSessionOf(change, body.refreshToken)
	),

	answers(confirmPassword, ({ server, caller, body }) =>
		checkOwnPassword(server, caller, body.password)
	),

	answers(
		verifyEmail,
		async ({ server, caller: { userId }, body, write }) => {
			const proven = await proveCode(
				server,
				{ userId, purpose: 'verify' },
				body.code
			)
			return await write(async change => {
				await consumeCode(change, proven)
				await markVerified(change, {
					userId,
					email: proven.email,
					signedIn: true
				})
				return { user: await loadUser(change.trx, userId, change.now) }
			})
		}
	),

	answers(
		sendVerification,
		async ({ server, caller: { userId, email }, write }) => {
			await rationCodes(server, email, 'verify')
			await write(async change => {
				await issueCode(change, { userId, purpose: 'verify' }, email)
				change.log(CODE_ASKED, { schemeId: null, targetId: userId })
			})
		}
	),

	answers(getMe, async call => {
		const me = await loadUser(call.db, call.caller.userId, call.now)
		return { ...me, photoUrl: me.photoId && signLink(call, me.photoId).url }
	})
]
