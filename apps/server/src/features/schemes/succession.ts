import { defaultPermissions } from '@crime-watch/contract/roles'
import { handOverScheme, listCoordinators } from '@crime-watch/contract/schemes'

import { activity } from '#access/activity'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import {
	type MembershipEdit,
	changeMembership,
	coordinatorRemains,
	findMembership
} from '#access/membership'
import { loadUser, personAt } from '#access/people'
import { conflict, found } from '#access/refusal'
import { assertAccess, standings } from '#access/standing'
import { tellMembers } from '#features/notices'

import { loadScheme } from './update.ts'

const HANDED_OVER = activity(
	'scheme.handed_over',
	'membership',
	'handed the Coordinator role over to {subject}'
)
const STEPPED_DOWN = activity(
	'scheme.stepped_down',
	'membership',
	'stepped down as Coordinator'
)

export const LASTING_COORDINATOR = {
	role: 'coordinator',
	status: 'active',
	presetId: null,
	endsAt: null
} as const satisfies MembershipEdit

export const succession: Endpoint[] = [
	answers(listCoordinators, async ({ db, now, standing }) => {
		// Someone who can let themselves in has nobody to ask, and is shown nothing yet.
		if (standing.barrier !== 'suspended' && standing.barrier !== 'closed')
			assertAccess(standing, 'member')
		const rows = await db
			.selectFrom(standings(now).as('standing'))
			.select(personAt('standing.userId', now).as('person'))
			.where('schemeId', '=', standing.schemeId)
			.where('role', '=', 'coordinator')
			.where(({ or, eb }) =>
				or([
					eb('barrier', 'is', null),
					eb('barrier', 'in', ['closed', 'two_step', 'agreement'])
				])
			)
			.orderBy('joinedAt')
			.execute()
		const restsOnCaller =
			standing.role === 'coordinator' &&
			!(await coordinatorRemains(
				{ trx: db },
				standing.schemeId,
				standing.userId
			))
		return { items: rows.map(row => row.person), next: null, restsOnCaller }
	}),

	writes(
		handOverScheme,
		async (change, { standing: { schemeId, userId }, body }) => {
			const successor = found(
				await change.trx
					.selectFrom('memberships')
					.selectAll()
					.where('id', '=', body.membershipId)
					.where('schemeId', '=', schemeId)
					.executeTakeFirst(),
				'member'
			)
			if (successor.userId === userId)
				throw conflict(
					'same_person',
					'Choose someone else to hand over to.'
				)
			if (
				successor.status !== 'active' ||
				(successor.endsAt && successor.endsAt <= change.now)
			)
				throw conflict(
					'not_active',
					'You can hand over only to an active member.'
				)
			if (
				(await loadUser(change.trx, successor.userId, change.now))
					.deletionRequestedAt
			)
				throw conflict(
					'last_coordinator',
					'This person has asked for their account to be deleted. Choose someone who is staying.'
				)

			await changeMembership(
				change,
				successor,
				LASTING_COORDINATOR,
				HANDED_OVER
			)
			await tellMembers(change, {
				schemeId,
				userIds: [successor.userId],
				text: 'The Coordinator role has been handed over to you. You now run this scheme and hold every permission.',
				alwaysEmail: true
			})
			const { roleDefaults } = await loadScheme(change.trx, schemeId)
			const { afterwards } = body
			await changeMembership(
				change,
				found(await findMembership(change, schemeId, userId), 'member'),
				afterwards === 'leave'
					? { status: 'removed' }
					: {
							role: afterwards,
							permissions: defaultPermissions(
								afterwards,
								roleDefaults
							),
							presetId: null
						},
				STEPPED_DOWN
			)
		},
		{ locks: true }
	)
]
