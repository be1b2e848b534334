import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		MyData: undefined
		Deletions: InScheme
	}
}

export const erasureRoutes = area(() => import('./erasure.screens'), {
	MyData: { path: 'profile/data' },
	Deletions: { path: 'schemes/:schemeId/deletions' }
})
