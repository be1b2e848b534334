import {
	createPremises,
	deletePremises,
	editPremises,
	premisesKey,
	whyNotDelete
} from '@crime-watch/contract/premises'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { assertVersion, conflict, refuseIf } from '#access/refusal'

import { ADDED, DELETED, EDITED } from './activities.ts'
import { detachFromPremises } from './attach.ts'
import { loadPremises, staffOf } from './queries.ts'

async function assertNameFree(
	change: Change,
	schemeId: string,
	name: string,
	ownId: string
): Promise<void> {
	const namesake = await change.trx
		.selectFrom('premises')
		.select('name')
		.where('schemeId', '=', schemeId)
		.where('nameKey', '=', premisesKey(name))
		.where('id', '<>', ownId)
		.executeTakeFirst()
	if (namesake)
		throw conflict(
			'premises_exists',
			`“${namesake.name}” is already on the list. If this is another, add its street to the name.`,
			'name'
		)
}

export const details: Endpoint[] = [
	writes(
		createPremises,
		async (change, { scope, standing: { schemeId }, body }) => {
			const id = newId()
			await assertNameFree(change, schemeId, body.name, id)
			await change.trx
				.insertInto('premises')
				.values({
					...body,
					id,
					schemeId,
					nameKey: premisesKey(body.name),
					createdAt: change.now
				})
				.execute()
			change.log(ADDED, { schemeId, targetId: id })
			return await loadPremises(change.trx, scope, id)
		},
		{ locks: true }
	),

	writes(
		editPremises,
		async (change, { scope, params, body }) => {
			const before = await loadPremises(
				change.trx,
				scope,
				params.premisesId
			)
			const { id, schemeId } = before
			const { name = before.name } = body
			assertVersion(before.version, body.version)
			await assertNameFree(change, schemeId, name, id)
			await change.trx
				.updateTable('premises')
				.set({
					...body,
					nameKey: premisesKey(name),
					version: before.version + 1
				})
				.where('id', '=', id)
				.execute()
			change.log(EDITED, { schemeId, targetId: id })
			if (name !== before.name)
				await change.emit('premisesRenamed', {
					schemeId,
					before: before.name,
					after: name
				})
			return await loadPremises(change.trx, scope, id)
		},
		{ locks: true }
	),

	writes(
		deletePremises,
		async (change, { scope, standing, params }) => {
			const { id, schemeId } = await loadPremises(
				change.trx,
				scope,
				params.premisesId
			)
			const staff = await staffOf(change.trx, id, change.now)
			refuseIf(whyNotDelete(standing, staff))
			for (const { manager, membershipId, person } of staff) {
				if (!manager) continue
				await detachFromPremises(
					change,
					{ id: membershipId, schemeId, userId: person.id },
					id
				)
			}
			await change.trx
				.deleteFrom('premises')
				.where('id', '=', id)
				.execute()
			change.log(DELETED, { schemeId, targetId: id })
		},
		{ locks: true }
	)
]
