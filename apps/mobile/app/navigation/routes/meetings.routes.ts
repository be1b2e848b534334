import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Meetings: InScheme
	}
}

export const meetingsRoutes = area(() => import('./meetings.screens'), {
	Meetings: { path: 'schemes/:schemeId/meetings' }
})
