import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Noticeboard: InScheme
		PostDetail: InScheme<{ postId: string }>
		PostForm: InScheme
	}
}

export const postsRoutes = area(() => import('./posts.screens'), {
	Noticeboard: { path: 'schemes/:schemeId/noticeboard' },
	PostDetail: { path: 'schemes/:schemeId/posts/:postId' },
	PostForm: { path: 'schemes/:schemeId/new-post', bar: false }
})
