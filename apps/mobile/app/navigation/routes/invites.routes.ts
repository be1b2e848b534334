import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Invite: InScheme
	}
}

export const invitesRoutes = area(() => import('./invites.screens'), {
	Invite: { path: 'schemes/:schemeId/invite', bar: false }
})
