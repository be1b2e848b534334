import { type RawBuilder, sql } from 'kysely'

import type { Change } from '#access/change'
import { standings } from '#access/standing'
import { eraseAttachments } from '#features/attachments'

import { planForLongLists, presentIn } from './boards.ts'

/** Blanks the posts that no scheme shows as its own any more, and gives their ids. */
async function blankOrphans(
	change: Change,
	postIds: string[]
): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`
		update posts set title = '', body = '', "deletedAt" = ${change.now}
		where id = any(${postIds}) and not exists (select from "postBoards" where "postId" = posts.id and own)
		returning id
	`.execute(change.trx)
	const orphans = rows.map(row => row.id)
	await eraseAttachments(change, 'post', orphans)
	await sql`
		with marks as (delete from "postReads" where "postId" = any(${orphans}))
		delete from notifications where type = 'post' and "targetId" = any(${orphans})
	`.execute(change.trx)
	return orphans
}

/** Someone told through a scheme that has lost the post keeps it if another of theirs has not. */
async function settleNotifications(
	{ trx, now }: Change,
	postIds: string[],
	schemeIds: string[]
): Promise<void> {
	if (postIds.length === 0) return
	// Subqueries for each row, since the planner knows nothing yet of a recent post's size.
	const ofThese = sql`n.type = 'post' and n."targetId" = any(${postIds})`
	await sql`
		update notifications as n set "schemeId" = (
			select "schemeId" from ${standings(now)} as standing
			where "userId" = n."userId" and barrier is null and exists (
				select from "postBoards" where "postId" = n."targetId" and "schemeId" = standing."schemeId" offset 0
			)
			order by "schemeId" = n."schemeId" desc limit 1
		)
		where ${ofThese} and n."schemeId" = any(${schemeIds})
	`.execute(trx)
	await sql`delete from notifications as n where ${ofThese} and n."schemeId" is null`.execute(
		trx
	)
}

/**
 * Takes posts off the noticeboards that match `which`, a condition on `board`
 * and `posts`. A post that loses its last own scheme goes everywhere.
 */
export async function withdraw(
	change: Change,
	which: RawBuilder<boolean>
): Promise<void> {
	const { trx } = change
	// Waits for a batch of notifications on its way, so that none is left behind.
	const { rows: held } = await sql<{ id: string }>`
		select id from posts
		where id in (select "postId" from "postBoards" as board join posts on posts.id = "postId" where ${which})
		order by id for no key update
	`.execute(trx)
	const postIds = held.map(row => row.id)
	if (postIds.length === 0) return
	await planForLongLists(change)

	async function takeOff(condition: RawBuilder<boolean>): Promise<string[]> {
		const { rows } = await sql<{ schemeId: string }>`
			delete from "postBoards" as board using posts
			where posts.id = "postId" and ${condition} returning board."schemeId"
		`.execute(trx)
		return rows.map(row => row.schemeId)
	}

	const chosen = await takeOff(which)
	const orphans = await blankOrphans(change, postIds)
	const received = await takeOff(sql`posts.id = any(${orphans})`)
	const schemeIds = [...new Set([...chosen, ...received])]
	const survivors = postIds.filter(id => !orphans.includes(id))
	await settleNotifications(change, survivors, schemeIds)
	await sql`
		delete from notifications as n
		where type = 'comment' and "targetId" = any(${postIds})
			and not exists (select from "postBoards" where "postId" = n."targetId" and "schemeId" = n."schemeId")
	`.execute(trx)

	const present = await presentIn(change, schemeIds)
	change.send(present, { type: 'posts.withdrawn' })
	change.send(present, { type: 'badge.update', schemeId: null })
	change.refresh(present, ['posts'])
}

/** What one scheme has received from another. */
export function receivedBy(
	schemeId: string,
	sourceId: string
): RawBuilder<boolean> {
	return sql`(not board.own and board."schemeId" = ${schemeId} and posts."schemeId" = ${sourceId})`
}
