import {
	createPost,
	getPost,
	listAlerts,
	listPosts,
	readPost
} from '@crime-watch/contract/posts'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

const body = { title: 'Road closed', body: 'Quay Street is shut until noon.' }

async function aPost(t: TestServer, { params, member }: Cast) {
	const { id } = await t.call(member, createPost, { params, body })
	return { params: { ...params, postId: id } }
}

export const examples = [
	example(listPosts),
	example(listAlerts),
	example(createPost, (_, { params }) => ({ params, body })),
	example(getPost, aPost),
	example(readPost, aPost)
]
