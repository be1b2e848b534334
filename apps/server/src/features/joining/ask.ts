import { sql } from 'kysely'

import {
	type LinkedScheme,
	askToJoin,
	getMyJoinRequest,
	listMyJoinRequests,
	previewJoinLink
} from '@crime-watch/contract/joining'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate } from '#access/paging'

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
			.select(askingStateOf(caller.userId, now).as('state'))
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
