import { sql } from 'kysely'

import {
	getPremises,
	listPremises,
	premisesKey
} from '@crime-watch/contract/premises'

import { type Endpoint, answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'

import {
	loadPremises,
	managedByViewer,
	visiblePremises,
	visibleStaff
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
	})
]
