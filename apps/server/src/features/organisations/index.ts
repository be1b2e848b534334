import { sql } from 'kysely'

import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { settleBusinessBadges } from './business-badges.ts'
import { waitingClaims } from './claim-queries.ts'
import { claims, dropClaimsOnSale } from './claims.ts'
import { commands } from './commands.ts'
import { coverage } from './coverage.ts'
import { followMemberships, holdings } from './holdings.ts'
import { eraseOldInvitations, invitations } from './invitations.ts'
import { releaseStranded, removeLeaver, strikeOff } from './leavers.ts'
import { people } from './people.ts'
import { heldFor } from './queries.ts'
import { trust } from './trust.ts'

export {
	AWAITS_VIEWER,
	claimedPremises,
	visibleClaims,
	waitingClaims
} from './claim-queries.ts'
export { isLastCoordinator } from './last-coordinator.ts'
export { hold, keepingHolding } from './holdings.ts'
export {
	administratorsOf,
	heldFor,
	organisationAt,
	organisationsOf,
	schemeAt
} from './queries.ts'
export { mayVouch } from './vouching.ts'

export const feature: Feature = {
	endpoints: [
		...people,
		...invitations,
		...holdings,
		...coverage,
		...claims,
		...trust,
		removeLeaver
	],
	reactions: [
		...followMemberships,
		dropClaimsOnSale,
		on('domainProved', (change, { userId }) =>
			settleBusinessBadges(change, userId)
		),
		on('forcesChanged', ({ trx }, { forceId }) =>
			sql`
				update organisations set name = forces.name from forces
				where forces.id = ${forceId} and "forceId" = forces.id
			`.execute(trx)
		),
		on('userErased', async (change, { userId, email }) => {
			const { trx } = change
			await trx
				.deleteFrom('organisationInvitations')
				.where('email', '=', email)
				.execute()
			const places = await trx
				.selectFrom('organisationPeople')
				.select('organisationId')
				.where('userId', '=', userId)
				.execute()
			for (const { organisationId } of places)
				await strikeOff(change, organisationId, userId)
		})
	],
	everyMinute: [releaseStranded],
	daily: [eraseOldInvitations],
	counts: [{ tile: 'members', waiting: waitingClaims }],
	commands,
	exportUser: async (db, userId) => ({
		organisations: await db
			.selectFrom('organisationPeople as own')
			.innerJoin(
				'organisations',
				'organisations.id',
				'own.organisationId'
			)
			.select([
				'name',
				'kind',
				'admin',
				'own.joinedAt',
				sql<string[]>`array(
					select "schemeId" from memberships
					where memberships."userId" = own."userId" and status <> 'removed' and ${heldFor('memberships')} = organisations.id
				)`.as('heldSchemeIds')
			])
			.where('own.userId', '=', userId)
			.execute()
	})
}
