import { type RawBuilder, sql } from 'kysely'

import { SIGN_IN_LIMITS } from '@crime-watch/contract/auth'
import { shift } from '@crime-watch/contract/london'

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
	cutoff: string
	now: string
	schemeId?: string
}

function callerQuery(
	{ sessionId, cutoff, now, schemeId }: Asking,
	inScheme: boolean
): RawBuilder<CallerRow> {
	return sql`
		select u.email, u."emailVerifiedAt" is not null as "emailVerified", u."displayName", d."lastSeenAt"
			${inScheme ? sql`, standing.*` : sql``}
		from sessions d join users u on u.id = d."userId"
		${
			inScheme
				? sql`left join ${standings(now)} as standing
					on standing."userId" = d."userId" and standing."schemeId" = ${schemeId}`
				: sql``
		}
		where d.id = ${sessionId} and d."lastSeenAt" > ${cutoff}
	`
}

const findCaller = preparedRows((asking: Asking) => callerQuery(asking, false))
const findCallerInScheme = preparedRows((asking: Asking) =>
	callerQuery(asking, true)
)

/** Checks that the sign-in still stands and, in the same query, its standing in a scheme. */
export async function identify(
	db: Db,
	bearer: Bearer,
	now: string,
	schemeId?: string
): Promise<{ caller: Caller; standing?: Standing }> {
	const find = schemeId === undefined ? findCaller : findCallerInScheme
	const rows = await find(db, {
		sessionId: bearer.sessionId,
		cutoff: lapseCutoff(now),
		now,
		schemeId
	})
	if (!rows[0]) throw signedOut()
	const { email, emailVerified, displayName, lastSeenAt, ...standing } =
		rows[0]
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
