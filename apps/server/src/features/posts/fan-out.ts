import { sql } from 'kysely'

import type { Change } from '#access/change'
import { type Job, job } from '#access/feature'
import { notify } from '#access/notify'
import { JOB, write } from '#access/write'
import type { Db } from '#platform/database/tables'
import type { Queue } from '#platform/jobs/jobs'

import {
	addBoards,
	planForLongLists,
	presentIn,
	refreshBoards,
	schemesShowing
} from './boards.ts'
import { holdVerifications, receivers } from './reach.ts'
import type { StoredPost } from './tables.ts'

/** A post for more members than this goes out in the background. */
export const TOLD_AT_ONCE = 500
const PEOPLE_A_BATCH = 2500

const FAN_OUT: Queue<{ postId: string }> = { name: 'fan-out-post' }

export type Sent = Pick<
	StoredPost,
	'id' | 'schemeId' | 'authorId' | 'priority' | 'audience' | 'createdAt'
>

function tell(
	change: Change,
	post: Sent,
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

async function isWide(db: Db, schemeIds: string[]): Promise<boolean> {
	// Every scheme has a Coordinator.
	if (schemeIds.length > TOLD_AT_ONCE) return true
	const { rows } = await sql`
		select from memberships where "schemeId" = any(${schemeIds}) offset ${sql.lit(TOLD_AT_ONCE)} limit 1
	`.execute(db)
	return rows.length > 0
}

/** Puts a new post on its noticeboards and tells their members, now or by a job. */
export async function sendOut(
	change: Change,
	post: Sent,
	ownIds: string[]
): Promise<void> {
	if (post.audience === 'all') await holdVerifications(change)
	const schemeIds = [...ownIds, ...(await receivers(change.trx, post))]
	const wide = await isWide(change.trx, schemeIds)
	const later = wide && post.audience === 'all'
	await addBoards(change, post, later ? ownIds : schemeIds, ownIds)
	if (wide) return await change.enqueue(FAN_OUT, [{ postId: post.id }])
	await tell(change, post, { schemeIds })
	await refreshBoards(change, schemeIds)
}

function stillUp({ trx }: Change, postId: string) {
	return trx
		.selectFrom('posts')
		.select([
			'id',
			'schemeId',
			'authorId',
			'priority',
			'audience',
			'createdAt'
		])
		.where('id', '=', postId)
		.where('deletedAt', 'is', null)
}

async function reachEveryScheme(change: Change, postId: string): Promise<void> {
	const toAll = stillUp(change, postId).where('audience', '=', 'all')
	const post = await toAll.executeTakeFirst()
	if (!post) return
	// Takes turns with a mute or a loss of verification, and then with a recall.
	await change.lock([post.schemeId])
	await holdVerifications(change)
	if (await toAll.forShare().executeTakeFirst())
		await addBoards(change, post, await receivers(change.trx, post))
}

/** Holds the post against a recall, and tells only those whose schemes still show it. */
async function tellBatch(
	change: Change,
	postId: string,
	batch: string[]
): Promise<void> {
	const post = await stillUp(change, postId).forShare().executeTakeFirst()
	if (!post) return
	await planForLongLists(change)
	const readers = await change.trx
		.selectFrom('postReads')
		.select('userId')
		.where('postId', '=', postId)
		.execute()
	const haveRead = new Set(readers.map(reader => reader.userId))
	await tell(change, post, {
		schemeIds: await schemesShowing(change.trx, postId),
		userIds: batch.filter(userId => !haveRead.has(userId))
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
	const present = await write(server, JOB, async change => {
		await reachEveryScheme(change, postId)
		return await presentIn(change, await schemesShowing(change.trx, postId))
	})
	// Two lanes share the batches, so that one is stored while the other is sent.
	const batches = inBatches(present).values()
	async function lane(): Promise<void> {
		for (const batch of batches)
			await write(server, JOB, async change => {
				await tellBatch(change, postId, batch)
				change.refresh(batch, ['posts'])
			})
	}
	await Promise.all([lane(), lane()])

	const { rows } = await sql<{ userId: string }>`
		select "userId" from "postBoards" join memberships using ("schemeId")
		where "postId" = ${postId} and status <> 'removed'
		except select unnest(${present}::text[])
		order by 1
	`.execute(server.db)
	for (const batch of inBatches(rows.map(row => row.userId)))
		await write(server, JOB, change => tellBatch(change, postId, batch))
})
