export interface DeletionConfirmation {
	membershipId: string
	confirmedAt: string
}

declare module '#platform/database/tables' {
	interface Tables {
		deletionConfirmations: DeletionConfirmation
		/** Held from before the account was reclaimed, and not restored by a manager since. */
		unvouchedMemberships: { membershipId: string }
	}
}
