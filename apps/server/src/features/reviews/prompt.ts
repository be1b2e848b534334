import { sql } from 'kysely'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { activeCoordinatorIds } from '#access/membership'
import { JOB, write } from '#access/write'
import { tellMembers } from '#features/notices'

import { DUE_AT, isDue } from './queries.ts'

const PROMPTED = activity(
	'review.prompted',
	'scheme',
	'told the Coordinators that an access review is due'
)

async function prompt(change: Change, schemeId: string): Promise<void> {
	const promptedAt = change.now
	await change.trx
		.insertInto('reviewSettings')
		.values({ schemeId, promptedAt })
		.onConflict(clash =>
			clash.column('schemeId').doUpdateSet({ promptedAt })
		)
		.execute()
	const userIds = await activeCoordinatorIds(change, schemeId)
	change.log(PROMPTED, { schemeId, targetId: schemeId })
	change.refresh(userIds, ['schemes'])
	await tellMembers(change, {
		schemeId,
		userIds,
		text: 'An access review is due. Open Members to check that everyone still needs to be in the scheme.',
		alwaysEmail: true
	})
}

export const promptReviews: Sweep = async (server, now) => {
	const due = await server.db
		.selectFrom('schemes')
		.leftJoin('reviewSettings', 'reviewSettings.schemeId', 'schemes.id')
		.select('schemes.id')
		.where('closedAt', 'is', null)
		.where(isDue(now))
		.where(sql<boolean>`coalesce("promptedAt" < ${DUE_AT}, true)`)
		.execute()
	for (const { id } of due)
		await write(server, JOB, change => prompt(change, id))
}
