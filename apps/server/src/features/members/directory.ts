import { type RawBuilder, sql } from 'kysely'

import {
	type Member,
	type MemberCounts,
	type MemberDetail,
	type MemberFilter
} from '@crime-watch/contract/members'
import type { Page, PageQuery } from '@crime-watch/contract/paging'
import { may, whyNot } from '@crime-watch/contract/policy'
import { PERMISSIONS, ROLES } from '@crime-watch/contract/roles'

import { paginate, preparedPages } from '#access/paging'
import { found, refuseIf } from '#access/refusal'
import type { Scope } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { countInvited, invitedPage } from './invited.ts'
import {
	BY_NAME,
	type Sight,
	type Viewing,
	awaitingViewer,
	isUnseen,
	memberDetails,
	members,
	roll,
	searched,
	sightOf,
	statusAt
} from './queries.ts'

export type Browsing = Viewing & { scope: Scope }

/** The active, and for managers the suspended. */
function isListed({ manager, now }: Sight): RawBuilder<boolean> {
	return manager
		? sql`${statusAt(now)} <> 'removed'`
		: sql`${statusAt(now)} = 'active'`
}

function isAwaiting(db: Db, scope: Scope): RawBuilder<boolean> {
	return sql`memberships.id in (select id from ${awaitingViewer(db, scope)} as awaiting)`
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

	const { status, role, permission, premisesId, unseen, awaiting } = filter
	if (unseen || status === 'suspended' || status === 'removed')
		refuseIf(whyNot(standing, 'manageMembers'))
	if (status === 'invited') return await invitedPage(db, scope, query)

	let rows = searched(
		members(db, { ...sight, searching: !!filter.q }),
		browsing,
		filter.q
	).where(
		status ? sql<boolean>`${statusAt(now)} = ${status}` : isListed(sight)
	)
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
	if (unseen) rows = rows.where(isUnseen(now))
	if (awaiting) rows = rows.where(isAwaiting(db, scope))
	return await paginate(rows, page, BY_NAME)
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

function countEach<Name extends string>(
	names: readonly Name[],
	count: (name: Name) => number
): Record<Name, number> {
	return Object.fromEntries(names.map(name => [name, count(name)])) as Record<
		Name,
		number
	>
}

export async function directoryCounts(
	db: Db,
	browsing: Browsing
): Promise<MemberCounts> {
	const { standing, scope, now } = browsing
	const manager = may(standing, 'manageMembers')
	const groups = await roll(db, browsing)
		.select([
			'role',
			'permissions',
			statusAt(now).as('status'),
			isUnseen(now).as('unseen'),
			isAwaiting(db, scope).as('awaiting'),
			sql<number>`count(*)`.as('count')
		])
		.$if(!manager, rows => rows.where(isListed(sightOf(browsing))))
		.groupBy(sql`1, 2, 3, 4, 5`)
		.execute()
	const total = (some: typeof groups): number =>
		some.reduce((sum, group) => sum + group.count, 0)
	const listed = groups.filter(group => group.status !== 'removed')
	return {
		listed: total(listed),
		status: {
			...countEach(['active', 'suspended', 'removed'] as const, status =>
				total(groups.filter(group => group.status === status))
			),
			invited: await countInvited(db, scope)
		},
		role: countEach(ROLES, role =>
			total(listed.filter(group => group.role === role))
		),
		permission: countEach(PERMISSIONS, name =>
			total(listed.filter(group => group.permissions.includes(name)))
		),
		unseen: total(listed.filter(group => manager && group.unseen)),
		awaiting: total(listed.filter(group => group.awaiting))
	}
}
