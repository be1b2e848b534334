import type { Activity } from '#access/activity'
import type { Change } from '#access/change'
import { activeCoordinatorIds } from '#access/membership'
import { tellMembers } from '#features/notices'
import { updateScheme } from '#features/schemes'

const NEWS = {
	given: 'This scheme is now verified. It can send and receive posts to all schemes, and you can list it in the directory.',
	withdrawn:
		'The operator of this server has withdrawn the scheme’s verification. It has left the directory, and no longer sends or receives posts to all schemes.'
}

/** Gives or takes a locked scheme's verification, and tells its Coordinators. */
export async function markVerified(
	change: Change,
	schemeId: string,
	verified: boolean,
	kind: Activity
): Promise<void> {
	await updateScheme(change, schemeId, {
		verifiedAt: verified ? change.now : null
	})
	change.log(kind, { schemeId, targetId: schemeId })
	change.announce(schemeId, ['schemes', 'posts'])
	if (!verified) await change.emit('verificationWithdrawn', { schemeId })
	await tellMembers(change, {
		schemeId,
		userIds: await activeCoordinatorIds(change, schemeId),
		text: verified ? NEWS.given : NEWS.withdrawn,
		alwaysEmail: !verified
	})
}
