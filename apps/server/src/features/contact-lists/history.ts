import { sql } from 'kysely'

import { may } from '@crime-watch/contract/policy'

import type { Inviter } from '#features/invites'
import type { Db } from '#platform/database/tables'

const REMARKS = {
	declined: 'They declined an earlier invitation.',
	former: 'They were a member, and left or were removed.'
}

/** An old list still holds people who should not be asked again. A remark for each such address. */
export async function loadHistory(
	db: Db,
	inviter: Inviter
): Promise<Map<string, string>> {
	if (!may(inviter, 'manageMembers')) return new Map()
	const { schemeId } = inviter
	const { rows } = await sql<{ email: string; past: keyof typeof REMARKS }>`
		select email, 'declined' as past from invites where "schemeId" = ${schemeId} and "declinedAt" is not null
		union all
		select email, 'former' from memberships join users on users.id = "userId"
		where "schemeId" = ${schemeId} and status = 'removed' and email is not null
		order by past
	`.execute(db)
	return new Map(rows.map(({ email, past }) => [email, REMARKS[past]]))
}
