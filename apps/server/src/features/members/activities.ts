import { type Activity, activity } from '#access/activity'

function done(action: string, says: string): Activity {
	return activity(`member.${action}`, 'membership', says)
}

export const ROLE_CHANGED = done(
	'role_changed',
	'changed the role of {subject}'
)
export const CHANGED = done('changed', 'changed the access of {subject}')
export const SUSPENDED = done('suspended', 'suspended {subject}')
export const RESTORED = done('restored', 'ended the suspension of {subject}')
export const REMOVED = done('removed', 'removed {subject}')
export const REINSTATED = done('reinstated', 'reinstated {subject}')
export const LEFT = done('left', 'left the scheme')
export const EXPIRED = done('expired', 'removed {subject} on their end date')
export const WARNED = done('end_warned', 'warned {subject} of their end date')

export const EXPORTED = activity(
	'members.exported',
	'scheme',
	'exported the member list'
)
