import type { Generated } from 'kysely'

declare module '#platform/database/tables' {
	interface Tables {
		votes: {
			id: string
			schemeId: string
			createdBy: string
			question: string
			options: string[]
			closesAt: string
			hideResults: boolean
			/** Only that members have been told. `closesAt` alone closes a vote. */
			closeAnnounced: Generated<boolean>
			createdAt: string
		}
		/** An erased person's ballot still counts, with no name on it. */
		ballots: { voteId: string; userId: string | null; option: number }
	}
}
