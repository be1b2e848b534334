import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { waitingLinks } from './queries.ts'
import { endLinksOfErased, lapseOldRequests } from './tidy.ts'

export { visibleLinks } from './present.ts'
export { FLOWS, GALLERY_FLOWS, waitingLinks } from './queries.ts'

export const feature: Feature = {
	endpoints,
	reactions: [endLinksOfErased],
	daily: [lapseOldRequests],
	counts: [{ tile: 'members', waiting: waitingLinks }]
}
