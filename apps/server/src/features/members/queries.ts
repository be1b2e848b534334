import {
	type Expression,
	type RawBuilder,
	type SelectQueryBuilder,
	sql
} from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import { shift } from '@crime-watch/contract/london'
import {
	MEMBER_LIMITS,
	type Member,
	type MemberDetail
} from '@crime-watch/contract/members'
import type {
	Barrier,
	MembershipStatus
} from '@crime-watch/contract/membership'
import type { Person } from '@crime-watch/contract/people'
import { may } from '@crime-watch/contract/policy'

import type { Order } from '#access/paging'
import { badgeOf, personAt } from '#access/people'
import { type Scope, type Standing, holds, standings } from '#access/standing'
import type { UserRow } from '#access/tables'
import { isPremisesManager, workplacesAt } from '#features/premises'
import { anyValue } from '#platform/database/prepared'
import type { Db, Tables } from '#platform/database/tables'

export interface Viewing {
	standing: Standing
	now: string
}

/** All of a viewing that the directory's SQL depends on. */
export interface Sight {
	schemeId: string
	now: string
	manager: boolean
	/** A search reads the whole scheme, which is quicker in one pass than person by person. */
	searching?: boolean
}

export function sightOf({ standing, now }: Viewing): Sight {
	return {
		schemeId: standing.schemeId,
		now,
		manager: may(standing, 'manageMembers')
	}
}

export type Roll<Row> = SelectQueryBuilder<Tables, 'memberships' | 'users', Row>

export const BY_NAME: Order = { by: ['users.nameKey', 'memberships.id'] }

/** Joining counts as being seen. */
export const LAST_SEEN = sql<string>`greatest(users."lastSeenAt", memberships."joinedAt")`

/** The status at this moment, which the stored one can trail by a minute. */
export function statusAt(now: string): RawBuilder<MembershipStatus> {
	return sql`(case when memberships."endsAt" <= ${now} then 'removed'
		when memberships."suspendedUntil" <= ${now} then 'active' else memberships.status end)`
}

function barrierAt(now: string): RawBuilder<Barrier | null> {
	return sql`(select barrier from ${standings(now)} as standing where "membershipId" = memberships.id)`
}

export function isUnseen(now: string): RawBuilder<boolean> {
	return sql`${LAST_SEEN} <= ${shift(now, { days: -MEMBER_LIMITS.unseenDays })}`
}

function rollOf(db: Db, { schemeId, searching }: Sight): Roll<object> {
	const memberships = db
		.selectFrom('memberships')
		.where(
			'memberships.schemeId',
			'=',
			searching ? schemeId : anyValue(schemeId, 'text')
		)
	// The offset stops the planner reading every user on the server to list a small scheme.
	const user = sql<UserRow>`(select * from users where id = memberships."userId" offset 0)`
	const joined: Roll<object> = searching
		? memberships.innerJoin('users', 'users.id', 'memberships.userId')
		: memberships.innerJoinLateral(user.as('users'), join => join.onTrue())
	return joined.where('users.erasedAt', 'is', null)
}

/** Everyone who is or was in the viewer's scheme, unless they have been erased. */
export function roll(db: Db, viewing: Viewing): Roll<object> {
	return rollOf(db, sightOf(viewing))
}

export function members(db: Db, sight: Sight): Roll<Member> {
	const { now, manager } = sight
	const managersOnly = (column: string): RawBuilder<string | null> =>
		manager ? sql.ref(column) : sql`null`
	return rollOf(db, sight)
		.select([
			'memberships.id',
			'schemeId',
			'userId',
			'role',
			'permissions',
			'presetId',
			'joinedAt',
			'endsAt',
			'version',
			'displayName',
			'nameKey',
			'photoId',
			statusAt(now).as('status'),
			managersOnly('suspendedUntil').as('suspendedUntil'),
			managersOnly('statusReason').as('statusReason'),
			badgeOf('users', now).as('badge'),
			sql<
				string | null
			>`case when "presetId" is not null then (select name from presets where id = "presetId") end`.as(
				'title'
			),
			workplacesAt('memberships.id').as('premises')
		])
		.$if(manager, rows =>
			rows.select([
				sql<string>`email`.as('email'),
				LAST_SEEN.as('lastSeenAt'),
				'awaitingApproval'
			])
		)
}

export function memberDetails(db: Db, viewing: Viewing): Roll<MemberDetail> {
	const { now, standing } = viewing
	return members(db, sightOf(viewing))
		.select([
			'users.premises as profilePremises',
			personAt('memberships.invitedBy', now)
				.$castTo<Person | null>()
				.as('invitedBy')
		])
		.$if(may(standing, 'manageMembers'), rows =>
			rows.select([
				'agreedAt',
				barrierAt(now).as('barrier'),
				sql<boolean>`exists (
					select from "heldSuspensions"
					where "membershipId" = memberships.id and coalesce(until > ${now}, true)
				)`.as('leftSuspended')
			])
		)
		.$castTo<MemberDetail>()
}

export function searchWords(text: string = ''): string[] {
	return [...new Set(fold(text).split(' ').filter(Boolean))]
}

/** Each word must be in the person's name, their premises or, for a manager, their address. */
export function searched<Row>(
	rows: Roll<Row>,
	{ standing }: Viewing,
	text?: string
): Roll<Row> {
	const manager = may(standing, 'manageMembers')
	return searchWords(text).reduce(
		(found, word) =>
			found.where(sql<boolean>`(
				strpos(users."nameKey", ${word}) > 0
				${manager ? sql`or strpos(replace(users.email, '''', ''), ${word}) > 0` : sql``}
				or memberships.id in (
					select "membershipId" from "premisesStaff" join premises on premises.id = "premisesId"
					where premises."schemeId" = ${standing.schemeId} and strpos(premises."nameKey", ${word}) > 0
				)
			)`),
		rows
	)
}

/** Memberships held until someone confirms who has the account, where the viewer could do so. */
export function awaitingViewer(
	db: Db,
	scope: Scope
): Expression<{ id: string; schemeId: string }> {
	return db
		.selectFrom('memberships as held_back')
		.innerJoin(scope.mine, 'mine.schemeId', 'held_back.schemeId')
		.select(['held_back.id', 'held_back.schemeId'])
		.where(sql<boolean>`held_back."awaitingApproval"`)
		.where(
			sql<boolean>`(mine.role = 'coordinator' or (
				${holds('manageMembers')} and held_back.role = 'member'
				and held_back.permissions <@ mine.permissions and not ${isPremisesManager('held_back.id')}
			))`
		)
}
