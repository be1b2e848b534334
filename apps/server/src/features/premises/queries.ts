import { type RawBuilder, sql } from 'kysely'

import type { Holder } from '@crime-watch/contract/policy'
import {
	type Premises,
	type StaffMember,
	type Workplace,
	looksAfterStaff
} from '@crime-watch/contract/premises'

import type { Selection } from '#access/paging'
import { personAt } from '#access/people'
import { found } from '#access/refusal'
import { type Scope, holds } from '#access/standing'
import type { Db } from '#platform/database/tables'

const viewersRow = sql`from "premisesStaff" as own
	where own."premisesId" = premises.id and own."membershipId" = mine."membershipId"`

export const managedByViewer = sql<boolean>`exists (select ${viewersRow} and own.manager)`

export function visiblePremises(
	db: Db,
	scope: Scope
): Selection<'premises', Premises & { nameKey: string }> {
	return db
		.selectFrom('premises')
		.innerJoin(scope.mine, 'mine.schemeId', 'premises.schemeId')
		.select([
			'premises.id',
			'premises.schemeId',
			'premises.name',
			'premises.nameKey',
			'premises.address',
			'premises.postcode',
			'premises.version',
			sql<
				string | null
			>`case when ${holds('manageMembers')} or exists (select ${viewersRow})
				then premises.phone end`.as('phone'),
			sql<number>`(
				select count(*) from "premisesStaff" as staff join memberships on memberships.id = staff."membershipId"
				where staff."premisesId" = premises.id
					and (memberships.status = 'active' or ${holds('manageMembers')} or ${managedByViewer})
			)`.as('staffCount'),
			sql<
				Premises['mine']
			>`(select case when own.manager then 'manager' else 'staff' end ${viewersRow})`.as(
				'mine'
			)
		])
}

export async function loadPremises(
	db: Db,
	scope: Scope,
	premisesId: string
): Promise<Premises> {
	return found(
		await visiblePremises(db, scope)
			.where('premises.id', '=', premisesId)
			.executeTakeFirst(),
		'premises'
	)
}

/** Everyone attached to a premises, the suspended too, with its managers first. */
export function staffOf(
	db: Db,
	premisesId: string,
	now: string
): Promise<StaffMember[]> {
	return db
		.selectFrom('premisesStaff')
		.innerJoin(
			'memberships',
			'memberships.id',
			'premisesStaff.membershipId'
		)
		.innerJoin('users', 'users.id', 'memberships.userId')
		.select([
			'membershipId',
			'manager',
			'role',
			isPremisesManager('memberships.id').as('managesAny'),
			personAt('memberships.userId', now).as('person'),
			sql<boolean>`status = 'suspended'`.as('suspended'),
			sql<boolean>`exists (
				select from "premisesStaff" as other
				where other."membershipId" = memberships.id and other."premisesId" <> ${premisesId}
			)`.as('worksElsewhere')
		])
		.where('premisesId', '=', premisesId)
		.orderBy('manager', 'desc')
		.orderBy('users.nameKey')
		.execute()
}

/** The premises of the membership whose id is in a column, such as `memberships.id`. */
export function workplacesAt(column: string): RawBuilder<Workplace[]> {
	return sql`(
		select coalesce(json_agg(
			json_build_object('id', place.id, 'name', place.name, 'manager', staff.manager) order by place."nameKey"
		), '[]')
		from "premisesStaff" as staff join premises as place on place.id = staff."premisesId"
		where staff."membershipId" = ${sql.ref(column)}
	)`
}

/** Whether the membership whose id is in a column manages any premises. */
export function isPremisesManager(column: string): RawBuilder<boolean> {
	return sql`exists (
		select from "premisesStaff" as staff where staff."membershipId" = ${sql.ref(column)} and staff.manager
	)`
}

export async function visibleStaff(
	db: Db,
	viewer: Holder,
	premises: Premises,
	now: string
): Promise<StaffMember[]> {
	const staff = await staffOf(db, premises.id, now)
	return looksAfterStaff(viewer, premises)
		? staff
		: staff.filter(one => !one.suspended)
}
