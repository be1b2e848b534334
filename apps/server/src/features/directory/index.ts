import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { asking } from './ask.ts'
import { browsing } from './browse.ts'
import { withdrawLeaversRequests } from './leavers.ts'
import { listing, unlist } from './listing.ts'

export { matchesSearch } from './queries.ts'

export const feature: Feature = {
	endpoints: [...listing, ...browsing, ...asking],
	reactions: [
		withdrawLeaversRequests,
		on('verificationWithdrawn', (change, { schemeId }) =>
			unlist(change, schemeId)
		)
	]
}
