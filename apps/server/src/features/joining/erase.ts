import { type Expression, type SqlBool, sql } from 'kysely'

import { JOINING_LIMITS } from '@crime-watch/contract/joining'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import type { Sweep } from '#access/feature'
import { isRegrant } from '#access/membership'
import { withdrawNotifications } from '#access/notify'
import { JOB, write } from '#access/write'

import { ERASED } from './activities.ts'

export async function eraseRequests(
	change: Change,
	which: Expression<SqlBool>
): Promise<{ schemeId: string }[]> {
	const erased = await change.trx
		.deleteFrom('joinRequests')
		.where(which)
		.returning(['id', 'schemeId', 'userId'])
		.execute()
	for (const { id, schemeId, userId } of erased) {
		await withdrawNotifications(change, 'request', id)
		change.announce(schemeId, ['joining', 'schemes'])
		change.refresh([userId], ['joining'])
	}
	return erased
}

export const reactions: Reaction[] = [
	// A spare request must not bring back someone who is later suspended or removed.
	on('membershipChanged', (change, { before, after }) =>
		after.status === 'removed' || isRegrant(before, after)
			? undefined
			: eraseRequests(
					change,
					sql`"userId" = ${after.userId} and "schemeId" = ${after.schemeId}`
				)
	),
	on('userErased', (change, { userId }) =>
		eraseRequests(change, sql`"userId" = ${userId}`)
	)
]

export const eraseOldRequests: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const cutoff = shift(now, { days: -JOINING_LIMITS.keptDays })
		const erased = await eraseRequests(
			change,
			sql`"createdAt" <= ${cutoff}`
		)
		for (const [schemeId, { length: count }] of Map.groupBy(
			erased,
			row => row.schemeId
		))
			change.log(ERASED, {
				schemeId,
				targetId: schemeId,
				detail: { count }
			})
	})
