import {
	type Departure,
	removeColleague
} from '@crime-watch/contract/organisations'

import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { type Endpoint, writes } from '#access/http/endpoint'
import { changeMembership } from '#access/membership'
import { notify } from '#access/notify'
import type { MembershipRow } from '#access/tables'
import { expireOfficialBadge, expireProofOf } from '#features/badges'
import { forEachLocked } from '#features/members'
import { alertPerson, tellMembers } from '#features/notices'
import { warnNeedsCoordinator } from '#features/schemes'

import { DEPARTED, LEFT_ORGANISATION, STRANDED } from './activities.ts'
import { settleBusinessBadges } from './business-badges.ts'
import { assertAdministratorRemains } from './join.ts'
import { isLastCoordinator } from './last-coordinator.ts'
import {
	administratorsOf,
	assertAdministers,
	heldMemberships,
	loadPlace,
	lockOrganisation,
	refreshOrganisation,
	schemeAt
} from './queries.ts'

async function endMembership(
	change: Change,
	membership: MembershipRow
): Promise<void> {
	const { id, schemeId, userId } = membership
	await changeMembership(
		change,
		membership,
		{ status: 'removed', statusReason: null },
		LEFT_ORGANISATION
	)
	await tellMembers(change, {
		schemeId,
		userIds: [userId],
		text: 'Your access to this scheme has ended, because it was held for an organisation that you have left.'
	})
	await notify(change, {
		type: 'member',
		targetId: id,
		occasion: `left organisation ${change.now}`,
		text: 'A member has left their organisation, so their access has ended',
		to: { schemeIds: [schemeId], holding: 'manageMembers' }
	})
}

async function reportStranded(
	change: Change,
	organisationId: string,
	{ id, schemeId, userId }: MembershipRow
): Promise<void> {
	const report = { organisationId, reportedAt: change.now }
	await change.trx
		.insertInto('strandedLeavers')
		.values({ membershipId: id, ...report })
		.onConflict(clash => clash.column('membershipId').doUpdateSet(report))
		.execute()
	change.log(STRANDED, { schemeId, targetId: id, subjectId: userId })
	await tellMembers(change, {
		schemeId,
		userIds: [userId],
		text: 'You have left the organisation for which you run this scheme. Make someone else a Coordinator, and your access will then end.',
		alwaysEmail: true
	})
	await notify(change, {
		type: 'organisation',
		targetId: id,
		occasion: change.now,
		text: 'A scheme needs a new Coordinator',
		to: {
			people: await administratorsOf(change.trx, [organisationId]),
			schemeId: null
		}
	})
}

/** Takes someone off the list. A business with nobody left goes too, and one with no administrator gets its longest-serving. */
export async function strikeOff(
	change: Change,
	organisationId: string,
	userId: string
): Promise<void> {
	const { trx } = change
	const { kind, domain } = await loadPlace(trx, organisationId, userId)
	await trx
		.deleteFrom('organisationPeople')
		.where('organisationId', '=', organisationId)
		.where('userId', '=', userId)
		.execute()
	await trx
		.deleteFrom('organisationInvitations')
		.where('organisationId', '=', organisationId)
		.where('invitedBy', '=', userId)
		.execute()
	if (kind !== 'business') {
		await expireOfficialBadge(change, userId)
		return await change.emit('leftPublicBody', { userId })
	}
	if (domain) await expireProofOf(change, userId, domain)
	const senior = await trx
		.selectFrom('organisationPeople')
		.select('userId')
		.where('organisationId', '=', organisationId)
		.orderBy('admin', 'desc')
		.orderBy('joinedAt')
		.executeTakeFirst()
	await (senior
		? trx
				.updateTable('organisationPeople')
				.set({ admin: true })
				.where('organisationId', '=', organisationId)
				.where('userId', '=', senior.userId)
				.execute()
		: trx
				.deleteFrom('organisations')
				.where('id', '=', organisationId)
				.execute())
}

async function depart(
	change: Change,
	organisationId: string,
	userId: string
): Promise<Departure> {
	const held = heldMemberships(change.trx, organisationId, change.now).where(
		'holder.userId',
		'=',
		userId
	)
	await change.lock(
		(await held.select('schemeId').execute()).map(row => row.schemeId)
	)
	await change.emit('leavingOrganisation', { organisationId, userId })
	const rows = await held
		.selectAll('memberships')
		.select(schemeAt('memberships.schemeId').as('scheme'))
		.orderBy('schemeId')
		.execute()
	// They may have joined another scheme while the first locks were awaited.
	await change.lock(rows.map(row => row.schemeId))

	const departure: Departure = { ended: [], needCoordinator: [] }
	for (const { scheme, ...membership } of rows) {
		if (await isLastCoordinator(change, membership)) {
			await reportStranded(change, organisationId, membership)
			departure.needCoordinator.push(scheme)
		} else {
			await endMembership(change, membership)
			departure.ended.push(scheme)
		}
	}
	await strikeOff(change, organisationId, userId)
	await settleBusinessBadges(change, userId)
	await refreshOrganisation(change, organisationId, userId)
	change.log(DEPARTED, {
		schemeId: null,
		targetId: organisationId,
		subjectId: userId
	})
	return departure
}

export const removeLeaver: Endpoint = writes(
	removeColleague,
	async (change, { caller, params: { organisationId, userId } }) => {
		await lockOrganisation(change, organisationId)
		if (userId !== caller.userId)
			await assertAdministers(change.trx, organisationId, caller.userId)
		await loadPlace(change.trx, organisationId, userId, 'person')
		const colleague = await change.trx
			.selectFrom('organisationPeople')
			.select('userId')
			.where('organisationId', '=', organisationId)
			.where('userId', '<>', userId)
			.executeTakeFirst()
		if (colleague)
			await assertAdministratorRemains(change, organisationId, userId)

		const departure = await depart(change, organisationId, userId)
		if (userId !== caller.userId)
			await alertPerson(change, {
				userId,
				type: 'organisation',
				targetId: organisationId,
				occasion: `removed ${change.now}`,
				text: 'An administrator has taken you out of an organisation'
			})
		for (const { id } of departure.needCoordinator)
			warnNeedsCoordinator(change, id)
		return departure
	}
)

/** Finishes a leaver's departure once their scheme has another Coordinator. */
export const releaseStranded: Sweep = async server => {
	const waiting = await server.db
		.selectFrom('strandedLeavers')
		.innerJoin('memberships', 'memberships.id', 'membershipId')
		.innerJoin('schemes', 'schemes.id', 'schemeId')
		.select(['memberships.id', 'schemeId'])
		// A closed scheme can be reopened only by its Coordinator.
		.where('closedAt', 'is', null)
		.execute()
	await forEachLocked(server, waiting, async (change, membership) => {
		if (
			membership.status !== 'removed' &&
			!(await isLastCoordinator(change, membership))
		)
			await endMembership(change, membership)
	})
}
