export {}

declare module '#platform/database/tables' {
	interface Tables {
		/** How a scheme came by, or lost, its `verifiedAt`. There is no row where the operator or a private server gave it. */
		verifications: {
			schemeId: string
			vouchedById: string | null
			withdrawnAt: string | null
		}
	}
}

declare module '#access/events' {
	interface Events {
		/** The scheme, which is locked, is no longer verified. */
		verificationWithdrawn: { schemeId: string }
	}
}
