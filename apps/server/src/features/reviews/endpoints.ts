import { sql } from 'kysely'

import {
	type Decision,
	decideReview,
	finishReview,
	getReview,
	listReviewQueue
} from '@crime-watch/contract/reviews'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { paginate } from '#access/paging'
import { conflict, forbidden } from '#access/refusal'
import {
	loadMember,
	manageMember,
	memberDetails,
	roll
} from '#features/members'

import { loadReviewState, undecided } from './queries.ts'

const REVIEWED = activity(
	'review.decided',
	'membership',
	'reviewed the access of {subject}'
)
const FINISHED = activity(
	'review.finished',
	'review',
	'finished an access review'
)

const STATUS_AFTER = { suspend: 'suspended', remove: 'removed' } as const

async function reviewUnderWay(
	{ trx }: Change,
	schemeId: string
): Promise<string> {
	const { id } = await trx
		.insertInto('reviews')
		.values({ id: newId(), schemeId })
		.onConflict(clash =>
			clash
				.column('schemeId')
				.where('finishedAt', 'is', null)
				.doUpdateSet({ schemeId })
		)
		.returning('id')
		.executeTakeFirstOrThrow()
	return id
}

async function record(
	change: Change,
	reviewId: string,
	membershipIds: string[],
	decision: Decision
): Promise<void> {
	await sql`
		insert into "reviewDecisions" ("reviewId", "membershipId", decision)
		select ${reviewId}, unnest(${membershipIds}::text[]), ${decision}
		on conflict ("reviewId", "membershipId") do update set decision = excluded.decision
	`.execute(change.trx)
}

export const endpoints: Endpoint[] = [
	answers(getReview, call => loadReviewState(call.db, call)),

	answers(listReviewQueue, call =>
		paginate(
			call.db
				.selectFrom(
					undecided(memberDetails(call.db, call), call).as('queue')
				)
				.selectAll(),
			call.query,
			{ by: ['lastSeenAt', 'id'] }
		)
	),

	writes(
		decideReview,
		async (change, call) => {
			const {
				standing,
				params,
				body: { decision }
			} = call
			const { schemeId } = standing
			const member = await loadMember(
				change.trx,
				call,
				params.membershipId
			)
			if (member.id === standing.membershipId)
				throw forbidden('You cannot review your own access.')
			if (member.status === 'removed')
				throw conflict('removed', 'This person is no longer a member.')
			change.log(REVIEWED, {
				schemeId,
				targetId: member.id,
				subjectId: member.userId,
				detail: { decision }
			})
			if (decision !== 'keep')
				await manageMember(change, standing, member.id, {
					status: STATUS_AFTER[decision],
					reason: 'Decided in an access review.'
				})
			await record(
				change,
				await reviewUnderWay(change, schemeId),
				[member.id],
				decision
			)
		},
		{ locks: true }
	),

	writes(
		finishReview,
		async (change, call) => {
			const { schemeId, userId } = call.standing
			const rest = await undecided(roll(change.trx, call), call)
				.select('memberships.id')
				.execute()
			if (rest.length > 0 && !call.body.keepRest)
				throw conflict(
					'unreviewed',
					'Some members have not been reviewed yet. Review them, or keep them all.'
				)
			const reviewId = await reviewUnderWay(change, schemeId)
			await record(
				change,
				reviewId,
				rest.map(row => row.id),
				'keep'
			)
			await change.trx
				.updateTable('reviews')
				.set({ finishedBy: userId, finishedAt: change.now })
				.where('id', '=', reviewId)
				.execute()
			change.log(FINISHED, {
				schemeId,
				targetId: reviewId,
				detail: { keptTogether: rest.length }
			})
		},
		{ locks: true }
	)
]
