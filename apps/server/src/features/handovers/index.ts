import {
	listHandoverRequests,
	listHandovers
} from '@crime-watch/contract/handovers'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { scopeOf } from '#access/standing'

import { answering } from './answer.ts'
import { cancelling, endCoverOnDate, eraseOldHandovers } from './cancel.ts'
import { writeOffLoans } from './loans.ts'
import { followPremises } from './premises.ts'
import {
	handoverRequests,
	parts,
	visibleHandovers,
	waitingHandovers
} from './queries.ts'
import { reactions } from './reactions.ts'
import { starting } from './start.ts'

export { handoverRequests }

export const feature: Feature = {
	endpoints: [
		answers(listHandovers, ({ db, now, caller, query }) =>
			paginate(visibleHandovers(db, caller, now), query, {
				by: ['handovers.id'],
				descending: true
			})
		),
		answers(listHandoverRequests, ({ db, now, caller, query }) =>
			paginate(
				handoverRequests(
					db,
					scopeOf(caller.userId, now, query.schemeId)
				),
				query,
				{ by: ['handoverParts.id'] }
			)
		),
		starting,
		cancelling,
		...answering
	],
	reactions: [...reactions, ...followPremises, writeOffLoans],
	everyMinute: [endCoverOnDate],
	daily: [eraseOldHandovers],
	counts: [{ tile: 'members', waiting: waitingHandovers }],
	exportUser: async (db, userId) => ({
		handovers: await parts(db)
			.clearSelect()
			.select([
				'kind',
				'schemeId',
				'state',
				'leaverId',
				'successorId',
				'handovers.endsAt'
			])
			.where(eb => eb.or({ leaverId: userId, successorId: userId }))
			.execute()
	})
}
