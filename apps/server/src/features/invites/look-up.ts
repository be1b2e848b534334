import { SIGN_IN_LIMITS } from '@crime-watch/contract/auth'
import {
	ADDRESS_NEEDED,
	type HeldCode
} from '@crime-watch/contract/invite-replies'
import { sayDay } from '@crime-watch/contract/london'

import type { Server } from '#access/feature'
import { Refusal, conflict } from '#access/refusal'
import { type Allowance, isSpent, networkOf, spend } from '#access/throttle'
import { sameSecret } from '#features/identity'

import { codeDigest, proofOf } from './codes.ts'
import { type FullInvitation, invitations } from './invitations.ts'

export interface Held {
	invite: FullInvitation
	/** Whether the holder has the emailed link, and so reads the invited mailbox. */
	proven: boolean
}

const GUESSES = { network: 30, address: 10, minutes: 15 }

export function wrongCode(): Refusal {
	const message =
		'That code was not recognised. Check it, and if you were sent more than one, use the latest.'
	return new Refusal(404, 'wrong_code', message, { code: message })
}

export function withdrawn({ schemeName }: FullInvitation): Refusal {
	return conflict(
		'code_revoked',
		`That invitation has been withdrawn. Ask a Coordinator of ${schemeName} if you still want to join.`,
		'code'
	)
}

/** Refuses a code that no longer works, saying why and whom to ask. */
export function assertOpen(invite: FullInvitation, now: string): void {
	const { inviterName, schemeName, expiresAt } = invite
	const ask = `Ask ${inviterName} at ${schemeName} for a new one.`
	if (invite.usedAt)
		throw conflict(
			'code_used',
			'That code has already been used. If it was you, sign in.',
			'code'
		)
	if (invite.revokedAt) throw withdrawn(invite)
	if (invite.declinedAt)
		throw conflict(
			'code_declined',
			`That invitation was declined. ${ask}`,
			'code'
		)
	if (invite.closedAt)
		throw conflict(
			'scheme_closed',
			`${schemeName} has been closed.`,
			'code'
		)
	if (expiresAt <= now)
		throw conflict(
			'code_expired',
			`That code expired on ${sayDay(expiresAt)}. ${ask}`,
			'code'
		)
}

async function isProven(
	{ db, keys }: Server,
	invite: FullInvitation,
	proof: string
): Promise<boolean> {
	if (invite.proofGuesses >= SIGN_IN_LIMITS.emailCodeGuesses) return false
	if (sameSecret(proof, proofOf(keys, invite))) return true
	await db
		.updateTable('invites')
		.set(eb => ({ proofGuesses: eb('proofGuesses', '+', 1) }))
		.where('id', '=', invite.id)
		.execute()
	return false
}

/**
 * The open invitation that a code belongs to. Once a network has sent too many
 * wrong codes, one counts only with its own address, and each address gets a
 * few tries: a guesser learns nothing, and a room full of people still gets in.
 */
export async function lookUpCode(
	server: Server,
	ip: string,
	{ code, proof, email }: HeldCode
): Promise<Held> {
	const now = server.clock.now().toISOString()
	const invite = await invitations(server.db, now)
		.where('codeDigest', '=', codeDigest(server.keys, code))
		.executeTakeFirst()
	const proven =
		!!invite && !!proof && (await isProven(server, invite, proof))

	if (!proven) {
		const { minutes } = GUESSES
		const network: Allowance = {
			key: `invite codes ${networkOf(ip)}`,
			most: GUESSES.network,
			minutes
		}
		const address: Allowance = {
			key: `invite codes ${networkOf(ip)} ${email}`,
			most: GUESSES.address,
			minutes
		}
		const crowded = await isSpent(server, network)
		const accepted = invite && (!crowded || invite.email === email)
		// Spending a spent allowance is what refuses, whether or not the code was right.
		if (email && (!accepted || (await isSpent(server, address))))
			await spend(server, address)
		if (!accepted && crowded)
			throw new Refusal(
				429,
				ADDRESS_NEEDED,
				'Many wrong codes have come from this network. Check the code, and give the email address that it was sent to.'
			)
		if (!accepted) await spend(server, network)
	}
	if (!invite) throw wrongCode()
	assertOpen(invite, now)
	return { invite, proven }
}
