import type { Change } from '#access/change'
import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { announceResults } from './closing.ts'
import { endpoints } from './endpoints.ts'
import { votesWaiting } from './queries.ts'

export { CLOSING_FIRST, uncastVotes } from './queries.ts'

/** Takes a person's name off their ballots, and leaves every result as it was. */
async function unsignBallots(
	{ trx }: Change,
	{ userId }: { userId: string }
): Promise<void> {
	await trx
		.updateTable('ballots')
		.set({ userId: null })
		.where('userId', '=', userId)
		.execute()
}

export const feature: Feature = {
	endpoints,
	everyMinute: [announceResults],
	counts: [{ tile: 'votes', waiting: votesWaiting }],
	reactions: [
		on('userErased', unsignBallots),
		// The new holder may not read the old one's choices, nor add a second ballot to theirs.
		on('accountReclaimed', async (change, reclaimed) => {
			await change.trx
				.deleteFrom('ballots')
				.using('votes')
				.whereRef('votes.id', '=', 'ballots.voteId')
				.where('ballots.userId', '=', reclaimed.userId)
				.where('votes.closesAt', '>', change.now)
				.execute()
			await unsignBallots(change, reclaimed)
		})
	],
	exportUser: async (db, userId) => ({
		votesOpened: await db
			.selectFrom('votes')
			.select(['id', 'schemeId', 'question', 'options', 'createdAt'])
			.where('createdBy', '=', userId)
			.orderBy('createdAt')
			.execute(),
		ballots: await db
			.selectFrom('ballots')
			.innerJoin('votes', 'votes.id', 'ballots.voteId')
			.select(['voteId', 'schemeId', 'question', 'options', 'option'])
			.where('userId', '=', userId)
			.orderBy('closesAt')
			.execute()
	})
}
