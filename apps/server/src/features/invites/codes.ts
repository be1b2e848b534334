import { randomInt } from 'node:crypto'

import {
	CODE_ALPHABET,
	CODE_LENGTH,
	INVITE_DAYS
} from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'

import type { Config } from '#platform/config'
import type { Keys } from '#platform/keys'

import type { StoredInvite } from './tables.ts'

// The database holds a keyed hash to find a code by and an encrypted copy to send, never the code.

const PROOF_LENGTH = 24

export function codeDigest(keys: Keys, code: string): string {
	return keys.digest('invite-lookup', code)
}

export function openCode(keys: Keys, sealedCode: string): string {
	return keys.unseal('invite-code', sealedCode)
}

export type Issue = Pick<
	StoredInvite,
	'codeDigest' | 'sealedCode' | 'issuedAt' | 'expiresAt' | 'proofGuesses'
> & { code: string }

/** A new code, with its full term ahead of it. */
export function newIssue(keys: Keys, now: string): Issue {
	const code = Array.from(
		{ length: CODE_LENGTH },
		() => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]
	).join('')
	return {
		code,
		codeDigest: codeDigest(keys, code),
		sealedCode: keys.seal('invite-code', code),
		issuedAt: now,
		expiresAt: shift(now, { days: INVITE_DAYS }),
		proofGuesses: 0
	}
}

/** Goes by email alone. It changes with the code and with the address. */
export function proofOf(
	keys: Keys,
	invite: Pick<StoredInvite, 'codeDigest' | 'email'>
): string {
	return keys
		.digest('invite-proof', `${invite.codeDigest} ${invite.email}`)
		.slice(0, PROOF_LENGTH)
}

export function joinPath(code: string, proof?: string): string {
	return `/join/${code}${proof ? `?proof=${proof}` : ''}`
}

export function joinLink(
	{ publicUrl }: Config,
	code: string,
	proof?: string
): string {
	return publicUrl + joinPath(code, proof)
}
