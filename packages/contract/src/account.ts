import { z } from 'zod'

import { emailCode, newPassword, password } from './auth.ts'
import { email, id, instant, line } from './fields.ts'
import { notificationType } from './notifications.ts'
import { displayName, user } from './people.ts'
import { route } from './route.ts'

export const profile = z.object({ displayName, premises: line(120) })

export const updateProfile = route({
	method: 'PATCH',
	path: '/me',
	summary: 'Change the caller’s name, premises or photo',
	access: 'user',
	logs: true,
	topics: ['me', 'members'],
	body: profile.extend({ photoId: id.nullable() }).partial(),
	reply: user
})

const mutedTypes = z.object({ mutedTypes: z.array(notificationType) })

export const getMutedTypes = route({
	method: 'GET',
	path: '/me/muted-types',
	summary: 'The types of notification that the caller has switched off',
	access: 'user',
	topics: ['me'],
	reply: mutedTypes
})

export const muteType = route({
	method: 'PATCH',
	path: '/me/muted-types',
	summary: 'Switch one type of notification off or on',
	access: 'user',
	logs: true,
	topics: ['me'],
	body: z.object({ type: notificationType, muted: z.boolean() }),
	reply: mutedTypes
})

export const askForReset = route({
	method: 'POST',
	path: '/auth/forgot-password',
	summary: 'Email a reset code, if the address has an account',
	access: 'public',
	logs: true,
	topics: [],
	body: z.object({ email })
})

export const resetPassword = route({
	method: 'POST',
	path: '/auth/reset-password',
	summary: 'Set a password with an emailed code, and end every sign-in',
	access: 'public',
	logs: true,
	topics: [],
	body: z.object({ email, code: emailCode, newPassword })
})

export const changePassword = route({
	method: 'POST',
	path: '/me/password',
	summary: 'Change the caller’s password, and end their other sign-ins',
	access: 'user',
	logs: true,
	topics: ['sessions'],
	body: z.object({ password, newPassword })
})

export const askForEmailChange = route({
	method: 'POST',
	path: '/me/email',
	summary: 'Email a code to the address that the caller wants to move to',
	access: 'user',
	logs: true,
	topics: [],
	body: z.object({ email, password })
})

export const confirmEmailChange = route({
	method: 'POST',
	path: '/me/email/confirm',
	summary: 'Move to the new address with the six digits sent to it',
	access: 'user',
	logs: true,
	topics: ['me', 'invites', 'members'],
	body: z.object({ code: emailCode }),
	reply: user
})

const signedInDevice = z.object({
	id,
	deviceName: z.string().nullable(),
	createdAt: instant,
	lastSeenAt: instant,
	/** The device that asked. */
	current: z.boolean()
})
export type SignedInDevice = z.infer<typeof signedInDevice>

export const listSignIns = route({
	method: 'GET',
	path: '/me/sessions',
	summary: 'The caller’s signed-in devices, this one first',
	access: 'user',
	topics: ['sessions'],
	reply: z.object({ items: z.array(signedInDevice) })
})

export const endSignIn = route({
	method: 'DELETE',
	path: '/me/sessions/:sessionId',
	summary: 'Sign one of the caller’s devices out',
	access: 'user',
	logs: true,
	topics: ['sessions']
})

export const endOtherSignIns = route({
	method: 'DELETE',
	path: '/me/sessions',
	summary: 'Sign out all of the caller’s other devices',
	access: 'user',
	logs: true,
	topics: ['sessions']
})
