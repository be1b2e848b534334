import type { Feature } from '#access/feature'

import {
	forgetWarningOnReturn,
	setDormancyEndpoint,
	sweepDormant
} from './dormancy.ts'
import { endpoints } from './endpoints.ts'
import { promptReviews } from './prompt.ts'
import { dueReviews } from './queries.ts'

export { callReviews } from './call.ts'

export const feature: Feature = {
	endpoints: [...endpoints, setDormancyEndpoint],
	reactions: [forgetWarningOnReturn],
	daily: [promptReviews, sweepDormant],
	counts: [{ tile: 'members', waiting: dueReviews }],
	exportUser: async (db, userId) => ({
		accessReviews: await db
			.selectFrom('reviewDecisions')
			.innerJoin('reviews', 'reviews.id', 'reviewId')
			.innerJoin('memberships', 'memberships.id', 'membershipId')
			.select(['reviews.schemeId', 'decision', 'finishedAt'])
			.where('userId', '=', userId)
			.execute()
	})
}
