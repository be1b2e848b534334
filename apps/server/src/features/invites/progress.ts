import { sql } from 'kysely'

import {
	type InviteProgress,
	PROGRESS_LIMITS
} from '@crime-watch/contract/invite-follow-up'
import { INVITE_STATES } from '@crime-watch/contract/invites'
import { LONDON } from '@crime-watch/contract/london'
import { may } from '@crime-watch/contract/policy'

import type { Db } from '#platform/database/tables'

import type { Inviter } from './inviter.ts'
import {
	type Setting,
	isOpen,
	isStranded,
	lookedAfterBy,
	stateOf
} from './queries.ts'

async function countByState(
	db: Db,
	setting: Setting,
	inviter: Inviter
): Promise<Pick<InviteProgress, 'counts' | 'stranded'>> {
	const rows = await db
		.selectFrom('invites')
		.select([
			stateOf(setting).as('state'),
			sql<number>`count(*)`.as('count'),
			sql<number>`count(*) filter (where ${isStranded})`.as('stranded')
		])
		.where(lookedAfterBy(inviter))
		.groupBy('state')
		.execute()
	const of = new Map(rows.map(row => [row.state, row]))
	return {
		counts: Object.fromEntries(
			INVITE_STATES.map(state => [state, of.get(state)?.count ?? 0])
		) as InviteProgress['counts'],
		stranded: of.get('revoked')?.stranded ?? 0
	}
}

async function countByWeek(
	db: Db,
	now: string,
	inviter: Inviter
): Promise<InviteProgress['weeks']> {
	const { rows } = await sql<InviteProgress['weeks'][number]>`
		with events as (
			select date_trunc('week', at at time zone ${LONDON})::date as monday, joined, count(*)
			from invites, lateral (values ("createdAt", false), ("usedAt", true)) as event (at, joined)
			where ${lookedAfterBy(inviter)} and at is not null group by 1, 2
		), weeks as (
			select date_trunc('week', ${now}::timestamptz at time zone ${LONDON})::date - 7 * back as monday
			from generate_series(0, ${sql.lit(PROGRESS_LIMITS.weeks - 1)}) as back
		)
		select monday as "from",
			coalesce(sum(count) filter (where not joined), 0)::int as invited,
			coalesce(sum(count) filter (where joined), 0)::int as joined
		from weeks left join events using (monday) group by 1 order by 1
	`.execute(db)
	return rows
}

async function findEmptyPremises(
	db: Db,
	now: string,
	inviter: Inviter
): Promise<Pick<InviteProgress, 'emptyPremises' | 'emptyPremisesCount'>> {
	// A premises manager's own premises always has them.
	if (!may(inviter, 'manageMembers'))
		return { emptyPremises: [], emptyPremisesCount: 0 }
	const rows = await db
		.selectFrom('premises')
		.select([
			'id',
			'name',
			sql<number>`(select count(*) from invites where "premisesId" = premises.id and ${isOpen(now)})`.as(
				'invited'
			),
			sql<number>`count(*) over ()`.as('total')
		])
		.where('schemeId', '=', inviter.schemeId)
		.where(
			sql<boolean>`not exists (
			select from "premisesStaff" join memberships on memberships.id = "membershipId"
			where "premisesId" = premises.id and status = 'active'
		)`
		)
		.orderBy('nameKey')
		.limit(PROGRESS_LIMITS.premises)
		.execute()
	return { emptyPremises: rows, emptyPremisesCount: rows[0]?.total ?? 0 }
}

export async function loadProgress(
	db: Db,
	setting: Setting,
	inviter: Inviter
): Promise<InviteProgress> {
	return {
		...(await countByState(db, setting, inviter)),
		weeks: await countByWeek(db, setting.now, inviter),
		...(await findEmptyPremises(db, setting.now, inviter))
	}
}
