import { type Expression, type RawBuilder, sql } from 'kysely'

import type { Vote, VoteStatus } from '@crime-watch/contract/votes'

import type { Order, Selection } from '#access/paging'
import { found } from '#access/refusal'
import { type Scope, holds } from '#access/standing'
import type { Db } from '#platform/database/tables'

export const CLOSING_FIRST: Order = { by: ['votes.closesAt', 'votes.id'] }

const MY_BALLOT = sql`from ballots where "voteId" = votes.id and "userId" = mine."userId"`

const TALLY = sql`array(
	select count(cast_for.option)
	from generate_series(0, cardinality(votes.options) - 1) as place
	left join (select option from ballots where "voteId" = votes.id) as cast_for on cast_for.option = place
	group by place order by place
)`

function awaitsBallot(now: string): RawBuilder<boolean> {
	return sql`(votes."closesAt" > ${now} and ${holds('castBallot')} and not exists (select ${MY_BALLOT}))`
}

/** A hidden tally is never counted, and only the viewer's own ballot is read. */
export function visibleVotes(db: Db, scope: Scope): Selection<'votes', Vote> {
	const closed = sql`votes."closesAt" <= ${scope.now}`
	return db
		.selectFrom('votes')
		.innerJoin(scope.mine, 'mine.schemeId', 'votes.schemeId')
		.select([
			'votes.id',
			'votes.schemeId',
			'votes.question',
			'votes.options',
			'votes.closesAt',
			'votes.hideResults',
			'votes.createdAt',
			sql<VoteStatus>`case when ${closed} then 'closed' else 'open' end`.as(
				'status'
			),
			sql<
				Vote['tally']
			>`case when ${closed} or not votes."hideResults" then ${TALLY} end`.as(
				'tally'
			),
			sql<
				Vote['ballots']
			>`(select coalesce(json_object_agg("userId", option), '{}') ${MY_BALLOT})`.as(
				'ballots'
			),
			sql<number | null>`(select option ${MY_BALLOT})`.as('myBallot'),
			awaitsBallot(scope.now).as('awaitsBallot')
		])
}

/** Open votes in which the viewer may vote, and has not. */
export function uncastVotes(db: Db, scope: Scope): Selection<'votes', Vote> {
	return visibleVotes(db, scope).where(awaitsBallot(scope.now))
}

export function votesWaiting(
	db: Db,
	scope: Scope
): Expression<{ schemeId: string }> {
	return uncastVotes(db, scope).clearSelect().select('mine.schemeId')
}

export async function loadVote(
	db: Db,
	scope: Scope,
	voteId: string
): Promise<Vote> {
	return found(
		await visibleVotes(db, scope)
			.where('votes.id', '=', voteId)
			.executeTakeFirst(),
		'vote'
	)
}
