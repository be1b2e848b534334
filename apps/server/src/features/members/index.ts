import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { changes } from './changes.ts'
import { catchUpWithDates, forgetEndWarnings, warnOfEndDates } from './dates.ts'
import { holdSuspensions } from './held-suspensions.ts'
import { awaitingViewer } from './queries.ts'
import { reads } from './reads.ts'

export { forEachLocked } from './dates.ts'
export { loadMember } from './directory.ts'
export { manageMember } from './manage.ts'
export {
	LAST_SEEN,
	type Roll,
	type Viewing,
	memberDetails,
	roll,
	statusAt
} from './queries.ts'

export const feature: Feature = {
	endpoints: [...reads, ...changes],
	reactions: [
		holdSuspensions,
		forgetEndWarnings,
		on('userErased', ({ trx }, { userId }) =>
			trx
				.updateTable('memberships')
				.set({ statusReason: null })
				.where('userId', '=', userId)
				.execute()
		)
	],
	everyMinute: [catchUpWithDates, warnOfEndDates],
	counts: [{ tile: 'members', waiting: awaitingViewer }],
	exportUser: async (db, userId) => ({
		memberships: await db
			.selectFrom('memberships')
			.innerJoin('schemes', 'schemes.id', 'memberships.schemeId')
			.leftJoin('presets', 'presets.id', 'memberships.presetId')
			.select([
				'memberships.schemeId',
				'schemes.name as scheme',
				'role',
				'presets.name as title',
				'memberships.permissions',
				'status',
				'statusReason',
				'suspendedUntil',
				'joinedAt',
				'endsAt'
			])
			.where('userId', '=', userId)
			.execute()
	})
}
