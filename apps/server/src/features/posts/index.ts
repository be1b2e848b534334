import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { unreadPosts, visiblePosts } from './queries.ts'

export const feature: Feature = {
	endpoints,
	attachments: [
		{
			itemType: 'post',
			visible: (db, scope, postId) =>
				visiblePosts(db, scope).where('posts.id', '=', postId)
		}
	],
	counts: [{ tile: 'noticeboard', waiting: unreadPosts }],
	exportUser: async (db, userId) => ({
		posts: await db
			.selectFrom('posts')
			.select([
				'id',
				'schemeId',
				'title',
				'body',
				'priority',
				'createdAt'
			])
			.where('authorId', '=', userId)
			.orderBy('createdAt')
			.execute()
	})
}
