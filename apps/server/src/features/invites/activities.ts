import { activity } from '#access/activity'

export const INVITED = activity(
	'invite.created',
	'invite',
	'sent an invitation'
)
export const RESENT = activity(
	'invite.resent',
	'invite',
	'resent an invitation with a new code'
)
export const CORRECTED = activity(
	'invite.corrected',
	'invite',
	'corrected the address on an invitation'
)
export const REVOKED = activity(
	'invite.revoked',
	'invite',
	'revoked an invitation'
)
export const DECLINED = activity(
	'invite.declined',
	'invite',
	'declined an invitation'
)
export const REMINDED = activity(
	'invite.reminded',
	'invite',
	'sent a reminder of an invitation'
)
export const RELEASED = activity(
	'invite.released',
	'scheme',
	'sent invitations that had been waiting'
)
export const ERASED = activity(
	'invite.erased',
	'scheme',
	'erased old invitations'
)
export const MAIL_STOPPED = activity(
	'invite.mail_stopped',
	'scheme',
	'asked for no more invitations by email'
)
export const ALLOWANCE_SET = activity(
	'invite.allowance_set',
	'allowance',
	'changed the daily allowance of invitation emails'
)
export const JOINED = activity(
	'member.joined',
	'membership',
	'joined with an invitation'
)
export const EXPORTED = activity(
	'invite.exported',
	'scheme',
	'exported the list of invitations'
)
