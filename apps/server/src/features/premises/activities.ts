import { activity } from '#access/activity'

export const ADDED = activity('premises.added', 'premises', 'added a premises')
export const EDITED = activity(
	'premises.edited',
	'premises',
	'changed a premises’ details'
)
export const DELETED = activity(
	'premises.deleted',
	'premises',
	'took a premises off the list'
)
export const CHANGED_HANDS = activity(
	'premises.changed_hands',
	'premises',
	'recorded that a premises had changed hands'
)
export const ATTACHED = activity(
	'premises.attached',
	'premises',
	'attached {subject} to a premises'
)
export const DETACHED = activity(
	'premises.detached',
	'premises',
	'detached {subject} from a premises'
)
export const APPOINTED = activity(
	'premises.manager_appointed',
	'premises',
	'made {subject} a premises manager'
)
export const STOOD_DOWN = activity(
	'premises.manager_stood_down',
	'premises',
	'stood {subject} down as a premises manager'
)
export const LEFT_WITH_PREMISES = activity(
	'premises.access_ended',
	'membership',
	'ended the access of {subject}, who no longer works at a member premises'
)
