import type {
	InviteFilter,
	InviteProgress
} from '@crime-watch/contract/invite-follow-up'
import {
	INVITE_STATES,
	INVITE_STATE_LABELS
} from '@crime-watch/contract/invites'

import type { Option } from '@/types/option.types'

export type Shown = InviteFilter | 'all'

/** A chip for each state that has any invitations, and for the one chosen. */
export function filterOptions(
	progress: InviteProgress | undefined,
	shown: Shown
): Option<Shown>[] {
	const states = INVITE_STATES.map(state => ({
		value: state,
		label: INVITE_STATE_LABELS[state],
		count: progress?.counts[state]
	}))
	const total =
		progress && states.reduce((sum, { count = 0 }) => sum + count, 0)
	const narrower: Option<Shown>[] = [
		{ value: 'stranded', label: 'To reissue', count: progress?.stranded },
		...states
	]
	return [
		{ value: 'all', label: 'All', count: total },
		...narrower.filter(({ value, count }) => count || value === shown)
	]
}
