import { sql } from 'kysely'

import {
	claimPremises,
	confirmClaim,
	endClaim,
	listPremisesClaims,
	listWaitingClaims
} from '@crime-watch/contract/holdings'
import type { Organisation } from '@crime-watch/contract/organisations'
import type { Premises } from '@crime-watch/contract/premises'

import type { Change } from '#access/change'
import { on } from '#access/events'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { notify, withdrawNotifications } from '#access/notify'
import { paginate } from '#access/paging'
import { conflict, forbidden, found } from '#access/refusal'
import { type Scope, scopeOf } from '#access/standing'
import { tellMembers } from '#features/notices'
import { loadPremises } from '#features/premises'
import type { Db } from '#platform/database/tables'

import { CLAIMED, CLAIM_CONFIRMED, CLAIM_ENDED } from './activities.ts'
import { AWAITS_VIEWER, visibleClaims } from './claim-queries.ts'
import { organisationAt, refreshOrganisation } from './queries.ts'

/** An administrator can claim any premises. Anyone else in the business can claim one where they work. */
async function claimants(
	db: Db,
	{ userId, now }: Scope,
	premises: Premises
): Promise<Organisation[]> {
	const rows = await db
		.selectFrom('organisationPeople as own')
		.innerJoin('organisations', 'organisations.id', 'own.organisationId')
		.select(organisationAt('own.organisationId', now).as('organisation'))
		.where('own.userId', '=', userId)
		.where('kind', '=', 'business')
		.$if(!premises.mine, places => places.where('admin', '=', true))
		.where(
			sql<boolean>`not exists (
				select from "premisesClaims" as claim where claim."premisesId" = ${premises.id}
					and (claim."confirmedAt" is not null or claim."organisationId" = own."organisationId")
			)`
		)
		.orderBy('own.joinedAt')
		.execute()
	return rows.map(row => row.organisation)
}

async function loadClaim({ trx }: Change, scope: Scope, claimId: string) {
	return found(
		await visibleClaims(trx, scope)
			.where('premisesClaims.id', '=', claimId)
			.executeTakeFirst(),
		'claim'
	)
}

async function dropClaims(
	change: Change,
	premisesId: string,
	comparison: '=' | '<>',
	claimId: string
): Promise<void> {
	const dropped = await change.trx
		.deleteFrom('premisesClaims')
		.where('premisesId', '=', premisesId)
		.where('id', comparison, claimId)
		.returning(['id', 'organisationId', 'schemeId'])
		.execute()
	for (const { id, organisationId, schemeId } of dropped) {
		await withdrawNotifications(change, 'organisation', id)
		await refreshOrganisation(change, organisationId)
		change.announce(schemeId, endClaim.topics)
	}
}

export const dropClaimsOnSale = on(
	'premisesChangedHands',
	(change, { premisesId }) => dropClaims(change, premisesId, '<>', '')
)

export const claims: Endpoint[] = [
	answers(listWaitingClaims, ({ db, now, caller, query }) =>
		paginate(
			visibleClaims(
				db,
				scopeOf(caller.userId, now, query.schemeId)
			).where(AWAITS_VIEWER),
			query,
			{
				by: ['premisesClaims.id']
			}
		)
	),

	answers(listPremisesClaims, async ({ db, scope, params }) => {
		const premises = await loadPremises(db, scope, params.premisesId)
		return {
			items: await visibleClaims(db, scope)
				.where('premisesId', '=', premises.id)
				.orderBy('premisesClaims.id')
				.execute(),
			next: null,
			choices: await claimants(db, scope, premises)
		}
	}),

	writes(
		claimPremises,
		async (
			change,
			{
				scope,
				params: { schemeId, premisesId },
				body: { organisationId }
			}
		) => {
			const premises = await loadPremises(change.trx, scope, premisesId)
			const choices = await claimants(change.trx, scope, premises)
			if (!choices.some(choice => choice.id === organisationId))
				throw forbidden(
					'A premises can be claimed once, by an administrator of the business or by one of its people who works there.'
				)
			const id = newId()
			await change.trx
				.insertInto('premisesClaims')
				.values({
					id,
					schemeId,
					premisesId,
					organisationId,
					claimedBy: scope.userId,
					createdAt: change.now
				})
				.execute()
			change.log(CLAIMED, {
				schemeId,
				targetId: premisesId,
				detail: { organisationId }
			})
			await notify(change, {
				type: 'organisation',
				targetId: id,
				text: 'A business has claimed a premises',
				to: { schemeIds: [schemeId], holding: 'runScheme' }
			})
			return { id }
		},
		{ locks: true }
	),

	writes(
		confirmClaim,
		async (change, { scope, params: { schemeId, claimId } }) => {
			const {
				confirmed,
				premisesId,
				premisesName,
				organisation,
				claimedBy
			} = await loadClaim(change, scope, claimId)
			if (confirmed)
				throw conflict(
					'already_answered',
					'That claim has already been confirmed.'
				)
			await dropClaims(change, premisesId, '<>', claimId)
			await change.trx
				.updateTable('premisesClaims')
				.set({ confirmedAt: change.now })
				.where('id', '=', claimId)
				.execute()
			change.log(CLAIM_CONFIRMED, {
				schemeId,
				targetId: premisesId,
				detail: { organisationId: organisation.id }
			})
			await withdrawNotifications(change, 'organisation', claimId)
			await refreshOrganisation(change, organisation.id)
			await tellMembers(change, {
				schemeId,
				userIds: [claimedBy.id],
				text: `${premisesName} is confirmed as belonging to ${organisation.name}.`,
				appOnly: true
			})
		},
		{ locks: true }
	),

	writes(
		endClaim,
		async (change, { scope, params: { schemeId, claimId } }) => {
			const {
				mayEnd,
				premisesId,
				premisesName,
				organisation,
				claimedBy
			} = await loadClaim(change, scope, claimId)
			if (!mayEnd)
				throw forbidden(
					'Only a Coordinator, or an administrator of the business, can end its claim.'
				)
			await dropClaims(change, premisesId, '=', claimId)
			change.log(CLAIM_ENDED, {
				schemeId,
				targetId: premisesId,
				detail: { organisationId: organisation.id }
			})
			await tellMembers(change, {
				schemeId,
				userIds: [claimedBy.id],
				text: `${premisesName} is not recorded as belonging to ${organisation.name}.`,
				appOnly: true
			})
		},
		{ locks: true }
	)
]
