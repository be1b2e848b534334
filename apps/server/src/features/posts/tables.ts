import type { Generated } from 'kysely'

import type { Post } from '@crime-watch/contract/posts'

declare module '#platform/database/tables' {
	interface Tables {
		posts: {
			id: string
			schemeId: string
			authorId: string
			clientId: string | null
			title: string
			body: string
			priority: Post['priority']
			audience: Post['audience']
			pinned: Generated<boolean>
			editedAt: string | null
			createdAt: string
		}
	}
}
