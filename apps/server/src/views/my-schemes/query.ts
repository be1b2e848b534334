import { sql } from 'kysely'

import type { Barrier } from '@crime-watch/contract/membership'
import type { MyScheme } from '@crime-watch/contract/my-schemes'

import type { Feature, Server } from '#access/feature'
import { type Standing, standings } from '#access/standing'
import type { MembershipRow, SchemeRow } from '#access/tables'
import { toScheme } from '#features/schemes'
import { preparedRows } from '#platform/database/prepared'
import type { Db } from '#platform/database/tables'

import { readTally, talliesBy } from './counts.ts'

interface Viewer {
	userId: string
	now: string
}

type Row = SchemeRow &
	Omit<MembershipRow, 'id' | 'version'> & {
		membershipId: string
		membershipVersion: number
		barrier: Barrier | null
		forceName: string | null
		tally: string | null
	}

type Read = (db: Db, viewer: Viewer) => Promise<Row[]>

function prepare(features: readonly Feature[]): Read {
	return preparedRows((viewer: Viewer, db) => {
		const { userId, now } = viewer
		const mine = sql<Standing>`held`.as('mine')
		return sql<Row>`
			with enrolled as materialized (
				select * from ${standings(now)} as standing
				where "userId" = ${userId} and coalesce(barrier not in ('removed', 'ended'), true)
			), held as materialized (
				select * from enrolled where barrier is null
				-- Adds no rows. Expecting one scheme, the planner picks joins whose cost grows as the square of the number.
				union all select enrolled.* from enrolled, generate_series(1, 20) where (select false)
			)
			select s.id, s.name, s.type, s.town, s.slug, s."forceArea", s."advisersOnly", s."requireTwoStep",
				s."verifiedAt", s."linkedSchemeIds", s."closedAt", s.version, s."createdAt",
				m.id as "membershipId", m.role, m.permissions, m.status, m."joinedAt", m."endsAt",
				m."suspendedUntil", m.favourite, m.muted, m.version as "membershipVersion",
				-- Whoever holds a reclaimed account may not be the person that the reason was written for.
				case when not m."awaitingApproval" then m."statusReason" end as "statusReason",
				enrolled.barrier, forces.name as "forceName",
				${talliesBy(features, db, { userId, now, mine })} ->> s.id as tally
			from enrolled
			join memberships m on m.id = enrolled."membershipId"
			join schemes s on s.id = enrolled."schemeId"
			left join forces on forces.id = s."forceArea"
			order by s.name, s.id`
	})
}

const reads = new WeakMap<Server, Read>()

function present(row: Row, userId: string): MyScheme {
	const counts = readTally(row.tally)
	return {
		scheme: toScheme(row),
		membership: {
			id: row.membershipId,
			schemeId: row.id,
			userId,
			role: row.role,
			permissions: row.permissions,
			status: row.status,
			joinedAt: row.joinedAt,
			endsAt: row.endsAt,
			suspendedUntil: row.suspendedUntil,
			statusReason: row.statusReason,
			version: row.membershipVersion
		},
		barrier: row.barrier,
		favourite: row.favourite,
		muted: row.muted,
		forceName: row.forceName,
		counts,
		urgent: counts.urgent
	}
}

/** All of a person's schemes by name, with every tile's count, from one query. */
export async function schemesOf(
	server: Server,
	viewer: Viewer
): Promise<MyScheme[]> {
	const read = reads.get(server) ?? prepare(server.features)
	reads.set(server, read)
	const rows = await read(server.db, viewer)
	return rows.map(row => present(row, viewer.userId))
}
