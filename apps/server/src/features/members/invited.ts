import { sql } from 'kysely'

import type { Member, MemberFilter } from '@crime-watch/contract/members'
import type { Page, PageQuery } from '@crime-watch/contract/paging'
import { may } from '@crime-watch/contract/policy'

import { paginate } from '#access/paging'
import type { Db } from '#platform/database/tables'

import { type Viewing, searchWords } from './queries.ts'

function invited(db: Db, { standing, now }: Viewing) {
	return db
		.selectFrom('invites')
		.where('schemeId', '=', standing.schemeId)
		.where('usedAt', 'is', null)
		.where('revokedAt', 'is', null)
		.where('expiresAt', '>', now)
}

export async function countInvited(db: Db, viewing: Viewing): Promise<number> {
	const { count } = await invited(db, viewing)
		.select(sql<number>`count(*)`.as('count'))
		.executeTakeFirstOrThrow()
	return count
}

export async function invitedPage(
	db: Db,
	viewing: Viewing,
	filter: MemberFilter & PageQuery
): Promise<Page<Member>> {
	const manager = may(viewing.standing, 'manageMembers')
	let rows = invited(db, viewing).selectAll()
	for (const word of searchWords(filter.q))
		rows = rows.where(
			sql<boolean>`${manager} and strpos(email, ${word}) > 0`
		)
	if (filter.role) rows = rows.where('role', '=', filter.role)
	const { items, next } = await paginate(rows, filter, { by: ['id'] })
	return {
		next,
		items: items.map(({ email, ...row }) => ({
			...row,
			userId: null,
			status: 'invited',
			joinedAt: row.createdAt,
			endsAt: null,
			suspendedUntil: null,
			statusReason: null,
			version: 0,
			displayName: manager ? email : 'Invited person',
			photoId: null,
			badge: null,
			presetId: null,
			title: null,
			premises: [],
			...(manager && { email })
		}))
	}
}
