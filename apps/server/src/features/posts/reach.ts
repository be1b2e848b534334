import { sql } from 'kysely'

import { londonDay, londonInstant } from '@crime-watch/contract/london'
import {
	ALL_NEEDS_VERIFYING,
	ALL_USED_UP
} from '@crime-watch/contract/post-policy'
import { DAILY_CAP, getReach } from '@crime-watch/contract/post-sharing'
import { POST_LIMITS, type Post } from '@crime-watch/contract/posts'

import type { Change } from '#access/change'
import { type Endpoint, answers } from '#access/http/endpoint'
import { Refusal, forbidden } from '#access/refusal'
import { FLOWS } from '#features/links'
import type { Db } from '#platform/database/tables'

const EVERY_SCHEME = sql`hashtextextended('posts to all', 0)`

/** Keeps every scheme's verification until the change ends. Take it after any lock on a scheme. */
export async function holdVerifications({ trx }: Change): Promise<void> {
	await sql`select pg_advisory_xact_lock_shared(${EVERY_SCHEME})`.execute(trx)
}

/** Waits for the posts to all that are on their way, and keeps others back until the change ends. */
export async function pausePostsToAll({ trx }: Change): Promise<void> {
	await sql`select pg_advisory_xact_lock(${EVERY_SCHEME})`.execute(trx)
}

/** The other schemes that a post reaches. One verified since it was written gets nothing of it. */
export async function receivers(
	db: Db,
	post: Pick<Post, 'schemeId' | 'audience' | 'createdAt'>
): Promise<string[]> {
	const { schemeId, audience, createdAt } = post
	if (audience === 'scheme') return []
	const open =
		audience === 'linked'
			? sql`select "toId" as id from ${FLOWS} as flow where "fromId" = ${schemeId}`
			: sql`select id from schemes
				where "verifiedAt" <= ${createdAt} and "closedAt" is null and id <> ${schemeId}
					and exists (select from schemes where id = ${schemeId} and "verifiedAt" is not null)`
	const { rows } = await sql<{ id: string }>`
		${open} except select "schemeId" from "mutedSources" where "sourceId" = ${schemeId}
	`.execute(db)
	return rows.map(row => row.id)
}

function allowanceOf(
	db: Db,
	schemeId: string,
	now: string
): Promise<{ verified: boolean; sentToday: number }> {
	return db
		.selectFrom('schemes')
		.select([
			sql<boolean>`"verifiedAt" is not null`.as('verified'),
			sql<number>`(
				select count(*) from posts
				where "schemeId" = schemes.id and audience = 'all' and "createdAt" >= ${londonInstant(londonDay(now))}
			)`.as('sentToday')
		])
		.where('id', '=', schemeId)
		.executeTakeFirstOrThrow()
}

/** Call with the scheme locked and the new post already stored. */
export async function assertMayReachAll(
	{ trx, now }: Change,
	schemeId: string
): Promise<void> {
	const { verified, sentToday } = await allowanceOf(trx, schemeId, now)
	if (!verified) throw forbidden(ALL_NEEDS_VERIFYING)
	if (sentToday > POST_LIMITS.toAllEachDay)
		throw new Refusal(429, DAILY_CAP, ALL_USED_UP)
}

export const reach: Endpoint = answers(
	getReach,
	async ({ db, now, params: { schemeId } }) => {
		const { sentToday } = await allowanceOf(db, schemeId, now)
		const count = async (audience: Post['audience']): Promise<number> =>
			(await receivers(db, { schemeId, audience, createdAt: now })).length
		return {
			linked: await count('linked'),
			all: await count('all'),
			leftToday: Math.max(0, POST_LIMITS.toAllEachDay - sentToday)
		}
	}
)
