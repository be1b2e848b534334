import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { detachFromPremises } from './attach.ts'
import { details } from './details.ts'
import { reads } from './reads.ts'
import { staffing } from './staffing.ts'

export { attachToPremises } from './attach.ts'
export { matchOrCreatePremises } from './match.ts'
export {
	isPremisesManager,
	loadPremises,
	visiblePremises,
	workplacesAt
} from './queries.ts'
export { setManager } from './staffing.ts'

export const feature: Feature = {
	endpoints: [...reads, ...details, ...staffing],
	reactions: [
		on('membershipEnded', (change, { membership }) =>
			detachFromPremises(change, membership)
		)
	],
	exportUser: async (db, userId) => ({
		premises: await db
			.selectFrom('premisesStaff')
			.innerJoin('memberships', 'memberships.id', 'membershipId')
			.innerJoin('premises', 'premises.id', 'premisesId')
			.select(['premises.schemeId', 'premises.name', 'manager'])
			.where('userId', '=', userId)
			.execute()
	})
}
