import { sql } from 'kysely'

import type { PremisesClaim } from '@crime-watch/contract/holdings'

import type { Selection } from '#access/paging'
import { personAt } from '#access/people'
import { type Scope, holds } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { organisationAt, organisationsOf, schemeAt } from './queries.ts'

export const AWAITS_VIEWER = sql<boolean>`("premisesClaims"."confirmedAt" is null and ${holds('runScheme')})`

function claimsIn(db: Db, scope: Scope) {
	return db
		.selectFrom('premisesClaims')
		.innerJoin(scope.mine, 'mine.schemeId', 'premisesClaims.schemeId')
}

/** Everyone sees a confirmed claim. Until then, only Coordinators and the business's own people do. */
export function visibleClaims(
	db: Db,
	scope: Scope
): Selection<'premisesClaims', PremisesClaim> {
	const { userId, now } = scope
	return claimsIn(db, scope)
		.select([
			'premisesClaims.id',
			'premisesClaims.premisesId',
			sql<string>`(select name from premises where premises.id = "premisesId")`.as(
				'premisesName'
			),
			schemeAt('premisesClaims.schemeId').as('scheme'),
			organisationAt('premisesClaims.organisationId', now).as(
				'organisation'
			),
			personAt('premisesClaims.claimedBy', now).as('claimedBy'),
			sql<boolean>`"confirmedAt" is not null`.as('confirmed'),
			sql<boolean>`(${holds('runScheme')} or "organisationId" in ${organisationsOf(userId, 'administered')}
				or ("confirmedAt" is null and "claimedBy" = ${userId}))`.as('mayEnd')
		])
		.where(
			sql<boolean>`("confirmedAt" is not null or ${holds('runScheme')} or "organisationId" in ${organisationsOf(userId)})`
		)
}

/** Claims that wait on the viewer as a Coordinator. */
export function waitingClaims(
	db: Db,
	scope: Scope
): Selection<
	'premisesClaims',
	{ id: string; schemeId: string; createdAt: string }
> {
	return claimsIn(db, scope)
		.select([
			'premisesClaims.id',
			'premisesClaims.schemeId',
			'premisesClaims.createdAt'
		])
		.where(AWAITS_VIEWER)
}

/** The confirmed premises of the viewer's businesses, in schemes that the viewer can open. */
export function claimedPremises(
	db: Db,
	scope: Scope
): Selection<
	'premisesClaims',
	{ premisesId: string; schemeId: string; organisationId: string }
> {
	return claimsIn(db, scope)
		.select([
			'premisesClaims.premisesId',
			'premisesClaims.schemeId',
			'premisesClaims.organisationId'
		])
		.where('premisesClaims.confirmedAt', 'is not', null)
		.where(
			'premisesClaims.organisationId',
			'in',
			organisationsOf(scope.userId)
		)
}
