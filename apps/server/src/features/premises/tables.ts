import type { Generated } from 'kysely'

declare module '#platform/database/tables' {
	interface Tables {
		premises: {
			id: string
			schemeId: string
			name: string
			/** `premisesKey(name)`, for matching, searching and sorting. */
			nameKey: string
			address: Generated<string>
			postcode: Generated<string>
			phone: Generated<string>
			version: Generated<number>
			createdAt: string
		}
		/** A row goes when its membership ends. */
		premisesStaff: {
			premisesId: string
			membershipId: string
			manager: Generated<boolean>
		}
	}
}

declare module '#access/events' {
	interface Events {
		/** This person no longer manages the premises, for whatever reason. */
		premisesManagerEnded: {
			schemeId: string
			premisesId: string
			userId: string
		}
		premisesRenamed: { schemeId: string; before: string; after: string }
		/** Nobody who was expected at the premises is expected any more. */
		premisesChangedHands: { schemeId: string; premisesId: string }
	}
}
