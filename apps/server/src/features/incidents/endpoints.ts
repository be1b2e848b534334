import {
	getIncident,
	listIncidents,
	updateIncident
} from '@crime-watch/contract/incidents'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { markRead } from '#access/notify'
import { paginateAcross } from '#access/paging'

import { changeIncident } from './manage.ts'
import {
	INCIDENT_ORDER,
	loadIncident,
	presentIncident,
	visibleIncidents
} from './queries.ts'
import { report } from './report.ts'

export const endpoints: Endpoint[] = [
	answers(listIncidents, async call => {
		const { items, next } = await paginateAcross(
			call,
			scope => visibleIncidents(call.db, scope, call.query),
			call.query,
			INCIDENT_ORDER
		)
		return { items: items.map(row => presentIncident(call, row)), next }
	}),

	writes(getIncident, async (change, call) => {
		const { scope, params } = call
		const incident = await loadIncident(
			change.trx,
			scope,
			params.incidentId
		)
		await markRead(change, 'incident', incident.id)
		return presentIncident(call, incident)
	}),

	report,

	writes(updateIncident, async (change, call) => {
		const { scope, params, body } = call
		await changeIncident(change, scope, params.incidentId, body)
		return presentIncident(
			call,
			await loadIncident(change.trx, scope, params.incidentId)
		)
	})
]
