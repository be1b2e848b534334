import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Members: InScheme
		MemberDetail: InScheme<{ membershipId: string }>
		GalleryAccess: InScheme
		Presets: InScheme
		PermissionGrid: InScheme
		AccessReview: InScheme
		ReviewPass: InScheme
		Notices: undefined
	}
}

export const membersRoutes = area(() => import('./members.screens'), {
	Members: { path: 'schemes/:schemeId/members' },
	MemberDetail: { path: 'schemes/:schemeId/members/:membershipId' },
	GalleryAccess: { path: 'schemes/:schemeId/access' },
	Presets: { path: 'schemes/:schemeId/presets' },
	PermissionGrid: { path: 'schemes/:schemeId/permissions' },
	AccessReview: { path: 'schemes/:schemeId/review' },
	ReviewPass: { path: 'schemes/:schemeId/review/next', bar: false },
	Notices: { path: 'notices' }
})
