import { ALREADY_OVER, meetingFields } from '@crime-watch/contract/meetings'

/** The server will record a past meeting, but in the form that is a slip. */
export const meetingSchema = meetingFields.refine(
	({ startAt, endAt }) =>
		[startAt, endAt].some(moment => Date.parse(moment) > Date.now()),
	{ path: ['startAt'], error: ALREADY_OVER }
)
