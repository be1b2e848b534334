import { z } from 'zod'

import { attachment, attachmentIds } from './attachments.ts'
import { clientId, flag, id, instant, line, prose, version } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { route } from './route.ts'

export const POST_LIMITS = {
	title: 120,
	body: 5000,
	comment: 2000,
	attachments: 5,
	/** Of the author’s own schemes, for one post. */
	schemes: 300,
	/** For each scheme, in a London day. A recalled post still counts. */
	toAllEachDay: 5,
	reportReason: 1000,
	checkedAtOnce: 500
} as const

const priority = z.enum(['normal', 'urgent'])
const audience = z.enum(['scheme', 'linked', 'all'])

const post = z.object({
	id,
	/** The scheme in which it was written. */
	schemeId: id,
	/** The viewer’s scheme, under whose path it opens. */
	viaSchemeId: id,
	/** Set on a post that came from another scheme, which is read-only. */
	origin: z.object({ name: z.string(), town: z.string() }).nullable(),
	authorId: id,
	author: person,
	title: z.string(),
	body: z.string(),
	priority,
	audience,
	pinned: z.boolean(),
	commentCount: z.number(),
	version,
	editedAt: instant.nullable(),
	attachments: z.array(attachment),
	attachmentIds: z.array(id),
	/** Only on the author’s own copy. */
	clientId: clientId.nullable(),
	unread: z.boolean(),
	createdAt: instant
})
export type Post = z.infer<typeof post>

const openPost = post.extend({
	/** Whether the viewer has marked it as read. An old post is neither this nor unread. */
	opened: z.boolean(),
	/** For the author: the schemes that show it, their own included, and the others who have opened it. */
	spread: z.object({ schemes: z.number(), readers: z.number() }).nullable()
})
export type OpenPost = z.infer<typeof openPost>

const words = z.object({
	title: line(POST_LIMITS.title).min(1),
	body: prose(POST_LIMITS.body).min(1)
})

const draft = words.extend({
	priority: priority.default('normal'),
	attachmentIds: attachmentIds(POST_LIMITS.attachments),
	clientId: clientId.optional()
})

export const listPosts = route({
	method: 'GET',
	path: '/schemes/:schemeId/posts',
	summary:
		'The noticeboard, shared posts included: pinned, then newest first',
	access: 'member',
	topics: ['posts'],
	query: pageQuery,
	reply: pageOf(post)
})

export const listAlerts = route({
	method: 'GET',
	path: '/me/alerts',
	summary: 'Posts from all the caller’s schemes, each once, newest first',
	access: 'user',
	topics: ['posts'],
	query: pageQuery.extend({
		urgent: flag.optional(),
		unread: flag.optional(),
		schemeId: id.optional()
	}),
	reply: pageOf(post)
})

const alertCounts = z.object({
	unread: z.number(),
	/** Those that are urgent, or show in a scheme that is not muted. */
	calling: z.number(),
	/** How many of those call from one scheme alone, by its id. */
	onlyFrom: z.record(z.string(), z.number())
})
export type AlertCounts = z.infer<typeof alertCounts>

export const countAlerts = route({
	method: 'GET',
	path: '/me/alerts/count',
	summary: 'How many posts are unread, each counted once',
	access: 'user',
	topics: ['posts'],
	reply: alertCounts
})

export const getPost = route({
	method: 'GET',
	path: '/schemes/:schemeId/posts/:postId',
	summary: 'One post',
	access: 'member',
	topics: ['posts'],
	reply: openPost
})

export const createPost = route({
	method: 'POST',
	path: '/schemes/:schemeId/posts',
	summary: 'Post to this scheme, to its linked schemes too, or to all',
	access: 'member',
	logs: true,
	topics: ['posts'],
	body: draft.extend({ audience: audience.default('scheme') }),
	reply: post
})

export const postToSeveral = route({
	method: 'POST',
	path: '/me/posts',
	summary: 'Post once to several of the caller’s schemes',
	access: 'user',
	logs: true,
	topics: ['posts'],
	body: draft.extend({
		schemeIds: z
			.array(id)
			.min(1, 'Choose at least one scheme.')
			.max(POST_LIMITS.schemes)
	}),
	reply: z.object({
		/** Null if every scheme refused it. */
		postId: id.nullable(),
		items: z.array(
			z.object({
				schemeId: id,
				outcome: z.enum(['posted', 'refused']),
				reason: z.string().nullable()
			})
		)
	})
})

export const editPost = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/posts/:postId',
	summary: 'Correct one’s own post, everywhere that it shows',
	access: 'member',
	logs: true,
	topics: ['posts'],
	body: words
		.extend({
			attachmentIds: draft.shape.attachmentIds.unwrap(),
			version
		})
		.partial(),
	reply: post
})

export const removePost = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/posts/:postId',
	summary:
		'Delete one’s own post, or take down another’s. A shared post is recalled everywhere',
	access: 'member',
	logs: true,
	topics: ['posts']
})

export const pinPost = route({
	method: 'PUT',
	path: '/schemes/:schemeId/posts/:postId/pin',
	summary: 'Pin a post to the top of this noticeboard, or unpin it',
	access: 'pinPosts',
	logs: true,
	topics: ['posts'],
	body: z.object({ pinned: z.boolean() }),
	reply: post
})

export const readPost = route({
	method: 'POST',
	path: '/schemes/:schemeId/posts/:postId/read',
	summary: 'Mark a post as read, in every scheme at once',
	access: 'member',
	logs: { exempt: 'read mark' },
	quiet: true,
	topics: ['posts', 'schemes']
})

const comment = z.object({
	id,
	postId: id,
	authorId: id,
	author: person,
	body: z.string(),
	/** Only on the author’s own copy. */
	clientId: clientId.nullable(),
	createdAt: instant
})
export type Comment = z.infer<typeof comment>

export const listComments = route({
	method: 'GET',
	path: '/schemes/:schemeId/posts/:postId/comments',
	summary: 'The comments made in this scheme, oldest first',
	access: 'member',
	topics: ['posts'],
	query: pageQuery,
	reply: pageOf(comment)
})

export const addComment = route({
	method: 'POST',
	path: '/schemes/:schemeId/posts/:postId/comments',
	summary: 'Comment on a post, for this scheme only',
	access: 'member',
	logs: true,
	topics: ['posts'],
	body: z.object({
		body: prose(POST_LIMITS.comment).min(1),
		clientId: clientId.optional()
	}),
	reply: comment
})

export const removeComment = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/posts/:postId/comments/:commentId',
	summary: 'Delete one’s own comment, or take down another’s',
	access: 'member',
	logs: true,
	topics: ['posts']
})
