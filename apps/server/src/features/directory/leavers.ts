import { sql } from 'kysely'

import { activity } from '#access/activity'
import { on } from '#access/events'
import { eraseRequests } from '#features/joining'

const LAPSED = activity(
	'join_request.left_organisation',
	'scheme',
	'withdrew the request of an officer who has left their organisation'
)

/** A Coordinator who answers late must not let a former officer in as an Authority. */
export const withdrawLeaversRequests = on(
	'leftPublicBody',
	async (change, { userId }) => {
		const theirs = sql<boolean>`"userId" = ${userId} and role = 'authority' and "declinedAt" is null`
		const asked = await change.trx
			.selectFrom('joinRequests')
			.select('schemeId')
			.where(theirs)
			.execute()
		await change.lock(asked.map(request => request.schemeId))
		for (const { schemeId } of await eraseRequests(change, theirs))
			change.log(LAPSED, { schemeId, targetId: schemeId })
	}
)
