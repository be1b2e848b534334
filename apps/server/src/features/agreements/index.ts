import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { askForRenewals } from './renewal.ts'

export const feature: Feature = {
	endpoints,
	everyMinute: [askForRenewals],
	reactions: [
		on('userErased', ({ trx }, { userId }) =>
			trx
				.deleteFrom('acceptances')
				.where(
					'membershipId',
					'in',
					trx
						.selectFrom('memberships')
						.select('id')
						.where('userId', '=', userId)
				)
				.execute()
		)
	],
	exportUser: async (db, userId) => ({
		rulesAccepted: await db
			.selectFrom('acceptances')
			.innerJoin('memberships', 'memberships.id', 'membershipId')
			.innerJoin('agreements', join =>
				join
					.onRef('agreements.schemeId', '=', 'memberships.schemeId')
					.onRef('agreements.version', '=', 'acceptances.version')
			)
			.select([
				'agreements.schemeId',
				'agreements.version',
				'text',
				'acceptedAt'
			])
			.where('userId', '=', userId)
			.orderBy('acceptedAt')
			.execute()
	})
}
