import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Gallery: InScheme
		GalleryEntry: InScheme<{ entryId: string }>
		/** With no entry, it adds one. */
		GalleryForm: InScheme<{ entryId?: string }>
		GallerySearch: undefined
	}
}

export const galleryRoutes = area(() => import('./gallery.screens'), {
	Gallery: { path: 'schemes/:schemeId/gallery' },
	GalleryEntry: { path: 'schemes/:schemeId/gallery/:entryId' },
	GalleryForm: { path: 'schemes/:schemeId/gallery-form', bar: false },
	GallerySearch: { path: 'galleries' }
})
