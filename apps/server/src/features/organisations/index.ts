import { sql } from 'kysely'

import { ORGANISATION_LIMITS } from '@crime-watch/contract/organisations'

import { on } from '#access/events'
import type { Feature } from '#access/feature'
import { verifiedAddressOf } from '#access/people'
import { wentToPastAddress } from '#features/identity'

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
	visibleClaims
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

const INVITED_AT = sql`"expiresAt" - make_interval(days => ${ORGANISATION_LIMITS.invitationDays})`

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
				.where(eb =>
					eb.or([
						eb('email', '=', email),
						wentToPastAddress(
							userId,
							'organisationInvitations.email',
							INVITED_AT
						)
					])
				)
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
		organisationInvitations: await db
			.selectFrom('organisationInvitations')
			.innerJoin('organisations', 'organisations.id', 'organisationId')
			.select(['name', 'expiresAt'])
			.where('email', '=', verifiedAddressOf(userId))
			.execute(),
		premisesClaimed: await db
			.selectFrom('premisesClaims')
			.select(['schemeId', 'premisesId', 'createdAt', 'confirmedAt'])
			.where('claimedBy', '=', userId)
			.execute(),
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
