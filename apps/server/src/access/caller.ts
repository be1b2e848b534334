import { sql } from 'kysely'

import { SIGN_IN_LIMITS } from '@crime-watch/contract/auth'
import { shift } from '@crime-watch/contract/london'

import { inBatches } from '#platform/batches'
import { preparedRows } from '#platform/database/prepared'
import type { Db } from '#platform/database/tables'

import type { Bearer } from './access-tokens.ts'
import { signedOut } from './refusal.ts'
import { type Standing, standings } from './standing.ts'

export interface Caller extends Bearer {
	email: string
	emailVerified: boolean
	displayName: string
	lastSeenAt: string
}

const SEEN_EVERY_MINUTES = 5

/** A sign-in last seen before this instant has lapsed. */
export function lapseCutoff(now: string): string {
	return shift(now, { days: -SIGN_IN_LIMITS.idleDays })
}

type CallerRow = Omit<Caller, keyof Bearer> &
	(Standing | { membershipId?: null })

interface Asking {
	sessionId: string
	now: string
	schemeId?: string
}

const findCallers = preparedRows(
	({ askings }: { askings: string }) => sql<CallerRow & { place: number }>`
		select place, found.*
		from json_to_recordset(${askings}) as asking (place int, "sessionId" text, "schemeId" text, now timestamptz, cutoff timestamptz),
		lateral (
			select u.email, u."emailVerifiedAt" is not null as "emailVerified", u."displayName", d."lastSeenAt", standing.*
			from sessions d join users u on u.id = d."userId"
			left join lateral (
				select * from ${standings(sql`asking.now`)} as standing
				where "userId" = d."userId" and "schemeId" = asking."schemeId" offset 0
			) as standing on true
			where d.id = asking."sessionId" and d."lastSeenAt" > cutoff offset 0
		) as found`
)

async function findEach(
	db: Db,
	askings: Asking[]
): Promise<(CallerRow | undefined)[]> {
	const rows = await findCallers(db, {
		askings: JSON.stringify(
			askings.map((asking, place) => ({
				...asking,
				place,
				cutoff: lapseCutoff(asking.now)
			}))
		)
	})
	const found = new Map(rows.map(({ place, ...row }) => [place, row]))
	return askings.map((_, place) => found.get(place))
}

type Find = (asking: Asking) => Promise<CallerRow | undefined>

const finders = new WeakMap<Db, Find>()

/** Requests that come together share a query, which starts after the last of them came. */
async function find(db: Db, asking: Asking): ReturnType<Find> {
	if (db.isTransaction) return (await findEach(db, [asking]))[0]
	const shared: Find =
		finders.get(db) ?? inBatches(askings => findEach(db, askings))
	finders.set(db, shared)
	return await shared(asking)
}

/** Checks that the sign-in still stands and, in the same query, its standing in a scheme. */
export async function identify(
	db: Db,
	bearer: Bearer,
	now: string,
	schemeId?: string
): Promise<{ caller: Caller; standing?: Standing }> {
	const row = await find(db, { sessionId: bearer.sessionId, now, schemeId })
	if (!row) throw signedOut()
	const { email, emailVerified, displayName, lastSeenAt, ...standing } = row
	return {
		caller: { ...bearer, email, emailVerified, displayName, lastSeenAt },
		standing: standing.membershipId ? standing : undefined
	}
}

/** Records foreground use, at most every few minutes so that reads stay reads. */
export async function noteSeen(
	db: Db,
	caller: Pick<Caller, 'userId' | 'sessionId' | 'lastSeenAt'>,
	now: string
): Promise<void> {
	if (caller.lastSeenAt > shift(now, { minutes: -SEEN_EVERY_MINUTES })) return
	await db
		.updateTable('users')
		.set({ lastSeenAt: now })
		.where('id', '=', caller.userId)
		.execute()
	await db
		.updateTable('sessions')
		.set({ lastSeenAt: now })
		.where('id', '=', caller.sessionId)
		.execute()
}
