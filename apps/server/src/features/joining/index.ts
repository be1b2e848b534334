import type { Feature } from '#access/feature'

import { answering } from './answer.ts'
import { asking } from './ask.ts'
import { eraseOldRequests, reactions } from './erase.ts'
import { serveLandingPage } from './landing.ts'
import { managingLink } from './link.ts'
import { printing } from './print.ts'
import { waitingRequests } from './queries.ts'

export { eraseRequests } from './erase.ts'
export { askingStateOf, requestsInFull } from './queries.ts'
export { askOne, askSchemes } from './request.ts'
export { loadJoinLink, loadLinkedScheme } from './tokens.ts'

export const feature: Feature = {
	endpoints: [...managingLink, ...asking, ...answering, ...printing],
	pages: serveLandingPage,
	reactions,
	daily: [eraseOldRequests],
	counts: [{ tile: 'members', waiting: waitingRequests }],
	exportUser: async (db, userId) => ({
		requestsToJoin: await db
			.selectFrom('joinRequests')
			.select([
				'schemeId',
				'role',
				'note',
				'premises',
				'createdAt',
				'declinedAt'
			])
			.where('userId', '=', userId)
			.execute()
	})
}
