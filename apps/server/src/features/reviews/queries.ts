import { type Expression, type RawBuilder, sql } from 'kysely'

import {
	REVIEW_LIMITS,
	type ReviewState,
	type Tally
} from '@crime-watch/contract/reviews'

import { personAt } from '#access/people'
import { type Scope, holds } from '#access/standing'
import { type Roll, type Viewing, roll, statusAt } from '#features/members'
import type { Db } from '#platform/database/tables'

/** Of a row of `schemes`. */
export const DUE_AT = sql<string>`least(coalesce(
	(select max("finishedAt") from reviews where "schemeId" = schemes.id), schemes."createdAt"
) + make_interval(months => ${sql.lit(REVIEW_LIMITS.everyMonths)}), (
	select "calledAt" from "reviewSettings" as called
	where called."schemeId" = schemes.id and not exists (
		select from reviews where "schemeId" = schemes.id and "finishedAt" >= called."calledAt"
	)
))`

/** A scheme of one has nobody to review. */
export function isDue(now: string): RawBuilder<boolean> {
	return sql`(case when ${DUE_AT} <= ${now} then exists (
		select from memberships where "schemeId" = schemes.id and status <> 'removed' offset 1
	) else false end)`
}

export function dueReviews(
	db: Db,
	scope: Scope
): Expression<{ schemeId: string }> {
	return db
		.selectFrom('schemes')
		.innerJoin(scope.mine, 'mine.schemeId', 'schemes.id')
		.select('mine.schemeId')
		.where(holds('runScheme'))
		.where(isDue(scope.now))
}

/** Everyone but the reviewer about whom the review under way has no decision. */
export function undecided<Row>(
	rows: Roll<Row>,
	{ standing, now }: Viewing
): Roll<Row> {
	return rows
		.where('memberships.id', '<>', standing.membershipId)
		.where(statusAt(now), '<>', 'removed')
		.where(
			sql<boolean>`not exists (
				select from "reviewDecisions" join reviews on reviews.id = "reviewId"
				where "membershipId" = memberships.id and "finishedAt" is null
			)`
		)
}

function tallyOf(reviewId: RawBuilder<unknown>): RawBuilder<Tally> {
	return sql`(
		select json_build_object(
			'keep', count(*) filter (where decision = 'keep'),
			'suspend', count(*) filter (where decision = 'suspend'),
			'remove', count(*) filter (where decision = 'remove')
		) from "reviewDecisions" where "reviewId" = ${reviewId}
	)`
}

export async function loadReviewState(
	db: Db,
	viewing: Viewing
): Promise<ReviewState> {
	const {
		standing: { schemeId },
		now
	} = viewing
	const state = await db
		.selectFrom('schemes')
		.leftJoin('reviewSettings', 'reviewSettings.schemeId', 'schemes.id')
		.select([
			'suspendAfterDays',
			DUE_AT.as('dueAt'),
			isDue(now).as('due'),
			tallyOf(
				sql`(select id from reviews where "schemeId" = schemes.id and "finishedAt" is null)`
			).as('decided')
		])
		.where('schemes.id', '=', schemeId)
		.executeTakeFirstOrThrow()
	const { remaining } = await undecided(roll(db, viewing), viewing)
		.select(sql<number>`count(*)`.as('remaining'))
		.executeTakeFirstOrThrow()
	const past = await db
		.selectFrom('reviews')
		.select(eb => [
			'id',
			eb.ref('finishedAt').$notNull().as('finishedAt'),
			personAt('reviews.finishedBy', now).as('finishedBy'),
			tallyOf(sql`reviews.id`).as('decided')
		])
		.where('schemeId', '=', schemeId)
		.where('finishedAt', 'is not', null)
		.orderBy('finishedAt', 'desc')
		.limit(REVIEW_LIMITS.listed)
		.execute()
	return { ...state, remaining, past }
}
