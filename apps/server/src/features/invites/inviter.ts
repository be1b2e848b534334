import { sql } from 'kysely'

import { whyNotInviteAnyone } from '@crime-watch/contract/invite-policy'
import type { Workplace } from '@crime-watch/contract/premises'
import type { RoleDefaults } from '@crime-watch/contract/roles'

import type { Change } from '#access/change'
import { found, refuseIf } from '#access/refusal'
import { type Standing, standings } from '#access/standing'
import { workplacesAt } from '#features/premises'
import { preparedRows } from '#platform/database/prepared'
import type { Db } from '#platform/database/tables'

export interface Inviter extends Standing {
	managed: Workplace[]
	roleDefaults: RoleDefaults
	emailVerified: boolean
}

const inviterFacts = preparedRows(({ membershipId }: Standing, db) =>
	db
		.selectFrom('memberships')
		.innerJoin('schemes', 'schemes.id', 'memberships.schemeId')
		.innerJoin('users', 'users.id', 'memberships.userId')
		.select([
			'roleDefaults',
			sql<boolean>`"emailVerifiedAt" is not null`.as('emailVerified'),
			workplacesAt('memberships.id').as('workplaces')
		])
		.where('memberships.id', '=', membershipId)
)

export async function describeInviter(
	db: Db,
	standing: Standing
): Promise<Inviter> {
	const [row] = await inviterFacts(db, standing)
	const { workplaces, ...facts } = found(row, 'member')
	return {
		...standing,
		...facts,
		managed: workplaces.filter(place => place.manager)
	}
}

/** The caller as an inviter, or a 403 if they manage neither members nor a premises. */
export async function loadInviter(
	db: Db,
	standing: Standing
): Promise<Inviter> {
	const inviter = await describeInviter(db, standing)
	refuseIf(whyNotInviteAnyone(inviter))
	return inviter
}

/** Someone who sent an invitation, as they stand now. Rules yet to be accepted do not unseat them. */
export async function presentInviter(
	change: Change,
	schemeId: string,
	userId: string
): Promise<Inviter | undefined> {
	const standing = await change.trx
		.selectFrom(standings(change.now).as('standing'))
		.selectAll()
		.where('schemeId', '=', schemeId)
		.where('userId', '=', userId)
		.where(
			sql<boolean>`coalesce(barrier not in ('removed', 'ended', 'suspended'), true)`
		)
		.executeTakeFirst()
	return standing && (await describeInviter(change.trx, standing))
}
