import {
	IN_THE_FUTURE,
	hasHappened,
	reportIncident
} from '@crime-watch/contract/incidents'
import { premisesKey } from '@crime-watch/contract/premises'

import { activity } from '#access/activity'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { notify } from '#access/notify'
import { badField } from '#access/refusal'
import { claimAttachments } from '#features/attachments'
import { linkableEntry } from '#features/gallery'

import { ITEM_TYPE, loadIncident, presentIncident } from './queries.ts'

const REPORTED = activity(
	'incident.reported',
	'incident',
	'reported an incident'
)

export const report: Endpoint = writes(reportIncident, async (change, call) => {
	const { trx, now } = change
	const { scope, standing } = call
	const { photoIds, ...body } = call.body
	const { schemeId, userId } = standing
	if (!hasHappened(body.occurredAt, now))
		throw badField('occurredAt', IN_THE_FUTURE)
	const galleryEntryId = body.galleryEntryId
		? await linkableEntry(trx, scope, body.galleryEntryId)
		: null

	const offeredId = newId()
	// A resend clashes on its clientId, and the no-op update returns the first report's id.
	const { id } = await trx
		.insertInto('incidents')
		.values({
			...body,
			galleryEntryId,
			id: offeredId,
			schemeId,
			reporterId: userId,
			premisesId: trx
				.selectFrom('premises')
				.select('id')
				.where('schemeId', '=', schemeId)
				.where('nameKey', '=', premisesKey(body.venue))
				.forKeyShare(),
			createdAt: now
		})
		.onConflict(clash =>
			clash
				.columns(['reporterId', 'schemeId', 'clientId'])
				.doUpdateSet({ reporterId: userId })
		)
		.returning('id')
		.executeTakeFirstOrThrow()
	if (id === offeredId) {
		await claimAttachments(
			change,
			{ itemType: ITEM_TYPE, itemId: id, schemeId },
			photoIds,
			{ field: 'photoIds', imagesOnly: true }
		)
		change.log(REPORTED, { schemeId, targetId: id })
		await notify(change, {
			type: 'incident',
			targetId: id,
			text: 'New incident',
			to: { schemeIds: [schemeId], holding: 'manageIncidents' }
		})
	}
	return presentIncident(call, await loadIncident(trx, scope, id))
})
