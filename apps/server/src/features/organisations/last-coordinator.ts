import type { Change } from '#access/change'
import { anchorsScheme, coordinatorRemains } from '#access/membership'
import type { MembershipRow } from '#access/tables'

/** Whether ending this membership, or giving it an end date, would be refused. */
export async function isLastCoordinator(
	change: Change,
	membership: MembershipRow
): Promise<boolean> {
	return (
		anchorsScheme(membership) &&
		!(await coordinatorRemains(
			change,
			membership.schemeId,
			membership.userId
		))
	)
}
