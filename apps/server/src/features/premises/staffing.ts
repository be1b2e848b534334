import { may } from '@crime-watch/contract/policy'
import {
	type Premises,
	type StaffMember,
	attachStaff,
	changeHands,
	detachStaff,
	detachingEndsAccess,
	leavesWithPremises,
	whyNotAppoint,
	whyNotAttach,
	whyNotChangeHands,
	whyNotDetach
} from '@crime-watch/contract/premises'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { changeMembership, findMembership } from '#access/membership'
import { found, refuseIf } from '#access/refusal'
import type { Standing } from '#access/standing'
import type { MembershipRow } from '#access/tables'
import { tellMembers } from '#features/notices'

import {
	APPOINTED,
	CHANGED_HANDS,
	DETACHED,
	LEFT_WITH_PREMISES,
	STOOD_DOWN
} from './activities.ts'
import { attachToPremises, detachFromPremises } from './attach.ts'
import { loadPremises, staffOf, visibleStaff, workplacesAt } from './queries.ts'

/** Does nothing unless they are attached to it. The caller asks the policy. */
export async function setManager(
	change: Change,
	{ id: premisesId, name }: Pick<Premises, 'id' | 'name'>,
	{ id, schemeId, userId }: MembershipRow,
	manager: boolean
): Promise<void> {
	const changed = await change.trx
		.updateTable('premisesStaff')
		.set({ manager })
		.where('premisesId', '=', premisesId)
		.where('membershipId', '=', id)
		.where('manager', '<>', manager)
		.returning('manager')
		.executeTakeFirst()
	if (!changed) return
	change.log(manager ? APPOINTED : STOOD_DOWN, {
		schemeId,
		targetId: premisesId,
		subjectId: userId
	})
	if (!manager)
		await change.emit('premisesManagerEnded', {
			schemeId,
			premisesId,
			userId
		})
	await tellMembers(change, {
		schemeId,
		userIds: [userId],
		text: manager
			? `You are now the premises manager for ${name}. You can invite its staff, and must detach those who leave. Open Members, then Premises.`
			: `You are no longer the premises manager for ${name}.`
	})
}

async function detach(
	change: Change,
	actor: Standing,
	{ id: premisesId, schemeId }: Premises,
	staff: StaffMember,
	endsAccess: boolean
): Promise<void> {
	const membership = found(
		await findMembership(change, schemeId, staff.person.id),
		'member'
	)
	await detachFromPremises(change, membership, premisesId)
	change.log(DETACHED, {
		schemeId,
		targetId: premisesId,
		subjectId: membership.userId
	})
	if (!endsAccess) return
	// Removing and inviting again would let a premises manager lift a suspension.
	const staysSuspended = staff.suspended && !may(actor, 'manageMembers')
	await changeMembership(
		change,
		membership,
		staysSuspended
			? { suspendedUntil: null }
			: { status: 'removed', statusReason: null },
		LEFT_WITH_PREMISES
	)
}

export const staffing: Endpoint[] = [
	writes(
		attachStaff,
		async (change, { scope, standing, params, body }) => {
			const premises = await loadPremises(
				change.trx,
				scope,
				params.premisesId
			)
			const member = found(
				await change.trx
					.selectFrom('memberships')
					.selectAll()
					.select(workplacesAt('memberships.id').as('premises'))
					.where('id', '=', params.membershipId)
					.where('schemeId', '=', standing.schemeId)
					.where('status', '<>', 'removed')
					.executeTakeFirst(),
				'member'
			)
			refuseIf(whyNotAttach(standing, member))
			await attachToPremises(change, member, premises.id)
			if (body.manager === undefined) return
			refuseIf(whyNotAppoint(standing))
			await setManager(change, premises, member, body.manager)
		},
		{ locks: true }
	),

	writes(
		detachStaff,
		async (change, { scope, standing, params }) => {
			const premises = await loadPremises(
				change.trx,
				scope,
				params.premisesId
			)
			const everyone = await visibleStaff(
				change.trx,
				standing,
				premises,
				change.now
			)
			const staff = found(
				everyone.find(one => one.membershipId === params.membershipId),
				'member of staff'
			)
			refuseIf(whyNotDetach(standing, staff, premises))
			const accessEnded = detachingEndsAccess(standing, staff)
			await detach(change, standing, premises, staff, accessEnded)
			if (accessEnded)
				await tellMembers(change, {
					schemeId: premises.schemeId,
					userIds: [staff.person.id],
					text: `Your access to this scheme has ended, because you are no longer listed as working at ${premises.name}.`
				})
			return { accessEnded }
		},
		{ locks: true }
	),

	writes(
		changeHands,
		async (change, { scope, standing, params }) => {
			const premises = await loadPremises(
				change.trx,
				scope,
				params.premisesId
			)
			const { id: premisesId, schemeId } = premises
			const staff = await staffOf(change.trx, premisesId, change.now)
			refuseIf(whyNotChangeHands(standing, staff))
			for (const one of staff)
				await detach(
					change,
					standing,
					premises,
					one,
					leavesWithPremises(one)
				)

			const leavers = staff.filter(leavesWithPremises)
			const result = {
				removed: leavers.length,
				kept: staff.length - leavers.length
			}
			change.log(CHANGED_HANDS, {
				schemeId,
				targetId: premisesId,
				detail: result
			})
			await change.emit('premisesChangedHands', { schemeId, premisesId })
			await tellMembers(change, {
				schemeId,
				userIds: leavers.map(one => one.person.id),
				text: `Your access to this scheme has ended, because ${premises.name} has changed hands. If you still work there, ask for a new invitation.`
			})
			return result
		},
		{ locks: true }
	)
]
