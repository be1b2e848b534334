import { sql } from 'kysely'

import { type Reaction, on } from '#access/events'

import { pausePostsToAll } from './reach.ts'
import { receivedBy, withdraw } from './withdraw.ts'

export const reactions: Reaction[] = [
	on('sharingStopped', (change, { fromId, toId }) =>
		withdraw(
			change,
			sql`${receivedBy(toId, fromId)} and audience = 'linked'`
		)
	),
	on('verificationWithdrawn', async (change, { schemeId }) => {
		await pausePostsToAll(change)
		await withdraw(
			change,
			sql`audience = 'all' and not own and ${schemeId} in (board."schemeId", posts."schemeId")`
		)
	}),
	on('schemeErased', async (change, { schemeId }) => {
		await withdraw(change, sql`board."schemeId" = ${schemeId}`)
		// What was posted to several schemes passes to one that still shows it.
		await sql`
			update posts set "schemeId" = board."schemeId", "clientId" = null
			from "postBoards" as board
			where posts."schemeId" = ${schemeId} and "postId" = posts.id and own
		`.execute(change.trx)
	}),
	on('userErased', async ({ trx }, { userId }) => {
		await trx.deleteFrom('postReads').where('userId', '=', userId).execute()
		await trx
			.deleteFrom('postReports')
			.where('reportedBy', '=', userId)
			.execute()
	})
]
