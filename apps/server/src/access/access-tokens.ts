import { createSigner, createVerifier } from 'fast-jwt'

import { SIGN_IN_LIMITS } from '@crime-watch/contract/auth'

import type { Platform } from '#platform/platform'

import { signedOut } from './refusal.ts'

/** All that a token says. Roles are read afresh on each request. */
export interface Bearer {
	userId: string
	sessionId: string
}

export interface AccessTokens {
	issue(bearer: Bearer): string
	/** Throws a 401 for a token that is forged or out of date. */
	read(token: string): Bearer
}

interface Claims {
	sub: string
	sid: string
	exp: number
}

export function accessTokens({ keys, clock }: Platform): AccessTokens {
	const key = keys.derive('access-token')
	const sign = createSigner<Claims>({
		key,
		algorithm: 'HS256',
		noTimestamp: true
	})
	// Expiry is checked below, against our own clock.
	const verify = createVerifier({
		key,
		algorithms: ['HS256'],
		ignoreExpiration: true,
		cache: 10_000
	})
	const seconds = (): number => Math.floor(+clock.now() / 1000)

	return {
		issue: ({ userId, sessionId }) =>
			sign({
				sub: userId,
				sid: sessionId,
				exp: seconds() + SIGN_IN_LIMITS.accessTokenMinutes * 60
			}),
		read(token) {
			let claims: Claims
			try {
				claims = verify(token) as Claims
			} catch {
				throw signedOut()
			}
			if (claims.exp <= seconds()) throw signedOut()
			return { userId: claims.sub, sessionId: claims.sid }
		}
	}
}
