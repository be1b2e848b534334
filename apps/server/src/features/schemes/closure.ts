import { sayDay, shift } from '@crime-watch/contract/london'
import { whyNot } from '@crime-watch/contract/policy'
import {
	KEPT_AFTER_CLOSING_DAYS,
	closeScheme,
	erasureDue,
	reopenScheme
} from '@crime-watch/contract/schemes'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { type Endpoint, writes } from '#access/http/endpoint'
import {
	anchorsScheme,
	changeMembership,
	coordinatorRemains,
	findMembership
} from '#access/membership'
import { loadUser } from '#access/people'
import { conflict, found, refuseIf } from '#access/refusal'
import { type Standing, assertAccess } from '#access/standing'
import { JOB, write } from '#access/write'
import { tellMembers } from '#features/notices'

import { toScheme } from './present.ts'
import { enrolledIn, updateScheme } from './update.ts'

const CLOSED = activity('scheme.closed', 'scheme', 'closed the scheme')
const REOPENED = activity('scheme.reopened', 'scheme', 'reopened the scheme')
const ERASED = activity('scheme.erased', 'scheme', 'erased a closed scheme')
const STAYED_ON = activity(
	'scheme.coordinator_stayed',
	'membership',
	'stayed on as Coordinator to reopen the scheme'
)

/** The last-Coordinator rule rests while a scheme is closed, so whoever reopens it may have to stay. */
async function keepLastingCoordinator(
	change: Change,
	{ schemeId, userId }: Standing
): Promise<void> {
	if (await coordinatorRemains(change, schemeId, userId)) return
	if ((await loadUser(change.trx, userId, change.now)).deletionRequestedAt)
		throw conflict(
			'last_coordinator',
			'The scheme would have no lasting Coordinator, because you have asked for your account to be deleted. Cancel that request first.'
		)
	const own = found(await findMembership(change, schemeId, userId), 'member')
	if (!anchorsScheme(own))
		await changeMembership(
			change,
			own,
			{ status: 'active', endsAt: null },
			STAYED_ON
		)
}

export const closure: Endpoint[] = [
	writes(
		closeScheme,
		async (change, { standing: { schemeId }, body }) => {
			const { scheme, everyone } = await updateScheme(change, schemeId, {
				closedAt: change.now
			})
			change.log(CLOSED, { schemeId, targetId: schemeId })
			await change.emit('schemeClosed', { schemeId })
			await tellMembers(change, {
				schemeId,
				userIds: everyone,
				text: `This scheme has been closed. Everything in it will be erased after ${sayDay(erasureDue(change.now))}, unless a Coordinator reopens it.`,
				reason: body.reason || null,
				explains: 'closed'
			})
			return toScheme(scheme)
		},
		{ locks: true }
	),

	writes(
		reopenScheme,
		async (change, { standing }) => {
			const { schemeId } = standing
			refuseIf(whyNot(standing, 'runScheme'))
			if (standing.barrier !== 'closed') {
				assertAccess(standing, 'member')
				throw conflict('not_closed', 'This scheme is already open.')
			}
			const { scheme, everyone } = await updateScheme(change, schemeId, {
				closedAt: null
			})
			await keepLastingCoordinator(change, standing)
			change.log(REOPENED, { schemeId, targetId: schemeId })
			await tellMembers(change, {
				schemeId,
				userIds: everyone,
				text: 'This scheme has been reopened, with everything as it was.',
				alwaysEmail: true
			})
			return toScheme(scheme)
		},
		{ locks: true }
	)
]

export const eraseClosedSchemes: Sweep = async (server, now) => {
	const cutoff = shift(now, { days: -KEPT_AFTER_CLOSING_DAYS })
	const due = await server.db
		.selectFrom('schemes')
		.select('id')
		.where('closedAt', '<=', cutoff)
		.execute()
	for (const { id: schemeId } of due)
		await write(server, JOB, async change => {
			// It may have been reopened since the list was read.
			const stillDue = await change.trx
				.selectFrom('schemes')
				.select('id')
				.where('id', '=', schemeId)
				.where('closedAt', '<=', cutoff)
				.forUpdate()
				.executeTakeFirst()
			if (!stillDue) return
			const enrolled = await enrolledIn(change, schemeId)
			await change.emit('schemeErased', { schemeId })
			await change.trx
				.deleteFrom('schemes')
				.where('id', '=', schemeId)
				.execute()
			change.log(ERASED, { schemeId: null, targetId: schemeId })
			change.refresh(
				enrolled.map(one => one.userId),
				['schemes', 'notices']
			)
		})
}
