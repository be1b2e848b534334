import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Incidents: InScheme
		IncidentDetail: InScheme<{ incidentId: string }>
		IncidentForm: InScheme
	}
}

export const incidentsRoutes = area(() => import('./incidents.screens'), {
	Incidents: { path: 'schemes/:schemeId/incidents' },
	IncidentDetail: { path: 'schemes/:schemeId/incidents/:incidentId' },
	IncidentForm: { path: 'schemes/:schemeId/new-incident', bar: false }
})
