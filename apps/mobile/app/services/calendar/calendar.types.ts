import type { MeetingDetail } from '@crime-watch/contract/meetings'

export type CalendarEntry = Pick<
	MeetingDetail,
	'id' | 'title' | 'startAt' | 'endAt' | 'place' | 'agenda' | 'version'
>
