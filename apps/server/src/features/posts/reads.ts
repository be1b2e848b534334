import { sql } from 'kysely'

import { findGonePosts } from '@crime-watch/contract/post-sharing'
import {
	type AlertCounts,
	type OpenPost,
	countAlerts,
	getPost,
	listAlerts,
	listPosts,
	readPost
} from '@crime-watch/contract/posts'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { markRead } from '#access/notify'
import { paginateAcross } from '#access/paging'
import { found } from '#access/refusal'
import { type Scope, scopeOf } from '#access/standing'

import {
	isUnread,
	onePost,
	postsOn,
	present,
	unreadPosts,
	visibleBoards
} from './queries.ts'

const NEWEST = ['board.createdAt', 'board.postId']

const noticeboard = answers(listPosts, async call => {
	const { db, query } = call
	const { items, next } = await paginateAcross(
		call,
		scope => postsOn(db, scope),
		query,
		{ by: ['board.pinned', ...NEWEST], descending: true }
	)
	return { items: items.map(post => present(call, post)), next }
})

const alerts = answers(listAlerts, async call => {
	const { db, now, query } = call
	const scope = scopeOf(call.caller.userId, now, query.schemeId)
	function chosen(within: Scope): ReturnType<typeof postsOn> {
		let posts = postsOn(db, within)
		if (query.unread) posts = posts.where(isUnread(within))
		if (query.urgent) posts = posts.where('posts.priority', '=', 'urgent')
		return posts
	}
	const { items, next } = await paginateAcross({ db, scope }, chosen, query, {
		by: NEWEST,
		descending: true,
		// Where it counts as unread, and can be commented on.
		preferring: ['board.fresh', 'board.own']
	})
	return { items: items.map(post => present(call, post)), next }
})

const unreadAlerts = answers(countAlerts, async ({ db, scope }) => {
	const places = unreadPosts(db, scope).select(
		sql`notifications.urgent or not mine.muted`.as('calls')
	)
	const { rows } = await sql<{
		calls: boolean
		onlyFrom: string | null
		count: number
	}>`
		select calls, "onlyFrom", count(*) from (
			select bool_or(calls) as calls,
				case when count(*) filter (where calls) = 1 then min("schemeId") filter (where calls) end as "onlyFrom"
			from ${places} as place group by "postId"
		) as post group by 1, 2
	`.execute(db)
	const counts: AlertCounts = { unread: 0, calling: 0, onlyFrom: {} }
	for (const { calls, onlyFrom, count } of rows) {
		counts.unread += count
		if (calls) counts.calling += count
		if (onlyFrom) counts.onlyFrom[onlyFrom] = count
	}
	return counts
})

const one = answers(getPost, async call => {
	const { db, scope, params } = call
	const row = await onePost(db, scope, params.postId)
		.select([
			sql<boolean>`exists (
				select from "postReads" where "postId" = posts.id and "userId" = ${scope.userId}
			)`.as('opened'),
			sql<
				OpenPost['spread']
			>`case when board.own and posts."authorId" = ${scope.userId} then json_build_object(
				'schemes', (select count(*) from "postBoards" where "postId" = posts.id),
				'readers', (select count(*) from "postReads" where "postId" = posts.id and "userId" <> posts."authorId")
			) end`.as('spread')
		])
		.executeTakeFirst()
	const post = found(row, 'post')
	return { ...post, ...present(call, post) }
})

const read = writes(readPost, async (change, { scope, params: { postId } }) => {
	const board = await visibleBoards(change.trx, scope)
		.where('postId', '=', postId)
		.executeTakeFirst()
	found(board, 'post')
	await change.trx
		.insertInto('postReads')
		.values({ postId, userId: scope.userId })
		.onConflict(clash => clash.doNothing())
		.execute()
	await markRead(change, 'post', postId)
})

const gone = answers(findGonePosts, async ({ db, scope, body }) => {
	const postIds = body.items.map(item => item.id)
	const boards = await visibleBoards(db, scope)
		.where(sql<boolean>`"postId" = any(${postIds})`)
		.execute()
	const shown = new Set(boards.map(at => `${at.postId} ${at.schemeId}`))
	return {
		items: body.items.filter(
			item => !shown.has(`${item.id} ${item.viaSchemeId}`)
		)
	}
})

export const reads: Endpoint[] = [
	noticeboard,
	alerts,
	unreadAlerts,
	one,
	read,
	gone
]
