import type { Feature } from '#access/feature'

import { changes } from './changes.ts'
import { ITEM_TYPE, entryById, pendingApprovals } from './queries.ts'
import { reads } from './reads.ts'
import { daily } from './sweeps.ts'

export {
	ENTRY_ORDER,
	type EntryRow,
	SEES_ENTRY,
	pendingApprovals,
	presentEntry,
	statusOn,
	visibleEntries
} from './queries.ts'

export const feature: Feature = {
	endpoints: [...reads, ...changes],
	attachments: [
		{ itemType: ITEM_TYPE, visible: entryById, outlivesUploader: true }
	],
	counts: [
		{
			tile: 'gallery',
			waiting: (db, scope) =>
				pendingApprovals(db, scope)
					.clearSelect()
					.select('mine.schemeId')
		}
	],
	daily,
	// An entry's words are about someone else, so its author's download leaves them out.
	exportUser: async (db, userId) => ({
		galleryEntries: await db
			.selectFrom('galleryEntries')
			.select(['id', 'schemeId', 'createdAt'])
			.where('createdBy', '=', userId)
			.orderBy('createdAt')
			.execute()
	})
}
