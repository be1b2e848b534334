import { listMySchemes } from '@crime-watch/contract/my-schemes'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { standings } from '#access/standing'
import { toScheme } from '#features/schemes'

import { countWaiting } from './counts.ts'

const EVERY_SCHEME = 10_000

const listMySchemesEndpoint = answers(
	listMySchemes,
	async ({ server, db, now, scope, query }) => {
		const [{ items: rows, next }, countsFor] = await Promise.all([
			paginate(
				db
					.selectFrom(standings(now).as('standing'))
					.innerJoin(
						'memberships',
						'memberships.id',
						'standing.membershipId'
					)
					.innerJoin('schemes', 'schemes.id', 'standing.schemeId')
					.selectAll('schemes')
					.select([
						'membershipId',
						'standing.role',
						'standing.permissions',
						'standing.joinedAt',
						'barrier'
					])
					.select([
						'status',
						'endsAt',
						'suspendedUntil',
						'statusReason',
						'awaitingApproval',
						'memberships.version as membershipVersion'
					])
					.where('standing.userId', '=', scope.userId)
					.where(({ or, eb }) =>
						or([
							eb('barrier', 'is', null),
							eb('barrier', 'not in', ['removed', 'ended'])
						])
					),
				{ cursor: query.cursor, limit: query.limit ?? EVERY_SCHEME },
				{ by: ['schemes.name', 'schemes.id'] }
			),
			countWaiting(server, scope)
		])
		const items = rows.map(row => ({
			scheme: toScheme(row),
			membership: {
				...row,
				id: row.membershipId,
				schemeId: row.id,
				userId: scope.userId,
				// Whoever holds the account now may not be the person that it was written for.
				statusReason: row.awaitingApproval ? null : row.statusReason,
				version: row.membershipVersion
			},
			barrier: row.barrier,
			counts: countsFor(row.id)
		}))
		return { items, next }
	}
)

export const feature: Feature = { endpoints: [listMySchemesEndpoint] }
