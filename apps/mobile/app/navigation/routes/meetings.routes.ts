import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Meetings: InScheme
		MeetingDetail: InScheme<{ meetingId: string }>
		MeetingForm: InScheme<{ meetingId?: string }>
	}
}

export const meetingsRoutes = area(() => import('./meetings.screens'), {
	Meetings: { path: 'schemes/:schemeId/meetings' },
	MeetingDetail: { path: 'schemes/:schemeId/meetings/:meetingId' },
	MeetingForm: { path: 'schemes/:schemeId/meeting-form', bar: false }
})
