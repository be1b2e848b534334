import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Homepage: InScheme
		HomepageForm: InScheme
	}
}

export const homepageRoutes = area(() => import('./homepage.screens'), {
	Homepage: { path: 'schemes/:schemeId/homepage' },
	HomepageForm: { path: 'schemes/:schemeId/homepage/edit', bar: false }
})
