import type { Generated, Selectable } from 'kysely'

import type { Permission, Role } from '@crime-watch/contract/roles'

import type { Tables } from '#platform/database/tables'

/**
 * `held` is over the day's allowance, `filed` went to the mail folder for want
 * of a mail server, `unverified` waits on the inviter's own address, and
 * `stopped` is at the recipient's wish.
 */
export type Delivery =
	'queued' | 'held' | 'sent' | 'filed' | 'failed' | 'unverified' | 'stopped'

export type RevokedFor = 'choice' | 'inviter' | 'membership' | 'premises'

declare module '#platform/database/tables' {
	interface Tables {
		invites: {
			id: string
			schemeId: string
			email: string
			name: string | null
			/** `fold` of the name, or empty. */
			nameKey: string
			role: Role
			/** The most that it grants. */
			permissions: Permission[]
			presetId: string | null
			premisesId: string | null
			endsAt: string | null
			note: string | null
			invitedBy: string
			codeDigest: string
			sealedCode: string
			proofGuesses: number
			delivery: Delivery
			/** What the mail server last said in refusing it. */
			mailReason: string | null
			createdAt: string
			/** When its present code was made. */
			issuedAt: string
			expiresAt: string
			sentAt: string | null
			remindAt: string | null
			usedAt: string | null
			usedBy: string | null
			declinedAt: string | null
			revokedAt: string | null
			revokedFor: RevokedFor | null
		}
		inviteMailStops: { schemeId: string; addressDigest: string }
		/** A holder is a scheme or an inviter. `most` is set by the operator. */
		inviteMailAllowances: {
			holderId: string
			day: string | null
			used: Generated<number>
			most: number | null
		}
	}
}

export type StoredInvite = Selectable<Tables['invites']>
