import { type RawBuilder, sql } from 'kysely'

import type { MemberFilter } from '@crime-watch/contract/members'

import type { Scope } from '#access/standing'
import type { Db } from '#platform/database/tables'

import {
	type Roll,
	type Viewing,
	awaitingViewer,
	isUnseen,
	searched
} from './queries.ts'

export type Browsing = Viewing & { scope: Scope }

export function isAwaiting(db: Db, scope: Scope): RawBuilder<boolean> {
	return sql`memberships.id in (select id from ${awaitingViewer(db, scope)} as awaiting)`
}

/** Applies every filter but status, for the directory and its counts alike. */
export function narrowed<Row>(
	db: Db,
	all: Roll<Row>,
	browsing: Browsing,
	{ q, role, permission, premisesId, unseen, awaiting }: MemberFilter
): Roll<Row> {
	let rows = searched(all, browsing, q)
	if (role) rows = rows.where('role', '=', role)
	if (permission)
		rows = rows.where(sql<boolean>`${permission} = any(permissions)`)
	if (premisesId)
		rows = rows.where(
			'memberships.id',
			'in',
			db
				.selectFrom('premisesStaff')
				.select('membershipId')
				.where('premisesId', '=', premisesId)
		)
	if (unseen) rows = rows.where(isUnseen(browsing.now))
	if (awaiting) rows = rows.where(isAwaiting(db, browsing.scope))
	return rows
}
