import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Invite: InScheme<{ premisesId?: string }>
		InviteToSeveral: undefined
		Invitations: InScheme
		Invitation: InScheme<{ inviteId: string }>
		InviteProgress: InScheme
	}
}

export const invitesRoutes = area(() => import('./invites.screens'), {
	Invite: { path: 'schemes/:schemeId/invite', bar: false },
	InviteToSeveral: { path: 'invite-to-several', bar: false },
	Invitations: { path: 'schemes/:schemeId/invitations' },
	Invitation: { path: 'schemes/:schemeId/invitations/:inviteId' },
	InviteProgress: { path: 'schemes/:schemeId/who-has-joined' }
})
