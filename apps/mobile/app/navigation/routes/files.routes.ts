import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Files: InScheme
	}
}

export const filesRoutes = area(() => import('./files.screens'), {
	Files: { path: 'schemes/:schemeId/files' }
})
