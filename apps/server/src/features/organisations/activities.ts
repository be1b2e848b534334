import { type Activity, activity } from '#access/activity'

function done(action: string, says: string): Activity {
	return activity(`organisation.${action}`, 'organisation', says)
}

export const CREATED = done('created', 'set up an organisation')
export const RENAMED = done('renamed', 'renamed a business')
export const INVITED = done('invited', 'invited someone to an organisation')
export const UNINVITED = done(
	'uninvited',
	'withdrew an invitation to an organisation'
)
export const JOINED = done('joined', 'joined an organisation')
export const DECLINED = done('declined', 'declined to join an organisation')
export const APPOINTED = done('appointed', 'made {subject} an administrator')
export const STOOD_DOWN = done(
	'stood_down',
	'stood {subject} down as an administrator'
)
export const DEPARTED = done(
	'departed',
	'took {subject} out of an organisation'
)
export const GAP_DISMISSED = done(
	'gap_dismissed',
	'dismissed a gap in an organisation’s coverage'
)
export const TRUSTED = done(
	'trusted',
	'chose to trust an organisation’s replacements'
)
export const UNTRUSTED = done(
	'untrusted',
	'stopped trusting an organisation’s replacements'
)

export const HELD = activity(
	'member.held_for_organisation',
	'membership',
	'recorded {subject} as being here for an organisation'
)
export const MADE_PERSONAL = activity(
	'member.made_personal',
	'membership',
	'made the membership of {subject} personal'
)
export const LEFT_ORGANISATION = activity(
	'member.left_organisation',
	'membership',
	'ended the access of {subject}, who has left their organisation'
)
export const STRANDED = activity(
	'member.stranded',
	'membership',
	'reported that {subject}, the last Coordinator, has left their organisation'
)

export const CLAIMED = activity(
	'premises.claimed',
	'premises',
	'claimed a premises for their business'
)
export const CLAIM_CONFIRMED = activity(
	'premises.claim_confirmed',
	'premises',
	'confirmed a business’s claim to a premises'
)
export const CLAIM_ENDED = activity(
	'premises.claim_ended',
	'premises',
	'ended a business’s claim to a premises'
)
