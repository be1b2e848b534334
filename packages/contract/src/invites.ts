import { z } from 'zod'

import { newAccount, signedIn } from './auth.ts'
import { email, id, instant } from './fields.ts'
import { membership } from './membership.ts'
import { role } from './roles.ts'
import { route } from './route.ts'

export const INVITE_DAYS = 14
export const CODE_LENGTH = 8

/** Crockford's base 32, which leaves out the letters that people misread. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'

export function tidyCode(typed: string): string {
	return typed
		.normalize('NFKC')
		.toUpperCase()
		.replace(/[\s\p{Pd}\p{Cf}]/gu, '')
		.replace(/O/g, '0')
		.replace(/[IL]/g, '1')
}

export const inviteCode = z
	.string()
	.overwrite(tidyCode)
	.length(
		CODE_LENGTH,
		`An invite code has ${CODE_LENGTH} letters and numbers.`
	)

export const invite = z.object({
	id,
	schemeId: id,
	email: z.string(),
	role,
	code: z.string(),
	expiresAt: instant,
	usedAt: instant.nullable(),
	/** False when the inviter has to share the code themselves. */
	emailed: z.boolean()
})
export type Invite = z.infer<typeof invite>

export const createInvite = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites',
	summary: 'Invite one person',
	access: 'manageMembers',
	logs: true,
	topics: ['invites', 'members'],
	body: z.object({ email, role }),
	reply: invite
})

export const redeemInvite = route({
	method: 'POST',
	path: '/auth/invite-redeem',
	summary: 'Join a scheme with a code, creating an account unless signed in',
	access: 'public',
	logs: true,
	topics: ['schemes', 'invites'],
	body: newAccount
		.partial()
		.extend({ code: inviteCode, proof: z.string().max(200).optional() }),
	reply: signedIn.partial().extend({ membership })
})
