import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Chat: InScheme
		Conversation: InScheme<{ threadId: string }>
		ChatPeople: InScheme<{ threadId: string }>
	}
}

export const chatRoutes = area(() => import('./chat.screens'), {
	Chat: { path: 'schemes/:schemeId/chat' },
	Conversation: { path: 'schemes/:schemeId/chat/:threadId', bar: false },
	ChatPeople: { path: 'schemes/:schemeId/chat/:threadId/people', bar: false }
})
