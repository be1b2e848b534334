import { sql } from 'kysely'

import { may } from '@crime-watch/contract/policy'
import {
	getPremises,
	listPremises,
	listWorkplaces,
	premisesKey
} from '@crime-watch/contract/premises'

import { type Endpoint, answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { found } from '#access/refusal'

import {
	loadPremises,
	managedByViewer,
	visiblePremises,
	visibleStaff,
	workplacesAt
} from './queries.ts'

export const reads: Endpoint[] = [
	answers(listPremises, ({ db, scope, query }) => {
		const key = premisesKey(query.q ?? '')
		const matching = sql<boolean>`(
			strpos(premises."nameKey", ${key}) > 0
			or strpos(lower(premises.address), lower(${query.q})) > 0
			or starts_with(lower(replace(premises.postcode, ' ', '')), ${key.replaceAll(' ', '')})
		)`
		return paginate(
			visiblePremises(db, scope)
				.$if(key !== '', rows => rows.where(matching))
				.$if(!!query.managed, rows => rows.where(managedByViewer)),
			query,
			{ by: ['premises.nameKey'] }
		)
	}),

	answers(getPremises, async ({ db, now, scope, standing, params }) => {
		const premises = await loadPremises(db, scope, params.premisesId)
		return {
			...premises,
			staff: await visibleStaff(db, standing, premises, now)
		}
	}),

	answers(listWorkplaces, async ({ db, standing, params }) => {
		const member = await db
			.selectFrom('memberships')
			.select(workplacesAt('memberships.id').as('items'))
			.where('id', '=', params.membershipId)
			.where('schemeId', '=', standing.schemeId)
			.$if(!may(standing, 'manageMembers'), rows =>
				rows.where('status', '=', 'active')
			)
			.executeTakeFirst()
		return { items: found(member, 'member').items, next: null }
	})
]
