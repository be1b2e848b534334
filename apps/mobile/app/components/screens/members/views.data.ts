import type { MemberCounts, MemberFilter } from '@crime-watch/contract/members'
import type { MembershipStatus } from '@crime-watch/contract/membership'

export interface DirectoryView {
	label: string
	filter: MemberFilter
	count: (counts: MemberCounts) => number
}

const byStatus = (label: string, status: MembershipStatus): DirectoryView => ({
	label,
	filter: { status },
	count: counts => counts.status[status]
})

export const VIEWS = {
	everyone: { label: 'Everyone', filter: {}, count: counts => counts.listed },
	awaiting: {
		label: 'Awaiting approval',
		filter: { awaiting: true },
		count: counts => counts.awaiting
	},
	invited: byStatus('Invited', 'invited'),
	suspended: byStatus('Suspended', 'suspended'),
	unseen: {
		label: 'Not seen lately',
		filter: { unseen: true },
		count: counts => counts.unseen
	},
	active: byStatus('Active', 'active'),
	removed: byStatus('Former members', 'removed')
} satisfies Record<string, DirectoryView>

export type ViewName = keyof typeof VIEWS

/** Whether a view would show someone, and something other than everyone. */
export function narrows(view: ViewName, counts: MemberCounts): boolean {
	const count = VIEWS[view].count(counts)
	return count > 0 && (view !== 'active' || count < counts.listed)
}
