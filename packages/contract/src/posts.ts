import { z } from 'zod'

import { attachment, attachmentIds } from './attachments.ts'
import { clientId, id, instant, line, prose } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { route } from './route.ts'

export const POST_LIMITS = {
	title: 120,
	body: 5000,
	comment: 2000,
	attachments: 5
} as const

export const priority = z.enum(['normal', 'urgent'])

export const post = z.object({
	id,
	schemeId: id,
	authorId: id,
	author: person,
	title: z.string(),
	body: z.string(),
	priority,
	audience: z.enum(['scheme', 'linked', 'all']),
	pinned: z.boolean(),
	editedAt: instant.nullable(),
	attachments: z.array(attachment),
	attachmentIds: z.array(id),
	/** Only on the author’s own copy. */
	clientId: clientId.nullable(),
	unread: z.boolean(),
	createdAt: instant
})
export type Post = z.infer<typeof post>

export const listPosts = route({
	method: 'GET',
	path: '/schemes/:schemeId/posts',
	summary: 'The noticeboard, newest first',
	access: 'member',
	topics: ['posts'],
	query: pageQuery,
	reply: pageOf(post)
})

export const listAlerts = route({
	method: 'GET',
	path: '/me/alerts',
	summary: 'Posts from all the caller’s schemes, newest first',
	access: 'user',
	topics: ['posts'],
	query: pageQuery,
	reply: pageOf(post)
})

export const getPost = route({
	method: 'GET',
	path: '/schemes/:schemeId/posts/:postId',
	summary: 'One post',
	access: 'member',
	topics: ['posts'],
	reply: post
})

export const createPost = route({
	method: 'POST',
	path: '/schemes/:schemeId/posts',
	summary: 'Post on the noticeboard',
	access: 'member',
	logs: true,
	topics: ['posts'],
	body: z.object({
		title: line(POST_LIMITS.title).min(1),
		body: prose(POST_LIMITS.body).min(1),
		priority: priority.default('normal'),
		audience: z
			.literal('scheme', 'A post can go only to its own scheme.')
			.default('scheme'),
		attachmentIds: attachmentIds(POST_LIMITS.attachments),
		clientId: clientId.optional()
	}),
	reply: post
})

export const readPost = route({
	method: 'POST',
	path: '/schemes/:schemeId/posts/:postId/read',
	summary: 'Mark a post as read',
	access: 'member',
	logs: { exempt: 'read mark' },
	quiet: true,
	topics: ['posts', 'schemes']
})
