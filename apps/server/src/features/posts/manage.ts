import { sql } from 'kysely'

import {
	whyNotEdit,
	whyNotPost,
	whyNotRemove,
	whyReadOnly
} from '@crime-watch/contract/post-policy'
import { editPost, pinPost, removePost } from '@crime-watch/contract/posts'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { assertVersion, forbidden, refuseIf } from '#access/refusal'
import { type Scope, type Standing, scopeOf } from '#access/standing'
import { replaceAttachments } from '#features/attachments'

import {
	DELETED,
	EDITED,
	PINNED,
	RECALLED,
	TAKEN_DOWN,
	UNPINNED
} from './activities.ts'
import { refreshBoards, schemesShowing } from './boards.ts'
import { type PostRow, loadPost, present } from './queries.ts'
import { withdraw } from './withdraw.ts'

/** Loads a post that will not change or go until this write is done. */
export async function holdPost(
	{ trx }: Change,
	scope: Scope,
	postId: string
): Promise<PostRow> {
	await sql`select from posts where id = ${postId} for no key update`.execute(
		trx
	)
	return await loadPost(trx, scope, postId)
}

/** The schemes that the author posted in, each with their standing there if they still have access. */
async function postedIn(
	{ trx, now }: Change,
	post: PostRow
): Promise<{ schemeId: string; standing?: Standing }[]> {
	const boards = await trx
		.selectFrom('postBoards')
		.select('schemeId')
		.where('postId', '=', post.id)
		.where('own', '=', true)
		.execute()
	const schemeIds = boards.map(board => board.schemeId)
	const held = await trx
		.selectFrom(scopeOf(post.authorId, now, schemeIds).mine)
		.selectAll()
		.execute()
	return schemeIds.map(schemeId => ({
		schemeId,
		standing: held.find(one => one.schemeId === schemeId)
	}))
}

const edit = writes(editPost, async (change, call) => {
	const { scope, standing, params } = call
	const { attachmentIds, version, ...words } = call.body
	const post = await holdPost(change, scope, params.postId)
	refuseIf(whyNotEdit(standing, post))
	assertVersion(post.version, version)
	const places = await postedIn(change, post)
	if (places.some(at => !at.standing || whyNotPost(at.standing, post)))
		throw forbidden(
			'You can no longer post this in every scheme that shows it, so it cannot be edited. Write a new post instead.'
		)
	const ownIds = places.map(at => at.schemeId)
	await change.trx
		.updateTable('posts')
		.set({ ...words, editedAt: change.now, version: post.version + 1 })
		.where('id', '=', post.id)
		.execute()
	if (attachmentIds)
		await replaceAttachments(
			change,
			{
				itemType: 'post',
				itemId: post.id,
				schemeId: ownIds.length > 1 ? null : standing.schemeId
			},
			attachmentIds
		)
	for (const schemeId of ownIds)
		change.log(EDITED, { schemeId, targetId: post.id })
	await refreshBoards(change, await schemesShowing(change.trx, post.id))
	return present(call, await loadPost(change.trx, scope, post.id))
})

const remove = writes(removePost, async (change, call) => {
	const { scope, standing, params } = call
	const post = await holdPost(change, scope, params.postId)
	refuseIf(whyReadOnly(post) ?? whyNotRemove(standing, post))
	const { id: targetId, authorId } = post
	let schemeIds = [standing.schemeId]
	if (authorId === standing.userId) {
		const places = await postedIn(change, post)
		schemeIds = places.filter(at => at.standing).map(at => at.schemeId)
		const kind = post.audience === 'scheme' ? DELETED : RECALLED
		for (const schemeId of schemeIds)
			change.log(kind, { schemeId, targetId })
	} else {
		const { schemeId } = standing
		change.log(TAKEN_DOWN, { schemeId, targetId, subjectId: authorId })
	}
	await withdraw(
		change,
		sql`posts.id = ${targetId} and board."schemeId" = any(${schemeIds})`
	)
})

const pin = writes(pinPost, async (change, call) => {
	const { schemeId, postId } = call.params
	const { pinned } = call.body
	const post = await loadPost(change.trx, call.scope, postId)
	refuseIf(whyReadOnly(post))
	await change.trx
		.updateTable('postBoards')
		.set({ pinned })
		.where('postId', '=', postId)
		.where('schemeId', '=', schemeId)
		.execute()
	change.log(pinned ? PINNED : UNPINNED, { schemeId, targetId: postId })
	return present(call, { ...post, pinned })
})

export const managing: Endpoint[] = [edit, remove, pin]
