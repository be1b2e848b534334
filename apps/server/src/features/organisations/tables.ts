import type { Organisation } from '@crime-watch/contract/organisations'

declare module '#platform/database/tables' {
	interface Tables {
		organisations: Organisation & {
			forceId: string | null
			createdAt: string
		}
		organisationPeople: {
			organisationId: string
			userId: string
			admin: boolean
			joinedAt: string
		}
		organisationInvitations: {
			id: string
			organisationId: string
			email: string
			invitedBy: string
			expiresAt: string
		}
		/** A choice that overrides the default. No organisation means personal. */
		holdings: { membershipId: string; organisationId: string | null }
		/** Schemes in which a membership held for the organisation has ended. */
		vacancies: { organisationId: string; schemeId: string }
		/** Leavers who stay in a scheme only because they are its last Coordinator. */
		strandedLeavers: {
			membershipId: string
			organisationId: string | null
			reportedAt: string
		}
		premisesClaims: {
			id: string
			schemeId: string
			premisesId: string
			organisationId: string
			claimedBy: string
			createdAt: string
			confirmedAt: string | null
		}
		trustedOrganisations: { schemeId: string; organisationId: string }
	}
}

declare module '#access/events' {
	interface Events {
		holdingChanged: { membershipId: string; organisationId: string | null }
		/** Raised before the memberships held for the organisation end. */
		leavingOrganisation: { organisationId: string; userId: string }
		/** Someone is no longer in their force or council. */
		leftPublicBody: { userId: string }
	}
}
