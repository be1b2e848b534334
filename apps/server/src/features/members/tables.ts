import type { RoleDefaults } from '@crime-watch/contract/roles'

import type { MembershipRow } from '#access/tables'

declare module '#platform/database/tables' {
	interface Tables {
		/** A suspension that outlives its membership, so that rejoining cannot shed it. */
		heldSuspensions: { membershipId: string; until: string | null }
		/** The end dates of which a person has been warned. */
		endWarnings: { membershipId: string; endsAt: string }
	}
}

/** A membership that is about to be changed, with what the policy must know. */
export interface Subject {
	row: MembershipRow
	premisesManager: boolean
	roleDefaults: RoleDefaults
	/** The scheme requires it of every role but Member, and they have not turned it on. */
	lacksTwoStep: boolean
}
