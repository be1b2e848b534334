import { z } from 'zod'

import { newAccount, signedIn } from './auth.ts'
import { email, id, instant, instantInput, line, prose } from './fields.ts'
import { membership } from './membership.ts'
import { permission, role } from './roles.ts'
import { route } from './route.ts'

export const INVITE_LIMITS = {
	rows: 5000,
	schemes: 100,
	bytes: 5 * 1024 * 1024,
	name: 80,
	note: 500,
	reminderDays: [3, 11],
	mailADay: 500,
	keptDays: 90
} as const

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

/** ABCD-EFGH, for reading aloud and copying by eye. */
export function sayCode(code: string): string {
	return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`
}

/** The secret in an emailed link, which shows that its holder reads that mailbox. */
export const inviteProof = z.string().max(200)

export const INVITE_STATE_LABELS = {
	waiting: 'Waiting to send',
	sent: 'Sent',
	undelivered: 'Could not be delivered',
	not_emailed: 'Not emailed',
	joined: 'Joined',
	declined: 'Declined',
	expired: 'Expired',
	revoked: 'Revoked'
} as const
export type InviteState = keyof typeof INVITE_STATE_LABELS
export const INVITE_STATES = Object.keys(INVITE_STATE_LABELS) as InviteState[]
export const inviteState = z.enum(INVITE_STATES)

/** The states in which a code still works. */
export const OPEN_STATES: readonly InviteState[] = [
	'waiting',
	'sent',
	'undelivered',
	'not_emailed'
]

export const invite = z.object({
	id,
	schemeId: id,
	email: z.string(),
	name: z.string().nullable(),
	role,
	permissions: z.array(permission),
	premisesId: id.nullable(),
	premises: z.string().nullable(),
	endsAt: instant.nullable(),
	note: z.string().nullable(),
	inviterName: z.string(),
	state: inviteState,
	/** Why it is in that state, where the state alone does not say. */
	stateReason: z.string().nullable(),
	/** Revoked only because its inviter lost the right to make it. */
	stranded: z.boolean(),
	/** Null once it no longer works, or if the viewer could not have made it. */
	code: z.string().nullable(),
	link: z.string().nullable(),
	/** Why the viewer may not resend, correct or revoke it. */
	whyNotChange: z.string().nullable(),
	createdAt: instant,
	sentAt: instant.nullable(),
	expiresAt: instant,
	usedAt: instant.nullable()
})
export type Invite = z.infer<typeof invite>

/** An invitation whose code has just been made. */
export const issuedInvite = invite.extend({
	code: z.string(),
	link: z.string()
})
export type IssuedInvite = z.infer<typeof issuedInvite>

export const inviteeName = line(INVITE_LIMITS.name)

/** What a batch of invitations has in common. */
const inviteTerms = z.object({
	presetId: id.nullish(),
	/** When their access will end. */
	endsAt: instantInput.nullish(),
	note: prose(INVITE_LIMITS.note).nullish()
})
export type InviteTerms = z.infer<typeof inviteTerms>

export const createInvite = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites',
	summary: 'Invite one person, as a manager of members or of their premises',
	access: 'member',
	logs: true,
	topics: ['invites', 'members'],
	body: inviteTerms.extend({
		email,
		role,
		name: inviteeName.nullish(),
		premisesId: id.nullish()
	}),
	reply: issuedInvite
})

export const rowOutcome = z.enum([
	'new',
	'duplicate',
	'member',
	'invited',
	'invalid'
])
export type RowOutcome = z.infer<typeof rowOutcome>

// Any text passes, so that a bad row is judged by itself and blocks no other.
const cell = z
	.string()
	.overwrite(text => text.replace(/[\0\p{Cs}]/gu, '\uFFFD'))
	.nullish()

const inviteRow = z.object({
	email: cell,
	role: cell,
	name: cell,
	/** By name: matched to the scheme's premises, or added to them. */
	premises: cell
})
export type InviteRow = z.infer<typeof inviteRow>

export const inviteInBulk = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites/bulk',
	summary: 'Invite many people, with an outcome for each row',
	access: 'member',
	logs: true,
	topics: ['invites', 'members'],
	bodyLimit: INVITE_LIMITS.bytes,
	body: inviteTerms.extend({
		items: z
			.array(inviteRow)
			.max(
				INVITE_LIMITS.rows,
				`Invite no more than ${INVITE_LIMITS.rows.toLocaleString('en-GB')} people at a time.`
			)
	}),
	reply: z.object({
		items: z.array(
			z.object({
				email: z.string(),
				outcome: rowOutcome,
				reason: z.string().nullable(),
				invite: issuedInvite.optional()
			})
		)
	})
})

export const inviteToSeveral = route({
	method: 'POST',
	path: '/me/invites-to-several',
	summary:
		'Invite one person to several schemes by one email, with an outcome for each',
	access: 'user',
	logs: true,
	topics: ['invites'],
	body: createInvite.body.omit({ presetId: true, premisesId: true }).extend({
		schemeIds: z
			.array(id)
			.min(1, 'Choose at least one scheme.')
			.max(
				INVITE_LIMITS.schemes,
				`Choose no more than ${INVITE_LIMITS.schemes} schemes at a time.`
			)
	}),
	reply: z.object({
		items: z.array(
			z.object({
				schemeId: id,
				outcome: z.enum(['new', 'member', 'invited', 'refused']),
				reason: z.string().nullable(),
				invite: issuedInvite.optional()
			})
		)
	})
})

export const inviteIds = z.array(id).max(INVITE_LIMITS.schemes)

/** How each of several invitations fared. The reason is null for one that was accepted. */
export const acceptances = z.array(
	z.object({ inviteId: id, reason: z.string().nullable() })
)
export type Acceptances = z.infer<typeof acceptances>

export const redeemInvite = route({
	method: 'POST',
	path: '/auth/invite-redeem',
	summary: 'Join a scheme with a code, creating an account unless signed in',
	access: 'public',
	logs: true,
	topics: ['schemes', 'invites'],
	body: newAccount.partial().extend({
		code: inviteCode,
		proof: inviteProof.optional(),
		/** Others that came in the same email, to accept with it. */
		alsoIds: inviteIds.optional()
	}),
	reply: signedIn.partial().extend({ membership, others: acceptances })
})
