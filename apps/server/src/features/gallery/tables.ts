import type { Generated } from 'kysely'

import type { EntryKind, EntryStatus } from '@crime-watch/contract/gallery'
import type { ShareEnding } from '@crime-watch/contract/gallery-sharing'

declare module '#platform/database/tables' {
	interface Tables {
		/** A removed entry keeps a row with no words, which nobody is shown. */
		galleryEntries: {
			id: string
			schemeId: string
			kind: EntryKind
			name: string
			alias: string | null
			/** The name and the alias, folded, each on a line. */
			searchKey: string
			reason: string
			venues: string[]
			/** The `premisesKey` of each venue. */
			venueKeys: string[]
			banStart: string
			banEnd: string | null
			/** Lags the calendar until the daily job: read `statusOn` instead. */
			status: EntryStatus
			createdBy: string
			approvedBy: string | null
			version: Generated<number>
			createdAt: string
		}
		/** A share that has ended keeps its row, as the source's record. Read entries through `shownRows`. */
		galleryShares: {
			id: string
			entryId: string
			fromId: string
			toId: string
			/** For the source's approvers alone. */
			reason: string
			sharedBy: string
			opens: Generated<number>
			ending: ShareEnding | null
			createdAt: string
		}
	}
}
