import { arrangeScheme } from '@crime-watch/contract/my-schemes'

import { activity } from '#access/activity'
import { on } from '#access/events'
import type { Feature } from '#access/feature'
import { writes } from '#access/http/endpoint'

const ARRANGED = activity(
	'member.arranged_scheme',
	'scheme',
	'changed whether the scheme is a favourite or muted',
	{ private: true }
)

export const feature: Feature = {
	endpoints: [
		writes(arrangeScheme, async (change, { standing, body }) => {
			const { schemeId, membershipId } = standing
			await change.trx
				.updateTable('memberships')
				.set(eb => ({
					favourite: body.favourite ?? eb.ref('favourite'),
					muted: body.muted ?? eb.ref('muted')
				}))
				.where('id', '=', membershipId)
				.execute()
			change.log(ARRANGED, { schemeId, targetId: schemeId, detail: body })
		})
	],
	reactions: [
		// Someone let back in years later should not find the scheme silent.
		on(
			'membershipEnded',
			({ trx }, { membership: { id, favourite, muted } }) =>
				favourite || muted
					? trx
							.updateTable('memberships')
							.set({ favourite: false, muted: false })
							.where('id', '=', id)
							.execute()
					: undefined
		)
	],
	exportUser: async (db, userId) => ({
		schemeChoices: await db
			.selectFrom('memberships')
			.select(['schemeId', 'favourite', 'muted'])
			.where('userId', '=', userId)
			.where(eb => eb.or({ favourite: true, muted: true }))
			.execute()
	})
}
