import { CODE_LENGTH } from '@crime-watch/contract/invites'

export const CODE_FIELD = {
	label: 'Invite code',
	hint: `The ${CODE_LENGTH} letters and numbers in your invitation.`,
	kind: 'code'
} as const
