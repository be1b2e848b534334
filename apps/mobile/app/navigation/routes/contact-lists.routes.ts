import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		InviteMany: InScheme
	}
}

export const contactListsRoutes = area(
	() => import('./contact-lists.screens'),
	{
		InviteMany: { path: 'schemes/:schemeId/invite-many', bar: false }
	}
)
