import {
	getIncident,
	listIncidents,
	reportIncident,
	updateIncident
} from '@crime-watch/contract/incidents'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import { A_THEFT, addEntry, addIncident } from '#test/gallery'
import type { TestServer } from '#test/server'

async function anIncident(t: TestServer, { schemeId, member }: Cast) {
	const { params } = await addIncident(t, member, schemeId)
	return { params }
}

export const examples = [
	example(listIncidents),
	example(getIncident, anIncident),
	example(reportIncident, async (t, { params, schemeId, coordinator }) => {
		const { id } = await addEntry(t, coordinator, schemeId)
		return { params, body: { ...A_THEFT, galleryEntryId: id } }
	}),
	example(updateIncident, async (t, cast) => ({
		...(await anIncident(t, cast)),
		body: { status: 'closed' as const }
	}))
]
