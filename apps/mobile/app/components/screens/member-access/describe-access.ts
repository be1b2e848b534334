import { sayDay } from '@crime-watch/contract/london'
import type { MemberDetail } from '@crime-watch/contract/members'
import type { Barrier } from '@crime-watch/contract/membership'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

const KEPT_OUT_BECAUSE: Record<Barrier, string> = {
	removed: 'No longer a member.',
	ended: 'Their end date has passed.',
	suspended: 'Their membership is suspended.',
	closed: 'The scheme is closed.',
	two_step: 'They have not turned on two-step sign-in.',
	agreement: 'They have not accepted the scheme’s current rules.'
}

/** Why a member can see the gallery, or why not. */
export function sayAccess({
	barrier,
	role,
	joinedAt,
	invitedBy
}: MemberDetail): string {
	if (barrier) return KEPT_OUT_BECAUSE[barrier]
	const inviter = invitedBy ? `, invited by ${invitedBy.displayName}` : ''
	return `${ROLE_LABELS[role]}. Joined ${sayDay(joinedAt)}${inviter}.`
}
