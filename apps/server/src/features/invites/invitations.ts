import { type SelectQueryBuilder, sql } from 'kysely'

import type { Invitation } from '@crime-watch/contract/invite-replies'

import { badgeOf } from '#access/people'
import type { Db, Tables } from '#platform/database/tables'

import { premisesName } from './queries.ts'
import type { StoredInvite } from './tables.ts'

export type FullInvitation = StoredInvite &
	Invitation & { closedAt: string | null }

/** Invitations with what their recipient is told of them. */
export function invitations(
	db: Db,
	now: string
): SelectQueryBuilder<Tables, 'invites' | 'schemes' | 'users', FullInvitation> {
	return db
		.selectFrom('invites')
		.innerJoin('schemes', 'schemes.id', 'invites.schemeId')
		.innerJoin('users', 'users.id', 'invites.invitedBy')
		.selectAll('invites')
		.select([
			sql<string>`md5(concat_ws(' ', invites.email, "invitedBy", "issuedAt"))`.as(
				'letterId'
			),
			'schemes.name as schemeName',
			'schemes.type as schemeType',
			'schemes.town',
			'schemes.closedAt',
			'users.displayName as inviterName',
			badgeOf('users', now).as('inviterBadge'),
			premisesName.as('premises')
		])
}
