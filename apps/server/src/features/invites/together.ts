import type { Caller } from '#access/caller'
import type { Db } from '#platform/database/tables'

import { type FullInvitation, invitations } from './invitations.ts'
import type { Held } from './look-up.ts'
import { isOpen } from './queries.ts'

/**
 * The other invitations in a code's email. One scheme's managers can see its
 * code, so it opens the rest only to someone known to read the mailbox.
 */
export async function sentWith(
	db: Db,
	now: string,
	{ invite, proven }: Held,
	caller?: Caller
): Promise<(FullInvitation & { open: boolean })[]> {
	const { id, email, invitedBy, issuedAt } = invite
	if (!proven && !(caller?.emailVerified && caller.email === email)) return []
	const rows = await invitations(db, now)
		.select(isOpen(now).as('open'))
		.where('invites.email', '=', email)
		.where('invitedBy', '=', invitedBy)
		.where('issuedAt', '=', issuedAt)
		.where('invites.id', '<>', id)
		.orderBy('schemes.name')
		.execute()
	return rows.map(row => ({ ...row, open: row.open && !row.closedAt }))
}
