import type {
	IncidentEdit,
	IncidentStatus
} from '@crime-watch/contract/incidents'
import { whyNot } from '@crime-watch/contract/policy'

import { type Activity, activity } from '#access/activity'
import type { Change } from '#access/change'
import { notify } from '#access/notify'
import { found, refuseIf } from '#access/refusal'
import type { Scope } from '#access/standing'

import { incidentById } from './queries.ts'

const MOVES: Record<IncidentStatus, { logged: Activity; told: string }> = {
	open: {
		logged: activity(
			'incident.reopened',
			'incident',
			'reopened an incident'
		),
		told: 'Your incident has been reopened'
	},
	reviewing: {
		logged: activity(
			'incident.reviewing',
			'incident',
			'began reviewing an incident'
		),
		told: 'Your incident is being reviewed'
	},
	closed: {
		logged: activity('incident.closed', 'incident', 'closed an incident'),
		told: 'Your incident has been closed'
	}
}

const REFERENCED = activity(
	'incident.referenced',
	'incident',
	'changed an incident’s police reference'
)

/**
 * Changes an incident in any scheme of the scope, asking that scheme's policy.
 * It refuses before it writes, so a bulk action can catch that and carry on.
 */
export async function changeIncident(
	change: Change,
	scope: Scope,
	incidentId: string,
	edit: IncidentEdit
): Promise<void> {
	const before = found(
		await incidentById(change.trx, scope, incidentId)
			.select(['mine.role', 'mine.permissions', 'mine.advisersOnly'])
			.forNoKeyUpdate('incidents')
			.executeTakeFirst(),
		'incident'
	)
	refuseIf(whyNot(before, 'manageIncidents'))
	const {
		status = before.status,
		policeReference: given = before.policeReference
	} = edit
	const policeReference = given || null
	await change.trx
		.updateTable('incidents')
		.set({ status, policeReference })
		.where('id', '=', incidentId)
		.execute()

	const { schemeId } = before
	const entry = { schemeId, targetId: incidentId }
	change.announce(schemeId, ['incidents'])
	if (policeReference !== before.policeReference)
		change.log(REFERENCED, entry)
	if (status === before.status) return
	change.log(MOVES[status].logged, entry)
	await notify(change, {
		type: 'incident',
		targetId: incidentId,
		occasion: `${status} ${change.now}`,
		text: MOVES[status].told,
		to: { schemeIds: [schemeId], userIds: [before.reporterId] }
	})
}
