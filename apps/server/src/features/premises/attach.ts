import { sql } from 'kysely'

import type { Change } from '#access/change'
import type { MembershipRow } from '#access/tables'

import { ATTACHED } from './activities.ts'

type Member = Pick<MembershipRow, 'id' | 'schemeId' | 'userId'>

/** Does nothing if they are attached already, or the premises is not their scheme's. The caller asks the policy. */
export async function attachToPremises(
	change: Change,
	{ id, schemeId, userId }: Member,
	premisesId: string
): Promise<void> {
	const { rows } = await sql`
		insert into "premisesStaff" ("premisesId", "membershipId")
		select id, ${id} from premises where id = ${premisesId} and "schemeId" = ${schemeId}
		on conflict do nothing returning 1
	`.execute(change.trx)
	if (rows.length === 0) return
	change.log(ATTACHED, { schemeId, targetId: premisesId, subjectId: userId })
	change.announce(schemeId, ['premises', 'members'])
}

/** Takes someone off one premises, or off all of theirs. */
export async function detachFromPremises(
	change: Change,
	{ id, schemeId, userId }: Member,
	onlyPremisesId?: string
): Promise<void> {
	let rows = change.trx
		.deleteFrom('premisesStaff')
		.where('membershipId', '=', id)
	if (onlyPremisesId) rows = rows.where('premisesId', '=', onlyPremisesId)
	const detached = await rows.returning(['premisesId', 'manager']).execute()
	for (const { premisesId, manager } of detached)
		if (manager)
			await change.emit('premisesManagerEnded', {
				schemeId,
				premisesId,
				userId
			})
	if (detached.length > 0) change.announce(schemeId, ['premises', 'members'])
}
