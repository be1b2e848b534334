import {
	findGonePosts,
	getReach,
	listMutedSources,
	muteSource,
	reportPost,
	unmuteSource
} from '@crime-watch/contract/post-sharing'
import {
	addComment,
	countAlerts,
	createPost,
	editPost,
	getPost,
	listAlerts,
	listComments,
	listPosts,
	pinPost,
	postToSeveral,
	readPost,
	removeComment,
	removePost
} from '@crime-watch/contract/posts'

import { type Cast, castOf } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

const body = { title: 'Road closed', body: 'Quay Street is shut until noon.' }

async function aPost(t: TestServer, { params, coordinator }: Cast) {
	const { id } = await t.call(coordinator, createPost, { params, body })
	return { params: { ...params, postId: id } }
}

/** A post that this scheme alone has received. */
async function aReceivedPost(t: TestServer, { params }: Cast) {
	const source = await castOf(t, 'Market Traders')
	const { postId } = (await aPost(t, source)).params
	await t.db
		.insertInto('postBoards')
		.values({
			...params,
			postId,
			own: false,
			createdAt: t.clock.now().toISOString()
		})
		.execute()
	return { params: { ...params, postId }, sourceId: source.schemeId }
}

export const examples = [
	example(listPosts),
	example(listAlerts),
	example(countAlerts),
	example(getReach),
	example(listMutedSources),
	example(createPost, (_, { params }) => ({ params, body })),
	example(postToSeveral, (_, { schemeId }) => ({
		body: { ...body, schemeIds: [schemeId] }
	})),
	example(findGonePosts, (_, { schemeId }) => ({
		body: { items: [{ id: 'gone', viaSchemeId: schemeId }] }
	})),
	example(getPost, aPost),
	example(readPost, aPost),
	example(removePost, aPost),
	example(listComments, aPost),
	example(editPost, async (t, cast) => ({ ...(await aPost(t, cast)), body })),
	example(pinPost, async (t, cast) => ({
		...(await aPost(t, cast)),
		body: { pinned: true }
	})),
	example(addComment, async (t, cast) => ({
		...(await aPost(t, cast)),
		body: { body: 'Thanks.' }
	})),
	example(removeComment, async (t, cast) => {
		const { params } = await aPost(t, cast)
		const { id } = await t.call(cast.member, addComment, {
			params,
			body: { body: 'Thanks.' }
		})
		return { params: { ...params, commentId: id } }
	}),
	example(muteSource, aReceivedPost),
	example(reportPost, async (t, cast) => ({
		...(await aReceivedPost(t, cast)),
		body: { reason: 'An advertisement.' }
	})),
	example(unmuteSource, async (t, cast) => {
		const { params, sourceId } = await aReceivedPost(t, cast)
		await t.call(cast.coordinator, muteSource, { params })
		return { params: { ...cast.params, sourceId } }
	})
]
