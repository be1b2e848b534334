import {
	ASKING_MESSAGES,
	answerJoinRequests,
	listJoinRequests
} from '@crime-watch/contract/joining'
import { startingPermissions } from '@crime-watch/contract/policy'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { admit } from '#access/membership'
import { withdrawNotifications } from '#access/notify'
import { paginate } from '#access/paging'
import { conflict } from '#access/refusal'
import type { Standing } from '#access/standing'
import { tellMembers } from '#features/notices'
import { attachToPremises, matchOrCreatePremises } from '#features/premises'

import { APPROVED, DECLINED } from './activities.ts'
import {
	type WaitingRequest,
	requestsInFull,
	waitingRequests
} from './queries.ts'

/** Each request is erased by the reaction to its new membership. */
async function approve(
	change: Change,
	manager: Standing,
	requests: WaitingRequest[]
): Promise<void> {
	const { schemeId } = manager
	const { roleDefaults } = await change.trx
		.selectFrom('schemes')
		.select('roleDefaults')
		.where('id', '=', schemeId)
		.executeTakeFirstOrThrow()
	const premisesIds = await matchOrCreatePremises(
		change,
		schemeId,
		requests.map(request => request.premises)
	)
	for (const { userId, role, premises } of requests) {
		const membership = await admit(
			change,
			{
				schemeId,
				userId,
				role,
				permissions: startingPermissions(manager, role, roleDefaults),
				invitedBy: manager.userId
			},
			APPROVED
		)
		const premisesId = premisesIds.get(premises)
		if (premisesId) await attachToPremises(change, membership, premisesId)
	}
	await tellMembers(change, {
		schemeId,
		userIds: requests.map(request => request.userId),
		text: 'Your request to join has been approved.',
		alwaysEmail: true
	})
}

async function decline(
	change: Change,
	{ schemeId }: Standing,
	requests: WaitingRequest[]
): Promise<void> {
	await change.trx
		.updateTable('joinRequests')
		.set({ declinedAt: change.now })
		.where(
			'id',
			'in',
			requests.map(request => request.id)
		)
		.execute()
	for (const { id } of requests) {
		change.log(DECLINED, { schemeId, targetId: id })
		await withdrawNotifications(change, 'request', id)
	}
	const userIds = requests.map(request => request.userId)
	change.refresh(userIds, ['joining'])
	await tellMembers(change, {
		schemeId,
		userIds,
		text: ASKING_MESSAGES.declined,
		unsigned: true
	})
}

const ANSWERS = { approve, decline }

export const answering: Endpoint[] = [
	answers(listJoinRequests, async ({ db, scope, query }) => {
		const waiting = waitingRequests(db, scope)
		const page = await paginate(requestsInFull(db, scope), query, {
			by: ['joinRequests.id']
		})
		const { total } = await waiting
			.clearSelect()
			.select(eb => eb.fn.countAll<number>().as('total'))
			.executeTakeFirstOrThrow()
		return { ...page, total }
	}),

	writes(
		answerJoinRequests,
		async (change, { scope, standing, body }) => {
			const requests = await waitingRequests(change.trx, scope)
				.where('joinRequests.id', 'in', body.ids)
				.orderBy('joinRequests.id')
				.execute()
			if (requests.length === 0)
				throw conflict(
					'already_answered',
					'That is no longer waiting for an answer.'
				)
			await ANSWERS[body.answer](change, standing, requests)
			return { done: requests.length }
		},
		{ locks: true }
	)
]
