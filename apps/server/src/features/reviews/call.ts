import { sql } from 'kysely'

import { activity } from '#access/activity'
import type { Change } from '#access/change'

const CALLED = activity('review.called', 'scheme', 'made an access review due')

/** Makes every scheme's review due now, and starts afresh any that is under way. */
export async function callReviews(change: Change): Promise<void> {
	await change.trx
		.deleteFrom('reviews')
		.where('finishedAt', 'is', null)
		.execute()
	const { rows } = await sql<{ schemeId: string }>`
		insert into "reviewSettings" ("schemeId", "calledAt")
		select id, ${change.now} from schemes
		on conflict ("schemeId") do update set "calledAt" = excluded."calledAt", "promptedAt" = null
		returning "schemeId"
	`.execute(change.trx)
	for (const { schemeId } of rows)
		change.log(CALLED, { schemeId, targetId: schemeId })
}
