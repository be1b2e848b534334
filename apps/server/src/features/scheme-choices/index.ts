import {
	arrangeScheme,
	getSchemeGrouping,
	setSchemeGrouping
} from '@crime-watch/contract/my-schemes'

import { activity } from '#access/activity'
import { on } from '#access/events'
import type { Feature } from '#access/feature'
import { answers, writes } from '#access/http/endpoint'
import type { Db } from '#platform/database/tables'

const ARRANGED = activity(
	'member.arranged_scheme',
	'scheme',
	'changed whether the scheme is a favourite or muted',
	{ private: true }
)

const GROUPED = activity(
	'account.grouped_schemes',
	'user',
	'changed how their schemes are grouped'
)

function groupingOf(db: Db, userId: string) {
	return db
		.selectFrom('users')
		.select('schemeGrouping as grouping')
		.where('id', '=', userId)
		.executeTakeFirstOrThrow()
}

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
		}),
		answers(getSchemeGrouping, ({ db, caller }) =>
			groupingOf(db, caller.userId)
		),
		writes(setSchemeGrouping, async (change, { caller, body }) => {
			await change.trx
				.updateTable('users')
				.set({ schemeGrouping: body.grouping })
				.where('id', '=', caller.userId)
				.execute()
			change.log(GROUPED, { schemeId: null, targetId: caller.userId })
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
		schemeGrouping: (await groupingOf(db, userId)).grouping,
		schemeChoices: await db
			.selectFrom('memberships')
			.select(['schemeId', 'favourite', 'muted'])
			.where('userId', '=', userId)
			.where(eb => eb.or({ favourite: true, muted: true }))
			.execute()
	})
}
