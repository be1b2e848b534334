import { sql } from 'kysely'

import {
	listSchemeOrganisations,
	trustOrganisation
} from '@crime-watch/contract/handovers'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { found } from '#access/refusal'
import type { Db } from '#platform/database/tables'

import { TRUSTED, UNTRUSTED } from './activities.ts'
import { heldFor, organisationAt } from './queries.ts'

/** Those with people or premises in the scheme, and any that it still trusts. */
function organisationsIn(db: Db, schemeId: string, now: string) {
	const ties = sql<{ id: string; people: number; trusted: boolean }>`(
		select id, sum(people)::int as people, bool_or(trusted) as trusted from (
			select ${heldFor('memberships')} as id, 1 as people, false as trusted
			from memberships where "schemeId" = ${schemeId} and status <> 'removed'
			union all select "organisationId", 0, false from "premisesClaims"
			where "schemeId" = ${schemeId} and "confirmedAt" is not null
			union all select "organisationId", 0, true from "trustedOrganisations" where "schemeId" = ${schemeId}
		) as tie where id is not null group by id
	)`
	return db
		.selectFrom(ties.as('ties'))
		.select([
			'people',
			'trusted',
			organisationAt('ties.id', now).as('organisation')
		])
}

export const trust: Endpoint[] = [
	answers(listSchemeOrganisations, async ({ db, now, params }) => {
		const rows = await organisationsIn(db, params.schemeId, now)
			.orderBy('ties.id')
			.execute()
		return {
			items: rows.map(({ organisation, ...tie }) => ({
				...organisation,
				...tie
			})),
			next: null
		}
	}),

	writes(
		trustOrganisation,
		async (
			change,
			{ params: { schemeId, organisationId }, body: { trusted } }
		) => {
			const { trx, now } = change
			found(
				await organisationsIn(trx, schemeId, now)
					.where('ties.id', '=', organisationId)
					.executeTakeFirst(),
				'organisation'
			)
			const tie = { schemeId, organisationId }
			await trx
				.deleteFrom('trustedOrganisations')
				.where(eb => eb.and(tie))
				.execute()
			if (trusted)
				await trx
					.insertInto('trustedOrganisations')
					.values(tie)
					.execute()
			change.log(trusted ? TRUSTED : UNTRUSTED, {
				schemeId,
				targetId: organisationId
			})
		},
		{ locks: true }
	)
]
