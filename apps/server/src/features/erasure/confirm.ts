import { sql } from 'kysely'

import { confirmDeletion, listDeletions } from '@crime-watch/contract/erasure'

import { activity } from '#access/activity'
import { type Endpoint, answers } from '#access/http/endpoint'
import { personAt } from '#access/people'
import { found } from '#access/refusal'
import type { Scope } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { eraseIfDue } from './erase.ts'
import { type Waiting, awaitingViewer, lockUser } from './queries.ts'

const CONFIRMED = activity(
	'deletion.confirmed',
	'membership',
	'confirmed the deletion request of {subject}'
)

function waiting(db: Db, scope: Scope) {
	return db.selectFrom(
		sql<Waiting>`${awaitingViewer(db, scope)}`.as('waiting')
	)
}

export const confirming: Endpoint[] = [
	answers(listDeletions, async ({ db, scope, now }) => ({
		items: await waiting(db, scope)
			.select([
				'membershipId',
				'requestedAt',
				personAt('waiting.userId', now).as('person')
			])
			.orderBy('requestedAt')
			.execute(),
		next: null
	})),

	answers(confirmDeletion, async ({ server, write }) => {
		const userId = await write(async (change, { scope, params }) => {
			const { schemeId, membershipId } = params
			const request = waiting(change.trx, scope)
				.select('userId')
				.where('membershipId', '=', membershipId)
			const { userId } = found(
				await request.executeTakeFirst(),
				'request'
			)
			await lockUser(change, userId)
			// It may have been cancelled or confirmed during the wait.
			found(await request.executeTakeFirst(), 'request')

			await change.trx
				.insertInto('deletionConfirmations')
				.values({ membershipId, confirmedAt: change.now })
				.execute()
			change.log(CONFIRMED, {
				schemeId,
				targetId: membershipId,
				subjectId: userId
			})
			change.refresh([userId], ['me'])
			return userId
		})
		await eraseIfDue(server, userId)
	})
]
