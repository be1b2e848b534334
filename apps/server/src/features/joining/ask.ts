import {
	ASKING_MESSAGES,
	type AskingState,
	JOINING_LIMITS,
	askToJoin,
	getMyJoinRequest,
	previewJoinLink
} from '@crime-watch/contract/joining'
import { premisesKey } from '@crime-watch/contract/premises'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { notify } from '#access/notify'
import { conflict, forbidden } from '#access/refusal'
import { hasHeldSuspension } from '#features/members'
import type { Db } from '#platform/database/tables'

import { ASKED } from './activities.ts'
import { loadLinkedScheme } from './tokens.ts'

async function stateOf(
	db: Db,
	now: string,
	who: { schemeId: string; userId: string }
): Promise<AskingState> {
	const membership = await db
		.selectFrom('memberships')
		.select(['id', 'status', 'endsAt'])
		.where(eb => eb.and(who))
		.executeTakeFirst()
	if (
		membership?.status === 'suspended' ||
		(membership && (await hasHeldSuspension(db, membership.id, now)))
	)
		return 'suspended'
	if (
		membership?.status === 'active' &&
		!(membership.endsAt && membership.endsAt <= now)
	)
		return 'member'
	const request = await db
		.selectFrom('joinRequests')
		.select('declinedAt')
		.where(eb => eb.and(who))
		.executeTakeFirst()
	if (!request) return 'none'
	return request.declinedAt ? 'declined' : 'waiting'
}

async function assertRoom(db: Db, schemeId: string): Promise<void> {
	const { count } = await db
		.selectFrom('joinRequests')
		.select(eb => eb.fn.countAll<number>().as('count'))
		.where('schemeId', '=', schemeId)
		.where('declinedAt', 'is', null)
		.executeTakeFirstOrThrow()
	if (count >= JOINING_LIMITS.waiting)
		throw conflict(
			'too_many_requests',
			'This scheme has too many requests to answer at the moment. Try again in a few days.'
		)
}

export const asking: Endpoint[] = [
	answers(previewJoinLink, ({ db, server, params }) =>
		loadLinkedScheme(db, server.keys, params.token)
	),

	answers(getMyJoinRequest, async ({ db, server, now, caller, params }) => {
		const { id } = await loadLinkedScheme(db, server.keys, params.token)
		return {
			state: await stateOf(db, now, {
				schemeId: id,
				userId: caller.userId
			})
		}
	}),

	writes(askToJoin, async (change, { server, caller, params, body }) => {
		const { trx, now } = change
		const { id: schemeId } = await loadLinkedScheme(
			trx,
			server.keys,
			params.token
		)
		if (!caller.emailVerified)
			throw forbidden('Verify your email address before you ask to join.')
		await change.lock([schemeId])
		const who = { schemeId, userId: caller.userId }
		const state = await stateOf(trx, now, who)
		if (state !== 'none') throw conflict(state, ASKING_MESSAGES[state])
		await assertRoom(trx, schemeId)

		const id = newId()
		await trx
			.insertInto('joinRequests')
			.values({
				id,
				...who,
				...body,
				premisesKey: premisesKey(body.premises),
				createdAt: now
			})
			.execute()
		change.log(ASKED, { schemeId, targetId: id })
		change.announce(schemeId, ['joining', 'schemes'])
		await notify(change, {
			type: 'request',
			targetId: id,
			text: 'Someone has asked to join',
			to: { schemeIds: [schemeId], holding: 'manageMembers' }
		})
	})
]
