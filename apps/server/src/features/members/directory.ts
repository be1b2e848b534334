import { type RawBuilder, sql } from 'kysely'

import {
	type Member,
	type MemberDetail,
	type MemberFilter
} from '@crime-watch/contract/members'
import type { Page, PageQuery } from '@crime-watch/contract/paging'
import { may, whyNot } from '@crime-watch/contract/policy'

import { paginate, preparedPages } from '#access/paging'
import { found, refuseIf } from '#access/refusal'
import type { Db } from '#platform/database/tables'

import { invitedPage } from './invited.ts'
import { type Browsing, narrowed } from './narrow.ts'
import {
	BY_NAME,
	type Sight,
	type Viewing,
	memberDetails,
	members,
	sightOf,
	statusAt
} from './queries.ts'

/** The active, and for managers the suspended. */
function isListed({ manager, now }: Sight): RawBuilder<boolean> {
	return manager
		? sql`${statusAt(now)} <> 'removed'`
		: sql`${statusAt(now)} = 'active'`
}

function wholeDirectory(
	manager: boolean
): (db: Db, sight: Sight, page: PageQuery) => Promise<Page<Member>> {
	return preparedPages(
		({ schemeId, now }: Sight, db) => {
			const sight = { schemeId, now, manager }
			return members(db, sight).where(isListed(sight))
		},
		BY_NAME,
		['joinedAt', 'endsAt', 'suspendedUntil', 'lastSeenAt']
	)
}

/** Every phone reads the unfiltered directory, to keep it for use offline. */
const forManagers = wholeDirectory(true)
const forOthers = wholeDirectory(false)

export async function directoryPage(
	db: Db,
	browsing: Browsing,
	query: MemberFilter & PageQuery
): Promise<Page<Member>> {
	const { standing, scope, now } = browsing
	const sight = sightOf(browsing)
	const { cursor, limit, ...filter } = query
	const page = { cursor, limit }
	if (!Object.values(filter).some(Boolean))
		return await (sight.manager ? forManagers : forOthers)(db, sight, page)

	const { status, unseen } = filter
	if (unseen || status === 'suspended' || status === 'removed')
		refuseIf(whyNot(standing, 'manageMembers'))
	if (status === 'invited') return await invitedPage(db, scope, query)

	const rows = narrowed(
		db,
		members(db, { ...sight, searching: !!filter.q }),
		browsing,
		filter
	).where(
		status ? sql<boolean>`${statusAt(now)} = ${status}` : isListed(sight)
	)
	// Thousands can match, so their keys alone are sorted.
	const { items: keys, next } = await paginate(
		rows.clearSelect().select(['users.nameKey', 'memberships.id']),
		page,
		BY_NAME
	)
	const items = await members(db, sight)
		.where(sql<boolean>`memberships.id = any(${keys.map(key => key.id)})`)
		.orderBy('users.nameKey')
		.orderBy('memberships.id')
		.execute()
	return { items, next }
}

export async function loadMember(
	db: Db,
	viewing: Viewing,
	membershipId: string
): Promise<MemberDetail> {
	return found(
		await memberDetails(db, viewing)
			.where('memberships.id', '=', membershipId)
			.$if(!may(viewing.standing, 'manageMembers'), rows =>
				rows.where(isListed(sightOf(viewing)))
			)
			.executeTakeFirst(),
		'member'
	)
}
