import { LINK_LIMITS } from '@crime-watch/contract/links'
import { shift } from '@crime-watch/contract/london'

import { on } from '#access/events'
import type { Sweep } from '#access/feature'
import { JOB, write } from '#access/write'

import { end } from './actions.ts'
import { ENDED, LAPSED, record, recordForOther } from './record.ts'

export const endLinksOfErased = on(
	'schemeErased',
	async (change, { schemeId }) => {
		const sides = await change.trx
			.selectFrom('links')
			.selectAll()
			.where('schemeId', '=', schemeId)
			.execute()
		await change.lock(sides.map(side => side.otherId))
		for (const side of sides) {
			await end(change, side)
			recordForOther(change, ENDED, side)
		}
	}
)

export const lapseOldRequests: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const due = change.trx
			.selectFrom('links')
			.selectAll()
			.where('asked', '=', true)
			.where('acceptedAt', 'is', null)
			.where(
				'createdAt',
				'<=',
				shift(now, { days: -LINK_LIMITS.keptDays })
			)
		await change.lock(
			(await due.execute()).flatMap(side => [side.schemeId, side.otherId])
		)
		// Read again, since one may have been accepted in the meantime.
		for (const side of await due.execute()) {
			await end(change, side)
			record(change, LAPSED, side)
		}
	})
