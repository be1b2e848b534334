import type { Generated } from 'kysely'

import type { Thread } from '@crime-watch/contract/chat'

declare module '#platform/database/tables' {
	interface Tables {
		threads: {
			id: string
			schemeId: string
			kind: Thread['kind']
			title: string | null
			pair: string[] | null
			lastPosition: Generated<number>
			lastMessageAt: string
		}
		seats: {
			threadId: string
			userId: string
			seesAfter: string
			readUpTo: string
			readAt: string | null
		}
		messages: {
			id: string
			threadId: string
			senderId: string
			clientId: string | null
			text: string | null
			attachmentId: string | null
			position: number
			disowned: Generated<boolean>
			createdAt: string
		}
	}
}
