import { sql } from 'kysely'

import type { MemberCounts, countMembers } from '@crime-watch/contract/members'
import { PERMISSIONS, ROLES } from '@crime-watch/contract/roles'
import type { Query } from '@crime-watch/contract/route'

import type { Db } from '#platform/database/tables'

import { countInvited } from './invited.ts'
import { type Browsing, isAwaiting, narrowed } from './narrow.ts'
import { isUnseen, members, sightOf, statusAt } from './queries.ts'

function countEach<Name extends string>(
	names: readonly Name[],
	count: (name: Name) => number
): Record<Name, number> {
	return Object.fromEntries(names.map(name => [name, count(name)])) as Record<
		Name,
		number
	>
}

function total(groups: { count: number }[]): number {
	return groups.reduce((sum, group) => sum + group.count, 0)
}

export async function directoryCounts(
	db: Db,
	browsing: Browsing,
	filter: Query<typeof countMembers>
): Promise<MemberCounts> {
	const { scope, now } = browsing
	const { role, ...others } = filter
	const sight = { ...sightOf(browsing), searching: !!filter.q }
	const inAnyRole = await narrowed(db, members(db, sight), browsing, others)
		.clearSelect()
		.select([
			'role',
			'permissions',
			statusAt(now).as('status'),
			isUnseen(now).as('unseen'),
			isAwaiting(db, scope).as('awaiting'),
			sql<number>`count(*)`.as('count')
		])
		.$if(!sight.manager, rows => rows.where(statusAt(now), '=', 'active'))
		.groupBy(sql`1, 2, 3, 4, 5`)
		.execute()
	const groups = inAnyRole.filter(group => !role || group.role === role)
	const isListed = (group: { status: string }): boolean =>
		group.status !== 'removed'
	const listed = groups.filter(isListed)
	return {
		listed: total(listed),
		status: {
			...countEach(['active', 'suspended', 'removed'] as const, status =>
				total(groups.filter(group => group.status === status))
			),
			invited: await countInvited(db, scope, filter)
		},
		role: countEach(ROLES, name =>
			total(
				inAnyRole.filter(isListed).filter(group => group.role === name)
			)
		),
		permission: countEach(PERMISSIONS, name =>
			total(listed.filter(group => group.permissions.includes(name)))
		),
		unseen: total(listed.filter(group => sight.manager && group.unseen)),
		awaiting: total(listed.filter(group => group.awaiting))
	}
}
