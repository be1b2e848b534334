import type { Page, PageQuery } from '@crime-watch/contract/paging'
import { whyNot } from '@crime-watch/contract/policy'
import {
	type Post,
	createPost,
	getPost,
	listAlerts,
	listPosts,
	readPost
} from '@crime-watch/contract/posts'

import { activity } from '#access/activity'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { markRead, notify } from '#access/notify'
import { paginate } from '#access/paging'
import { found, refuseIf } from '#access/refusal'
import type { Scope } from '#access/standing'
import {
	type Viewing,
	claimAttachments,
	withThumbnail
} from '#features/attachments'
import type { Db } from '#platform/database/tables'

import { type PostRow, visiblePosts } from './queries.ts'

const POSTED = activity('post.created', 'post', 'posted on the noticeboard')

async function loadPost(
	db: Db,
	scope: Scope,
	postId: string
): Promise<PostRow> {
	return found(
		await visiblePosts(db, scope)
			.where('posts.id', '=', postId)
			.executeTakeFirst(),
		'post'
	)
}

function present(call: Viewing & { scope: Scope }, post: PostRow): Post {
	return {
		...post,
		attachments: post.attachments.map(file => withThumbnail(call, file)),
		attachmentIds: post.attachments.map(file => file.id),
		clientId: post.authorId === call.scope.userId ? post.clientId : null
	}
}

async function pageOfPosts(
	call: Viewing & { db: Db; scope: Scope; query: PageQuery }
): Promise<Page<Post>> {
	const { items, next } = await paginate(
		visiblePosts(call.db, call.scope),
		call.query,
		{
			by: ['posts.createdAt', 'posts.id'],
			descending: true
		}
	)
	return { items: items.map(post => present(call, post)), next }
}

export const endpoints: Endpoint[] = [
	answers(listPosts, pageOfPosts),

	answers(listAlerts, pageOfPosts),

	answers(getPost, async call =>
		present(call, await loadPost(call.db, call.scope, call.params.postId))
	),

	writes(createPost, async (change, call) => {
		const { scope, standing } = call
		const { attachmentIds, ...body } = call.body
		const { schemeId, userId } = standing
		const urgent = body.priority === 'urgent'
		const newPostId = newId()
		// A resend clashes on its clientId, and the no-op update returns the first post's id.
		const { id } = await change.trx
			.insertInto('posts')
			.values({
				...body,
				id: newPostId,
				schemeId,
				authorId: userId,
				createdAt: change.now
			})
			.onConflict(clash =>
				clash
					.columns(['authorId', 'schemeId', 'clientId'])
					.doUpdateSet({ authorId: userId })
			)
			.returning('id')
			.executeTakeFirstOrThrow()
		if (id === newPostId) {
			if (urgent) refuseIf(whyNot(standing, 'postUrgent'))
			await claimAttachments(
				change,
				{ itemType: 'post', itemId: id, schemeId },
				attachmentIds
			)
			change.log(POSTED, { schemeId, targetId: id })
			await notify(change, {
				type: 'post',
				targetId: id,
				urgent,
				text: urgent ? 'Urgent post' : 'New post',
				to: { schemeIds: [schemeId] }
			})
		}
		return present(call, await loadPost(change.trx, scope, id))
	}),

	writes(readPost, async (change, { scope, params }) => {
		const post = await loadPost(change.trx, scope, params.postId)
		await markRead(change, 'post', post.id)
	})
]
