import { sql } from 'kysely'

import { badgeKindFor } from '@crime-watch/contract/badges'

import type { Change } from '#access/change'
import { announceBadges } from '#features/badges'

/** A business keeps its domain while anyone in it has fresh proof. Otherwise it takes an administrator's. */
async function settleDomain(
	{ trx, now }: Change,
	organisationId: string,
	kept: string | null
): Promise<void> {
	const proofs = await trx
		.selectFrom('organisationPeople')
		.innerJoin(
			'domainProofs',
			'domainProofs.userId',
			'organisationPeople.userId'
		)
		.select(['domain', 'admin'])
		.where('organisationId', '=', organisationId)
		.where('expiresAt', '>', now)
		.orderBy('joinedAt')
		.execute()
	if (proofs.some(proof => proof.domain === kept)) return
	const next = proofs.find(
		proof => proof.admin && badgeKindFor(proof.domain) === 'business'
	)
	if (next)
		await trx
			.updateTable('organisations')
			.set({ domain: next.domain })
			.where('id', '=', organisationId)
			.execute()
}

/**
 * Call after someone proves an address, or joins or leaves an organisation. A
 * person has a business's badge while their own proved domain is the business's.
 */
export async function settleBusinessBadges(
	change: Change,
	userId: string
): Promise<void> {
	const businesses = await change.trx
		.selectFrom('organisationPeople')
		.innerJoin('organisations', 'organisations.id', 'organisationId')
		.select(['id', 'domain'])
		.where('userId', '=', userId)
		.where('kind', '=', 'business')
		.execute()
	for (const { id, domain } of businesses)
		await settleDomain(change, id, domain)

	const { rows } = await sql<{ id: string }>`
		update users set "badgeKind" = earned.kind, "badgeLabel" = earned.domain, "badgeExpiresAt" = earned."expiresAt"
		from (
			select ${userId}::text as "userId"
			union select "userId" from "organisationPeople" where "organisationId" = any(${businesses.map(({ id }) => id)}::text[])
		) as concerned
		left join lateral (
			select 'business' as kind, proof.domain, proof."expiresAt"
			from "domainProofs" as proof
			join "organisationPeople" as post using ("userId")
			join organisations on organisations.id = post."organisationId" and organisations.domain = proof.domain
			where proof."userId" = concerned."userId" limit 1
		) as earned on true
		where users.id = concerned."userId" and coalesce("badgeKind", 'business') = 'business'
			and "badgeExpiresAt" is distinct from earned."expiresAt"
		returning users.id
	`.execute(change.trx)
	await announceBadges(
		change,
		rows.map(row => row.id)
	)
}
