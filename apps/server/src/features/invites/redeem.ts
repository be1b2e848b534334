import { newAccount } from '@crime-watch/contract/auth'
import { redeemInvite } from '@crime-watch/contract/invites'

import { activity } from '#access/activity'
import { identify } from '#access/caller'
import type { Change } from '#access/change'
import { answers, bearerOf } from '#access/http/endpoint'
import { checked } from '#access/http/validation'
import { admit } from '#access/membership'
import { Refusal, conflict } from '#access/refusal'
import type { MembershipRow } from '#access/tables'
import { countFailures } from '#access/throttle'
import {
	createAccount,
	hashNewPassword,
	startSession
} from '#features/identity'

import { codeDigest } from './codes.ts'

const JOINED = activity(
	'member.joined',
	'membership',
	'joined with an invitation'
)
const WRONG_CODE = 'wrong_code'

async function redeem(
	change: Change,
	code: string,
	email: string,
	whose: () => Promise<string>
): Promise<MembershipRow> {
	const byCode = change.trx
		.selectFrom('invites')
		.selectAll()
		.where('codeDigest', '=', codeDigest(change.server.keys, code))
	const glimpse = await byCode.executeTakeFirst()
	if (glimpse) await change.lock([glimpse.schemeId])
	const invite = await byCode.executeTakeFirst()
	if (!invite) {
		const message = 'That code is not one of ours. Check it and try again.'
		throw new Refusal(404, WRONG_CODE, message, { code: message })
	}
	if (invite.usedAt ?? invite.revokedAt)
		throw conflict(
			'code_used',
			'That code has been used or withdrawn.',
			'code'
		)
	if (invite.expiresAt <= change.now)
		throw conflict(
			'code_expired',
			'That code has expired. Ask for a new one.',
			'code'
		)
	if (invite.email !== email)
		throw conflict(
			'wrong_address',
			'That code was sent to a different email address.',
			'email'
		)

	const userId = await whose()
	change.actor = { kind: 'user', userId }
	await change.trx
		.updateTable('invites')
		.set({ usedAt: change.now })
		.where('id', '=', invite.id)
		.execute()
	return await admit(change, { ...invite, userId }, JOINED)
}

export const redeemInviteEndpoint = answers(
	redeemInvite,
	({ server, db, now, body, request, write }) =>
		countFailures(
			server,
			{ key: `codes from ${request.ip}`, most: 30, minutes: 15 },
			WRONG_CODE,
			async () => {
				if (request.headers.authorization) {
					const { caller } = await identify(
						db,
						bearerOf(server, request),
						now
					)
					return {
						membership: await write(change =>
							redeem(change, body.code, caller.email, () =>
								Promise.resolve(caller.userId)
							)
						)
					}
				}
				const { email, displayName, password, deviceName } = checked(
					newAccount,
					body
				)
				const passwordHash = await hashNewPassword(password, [
					email,
					displayName
				])
				return await write(async change => {
					const membership = await redeem(
						change,
						body.code,
						email,
						() =>
							createAccount(change, {
								email,
								displayName,
								passwordHash,
								verified: false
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
			}
		)
)
