import { z } from 'zod'

import { email, id, instant } from './fields.ts'
import {
	acceptances,
	inviteCode,
	inviteIds,
	inviteProof,
	tidyCode
} from './invites.ts'
import { membership } from './membership.ts'
import { badge } from './people.ts'
import { role } from './roles.ts'
import { route } from './route.ts'
import { schemeType } from './schemes.ts'

/** After many wrong codes from one network, a code counts only with its address. */
export const ADDRESS_NEEDED = 'address_needed'

/** An invitation as the person invited sees it. */
const invitation = z.object({
	id,
	/** Shared by invitations that came in one email. */
	letterId: id,
	schemeId: id,
	schemeName: z.string(),
	schemeType,
	town: z.string(),
	role,
	premises: z.string().nullable(),
	endsAt: instant.nullable(),
	note: z.string().nullable(),
	inviterName: z.string(),
	inviterBadge: badge.nullable(),
	expiresAt: instant
})
export type Invitation = z.infer<typeof invitation>

const heldCode = z.object({
	code: inviteCode,
	proof: inviteProof.optional(),
	email: email.optional()
})
export type HeldCode = z.infer<typeof heldCode>

/** The code and proof in whatever was typed, pasted or scanned: a code, a link or a whole message. */
export function readCode(
	text: string
): { code: string; proof?: string } | null {
	const [, linked, proof] =
		/\/join\/([\w-]+)(?:\?proof=([\w-]+))?/.exec(text) ?? []
	const written = /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/.exec(text)?.[0]
	const code = tidyCode(linked ?? written ?? text)
	return /^[0-9A-Z]+$/.test(code) && inviteCode.safeParse(code).success
		? { code, ...(proof && { proof }) }
		: null
}

const codePreview = invitation.extend({
	/** The invited address with most of it hidden. */
	emailHint: z.string(),
	/** Whether the address given, or else the caller's, is the one invited. */
	addressMatches: z.boolean(),
	/** The rest of that email’s invitations, for someone known to read the mailbox. */
	others: z.array(invitation),
	/** Only for the holder of the emailed link. */
	invitee: z
		.object({
			email: z.string(),
			name: z.string().nullable(),
			hasAccount: z.boolean()
		})
		.nullable()
})
export type CodePreview = z.infer<typeof codePreview>

export const previewCode = route({
	method: 'POST',
	path: '/auth/invite-preview',
	summary: 'What a code invites its holder to. It stays unused',
	access: 'public',
	logs: { exempt: 'preview' },
	topics: [],
	body: heldCode,
	reply: codePreview
})

export const declineCode = route({
	method: 'POST',
	path: '/auth/invite-decline',
	summary: 'Turn down the invitation that a code belongs to',
	access: 'public',
	logs: true,
	topics: ['invites'],
	body: heldCode.extend({ alsoIds: inviteIds.optional() })
})

export const listMyInvites = route({
	method: 'GET',
	path: '/me/invites',
	summary: 'Invitations waiting for the caller’s verified address',
	access: 'user',
	topics: ['invites'],
	reply: z.object({ items: z.array(invitation), next: z.null() })
})

export const acceptMyInvite = route({
	method: 'POST',
	path: '/me/invites/:inviteId/accept',
	summary: 'Accept a waiting invitation',
	access: 'user',
	logs: true,
	topics: ['schemes', 'invites'],
	reply: z.object({ membership })
})

export const acceptMyInvites = route({
	method: 'POST',
	path: '/me/invites/accept',
	summary: 'Accept several waiting invitations, with an outcome for each',
	access: 'user',
	logs: true,
	topics: ['schemes', 'invites'],
	body: z.object({ inviteIds: inviteIds.min(1) }),
	reply: z.object({ items: acceptances })
})

export const declineMyInvite = route({
	method: 'POST',
	path: '/me/invites/:inviteId/decline',
	summary: 'Turn down a waiting invitation',
	access: 'user',
	logs: true,
	topics: ['invites']
})
