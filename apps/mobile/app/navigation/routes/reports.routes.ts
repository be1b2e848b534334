import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Reports: InScheme
	}
}

export const reportsRoutes = area(() => import('./reports.screens'), {
	Reports: { path: 'schemes/:schemeId/reports' }
})
