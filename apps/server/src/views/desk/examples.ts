import {
	listMyIncidents,
	listMyPremises,
	setIncidentStatuses
} from '@crime-watch/contract/desk'
import { listMyMeetings } from '@crime-watch/contract/meetings'
import { listNeeds } from '@crime-watch/contract/needs'

import { example } from '#test/example'
import { addIncident } from '#test/gallery'

export const examples = [
	example(listNeeds),
	example(listMyIncidents),
	example(listMyPremises),
	example(listMyMeetings),
	example(setIncidentStatuses, async (t, { schemeId, member }) => {
		const { id } = await addIncident(t, member, schemeId)
		return { body: { ids: [id], status: 'closed' as const } }
	})
]
