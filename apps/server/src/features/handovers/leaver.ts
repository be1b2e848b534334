import type { Change } from '#access/change'
import { changeMembership } from '#access/membership'
import { tellMembers } from '#features/notices'
import { isLastCoordinator } from '#features/organisations'

import { DATED, ENDED } from './activities.ts'
import { editPart, leaverIn } from './progress.ts'
import type { Part } from './tables.ts'

/** Ends the leaver's access on the date, whatever a Coordinator answers. A last Coordinator waits for a successor. */
export async function dateLeaver(change: Change, part: Part): Promise<void> {
	const leaver = await leaverIn(change, part)
	const { endsAt } = part
	if (
		part.kind === 'cover' ||
		leaver.status === 'removed' ||
		(leaver.endsAt && leaver.endsAt <= endsAt) ||
		(await isLastCoordinator(change, leaver))
	)
		return
	if (endsAt > change.now) {
		await changeMembership(change, leaver, { endsAt }, DATED)
		return
	}
	await editPart(change, part, { outlivesLeaver: true })
	await changeMembership(change, leaver, { status: 'removed' }, ENDED)
	await tellMembers(change, {
		schemeId: part.schemeId,
		userIds: [part.leaverId],
		text: 'Your access to this scheme has ended, because it is being handed over.'
	})
}

/** Gives back the end date that the leaver had, unless it has passed or the scheme has since set another. */
export async function undateLeaver(change: Change, part: Part): Promise<void> {
	if (part.kind === 'cover' || part.endsAt <= change.now) return
	const leaver = await leaverIn(change, part)
	if (leaver.status !== 'removed' && leaver.endsAt === part.endsAt)
		await changeMembership(
			change,
			leaver,
			{ endsAt: part.endedBefore },
			DATED
		)
}
