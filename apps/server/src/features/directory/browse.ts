import { sql } from 'kysely'

import {
	listDirectory,
	listDirectoryAreas
} from '@crime-watch/contract/directory'

import { type Endpoint, answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { loadUser } from '#access/people'
import { forceForEmail } from '#features/forces'
import { askingStateOf } from '#features/joining'

import { listedSchemes, matchesSearch } from './queries.ts'

export const browsing: Endpoint[] = [
	answers(listDirectory, ({ db, now, caller, query }) => {
		let listed = listedSchemes(db)
		if (query.q) listed = listed.where(matchesSearch('schemes', query.q))
		if (query.type) listed = listed.where('type', '=', query.type)
		if (query.forceArea)
			listed = listed.where('forceArea', '=', query.forceArea)
		return paginate(
			listed
				.leftJoin('forces', 'forces.id', 'schemes.forceArea')
				.select([
					'schemes.id',
					'schemes.name',
					'type',
					'town',
					'slug',
					'forceArea',
					'forces.name as forceName',
					askingStateOf(caller.userId, now).as('state')
				]),
			query,
			{ by: ['schemes.name', 'schemes.id'] }
		)
	}),

	answers(listDirectoryAreas, async ({ db, now, caller: { userId } }) => {
		const { badge, email } = await loadUser(db, userId, now)
		const force =
			badge?.kind === 'police'
				? await forceForEmail(db, email)
				: undefined
		const items = await listedSchemes(db)
			.innerJoin('forces', 'forces.id', 'schemes.forceArea')
			.select([
				'forces.id',
				'forces.name',
				sql<number>`count(*)`.as('listed'),
				sql<number>`count(*) filter (where ${askingStateOf(userId, now)} = 'none')`.as(
					'unasked'
				),
				sql<boolean>`forces.id = ${force?.id ?? ''}`.as('own')
			])
			.groupBy('forces.id')
			.orderBy('own', 'desc')
			.orderBy('forces.name')
			.execute()
		return { items, next: null }
	})
]
