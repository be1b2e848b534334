import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		AreaReport: undefined
	}
}

export const areaReportRoutes = area(() => import('./area-report.screens'), {
	AreaReport: { path: 'area-report' }
})
