import { z } from 'zod'

import { id, instant, prose } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { POST_LIMITS } from './posts.ts'
import { route } from './route.ts'

declare module './socket.ts' {
	interface Frames {
		/** Some posts have gone, so check any copies that are kept. */
		'posts.withdrawn': object
	}
}

/** The error code for one post to all schemes too many. */
export const DAILY_CAP = 'daily_cap'

export const getReach = route({
	method: 'GET',
	path: '/schemes/:schemeId/post-reach',
	summary: 'How many other schemes a post would reach now',
	access: 'member',
	topics: ['links', 'schemes', 'posts'],
	reply: z.object({
		linked: z.number(),
		all: z.number(),
		leftToday: z.number()
	})
})

const shown = z.object({ id, viaSchemeId: id })
export type ShownPost = z.infer<typeof shown>

export const findGonePosts = route({
	method: 'POST',
	path: '/me/posts/gone',
	summary: 'Which of these posts the caller can no longer see',
	access: 'user',
	logs: { exempt: 'preview' },
	topics: [],
	body: z.object({ items: z.array(shown).max(POST_LIMITS.checkedAtOnce) }),
	reply: z.object({ items: z.array(shown) })
})

export const muteSource = route({
	method: 'POST',
	path: '/schemes/:schemeId/posts/:postId/mute',
	summary: 'Remove and refuse the posts of the scheme that sent this one',
	access: 'runScheme',
	logs: true,
	topics: ['posts']
})

export const listMutedSources = route({
	method: 'GET',
	path: '/schemes/:schemeId/muted-sources',
	summary: 'The schemes whose posts this one refuses',
	access: 'runScheme',
	topics: ['posts'],
	query: pageQuery,
	reply: pageOf(
		z.object({
			sourceId: id,
			name: z.string(),
			town: z.string(),
			createdAt: instant
		})
	)
})

export const unmuteSource = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/muted-sources/:sourceId',
	summary: 'Receive a scheme’s new posts again',
	access: 'runScheme',
	logs: true,
	topics: ['posts']
})

export const reportPost = route({
	method: 'POST',
	path: '/schemes/:schemeId/posts/:postId/report',
	summary: 'Report another scheme’s post to the operator',
	access: 'runScheme',
	logs: true,
	quiet: true,
	topics: [],
	body: z.object({ reason: prose(POST_LIMITS.reportReason).min(1) })
})
