import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { asking } from './ask.ts'
import { browsing } from './browse.ts'
import { listing, unlist } from './listing.ts'

export const feature: Feature = {
	endpoints: [...listing, ...browsing, ...asking],
	reactions: [
		on('verificationWithdrawn', (change, { schemeId }) =>
			unlist(change, schemeId)
		)
	]
}
