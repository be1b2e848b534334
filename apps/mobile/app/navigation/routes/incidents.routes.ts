import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Incidents: InScheme
	}
}

export const incidentsRoutes = area(() => import('./incidents.screens'), {
	Incidents: { path: 'schemes/:schemeId/incidents' }
})
