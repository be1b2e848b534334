import type { Feature } from '#access/feature'

import { changes } from './changes.ts'
import { ITEM_TYPE, entryById, pendingApprovals } from './queries.ts'
import { reads } from './reads.ts'
import { search } from './search.ts'
import { reactions } from './share-ends.ts'
import { sharing } from './sharing.ts'
import { daily } from './sweeps.ts'
import { followRename } from './venues.ts'

export {
	ENTRY_ORDER,
	linkableEntry,
	pendingApprovals,
	shownId,
	unapprovedIds,
	visibleEntries
} from './queries.ts'

export const feature: Feature = {
	endpoints: [...reads, ...changes, ...search, ...sharing],
	reactions: [...reactions, followRename],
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
			.execute(),
		galleryShares: await db
			.selectFrom('galleryShares')
			.select(['entryId', 'fromId', 'toId', 'createdAt'])
			.where('sharedBy', '=', userId)
			.orderBy('id')
			.execute()
	})
}
