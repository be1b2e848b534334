import type { Decision } from '@crime-watch/contract/reviews'

declare module '#platform/database/tables' {
	interface Tables {
		/** A scheme has at most one that is unfinished, begun by its first decision. */
		reviews: {
			id: string
			schemeId: string
			finishedBy: string | null
			finishedAt: string | null
		}
		reviewDecisions: {
			reviewId: string
			membershipId: string
			decision: Decision
		}
		reviewSettings: {
			schemeId: string
			suspendAfterDays: number | null
			promptedAt: string | null
			/** When a review was last made due ahead of its time. */
			calledAt: string | null
		}
		dormancyWarnings: { membershipId: string; warnedAt: string }
	}
}
