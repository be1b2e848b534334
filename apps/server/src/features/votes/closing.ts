import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { notify, withdrawNotifications } from '#access/notify'
import { JOB, write } from '#access/write'

const CLOSED = activity('vote.closed', 'vote', 'closed a vote')

async function announce(change: Change, voteId: string): Promise<void> {
	const vote = await change.trx
		.updateTable('votes')
		.set({ closeAnnounced: true })
		.where('id', '=', voteId)
		.where('closeAnnounced', '=', false)
		.returning('schemeId')
		.executeTakeFirst()
	if (!vote) return
	const { schemeId } = vote
	change.log(CLOSED, { schemeId, targetId: voteId })
	change.announce(schemeId, ['votes'])
	await withdrawNotifications(change, 'vote', voteId)
	await notify(change, {
		type: 'vote',
		targetId: voteId,
		occasion: 'closed',
		text: 'A vote has closed, and its results are in',
		to: { schemeIds: [schemeId] }
	})
}

/** Tells members of each vote whose time is up. It is closed whether or not this has run. */
export const announceResults: Sweep = async (server, now) => {
	const closed = await server.db
		.selectFrom('votes')
		.select('id')
		.where('closesAt', '<=', now)
		.where(({ not, ref }) => not(ref('closeAnnounced')))
		.execute()
	for (const { id } of closed)
		await write(server, JOB, change => announce(change, id))
}
