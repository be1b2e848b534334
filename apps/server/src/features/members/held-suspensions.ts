import type { Change } from '#access/change'
import { on } from '#access/events'
import { conflict } from '#access/refusal'
import type { Db } from '#platform/database/tables'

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

function stands(
	held: { until: string | null } | undefined,
	now: string
): boolean {
	return !!held && (held.until === null || held.until > now)
}

export async function hasHeldSuspension(
	db: Db,
	membershipId: string,
	now: string
): Promise<boolean> {
	return stands(
		await db
			.selectFrom('heldSuspensions')
			.select('until')
			.where('membershipId', '=', membershipId)
			.executeTakeFirst(),
		now
	)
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
		if (stands(held, change.now) && change.actor.kind !== 'operator')
			throw conflict(
				'suspended',
				'This membership was suspended when it ended. A manager of the scheme must reinstate it.'
			)
	}
)
