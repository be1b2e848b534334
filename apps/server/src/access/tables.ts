import type { Generated, JSONColumnType, Selectable } from 'kysely'

import type { SchemeGrouping } from '@crime-watch/contract/my-schemes'
import type { NotificationType } from '@crime-watch/contract/notifications'
import type { Badge } from '@crime-watch/contract/people'
import type {
	Permission,
	Role,
	RoleDefaults
} from '@crime-watch/contract/roles'
import type { SchemeType } from '@crime-watch/contract/schemes'

import type { Tables } from '#platform/database/tables'

declare module '#platform/database/tables' {
	interface Tables {
		/** An erased person keeps a row, with no address, as a former member. */
		users: {
			id: string
			email: string | null
			emailVerifiedAt: string | null
			passwordHash: string | null
			displayName: string
			/** `fold(displayName)`, for searching and sorting. */
			nameKey: string
			premises: string | null
			photoId: string | null
			twoStepEnabled: Generated<boolean>
			badgeKind: Badge['kind'] | null
			badgeLabel: string | null
			badgeExpiresAt: string | null
			schemeGrouping: Generated<SchemeGrouping>
			mutedTypes: Generated<NotificationType[]>
			lastSeenAt: string | null
			deletionRequestedAt: string | null
			erasedAt: string | null
			createdAt: string
		}
		/** One device's sign-in. Ending it deletes the row. */
		sessions: {
			id: string
			userId: string
			deviceName: string | null
			generation: Generated<number>
			createdAt: string
			lastSeenAt: string
		}
		schemes: {
			id: string
			name: string
			type: SchemeType
			town: string
			slug: string
			forceArea: string | null
			advisersOnly: Generated<boolean>
			requireTwoStep: Generated<boolean>
			roleDefaults: JSONColumnType<RoleDefaults>
			/** 0 while the scheme has published no rules. */
			agreementVersion: Generated<number>
			agreementRenewMonths: number | null
			verifiedAt: string | null
			/** Kept in step with the accepted rows of `links`. */
			linkedSchemeIds: Generated<string[]>
			closedAt: string | null
			version: Generated<number>
			createdAt: string
		}
		memberships: {
			id: string
			schemeId: string
			userId: string
			role: Role
			permissions: Permission[]
			presetId: string | null
			status: 'active' | 'suspended' | 'removed'
			statusReason: string | null
			suspendedUntil: string | null
			/** Suspended until a manager confirms who holds the account. */
			awaitingApproval: Generated<boolean>
			endsAt: string | null
			agreedVersion: Generated<number>
			agreedAt: string | null
			invitedBy: string | null
			favourite: Generated<boolean>
			muted: Generated<boolean>
			version: Generated<number>
			joinedAt: string
		}
		activity: {
			id: string
			/** Null for a change to an account or an organisation. */
			schemeId: string | null
			actorKind: 'user' | 'visitor' | 'job' | 'operator'
			actorId: string | null
			action: string
			targetType: string
			targetId: string
			/** The person to whom it was done. */
			subjectId: string | null
			detail: JSONColumnType<
				Record<string, unknown> | null,
				string | null
			>
			private: boolean
			at: string
		}
		notifications: {
			/** Shared by everyone who was told at once. */
			id: string
			userId: string
			schemeId: string | null
			type: NotificationType
			targetId: string
			occasion: string
			text: string
			urgent: boolean
			/** Counted on its tile, but never raised on a phone. */
			silent: boolean
			createdAt: string
			readAt: string | null
		}
		throttles: { key: string; count: number; resetAt: string }
	}
}

export type UserRow = Selectable<Tables['users']>
export type SchemeRow = Selectable<Tables['schemes']>
export type MembershipRow = Selectable<Tables['memberships']>
