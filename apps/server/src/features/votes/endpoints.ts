import { sayDayAndTime } from '@crime-watch/contract/london'
import {
	castBallot,
	createVote,
	getVote,
	listVotes
} from '@crime-watch/contract/votes'

import { activity } from '#access/activity'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { markRead, notify } from '#access/notify'
import { paginate } from '#access/paging'
import { badField, conflict } from '#access/refusal'

import { CLOSING_FIRST, loadVote, visibleVotes } from './queries.ts'

const OPENED = activity('vote.opened', 'vote', 'opened a vote')
const CAST = activity('ballot.cast', 'vote', 'cast a ballot', { private: true })

export const endpoints: Endpoint[] = [
	answers(listVotes, ({ db, scope, query, now }) => {
		const open = query.status === 'open'
		return paginate(
			visibleVotes(db, scope).$if(!!query.status, all =>
				all.where('votes.closesAt', open ? '>' : '<=', now)
			),
			query,
			{ ...CLOSING_FIRST, descending: !open }
		)
	}),

	writes(getVote, async (change, { scope, params }) => {
		const vote = await loadVote(change.trx, scope, params.voteId)
		await markRead(change, 'vote', vote.id)
		return vote
	}),

	writes(createVote, async (change, { scope, params, body }) => {
		const { schemeId } = params
		if (body.closesAt <= change.now)
			throw badField('closesAt', 'Choose a closing time in the future.')
		const id = newId()
		await change.trx
			.insertInto('votes')
			.values({
				...body,
				id,
				schemeId,
				createdBy: scope.userId,
				createdAt: change.now
			})
			.execute()
		change.log(OPENED, { schemeId, targetId: id })
		await notify(change, {
			type: 'vote',
			targetId: id,
			text: `New vote, open until ${sayDayAndTime(body.closesAt)}`,
			to: { schemeIds: [schemeId], holding: 'castBallot' }
		})
		return await loadVote(change.trx, scope, id)
	}),

	writes(castBallot, async (change, { scope, params, body }) => {
		const { schemeId, voteId } = params
		const vote = await loadVote(change.trx, scope, voteId)
		if (vote.status === 'closed')
			throw conflict(
				'vote_closed',
				`This vote closed on ${sayDayAndTime(vote.closesAt)}.`
			)
		if (body.option >= vote.options.length)
			throw badField('option', 'Choose one of this vote’s options.')
		await change.trx
			.insertInto('ballots')
			.values({ ...body, voteId, userId: scope.userId })
			.onConflict(clash =>
				clash.columns(['voteId', 'userId']).doUpdateSet(body)
			)
			.execute()
		change.log(CAST, { schemeId, targetId: voteId })
		await markRead(change, 'vote', voteId)
		// While results are hidden, nobody else learns even that a ballot was cast.
		if (!vote.hideResults) change.announce(schemeId, ['votes'])
		return await loadVote(change.trx, scope, voteId)
	})
]
