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

/** The other schemes that a post would reach now. */
export async function receivers(
	db: Db,
	schemeId: string,
	audience: Post['audience']
): Promise<string[]> {
	if (audience === 'scheme') return []
	const open =
		audience === 'linked'
			? sql`select "toId" as id from ${FLOWS} as flow where "fromId" = ${schemeId}`
			: sql`select id from schemes where "verifiedAt" is not null and "closedAt" is null and id <> ${schemeId}`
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
		const { verified, sentToday } = await allowanceOf(db, schemeId, now)
		return {
			linked: (await receivers(db, schemeId, 'linked')).length,
			all: verified ? (await receivers(db, schemeId, 'all')).length : 0,
			leftToday: Math.max(0, POST_LIMITS.toAllEachDay - sentToday)
		}
	}
)
