import { activity } from '#access/activity'

export const LINK_SET = activity(
	'join_link.set',
	'scheme',
	'changed the join link’s settings'
)
export const LINK_REPLACED = activity(
	'join_link.replaced',
	'scheme',
	'replaced the join link'
)
export const POSTER_PRINTED = activity(
	'join_link.printed',
	'scheme',
	'printed the joining poster'
)
export const SLIPS_PRINTED = activity(
	'invite.printed',
	'scheme',
	'printed invitation slips'
)
export const ASKED = activity(
	'join_request.made',
	'join_request',
	'asked to join'
)
export const ASKED_FOR_ACCESS = activity(
	'join_request.made_by_officer',
	'join_request',
	'asked for access as an Authority'
)
export const APPROVED = activity(
	'member.approved_to_join',
	'membership',
	'approved a request to join from {subject}'
)
export const DECLINED = activity(
	'join_request.declined',
	'join_request',
	'declined a request to join'
)
export const WITHDRAWN = activity(
	'join_request.withdrawn',
	'join_request',
	'withdrew a request to join'
)
export const ERASED = activity(
	'join_request.erased',
	'scheme',
	'erased old requests to join'
)
