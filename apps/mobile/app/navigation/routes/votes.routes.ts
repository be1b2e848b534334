import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Votes: InScheme
	}
}

export const votesRoutes = area(() => import('./votes.screens'), {
	Votes: { path: 'schemes/:schemeId/votes' }
})
