import { listMyIncidents } from '@crime-watch/contract/desk'

import { type Endpoint, answers } from '#access/http/endpoint'
import { paginateAcross } from '#access/paging'
import { INCIDENT_ORDER, presentIncident } from '#features/incidents'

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
	})
]
