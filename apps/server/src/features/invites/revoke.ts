import { type Expression, sql } from 'kysely'

import { revokeInvite } from '@crime-watch/contract/invite-follow-up'

import type { Change } from '#access/change'

import { REVOKED } from './activities.ts'
import { isUnsettledRow } from './queries.ts'
import type { RevokedFor } from './tables.ts'

/** Revokes those of a locked scheme's invitations that match and could still be resent. */
export async function revokeWhere(
	change: Change,
	schemeId: string,
	matches: Expression<boolean>,
	revokedFor: RevokedFor
): Promise<void> {
	const revoked = await change.trx
		.updateTable('invites')
		.set({ revokedAt: change.now, revokedFor })
		.where('schemeId', '=', schemeId)
		.where(matches)
		.where(isUnsettledRow)
		.returning([
			'id',
			sql<
				string | null
			>`(select id from users where users.email = invites.email)`.as(
				'inviteeId'
			)
		])
		.execute()
	if (revoked.length === 0) return
	for (const { id } of revoked)
		change.log(REVOKED, {
			schemeId,
			targetId: id,
			detail: { cause: revokedFor }
		})
	// Those awaiting reissue count on the Members tile.
	change.announce(schemeId, [...revokeInvite.topics, 'schemes'])
	change.refresh(
		revoked.flatMap(row => row.inviteeId ?? []),
		['invites']
	)
}

export async function revokeThese(
	change: Change,
	schemeId: string,
	invites: readonly { id: string }[],
	revokedFor: RevokedFor
): Promise<void> {
	if (invites.length > 0)
		await revokeWhere(
			change,
			schemeId,
			sql`id = any(${invites.map(({ id }) => id)})`,
			revokedFor
		)
}
