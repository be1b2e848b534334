import { BADGE_LIMITS } from '@crime-watch/contract/badges'
import { shift } from '@crime-watch/contract/london'

import { activity } from '#access/activity'
import type { Sweep } from '#access/feature'
import { JOB, write } from '#access/write'
import { alertPerson } from '#features/notices'

const WARNED = activity(
	'badge.warned',
	'user',
	'warned {subject} that their badge needs fresh proof'
)

export const warnOfLapses: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const due = await change.trx
			.updateTable('domainProofs')
			.from('users')
			.set({ warned: true })
			.whereRef('users.id', '=', 'domainProofs.userId')
			.where('warned', '=', false)
			.where(
				'expiresAt',
				'<=',
				shift(now, { days: BADGE_LIMITS.warningDays })
			)
			.where('badgeKind', 'is not', null)
			.returning(['userId', 'expiresAt'])
			.execute()
		for (const { userId, expiresAt } of due) {
			change.log(WARNED, {
				schemeId: null,
				targetId: userId,
				subjectId: userId
			})
			await alertPerson(change, {
				userId,
				type: 'organisation',
				targetId: userId,
				occasion: `badge ${expiresAt}`,
				text: 'Your badge needs fresh proof'
			})
		}
	})
