import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		AskToJoin: { token: string }
		JoinLink: InScheme
		JoinRequests: InScheme
	}
}

export const joiningRoutes = area(() => import('./joining.screens'), {
	AskToJoin: {
		path: 'join/ask/:token',
		bar: false,
		stages: ['signedOut', 'open']
	},
	JoinLink: { path: 'schemes/:schemeId/joining-link' },
	JoinRequests: { path: 'schemes/:schemeId/requests-to-join' }
})
