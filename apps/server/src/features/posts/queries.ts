import { type Expression, sql } from 'kysely'

import type { Post } from '@crime-watch/contract/posts'

import type { Selection } from '#access/paging'
import { personAt } from '#access/people'
import type { Scope } from '#access/standing'
import { attachmentsOf } from '#features/attachments'
import type { Db } from '#platform/database/tables'

export type PostRow = Omit<Post, 'attachmentIds'>

export function visiblePosts(
	db: Db,
	scope: Scope
): Selection<'posts', PostRow> {
	return db
		.selectFrom('posts')
		.innerJoin(scope.mine, 'mine.schemeId', 'posts.schemeId')
		.selectAll('posts')
		.select([
			personAt('posts.authorId', scope.now).as('author'),
			attachmentsOf('post', 'posts.id').as('attachments'),
			sql<boolean>`posts."createdAt" >= mine."joinedAt" and exists (
				select from notifications
				where "targetId" = posts.id and "userId" = mine."userId" and type = 'post' and "readAt" is null
			)`.as('unread')
		])
}

export function unreadPosts(
	db: Db,
	scope: Scope
): Expression<{ schemeId: string }> {
	return db
		.selectFrom('notifications')
		.innerJoin('posts', 'posts.id', 'notifications.targetId')
		.innerJoin(scope.mine, 'mine.schemeId', 'posts.schemeId')
		.select('mine.schemeId')
		.where('notifications.userId', '=', scope.userId)
		.where('notifications.type', '=', 'post')
		.where('notifications.readAt', 'is', null)
		.whereRef('posts.createdAt', '>=', 'mine.joinedAt')
}
