import { sql } from 'kysely'

import {
	type Agreement,
	listAcceptances
} from '@crime-watch/contract/agreements'
import { fold } from '@crime-watch/contract/fold'

import { answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { personAt } from '#access/people'
import {
	AGREEMENT_LAPSES,
	type Standing,
	owesAgreement
} from '#access/standing'
import type { Db } from '#platform/database/tables'

/** The scheme's rules as they stand, and where this person stands with them. */
export async function currentAgreement(
	db: Db,
	{ membershipId }: Standing,
	now: string
): Promise<Agreement | null> {
	const accepted = sql`not ${owesAgreement(now)}`
	const row = await db
		.selectFrom('memberships as m')
		.innerJoin('schemes as s', 's.id', 'm.schemeId')
		.innerJoin('agreements', join =>
			join
				.onRef('agreements.schemeId', '=', 's.id')
				.onRef('agreements.version', '=', 's.agreementVersion')
		)
		.select([
			'agreements.version',
			'text',
			'publishedAt',
			'agreementRenewMonths as renewMonths',
			sql<string | null>`case when ${accepted} then m."agreedAt" end`.as(
				'acceptedAt'
			),
			sql<
				string | null
			>`case when ${accepted} then ${AGREEMENT_LAPSES} end`.as('lapsesAt')
		])
		.where('m.id', '=', membershipId)
		.executeTakeFirst()
	return row ?? null
}

export const listAcceptancesEndpoint = answers(
	listAcceptances,
	async ({ db, now, standing, query }) => {
		const owes = owesAgreement(now)
		const members = db
			.selectFrom('memberships as m')
			.innerJoin('schemes as s', 's.id', 'm.schemeId')
			.where('s.id', '=', standing.schemeId)
			.where('s.agreementVersion', '>', 0)
			.where('m.status', '=', 'active')
		const rows = members
			.innerJoin('users', 'users.id', 'm.userId')
			.select([
				'm.id',
				'm.id as membershipId',
				'm.role',
				'm.agreedVersion',
				'm.agreedAt',
				'users.nameKey',
				owes.as('waiting'),
				personAt('m.userId', now).as('person')
			])
			.$if(query.waiting !== undefined, all =>
				all.where(sql<boolean>`${owes} = ${query.waiting}`)
			)
			.$if(!!query.q, all =>
				all.where(
					sql<boolean>`strpos(users."nameKey", ${fold(query.q ?? '')}) > 0`
				)
			)
		const [page, counts] = await Promise.all([
			paginate(rows, query, { by: ['users.nameKey', 'm.id'] }),
			members
				.select([
					sql<number>`count(*) filter (where not ${owes})`.as(
						'accepted'
					),
					sql<number>`count(*) filter (where ${owes})`.as('waiting')
				])
				.executeTakeFirstOrThrow()
		])
		return { ...page, counts }
	}
)
