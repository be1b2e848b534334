import { activity } from '#access/activity'
import { on } from '#access/events'
import { changeMembership, findMembership } from '#access/membership'
import { notify } from '#access/notify'
import { tellMembers } from '#features/notices'

import { schemeIdsOf } from './profile.ts'

const HELD = activity(
	'member.held',
	'membership',
	'reset the password of an unverified account, so {subject} needs approval'
)

const WHY_HELD =
	'Your password was reset before your email address had been verified, so your access is on hold until a manager confirms who you are.'
const NO_MANAGER =
	'If the scheme has no other Coordinator, ask the person who runs this Crime Watch server.'

/** Whoever reads the mailbox may not be the person who joined, so each scheme decides afresh. */
export const holdMemberships = on(
	'accountReclaimed',
	async (change, { userId }) => {
		await change.trx
			.deleteFrom('notifications')
			.where('userId', '=', userId)
			.execute()
		await change.trx
			.deleteFrom('notices')
			.where('userId', '=', userId)
			.execute()
		const schemeIds = await schemeIdsOf(change, userId)
		await change.lock(schemeIds)
		for (const schemeId of schemeIds) {
			const before = await findMembership(change, schemeId, userId)
			if (!before || before.status === 'removed') continue
			const wasSuspended =
				before.status === 'suspended' && !before.awaitingApproval
			await changeMembership(
				change,
				before,
				{
					status: 'suspended',
					suspendedUntil: null,
					awaitingApproval: true,
					// A reason on a held membership tells managers that it was suspended too.
					statusReason:
						before.statusReason ?? (wasSuspended ? 'None.' : null)
				},
				HELD,
				{ evenIfLast: true }
			)
			await tellMembers(change, {
				schemeId,
				userIds: [userId],
				explains: 'suspended',
				text:
					before.role === 'coordinator'
						? `${WHY_HELD} ${NO_MANAGER}`
						: WHY_HELD
			})
			await notify(change, {
				type: 'member',
				targetId: before.id,
				text: 'A member needs approval after a password reset',
				occasion: 'held',
				to: { schemeIds: [schemeId], holding: 'manageMembers' }
			})
		}
	}
)
