import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		MySchemes: undefined
		Directory: undefined
		Links: InScheme
		Verification: InScheme
		Alerts: undefined
	}
}

export const networkRoutes = area(() => import('./network.screens'), {
	MySchemes: { path: 'schemes' },
	Directory: { path: 'directory' },
	Links: { path: 'schemes/:schemeId/links' },
	Verification: { path: 'schemes/:schemeId/verification' },
	Alerts: { path: 'alerts' }
})
