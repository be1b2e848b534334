import { sql } from 'kysely'

import {
	type LinkedScheme,
	askToJoin,
	getMyJoinRequest,
	listMyJoinRequests,
	previewJoinLink,
	withdrawJoinRequest
} from '@crime-watch/contract/joining'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { conflict, found } from '#access/refusal'
import { spend } from '#access/throttle'

import { WITHDRAWN } from './activities.ts'
import { eraseRequests } from './erase.ts'
import { askingStateOf } from './queries.ts'
import { askOne } from './request.ts'
import { loadLinkedScheme } from './tokens.ts'

export const asking: Endpoint[] = [
	answers(previewJoinLink, ({ db, server, params }) =>
		loadLinkedScheme(db, server.keys, params.token)
	),

	answers(getMyJoinRequest, async ({ db, server, now, caller, params }) => {
		const { id } = await loadLinkedScheme(db, server.keys, params.token)
		return await db
			.selectFrom('schemes')
			.select(eb => [
				askingStateOf(caller.userId, now).as('state'),
				eb
					.selectFrom('joinRequests')
					.select('joinRequests.id')
					.where('schemeId', '=', id)
					.where('userId', '=', caller.userId)
					.as('requestId')
			])
			.where('id', '=', id)
			.executeTakeFirstOrThrow()
	}),

	writes(askToJoin, async (change, { server, caller, params, body }) => {
		const { id } = await loadLinkedScheme(
			change.trx,
			server.keys,
			params.token
		)
		await askOne(change, caller, id, { role: 'member', ...body })
	}),

	answers(
		withdrawJoinRequest,
		async ({
			server,
			db,
			caller: { userId },
			params: { requestId },
			write
		}) => {
			const { schemeId } = found(
				await db
					.selectFrom('joinRequests')
					.select('schemeId')
					.where('id', '=', requestId)
					.where('userId', '=', userId)
					.executeTakeFirst(),
				'request'
			)
			// Each fresh request alerts the managers again.
			await spend(server, {
				key: `withdrawals ${userId} ${schemeId}`,
				most: 3,
				minutes: 60
			})
			await write(async change => {
				await change.lock([schemeId])
				const erased = await eraseRequests(
					change,
					sql`id = ${requestId} and "declinedAt" is null`
				)
				if (erased.length === 0)
					throw conflict(
						'already_answered',
						'That request has already been answered.'
					)
				change.log(WITHDRAWN, { schemeId, targetId: requestId })
			})
		}
	),

	answers(listMyJoinRequests, ({ db, caller, query }) =>
		paginate(
			db
				.selectFrom('joinRequests')
				.innerJoin('schemes', 'schemes.id', 'joinRequests.schemeId')
				.select([
					'joinRequests.id',
					'joinRequests.createdAt',
					'role',
					sql<boolean>`"declinedAt" is not null`.as('declined'),
					sql<LinkedScheme>`json_build_object('name', name, 'type', type, 'town', town)`.as(
						'scheme'
					)
				])
				.where('userId', '=', caller.userId)
				.where('closedAt', 'is', null),
			query,
			{ by: ['joinRequests.id'], descending: true }
		)
	)
]
