import { type Reaction, on } from '#access/events'
import type { Db } from '#platform/database/tables'

/** Whoever resets an unverified account's password may not be the person who wrote from it. */
export const trackReclaimed: Reaction[] = [
	on('accountReclaimed', ({ trx }, { userId }) =>
		trx
			.insertInto('unvouchedMemberships')
			.columns(['membershipId'])
			.expression(
				trx
					.selectFrom('memberships')
					.select('id')
					.where('userId', '=', userId)
			)
			.onConflict(clash => clash.doNothing())
			.execute()
	),
	on('membershipChanged', async ({ trx }, { before, after }) => {
		if (before && before.status !== 'active' && after.status === 'active')
			await trx
				.deleteFrom('unvouchedMemberships')
				.where('membershipId', '=', after.id)
				.execute()
	})
]

/** The schemes that have not let a reclaimed account back in. */
export async function unvouchedSchemes(
	db: Db,
	userId: string
): Promise<string[]> {
	const held = await db
		.selectFrom('unvouchedMemberships')
		.innerJoin('memberships', 'memberships.id', 'membershipId')
		.select('schemeId')
		.where('userId', '=', userId)
		.execute()
	return held.map(row => row.schemeId)
}
