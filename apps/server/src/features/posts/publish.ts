import { BARRIER_MESSAGES } from '@crime-watch/contract/membership'
import { whyNotPost } from '@crime-watch/contract/post-policy'
import { createPost, postToSeveral } from '@crime-watch/contract/posts'
import type { Body } from '@crime-watch/contract/route'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { refuseIf } from '#access/refusal'
import { standings } from '#access/standing'
import { claimAttachments } from '#features/attachments'

import { POSTED } from './activities.ts'
import { schemesShowing } from './boards.ts'
import { sendOut } from './fan-out.ts'
import { loadPost, present } from './queries.ts'
import { assertMayReachAll } from './reach.ts'

type Draft = Body<typeof createPost> & { schemeId: string; authorId: string }

/** A resend clashes on its clientId, and the no-op update returns the first post's id. */
async function store(
	change: Change,
	{ attachmentIds: _, ...draft }: Draft
): Promise<{ id: string; isNew: boolean }> {
	const newPostId = newId()
	const { id } = await change.trx
		.insertInto('posts')
		.values({ ...draft, id: newPostId, createdAt: change.now })
		.onConflict(clash =>
			clash
				.columns(['authorId', 'clientId', 'schemeId'])
				.doUpdateSet({ authorId: draft.authorId })
		)
		.returning('id')
		.executeTakeFirstOrThrow()
	return { id, isNew: id === newPostId }
}

/** `filesIn` is null for a post to several, whose files must outlast any one scheme. */
async function putUp(
	change: Change,
	post: Draft & { id: string },
	ownIds: string[],
	filesIn: string | null
): Promise<void> {
	await claimAttachments(
		change,
		{ itemType: 'post', itemId: post.id, schemeId: filesIn },
		post.attachmentIds
	)
	for (const schemeId of ownIds)
		change.log(POSTED[post.audience], { schemeId, targetId: post.id })
	await sendOut(change, { ...post, createdAt: change.now }, ownIds)
}

const toOne = writes(createPost, async (change, call) => {
	const { scope, standing, body } = call
	const { schemeId, userId: authorId } = standing
	const draft = { ...body, schemeId, authorId }
	// Takes turns with the end of a link, a mute and the day's other posts to all.
	if (body.audience !== 'scheme') await change.lock([schemeId])
	const { id, isNew } = await store(change, draft)
	if (isNew) {
		refuseIf(whyNotPost(standing, draft))
		if (body.audience === 'all') await assertMayReachAll(change, schemeId)
		await putUp(change, { ...draft, id }, [schemeId], schemeId)
	}
	return present(call, await loadPost(change.trx, scope, id))
})

async function sentBefore(
	{ trx }: Change,
	authorId: string,
	clientId: string | undefined
): Promise<string | undefined> {
	if (!clientId) return undefined
	const post = await trx
		.selectFrom('posts')
		.select('id')
		.where('authorId', '=', authorId)
		.where('clientId', '=', clientId)
		.executeTakeFirst()
	return post?.id
}

const toSeveral = writes(postToSeveral, async (change, { caller, body }) => {
	const { schemeIds: asked, ...words } = body
	const { userId: authorId } = caller
	const draft = { ...words, authorId, audience: 'scheme' as const }
	const schemeIds = [...new Set(asked)]
	const held = await change.trx
		.selectFrom(standings(change.now).as('standing'))
		.selectAll()
		.where('userId', '=', authorId)
		.execute()

	function whyRefused(schemeId: string): string | null {
		const standing = held.find(one => one.schemeId === schemeId)
		if (!standing) return BARRIER_MESSAGES.removed
		return standing.barrier
			? BARRIER_MESSAGES[standing.barrier]
			: whyNotPost(standing, draft)
	}

	const allowed = schemeIds.filter(schemeId => !whyRefused(schemeId))
	const [schemeId] = allowed
	let postId = await sentBefore(change, authorId, body.clientId)
	if (!postId && schemeId) {
		const { id, isNew } = await store(change, { ...draft, schemeId })
		if (isNew)
			await putUp(change, { ...draft, schemeId, id }, allowed, null)
		postId = id
	}
	const showing = postId ? await schemesShowing(change.trx, postId) : []
	return {
		postId: postId ?? null,
		items: schemeIds.map(id =>
			showing.includes(id)
				? { schemeId: id, outcome: 'posted' as const, reason: null }
				: {
						schemeId: id,
						outcome: 'refused' as const,
						reason:
							whyRefused(id) ??
							'This post was sent earlier, and is not in this scheme.'
					}
		)
	}
})

export const publishing: Endpoint[] = [toOne, toSeveral]
