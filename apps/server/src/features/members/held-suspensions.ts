import type { Change } from '#access/change'
import { on } from '#access/events'
import { conflict } from '#access/refusal'

/** A manager has decided what becomes of this person, so no suspension lingers. */
export async function releaseSuspension(
	{ trx }: Change,
	membershipId: string
): Promise<{ until: string | null } | undefined> {
	return await trx
		.deleteFrom('heldSuspensions')
		.where('membershipId', '=', membershipId)
		.returning('until')
		.executeTakeFirst()
}

/** However a suspended membership ends, no invitation or join link undoes the suspension. */
export const holdSuspensions = on(
	'membershipChanged',
	async (change, { before, after }) => {
		if (before?.status === 'suspended' && after.status === 'removed')
			await change.trx
				.insertInto('heldSuspensions')
				.values({
					membershipId: after.id,
					until: before.suspendedUntil
				})
				.execute()
		if (before?.status !== 'removed' || after.status === 'removed') return
		const held = await releaseSuspension(change, after.id)
		const stands = held && (held.until === null || held.until > change.now)
		if (stands && change.actor.kind !== 'operator')
			throw conflict(
				'suspended',
				'This membership was suspended when it ended. A manager of the scheme must reinstate it.'
			)
	}
)
