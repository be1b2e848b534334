import { z } from 'zod'

import { password, twoStepCode } from './auth.ts'
import { route } from './route.ts'

export const RECOVERY_CODES = { count: 10, length: 10, few: 3 } as const

/** Both steps, so that neither a borrowed phone nor a known password is enough. */
export const bothSteps = z.object({ password, code: twoStepCode })

const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()) })

const authenticatorKey = z.object({
	/** Base 32, for typing. */
	key: z.string(),
	/** An `otpauth:` address, for a QR code. */
	uri: z.string()
})
export type AuthenticatorKey = z.infer<typeof authenticatorKey>

export const getTwoStep = route({
	method: 'GET',
	path: '/me/two-step',
	summary:
		'Whether the caller has two-step sign-in, and their recovery codes left',
	access: 'user',
	topics: ['me'],
	reply: z.object({ enabled: z.boolean(), recoveryCodesLeft: z.number() })
})

export const startTwoStep = route({
	method: 'POST',
	path: '/me/two-step/start',
	summary: 'Make a key for an authenticator app',
	access: 'user',
	logs: true,
	topics: [],
	body: z.object({ password }),
	reply: authenticatorKey
})

export const confirmTwoStep = route({
	method: 'POST',
	path: '/me/two-step/confirm',
	summary:
		'Turn on two-step sign-in with a first code, and end other sign-ins',
	access: 'user',
	logs: true,
	topics: ['me', 'schemes'],
	body: z.object({
		code: twoStepCode.regex(/^\d{6}$/, 'Enter the six digits from the app.')
	}),
	reply: recoveryCodes
})

export const renewRecoveryCodes = route({
	method: 'POST',
	path: '/me/two-step/recovery-codes',
	summary: 'Replace the caller’s recovery codes',
	access: 'user',
	logs: true,
	topics: ['me'],
	body: bothSteps,
	reply: recoveryCodes
})

export const turnOffTwoStep = route({
	method: 'POST',
	path: '/me/two-step/turn-off',
	summary: 'Turn off two-step sign-in',
	access: 'user',
	logs: true,
	topics: ['me', 'schemes'],
	body: bothSteps
})
