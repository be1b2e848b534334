import type { Generated, Selectable } from 'kysely'

import type { Post } from '@crime-watch/contract/posts'

import type { Tables } from '#platform/database/tables'

declare module '#platform/database/tables' {
	interface Tables {
		/** A deleted post keeps a blank row, so that a resend makes nothing and the daily cap holds. */
		posts: {
			id: string
			schemeId: string
			authorId: string
			clientId: string | null
			title: string
			body: string
			priority: Post['priority']
			audience: Post['audience']
			version: Generated<number>
			editedAt: string | null
			deletedAt: string | null
			createdAt: string
		}
		/** A post on one scheme's noticeboard. Nobody sees a post but through one of these. */
		postBoards: {
			postId: string
			schemeId: string
			/** Put there by the author as a member, rather than received. */
			own: boolean
			pinned: Generated<boolean>
			createdAt: string
		}
		postReads: { postId: string; userId: string }
		comments: {
			id: string
			postId: string
			schemeId: string
			authorId: string
			clientId: string | null
			body: string
			createdAt: string
		}
		mutedSources: { schemeId: string; sourceId: string; createdAt: string }
		/** Keeps the words as reported, since the author can change or recall them. */
		postReports: {
			postId: string
			schemeId: string
			reportedBy: string
			reason: string
			title: string
			body: string
			createdAt: string
		}
	}
}

export type StoredPost = Selectable<Tables['posts']>
export type Board = Selectable<Tables['postBoards']>
