import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Noticeboard: InScheme
		MutedSources: InScheme
		PostDetail: InScheme<{ postId: string }>
		PostForm: InScheme
		EditPost: InScheme<{ postId: string }>
		ReportPost: InScheme<{ postId: string }>
		PostToSeveral: undefined
	}
}

export const postsRoutes = area(() => import('./posts.screens'), {
	Noticeboard: { path: 'schemes/:schemeId/noticeboard' },
	MutedSources: { path: 'schemes/:schemeId/muted-sources' },
	PostDetail: { path: 'schemes/:schemeId/posts/:postId' },
	PostForm: { path: 'schemes/:schemeId/new-post', bar: false },
	EditPost: { path: 'schemes/:schemeId/posts/:postId/edit', bar: false },
	ReportPost: { path: 'schemes/:schemeId/posts/:postId/report', bar: false },
	PostToSeveral: { path: 'post-to-several', bar: false }
})
