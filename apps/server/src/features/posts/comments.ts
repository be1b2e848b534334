import { sql } from 'kysely'

import { whyNotRemove, whyReadOnly } from '@crime-watch/contract/post-policy'
import {
	addComment,
	listComments,
	removeComment
} from '@crime-watch/contract/posts'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { markRead, notify } from '#access/notify'
import { paginate } from '#access/paging'
import { personAt } from '#access/people'
import { found, refuseIf } from '#access/refusal'
import type { Scope } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { COMMENTED, COMMENT_REMOVED } from './activities.ts'
import { holdPost } from './manage.ts'
import { loadPost } from './queries.ts'

/** A comment stays in the scheme where it was made, wherever else its post shows. */
function commentsOn(
	db: Db,
	{ userId, now }: Scope,
	{ schemeId, postId }: { schemeId: string; postId: string }
) {
	return db
		.selectFrom('comments')
		.select([
			'id',
			'postId',
			'authorId',
			'body',
			'createdAt',
			personAt('comments.authorId', now, 'comments.schemeId').as(
				'author'
			),
			sql<
				string | null
			>`case when "authorId" = ${userId} then "clientId" end`.as(
				'clientId'
			)
		])
		.where('postId', '=', postId)
		.where('schemeId', '=', schemeId)
}

/** Tells the post's author, and whoever has commented on it in this scheme. */
async function tellThoseTalking(
	change: Change,
	{ schemeId, postId }: { schemeId: string; postId: string },
	authorId: string
): Promise<void> {
	const commenters = await change.trx
		.selectFrom('comments')
		.select('authorId')
		.distinct()
		.where('postId', '=', postId)
		.where('schemeId', '=', schemeId)
		.execute()
	await notify(change, {
		type: 'comment',
		targetId: postId,
		text: 'New comment',
		repeats: true,
		to: {
			schemeIds: [schemeId],
			userIds: [authorId, ...commenters.map(row => row.authorId)]
		}
	})
}

const list = writes(listComments, async (change, { scope, params, query }) => {
	await loadPost(change.trx, scope, params.postId)
	await markRead(change, 'comment', params.postId)
	return await paginate(commentsOn(change.trx, scope, params), query, {
		by: ['comments.createdAt', 'comments.id']
	})
})

const add = writes(addComment, async (change, { scope, params, body }) => {
	const { schemeId, postId } = params
	const post = await holdPost(change, scope, postId)
	refuseIf(whyReadOnly(post))
	const authorId = scope.userId
	const newCommentId = newId()
	const { id } = await change.trx
		.insertInto('comments')
		.values({
			...body,
			id: newCommentId,
			postId,
			schemeId,
			authorId,
			createdAt: change.now
		})
		.onConflict(clash =>
			clash
				.columns(['authorId', 'postId', 'schemeId', 'clientId'])
				.doUpdateSet({ authorId })
		)
		.returning('id')
		.executeTakeFirstOrThrow()
	if (id === newCommentId) {
		change.log(COMMENTED, { schemeId, targetId: id })
		await tellThoseTalking(change, params, post.authorId)
	}
	return await commentsOn(change.trx, scope, params)
		.where('id', '=', id)
		.executeTakeFirstOrThrow()
})

const remove = writes(
	removeComment,
	async (change, { scope, standing, params }) => {
		const comment = found(
			await commentsOn(change.trx, scope, params)
				.where('id', '=', params.commentId)
				.executeTakeFirst(),
			'comment'
		)
		refuseIf(whyNotRemove(standing, comment))
		await change.trx
			.deleteFrom('comments')
			.where('id', '=', comment.id)
			.execute()
		change.log(COMMENT_REMOVED, {
			schemeId: params.schemeId,
			targetId: comment.id,
			subjectId: comment.authorId
		})
	}
)

export const commenting: Endpoint[] = [list, add, remove]
