import type { Feature } from '#access/feature'

import { commands } from './commands.ts'
import { commenting } from './comments.ts'
import { fanOut } from './fan-out.ts'
import { managing } from './manage.ts'
import { publishing } from './publish.ts'
import { unreadPosts, visibleBoards } from './queries.ts'
import { reach } from './reach.ts'
import { reactions } from './reactions.ts'
import { reads } from './reads.ts'
import { sources } from './sources.ts'

export { unreadPosts }

export const feature: Feature = {
	endpoints: [
		...reads,
		...publishing,
		...managing,
		...commenting,
		...sources,
		reach
	],
	attachments: [
		{
			itemType: 'post',
			exported: true,
			visible: (db, scope, postId) =>
				visibleBoards(db, scope).where('postId', '=', postId).limit(1)
		}
	],
	counts: [{ tile: 'noticeboard', waiting: unreadPosts }],
	jobs: [fanOut],
	reactions,
	commands,
	exportUser: async (db, userId) => ({
		posts: await db
			.selectFrom('posts')
			.select([
				'id',
				'schemeId',
				'title',
				'body',
				'priority',
				'audience',
				'createdAt'
			])
			.where('authorId', '=', userId)
			.where('deletedAt', 'is', null)
			.orderBy('createdAt')
			.execute(),
		postsRead: await db
			.selectFrom('postReads')
			.innerJoin('postBoards', 'postBoards.postId', 'postReads.postId')
			// A post to several is stored under one scheme, which may not be the reader's.
			.innerJoin(
				'memberships',
				'memberships.schemeId',
				'postBoards.schemeId'
			)
			.select(['postBoards.postId', 'postBoards.schemeId'])
			.where('postReads.userId', '=', userId)
			.where('memberships.userId', '=', userId)
			.execute(),
		comments: await db
			.selectFrom('comments')
			.select(['id', 'schemeId', 'postId', 'body', 'createdAt'])
			.where('authorId', '=', userId)
			.orderBy('createdAt')
			.execute(),
		postReports: await db
			.selectFrom('postReports')
			.select(['schemeId', 'postId', 'reason', 'createdAt'])
			.where('reportedBy', '=', userId)
			.orderBy('createdAt')
			.execute()
	})
}
