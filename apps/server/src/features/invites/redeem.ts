import type { FastifyRequest } from 'fastify'

import { newAccount } from '@crime-watch/contract/auth'
import { declineCode, previewCode } from '@crime-watch/contract/invite-replies'
import { redeemInvite } from '@crime-watch/contract/invites'

import { type Caller, identify } from '#access/caller'
import type { Server } from '#access/feature'
import { type Endpoint, answers, bearerOf } from '#access/http/endpoint'
import { checked } from '#access/http/validation'
import { conflict } from '#access/refusal'
import { throttleFailures } from '#access/throttle'
import {
	EMAIL_TAKEN,
	createAccount,
	hashNewPassword,
	startSession,
	takenEmailAllowance
} from '#features/identity'

import { accept, decline } from './answer.ts'
import { lookUpCode } from './look-up.ts'

/** These routes are open to all, but a token that is sent must be good. */
async function callerOf(
	server: Server,
	request: FastifyRequest,
	now: string
): Promise<Caller | undefined> {
	if (!request.headers.authorization) return undefined
	return (await identify(server.db, bearerOf(server, request), now)).caller
}

function hint(email: string): string {
	return `${email.slice(0, 1)}•••${email.slice(email.indexOf('@'))}`
}

function assertAddressed(invited: string, given: string | undefined): void {
	if (invited !== given)
		throw conflict(
			'wrong_address',
			`That code was sent to a different email address, ${hint(invited)}.`,
			'email'
		)
}

export const redeeming: Endpoint[] = [
	answers(previewCode, async ({ server, db, now, request, body }) => {
		const given =
			body.email ?? (await callerOf(server, request, now))?.email
		const { invite, proven } = await lookUpCode(server, request.ip, {
			...body,
			email: given
		})
		const { email, name } = invite
		const account = db
			.selectFrom('users')
			.select('id')
			.where('email', '=', email)
		return {
			...invite,
			emailHint: hint(email),
			addressMatches: email === given,
			invitee: proven
				? {
						email,
						name,
						hasAccount: !!(await account.executeTakeFirst())
					}
				: null
		}
	}),

	answers(declineCode, async ({ server, now, request, body, write }) => {
		const caller = await callerOf(server, request, now)
		const { invite } = await lookUpCode(server, request.ip, {
			...body,
			email: body.email ?? caller?.email
		})
		await write(async change => {
			if (caller) change.actor = { kind: 'user', userId: caller.userId }
			await decline(change, invite)
		})
	}),

	answers(redeemInvite, async ({ server, now, request, body, write }) => {
		const caller = await callerOf(server, request, now)
		const { invite, proven } = await lookUpCode(server, request.ip, {
			...body,
			email: caller?.email ?? body.email
		})
		if (caller) {
			assertAddressed(invite.email, caller.email)
			return await write(async change => {
				change.refresh([caller.userId], redeemInvite.topics)
				return {
					membership: await accept(
						change,
						invite,
						() => caller.userId
					)
				}
			})
		}

		const { email, displayName, password, deviceName } = checked(
			newAccount,
			body
		)
		assertAddressed(invite.email, email)
		const passwordHash = await hashNewPassword(password, [
			email,
			displayName
		])
		return await throttleFailures(
			server,
			[takenEmailAllowance(request.ip)],
			EMAIL_TAKEN,
			() =>
				write(async change => {
					const membership = await accept(change, invite, () =>
						createAccount(change, {
							email,
							displayName,
							passwordHash,
							verified: proven
						})
					)
					return {
						membership,
						...(await startSession(
							change,
							membership.userId,
							deviceName
						))
					}
				})
		)
	})
]
