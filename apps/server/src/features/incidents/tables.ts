import type { Generated } from 'kysely'

import type {
	IncidentCategory,
	IncidentStatus
} from '@crime-watch/contract/incidents'

declare module '#platform/database/tables' {
	interface Tables {
		incidents: {
			id: string
			schemeId: string
			reporterId: string
			clientId: string | null
			occurredAt: string
			venue: string
			premisesId: string | null
			category: IncidentCategory
			description: string
			/** May name an entry that the viewer cannot see: read it through `visibleIncidents`. */
			galleryEntryId: string | null
			status: Generated<IncidentStatus>
			policeReference: string | null
			createdAt: string
		}
	}
}
