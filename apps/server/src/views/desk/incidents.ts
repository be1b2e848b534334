import { sql } from 'kysely'

import {
	listMyIncidents,
	listMyPremises,
	setIncidentStatuses
} from '@crime-watch/contract/desk'
import { premisesKey } from '@crime-watch/contract/premises'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate, paginateAcross } from '#access/paging'
import { Refusal } from '#access/refusal'
import {
	INCIDENT_ORDER,
	changeIncident,
	presentIncident
} from '#features/incidents'
import { visiblePremises } from '#features/premises'

import { incidentsMatching } from './filter.ts'

export const incidents: Endpoint[] = [
	answers(listMyIncidents, async call => {
		const { items, next } = await paginateAcross(
			call,
			scope => incidentsMatching(call.db, scope, call.query),
			call.query,
			INCIDENT_ORDER
		)
		return { items: items.map(row => presentIncident(call, row)), next }
	}),

	writes(setIncidentStatuses, async (change, { scope, body }) => {
		// In one order, so that two people's batches cannot deadlock.
		const ids = [...new Set(body.ids)].sort()
		const refused: { id: string; reason: string }[] = []
		for (const id of ids) {
			try {
				await changeIncident(change, scope, id, { status: body.status })
			} catch (error) {
				if (!(error instanceof Refusal)) throw error
				refused.push({ id, reason: error.message })
			}
		}
		return { done: ids.length - refused.length, refused }
	}),

	answers(listMyPremises, ({ db, scope, query }) =>
		paginate(
			visiblePremises(db, scope)
				.clearSelect()
				.select([
					'premises.id',
					'premises.schemeId',
					'premises.name',
					'premises.nameKey'
				])
				.where(
					sql<boolean>`strpos(premises."nameKey", ${premisesKey(query.q ?? '')}) > 0`
				),
			query,
			{ by: ['premises.nameKey', 'premises.id'] }
		)
	)
]
