import {
	decideReview,
	finishReview,
	getReview,
	listReviewQueue,
	setDormancy
} from '@crime-watch/contract/reviews'

import { example } from '#test/example'

export const examples = [
	example(getReview),
	example(listReviewQueue),
	example(decideReview, (_, { params, member }) => ({
		params: { ...params, membershipId: member.membershipId },
		body: { decision: 'keep' as const }
	})),
	example(finishReview, (_, { params }) => ({
		params,
		body: { keepRest: true }
	})),
	example(setDormancy, (_, { params }) => ({
		params,
		body: { suspendAfterDays: 90 }
	}))
]
