import { type Activity, activity } from '#access/activity'

function done(action: string, says: string): Activity {
	return activity(`handover.${action}`, 'membership', says)
}

export const NAMED = done('named', 'named someone to take over from {subject}')
export const ACCEPTED = done('accepted', 'agreed to take over from {subject}')
export const REFUSED = done('refused', 'would not take over from {subject}')
export const APPROVED = done(
	'approved',
	'approved {subject} as a successor or as cover'
)
export const TRUSTED = done(
	'trusted',
	'brought in {subject} as a trusted organisation’s replacement'
)
export const DECLINED = done(
	'declined',
	'declined {subject} as a successor or as cover'
)
export const CANCELLED = done(
	'cancelled',
	'called off a handover from {subject}'
)
export const DATED = done(
	'dated',
	'changed the end date of {subject} for a handover'
)
export const ENDED = done(
	'ended',
	'ended the access of {subject} on handing over'
)
export const COVER_ENDED = done(
	'cover_ended',
	'ended the cover given by {subject}'
)
