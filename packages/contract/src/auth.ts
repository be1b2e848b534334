import { z } from 'zod'

import { email, line } from './fields.ts'
import { displayName, user } from './people.ts'
import { route } from './route.ts'

export const SIGN_IN_LIMITS = {
	accessTokenMinutes: 15,
	idleDays: 60,
	emailCodeMinutes: 30,
	emailCodeGuesses: 5
} as const

export const password = z.string().min(1).max(200)
export const newPassword = z.string().min(8).max(200)

export const emailCode = z
	.string()
	.overwrite(text => text.replace(/[\s-]/g, ''))
	.regex(/^\d{6}$/, 'Enter the six digits from the email.')

/** Six digits from an authenticator app, or a recovery code. */
export const twoStepCode = z
	.string()
	.overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
	.min(1, 'Enter the code.')
	.max(40)

export const TWO_STEP_NEEDED = 'two_step_needed'
export const WRONG_TWO_STEP_CODE = 'wrong_code'

/** Shown in the list of signed-in devices, such as "Pixel 9". */
const deviceName = line(80).optional()

export const signedIn = z.object({
	accessToken: z.string(),
	refreshToken: z.string(),
	/** Kept past sign-out, so that others' guesses cannot lock this device out. */
	deviceProof: z.string(),
	user
})
export type SignedIn = z.infer<typeof signedIn>

export const newAccount = z.object({
	email,
	password: newPassword,
	displayName,
	deviceName
})

const heldToken = z.object({ refreshToken: z.string().min(1).max(300) })

export const signUp = route({
	method: 'POST',
	path: '/auth/sign-up',
	summary: 'Create an account and email its verification code',
	access: 'public',
	logs: true,
	topics: [],
	body: newAccount,
	reply: signedIn
})

export const signIn = route({
	method: 'POST',
	path: '/auth/sign-in',
	summary: 'Sign in with an email address and password',
	access: 'public',
	logs: true,
	topics: [],
	body: z.object({
		email,
		password,
		deviceName,
		deviceProof: z.string().max(300).optional(),
		twoStepCode: twoStepCode.optional()
	}),
	reply: signedIn
})

export const refresh = route({
	method: 'POST',
	path: '/auth/refresh',
	summary: 'Swap a refresh token for new tokens',
	access: 'public',
	logs: { exempt: 'token refresh' },
	topics: [],
	body: heldToken,
	reply: signedIn
})

export const signOut = route({
	method: 'POST',
	path: '/auth/sign-out',
	summary: 'End the sign-in that a refresh token belongs to',
	access: 'public',
	logs: true,
	topics: [],
	body: heldToken
})

export const confirmPassword = route({
	method: 'POST',
	path: '/auth/confirm-password',
	summary: 'Check the caller’s password, to unlock the app',
	access: 'user',
	logs: { exempt: 'preview' },
	topics: [],
	body: z.object({ password })
})

export const verifyEmail = route({
	method: 'POST',
	path: '/auth/verify-email',
	summary: 'Prove the caller’s address with the emailed six digits',
	access: 'user',
	logs: true,
	topics: ['me', 'invites'],
	body: z.object({ code: emailCode }),
	reply: z.object({ user })
})

export const sendVerification = route({
	method: 'POST',
	path: '/auth/send-verification',
	summary: 'Email a new verification code to the caller',
	access: 'user',
	logs: true,
	topics: []
})

export const getMe = route({
	method: 'GET',
	path: '/me',
	summary: 'The caller’s account',
	access: 'user',
	topics: ['me'],
	reply: user.extend({
		/** A signed link, which lapses as any other does. */
		photoUrl: z.string().nullable()
	})
})
