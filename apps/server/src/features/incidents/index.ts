import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { ITEM_TYPE, incidentById } from './queries.ts'

export { changeIncident } from './manage.ts'
export {
	INCIDENT_ORDER,
	type IncidentRow,
	presentIncident,
	visibleIncidents
} from './queries.ts'

export const feature: Feature = {
	endpoints,
	reactions: [
		on('shareEnded', ({ trx }, { entryId, toId }) =>
			trx
				.updateTable('incidents')
				.set({ galleryEntryId: null })
				.where('galleryEntryId', '=', entryId)
				.where('schemeId', '=', toId)
				.execute()
		)
	],
	attachments: [{ itemType: ITEM_TYPE, visible: incidentById }],
	exportUser: async (db, userId) => ({
		incidents: await db
			.selectFrom('incidents')
			.select([
				'id',
				'schemeId',
				'occurredAt',
				'venue',
				'category',
				'description',
				'status',
				'createdAt'
			])
			.where('reporterId', '=', userId)
			.orderBy('createdAt')
			.execute()
	})
}
