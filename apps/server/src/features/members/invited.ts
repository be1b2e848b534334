import { sql } from 'kysely'

import type { Member, MemberFilter } from '@crime-watch/contract/members'
import type { Page, PageQuery } from '@crime-watch/contract/paging'
import type { Workplace } from '@crime-watch/contract/premises'

import { paginate } from '#access/paging'
import type { Scope } from '#access/standing'
import { pendingInvites } from '#features/invites'
import type { Db } from '#platform/database/tables'

import { searchWords } from './queries.ts'

const NOT_YET_JOINED = {
	userId: null,
	status: 'invited',
	suspendedUntil: null,
	statusReason: null,
	version: 0,
	photoId: null,
	badge: null
} as const

function matching(
	db: Db,
	scope: Scope,
	{ q, role, permission, premisesId }: MemberFilter
) {
	let rows = db
		.selectFrom(pendingInvites(db, scope).as('invited'))
		.leftJoin('premises', 'premises.id', 'invited.premisesId')
	for (const word of searchWords(q))
		rows = rows.where(
			sql<boolean>`strpos(concat_ws(' ', invited."nameKey", replace(email, '''', ''), premises."nameKey"), ${word}) > 0`
		)
	if (role) rows = rows.where('role', '=', role)
	if (permission)
		rows = rows.where(
			sql<boolean>`${permission} = any(invited.permissions)`
		)
	return premisesId ? rows.where('premisesId', '=', premisesId) : rows
}

export async function countInvited(
	db: Db,
	scope: Scope,
	filter: MemberFilter = {}
): Promise<number> {
	const { count } = await matching(db, scope, filter)
		.select(sql<number>`count(*)`.as('count'))
		.executeTakeFirstOrThrow()
	return count
}

/** Open invitations, as rows of the directory. */
export async function invitedPage(
	db: Db,
	scope: Scope,
	filter: MemberFilter & PageQuery
): Promise<Page<Member>> {
	const rows = matching(db, scope, filter)
		.leftJoin('presets', 'presets.id', 'invited.presetId')
		.selectAll('invited')
		.select([
			'presets.name as title',
			sql<
				Workplace[]
			>`case when premises.id is null then '[]' else json_build_array(
				json_build_object('id', premises.id, 'name', premises.name, 'manager', false)
			) end`.as('premises')
		])
	const { items, next } = await paginate(rows, filter, {
		by: ['invited.nameKey', 'invited.id']
	})
	return {
		next,
		items: items.map(row => ({
			...row,
			...NOT_YET_JOINED,
			joinedAt: row.createdAt,
			displayName: row.name ?? row.email ?? 'Invited person',
			email: row.email ?? undefined
		}))
	}
}
