import { sql } from 'kysely'

import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { type Job, job } from '#access/feature'
import { notify } from '#access/notify'
import { standings } from '#access/standing'
import { JOB, write } from '#access/write'
import type { Db } from '#platform/database/tables'
import type { Queue } from '#platform/jobs/jobs'

import type { StoredPost } from './tables.ts'

/** A post for more schemes than this is announced in the background. */
export const TOLD_AT_ONCE = 10
const PEOPLE_A_BATCH = 2500
/** An open app renews its token, and so is seen, several times in this long. */
const PRESENT_MINUTES = 60

const FAN_OUT: Queue<{ postId: string }> = { name: 'fan-out-post' }

type Announced = Pick<StoredPost, 'id' | 'authorId' | 'priority'>

/** The people in these schemes who may have the app open, and so a socket to tell. */
export async function presentIn(
	db: Db,
	schemeIds: readonly string[],
	now: string
): Promise<string[]> {
	const { rows } = await sql<{ userId: string }>`
		select distinct "userId"
		from users join ${standings(now)} as standing on "userId" = users.id
		where "lastSeenAt" > ${shift(now, { minutes: -PRESENT_MINUTES })}
			and "schemeId" = any(${schemeIds}) and barrier is null
	`.execute(db)
	return rows.map(row => row.userId)
}

/** Has these schemes' open noticeboards fetched again. */
export async function refreshBoards(
	change: Change,
	schemeIds: readonly string[]
): Promise<void> {
	if (schemeIds.length <= TOLD_AT_ONCE)
		for (const schemeId of schemeIds) change.announce(schemeId, ['posts'])
	else
		change.refresh(await presentIn(change.trx, schemeIds, change.now), [
			'posts'
		])
}

/** Own schemes come first, so that a person is told through one where they can comment. */
export async function schemesShowing(
	db: Db,
	postId: string
): Promise<string[]> {
	const boards = await db
		.selectFrom('postBoards')
		.select('schemeId')
		.where('postId', '=', postId)
		.orderBy('own', 'desc')
		.execute()
	return boards.map(board => board.schemeId)
}

function tell(
	change: Change,
	post: Announced,
	to: { schemeIds: string[]; userIds?: string[] }
): Promise<void> {
	const urgent = post.priority === 'urgent'
	return notify(change, {
		type: 'post',
		targetId: post.id,
		text: urgent ? 'Urgent post' : 'New post',
		urgent,
		except: post.authorId,
		to
	})
}

export async function announcePost(
	change: Change,
	post: Announced,
	schemeIds: string[]
): Promise<void> {
	if (schemeIds.length > TOLD_AT_ONCE)
		return await change.enqueue(FAN_OUT, [{ postId: post.id }])
	await tell(change, post, { schemeIds })
	await refreshBoards(change, schemeIds)
}

/** Holds the post against a recall, and tells only those whose schemes still show it. */
async function tellBatch(
	change: Change,
	postId: string,
	batch: string[]
): Promise<void> {
	const post = await change.trx
		.selectFrom('posts')
		.select(['id', 'authorId', 'priority'])
		.where('id', '=', postId)
		.where('deletedAt', 'is', null)
		.forShare()
		.executeTakeFirst()
	if (!post) return
	const { rows } = await sql<{ userId: string }>`
		select unnest(${batch}::text[]) as "userId"
		except select "userId" from "postReads" where "postId" = ${postId}
	`.execute(change.trx)
	await tell(change, post, {
		schemeIds: await schemesShowing(change.trx, postId),
		userIds: rows.map(row => row.userId)
	})
}

function inBatches(userIds: string[]): string[][] {
	return Array.from(
		{ length: Math.ceil(userIds.length / PEOPLE_A_BATCH) },
		(_, at) => userIds.slice(at * PEOPLE_A_BATCH, (at + 1) * PEOPLE_A_BATCH)
	)
}

/** People with the app open are told first, so that their wait does not grow with the server. */
export const fanOut: Job = job(FAN_OUT, async (server, { postId }) => {
	const { db, clock } = server
	const schemeIds = await schemesShowing(db, postId)
	const present = await presentIn(db, schemeIds, clock.now().toISOString())
	for (const batch of inBatches(present))
		await write(server, JOB, async change => {
			await tellBatch(change, postId, batch)
			change.refresh(batch, ['posts'])
		})

	const { rows } = await sql<{ userId: string }>`
		select "userId" from memberships where "schemeId" = any(${schemeIds}) and status <> 'removed'
		except select unnest(${present}::text[])
		order by 1
	`.execute(db)
	for (const batch of inBatches(rows.map(row => row.userId)))
		await write(server, JOB, change => tellBatch(change, postId, batch))
})
