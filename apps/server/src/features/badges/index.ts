import { getMyBadge, setOfficerDetails } from '@crime-watch/contract/badges'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { on } from '#access/events'
import type { Feature } from '#access/feature'
import { answers, writes } from '#access/http/endpoint'
import { badgeOf, loadUser } from '#access/people'
import { forbidden } from '#access/refusal'

import { announceBadges, awardBadge, relabelBadges } from './award.ts'
import { officerAt } from './officers.ts'
import { warnOfLapses } from './renewal.ts'

export { expireOfficialBadge, expireProofOf } from './award.ts'
export { announceBadges, officerAt }

const DETAILS_SET = activity(
	'badge.details_set',
	'user',
	'changed their rank, collar number or team'
)

const TABLES = ['domainProofs', 'officers'] as const

async function forget(
	{ trx }: Change,
	{ userId }: { userId: string }
): Promise<void> {
	for (const table of TABLES)
		await trx.deleteFrom(table).where('userId', '=', userId).execute()
}

export const feature: Feature = {
	endpoints: [
		answers(getMyBadge, ({ db, caller, now }) =>
			db
				.selectFrom('users')
				.select([
					badgeOf('users', now).as('badge'),
					'badgeExpiresAt as expiresAt',
					officerAt('users.id', now).as('officer')
				])
				.where('id', '=', caller.userId)
				.executeTakeFirstOrThrow()
		),
		writes(
			setOfficerDetails,
			async (change, { caller: { userId }, body }) => {
				const { badge } = await loadUser(change.trx, userId, change.now)
				if (badge?.kind !== 'police')
					throw forbidden(
						'Only someone with a police badge can give a rank, collar number and team.'
					)
				await change.trx
					.insertInto('officers')
					.values({ userId, ...body })
					.onConflict(clash =>
						clash.column('userId').doUpdateSet(body)
					)
					.execute()
				change.log(DETAILS_SET, { schemeId: null, targetId: userId })
				await announceBadges(change, [userId])
			}
		)
	],
	reactions: [
		awardBadge,
		relabelBadges,
		on('emailChanged', forget),
		on('userErased', forget)
	],
	daily: [warnOfLapses],
	async exportUser(db, userId) {
		const sections: Record<string, unknown> = {}
		for (const table of TABLES)
			sections[table] = await db
				.selectFrom(table)
				.selectAll()
				.where('userId', '=', userId)
				.execute()
		return sections
	}
}
