import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Members: InScheme
	}
}

export const membersRoutes = area(() => import('./members.screens'), {
	Members: { path: 'schemes/:schemeId/members' }
})
