import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import type { Post } from '@crime-watch/contract/posts'

import type { Selection } from '#access/paging'
import { personAt } from '#access/people'
import { found } from '#access/refusal'
import type { Scope } from '#access/standing'
import {
	type Viewing,
	attachmentsOf,
	withThumbnail
} from '#features/attachments'
import type { Db, Tables } from '#platform/database/tables'

import type { Board, StoredPost } from './tables.ts'

/** `fresh` if the post came after the viewer joined that scheme. */
type SeenBoard = Board & { fresh: boolean }
type Boards = Selection<'postBoards', SeenBoard>

export type PostRow = Omit<Post, 'attachmentIds'> & { postId: string }

const FRESH = sql<boolean>`"postBoards"."createdAt" >= mine."joinedAt"`

/** For a row of `postsOn`. */
export function isUnread(scope: Scope): RawBuilder<boolean> {
	return sql`(board.fresh and exists (
		select from notifications
		where "targetId" = board."postId" and "userId" = ${scope.userId} and type = 'post' and "readAt" is null
	))`
}

/** Each place where the viewer can see a post. */
export function visibleBoards(db: Db, scope: Scope): Boards {
	return db
		.selectFrom('postBoards')
		.innerJoin(scope.mine, 'mine.schemeId', 'postBoards.schemeId')
		.selectAll('postBoards')
		.select(FRESH.as('fresh'))
}

// Every board has its post. As an outer join, it is skipped where only a page's keys are read.
const POST = sql<StoredPost>`(select posts.* from (select) as one left join posts on posts.id = board."postId")`

export function postsOn(
	db: Db,
	scope: Scope
): SelectQueryBuilder<
	Tables & { board: SeenBoard },
	'board' | 'posts',
	PostRow
> {
	return db
		.selectFrom(visibleBoards(db, scope).as('board'))
		.innerJoinLateral(POST.as('posts'), join => join.onTrue())
		.select([
			'posts.id',
			'posts.authorId',
			'posts.clientId',
			'posts.title',
			'posts.body',
			'posts.priority',
			'posts.audience',
			'posts.version',
			'posts.editedAt',
			'board.postId',
			'board.pinned',
			'board.createdAt',
			'board.schemeId as viaSchemeId',
			sql<string>`case when board.own then board."schemeId" else posts."schemeId" end`.as(
				'schemeId'
			),
			sql<Post['origin']>`case when not board.own then (
				select json_build_object('name', name, 'town', town) from schemes where id = posts."schemeId"
			) end`.as('origin'),
			sql<number>`(
				select count(*) from comments where "postId" = board."postId" and "schemeId" = board."schemeId"
			)`.as('commentCount'),
			personAt('posts.authorId', scope.now, 'board.schemeId').as(
				'author'
			),
			attachmentsOf('post', 'posts.id').as('attachments'),
			isUnread(scope).as('unread')
		])
}

/** In a scope of one scheme. */
export function onePost(
	db: Db,
	scope: Scope,
	postId: string
): ReturnType<typeof postsOn> {
	return postsOn(db, scope).where('board.postId', '=', postId)
}

export async function loadPost(
	db: Db,
	scope: Scope,
	postId: string
): Promise<PostRow> {
	return found(await onePost(db, scope, postId).executeTakeFirst(), 'post')
}

/** A row for each of the viewer's noticeboards on which a post is unread. */
export function unreadPosts(
	db: Db,
	scope: Scope
): Selection<
	'notifications' | 'postBoards',
	{ schemeId: string; postId: string }
> {
	return db
		.selectFrom('notifications')
		.innerJoin('postBoards', 'postBoards.postId', 'notifications.targetId')
		.innerJoin(scope.mine, 'mine.schemeId', 'postBoards.schemeId')
		.select(['mine.schemeId', 'postBoards.postId'])
		.where('notifications.userId', '=', scope.userId)
		.where('notifications.type', '=', 'post')
		.where('notifications.readAt', 'is', null)
		.where(FRESH)
}

export function present(call: Viewing & { scope: Scope }, post: PostRow): Post {
	return {
		...post,
		// Another scheme is shown the author's name and badge, and no more.
		author: post.origin ? { ...post.author, photoId: null } : post.author,
		attachments: post.attachments.map(file => withThumbnail(call, file)),
		attachmentIds: post.attachments.map(file => file.id),
		clientId: post.authorId === call.scope.userId ? post.clientId : null
	}
}
