import {
	SIGN_IN_LIMITS,
	type SignedIn,
	refresh
} from '@crime-watch/contract/auth'

import { ApiError, signedOutError } from '@/services/api/api-error'
import { exchange } from '@/services/api/http.service'
import { exclusively } from '@/services/storage/exclusive.service'
import {
	deleteSecret,
	readSecret,
	writeSecret
} from '@/services/storage/secure-store.service'
import { createSignal } from '@/utils/signal'

interface Tokens {
	userId: string
	accessToken: string
	refreshToken: string
	/** By the device's clock, which need not agree with the server's. */
	receivedAt: number
}

const TOKENS = 'tokens'
const RENEW_AFTER_MS = (SIGN_IN_LIMITS.accessTokenMinutes - 2) * 60_000

let held: Tokens | null = null

/**
 * The sign-in is over: `refused` by the server, or ended `elsewhere`, in
 * another tab, whose stored data is not this one's to delete.
 */
export const signInLost = createSignal<'refused' | 'elsewhere'>()

function tokensFrom({ user, accessToken, refreshToken }: SignedIn): Tokens {
	return {
		userId: user.id,
		accessToken,
		refreshToken,
		receivedAt: Date.now()
	}
}

/** Takes up the stored sign-in, and returns its user's id. */
export async function loadTokens(): Promise<string | null> {
	held = await readSecret<Tokens>(TOKENS)
	return held?.userId ?? null
}

export function keepTokens(reply: SignedIn): Promise<void> {
	return exclusively(TOKENS, async () => {
		const tokens = tokensFrom(reply)
		await writeSecret(TOKENS, tokens)
		held = tokens
	})
}

/** Deletes the tokens, first handing the refresh token to `beforehand`. */
export function dropTokens(
	beforehand?: (refreshToken: string) => Promise<void>
): Promise<void> {
	return exclusively(TOKENS, async () => {
		held = null
		const stored = await readSecret<Tokens>(TOKENS)
		if (stored) await beforehand?.(stored.refreshToken)
		await deleteSecret(TOKENS)
	})
}

/** Applies the server's answer, unless the person signed out while it came. */
function settleRenewal(used: Tokens, reply: SignedIn | null): Promise<string> {
	return exclusively(TOKENS, async () => {
		const stored = await readSecret<Tokens>(TOKENS)
		if (stored?.refreshToken !== used.refreshToken) throw signedOutError()
		if (!reply) {
			held = null
			await deleteSecret(TOKENS)
			void signInLost.send('refused')
			throw signedOutError()
		}
		const tokens = tokensFrom(reply)
		await writeSecret(TOKENS, tokens)
		held = tokens
		return tokens.accessToken
	})
}

async function renew(stale: string): Promise<string> {
	const stored = await readSecret<Tokens>(TOKENS)
	if (!held) throw signedOutError()
	if (stored?.userId !== held.userId) {
		held = null
		void signInLost.send('elsewhere')
		throw signedOutError()
	}
	if (stored.accessToken !== stale && !isDue(stored)) {
		held = stored
		return stored.accessToken
	}
	const reply = await exchange({
		method: refresh.method,
		url: refresh.path,
		body: { refreshToken: stored.refreshToken }
	}).catch((error: unknown) => {
		if (error instanceof ApiError && error.status === 401) return null
		throw error
	})
	return settleRenewal(stored, reply as SignedIn | null)
}

let renewal: Promise<string> | null = null

/** Replaces a stale access token. Callers and tabs share the one refresh. */
export function renewToken(stale: string): Promise<string> {
	renewal ??= exclusively('refresh', () => renew(stale)).finally(() => {
		renewal = null
	})
	return renewal
}

function isDue(tokens: Tokens): boolean {
	return Date.now() - tokens.receivedAt > RENEW_AFTER_MS
}

/** An access token with time left in it, or null when nobody is signed in. */
export async function currentToken(): Promise<string | null> {
	if (!held) return null
	return isDue(held) ? renewToken(held.accessToken) : held.accessToken
}
