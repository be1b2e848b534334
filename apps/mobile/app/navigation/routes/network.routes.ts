import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		MySchemes: undefined
		Alerts: undefined
	}
}

export const networkRoutes = area(() => import('./network.screens'), {
	MySchemes: { path: 'schemes' },
	Alerts: { path: 'alerts' }
})
