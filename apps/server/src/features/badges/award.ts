import {
	BADGE_LIMITS,
	badgeKindFor,
	domainOf
} from '@crime-watch/contract/badges'
import { shift } from '@crime-watch/contract/london'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { on } from '#access/events'
import { forceForEmail } from '#features/forces'

const EARNED = activity(
	'badge.earned',
	'user',
	'proved their address for a badge'
)

async function policeLabel({ trx }: Change, domain: string): Promise<string> {
	return (await forceForEmail(trx, `@${domain}`))?.name ?? domain
}

/** Has these people's own devices and their schemes fetch their badges again. */
export async function announceBadges(
	change: Change,
	userIds: string[]
): Promise<void> {
	if (userIds.length === 0) return
	const schemes = await change.trx
		.selectFrom('memberships')
		.select('schemeId')
		.distinct()
		.where('userId', 'in', userIds)
		.where('status', '<>', 'removed')
		.execute()
	for (const { schemeId } of schemes) change.announce(schemeId, ['members'])
	change.refresh(userIds, ['me'])
}

/** A link in an email can be forwarded or followed by a scanner, so only the six digits count. */
export const awardBadge = on(
	'emailVerified',
	async (change, { userId, email, signedIn }) => {
		const domain = domainOf(email)
		const kind = badgeKindFor(domain)
		if (!signedIn || !kind) return
		const expiresAt = shift(change.now, { days: BADGE_LIMITS.proofDays })
		const proof = { domain, expiresAt, warned: false }
		await change.trx
			.insertInto('domainProofs')
			.values({ userId, ...proof })
			.onConflict(clash => clash.column('userId').doUpdateSet(proof))
			.execute()
		if (kind !== 'business') {
			await change.trx
				.updateTable('users')
				.set({
					badgeKind: kind,
					badgeLabel:
						kind === 'police'
							? await policeLabel(change, domain)
							: domain,
					badgeExpiresAt: expiresAt
				})
				.where('id', '=', userId)
				.execute()
			change.log(EARNED, {
				schemeId: null,
				targetId: userId,
				detail: { kind }
			})
			await announceBadges(change, [userId])
		}
		await change.emit('domainProved', { userId })
	}
)

export const relabelBadges = on('forcesChanged', async change => {
	const domains = await change.trx
		.selectFrom('domainProofs')
		.select('domain')
		.distinct()
		.where('domain', 'like', '%police.uk')
		.execute()
	for (const { domain } of domains) {
		const badgeLabel = await policeLabel(change, domain)
		const relabelled = await change.trx
			.updateTable('users')
			.from('domainProofs')
			.set({ badgeLabel })
			.whereRef('domainProofs.userId', '=', 'users.id')
			.where('domain', '=', domain)
			.where('badgeLabel', '<>', badgeLabel)
			.returning('users.id')
			.execute()
		await announceBadges(
			change,
			relabelled.map(user => user.id)
		)
	}
})

/** A leaver may have lost the mailbox, so their police or council badge needs fresh proof now. */
export async function expireOfficialBadge(
	change: Change,
	userId: string
): Promise<void> {
	const { trx, now } = change
	const expired = await trx
		.updateTable('users')
		.set({ badgeExpiresAt: now })
		.where('id', '=', userId)
		.where('badgeKind', '<>', 'business')
		.where('badgeExpiresAt', '>', now)
		.returning('id')
		.executeTakeFirst()
	if (!expired) return
	await trx.deleteFrom('domainProofs').where('userId', '=', userId).execute()
	await announceBadges(change, [userId])
}

/** Likewise for a company's, or its leaver could set up another business under the same badge. */
export async function expireProofOf(
	{ trx }: Change,
	userId: string,
	domain: string
): Promise<void> {
	await trx
		.deleteFrom('domainProofs')
		.where(eb => eb.and({ userId, domain }))
		.execute()
}
