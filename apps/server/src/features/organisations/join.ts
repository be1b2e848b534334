import type { Change } from '#access/change'
import { conflict } from '#access/refusal'

import { settleBusinessBadges } from './business-badges.ts'
import { administratorsOf, refreshOrganisation } from './queries.ts'

/** An Authority's memberships are held for "their" force or council, so there can be only one. */
async function assertOnePublicBody(
	{ trx }: Change,
	userId: string
): Promise<void> {
	const bodies = await trx
		.selectFrom('organisationPeople')
		.innerJoin('organisations', 'organisations.id', 'organisationId')
		.select('name')
		.where('userId', '=', userId)
		.where('kind', '<>', 'business')
		.orderBy('joinedAt')
		.execute()
	if (bodies.length > 1)
		throw conflict(
			'one_public_body',
			`A person can be in only one force or council. Leave ${bodies[0]?.name} first.`
		)
}

/** Puts someone in an organisation, or makes them its administrator if they are in it. */
export async function enlist(
	change: Change,
	organisationId: string,
	userId: string,
	admin: boolean
): Promise<void> {
	const { trx } = change
	await trx
		.selectFrom('users')
		.select('id')
		.where('id', '=', userId)
		.forNoKeyUpdate()
		.execute()
	await trx
		.insertInto('organisationPeople')
		.values({ organisationId, userId, admin, joinedAt: change.now })
		.onConflict(clash =>
			admin
				? clash
						.columns(['organisationId', 'userId'])
						.doUpdateSet({ admin })
				: clash.doNothing()
		)
		.execute()
	await assertOnePublicBody(change, userId)
	// A leaver who is taken back no longer needs replacing.
	await trx
		.deleteFrom('strandedLeavers')
		.using('memberships')
		.whereRef('memberships.id', '=', 'membershipId')
		.where(eb => eb.and({ organisationId, userId }))
		.execute()
	await settleBusinessBadges(change, userId)
	await refreshOrganisation(change, organisationId, userId)
}

export async function assertAdministratorRemains(
	change: Change,
	organisationId: string,
	withoutUserId: string
): Promise<void> {
	const administrators = await administratorsOf(change.trx, [organisationId])
	if (administrators.length === 1 && administrators[0] === withoutUserId)
		throw conflict(
			'last_administrator',
			'An organisation needs an administrator. Make someone else one first.'
		)
}
