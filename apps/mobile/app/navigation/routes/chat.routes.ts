import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Chat: InScheme
	}
}

export const chatRoutes = area(() => import('./chat.screens'), {
	Chat: { path: 'schemes/:schemeId/chat' }
})
