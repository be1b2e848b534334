import type { FastifyRequest } from 'fastify'

import { newAccount } from '@crime-watch/contract/auth'
import { declineCode, previewCode } from '@crime-watch/contract/invite-replies'
import { type Acceptances, redeemInvite } from '@crime-watch/contract/invites'

import { type Caller, identify } from '#access/caller'
import type { Change } from '#access/change'
import type { Server } from '#access/feature'
import { type Endpoint, answers, bearerOf } from '#access/http/endpoint'
import { checked } from '#access/http/validation'
import { conflict } from '#access/refusal'
import type { MembershipRow } from '#access/tables'
import { throttleFailures } from '#access/throttle'
import {
	EMAIL_TAKEN,
	createAccount,
	hashNewPassword,
	startSession,
	takenEmailAllowance
} from '#features/identity'

import { accept, acceptEach, decline } from './answer.ts'
import { lookUpCode } from './look-up.ts'
import { sentWith } from './together.ts'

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
		const caller = await callerOf(server, request, now)
		const given = body.email ?? caller?.email
		const held = await lookUpCode(server, request.ip, {
			...body,
			email: given
		})
		const { invite, proven } = held
		const others = await sentWith(db, now, held, caller)
		const { email, name } = invite
		const account = db
			.selectFrom('users')
			.select('id')
			.where('email', '=', email)
		return {
			...invite,
			emailHint: hint(email),
			others: others.filter(other => other.open),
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

	answers(declineCode, async ({ server, db, now, request, body, write }) => {
		const caller = await callerOf(server, request, now)
		const held = await lookUpCode(server, request.ip, {
			...body,
			email: body.email ?? caller?.email
		})
		const others = (await sentWith(db, now, held, caller)).filter(
			other => other.open && body.alsoIds?.includes(other.id)
		)
		const declined = [held.invite, ...others]
		await write(async change => {
			await change.lock(declined.map(invite => invite.schemeId))
			if (caller) change.actor = { kind: 'user', userId: caller.userId }
			for (const invite of declined) await decline(change, invite)
		})
	}),

	answers(redeemInvite, async ({ server, db, now, request, body, write }) => {
		const caller = await callerOf(server, request, now)
		const held = await lookUpCode(server, request.ip, {
			...body,
			email: caller?.email ?? body.email
		})
		const { invite, proven } = held
		const { alsoIds = [] } = body
		const theirs =
			alsoIds.length > 0 ? await sentWith(db, now, held, caller) : []

		async function acceptAll(
			change: Change,
			whose: () => Promise<string> | string
		): Promise<{ membership: MembershipRow; others: Acceptances }> {
			await change.lock([invite, ...theirs].map(one => one.schemeId))
			const membership = await accept(change, invite, whose)
			return {
				membership,
				others: await acceptEach(
					change,
					alsoIds,
					theirs,
					membership.userId
				)
			}
		}

		if (caller) {
			assertAddressed(invite.email, caller.email)
			return await write(async change => {
				change.refresh([caller.userId], redeemInvite.topics)
				return await acceptAll(change, () => caller.userId)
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
					const joined = await acceptAll(change, () =>
						createAccount(change, {
							email,
							displayName,
							passwordHash,
							verified: proven
						})
					)
					return {
						...joined,
						...(await startSession(
							change,
							joined.membership.userId,
							deviceName
						))
					}
				})
		)
	})
]
