import { randomBytes } from 'node:crypto'

import { CODE_ALPHABET, CODE_LENGTH } from '@crime-watch/contract/invites'

import type { Keys } from '#platform/keys'

// The database holds a keyed hash to find a code by and an encrypted copy to send, never the code.

export function newCode(): string {
	return Array.from(
		randomBytes(CODE_LENGTH),
		byte => CODE_ALPHABET[byte % CODE_ALPHABET.length]
	).join('')
}

export function codeDigest(keys: Keys, code: string): string {
	return keys.digest('invite-lookup', code)
}

export function storedCode(
	keys: Keys,
	code: string
): { codeDigest: string; sealedCode: string } {
	return {
		codeDigest: codeDigest(keys, code),
		sealedCode: keys.seal('invite-code', code)
	}
}

export function openCode(keys: Keys, sealedCode: string): string {
	return keys.unseal('invite-code', sealedCode)
}
