import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Gallery: InScheme
	}
}

export const galleryRoutes = area(() => import('./gallery.screens'), {
	Gallery: { path: 'schemes/:schemeId/gallery' }
})
