import {
	listMutedSources,
	muteSource,
	reportPost,
	unmuteSource
} from '@crime-watch/contract/post-sharing'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { conflict, found } from '#access/refusal'
import type { Scope } from '#access/standing'

import { MUTED, REPORTED, UNMUTED } from './activities.ts'
import { type PostRow, loadPost } from './queries.ts'
import { receivedBy, withdraw } from './withdraw.ts'

async function loadReceived(
	{ trx }: Change,
	scope: Scope,
	postId: string
): Promise<PostRow> {
	const post = await loadPost(trx, scope, postId)
	if (!post.origin)
		throw conflict(
			'own_post',
			'This post is from your own scheme, so you can take it down instead.'
		)
	return post
}

const mute = writes(muteSource, async (change, { scope, params }) => {
	const { schemeId, postId } = params
	const { schemeId: sourceId } = await loadReceived(change, scope, postId)
	await change.lock([sourceId])
	await change.trx
		.insertInto('mutedSources')
		.values({ schemeId, sourceId, createdAt: change.now })
		.onConflict(clash => clash.doNothing())
		.execute()
	await withdraw(change, receivedBy(schemeId, sourceId))
	change.log(MUTED, { schemeId, targetId: sourceId })
})

const muted = answers(listMutedSources, ({ db, params, query }) =>
	paginate(
		db
			.selectFrom('mutedSources')
			.innerJoin('schemes', 'schemes.id', 'sourceId')
			.select(['sourceId', 'name', 'town', 'mutedSources.createdAt'])
			.where('schemeId', '=', params.schemeId),
		query,
		{ by: ['name', 'sourceId'] }
	)
)

const unmute = writes(unmuteSource, async (change, { params }) => {
	const { schemeId, sourceId } = params
	const row = await change.trx
		.deleteFrom('mutedSources')
		.where('schemeId', '=', schemeId)
		.where('sourceId', '=', sourceId)
		.returning('sourceId')
		.executeTakeFirst()
	found(row, 'muted scheme')
	change.log(UNMUTED, { schemeId, targetId: sourceId })
})

const report = writes(reportPost, async (change, { scope, params, body }) => {
	const { schemeId, postId } = params
	const post = await loadReceived(change, scope, postId)
	const complaint = { reportedBy: scope.userId, reason: body.reason }
	await change.trx
		.insertInto('postReports')
		.values({
			...complaint,
			postId,
			schemeId,
			title: post.title,
			body: post.body,
			createdAt: change.now
		})
		.onConflict(clash =>
			clash.columns(['postId', 'schemeId']).doUpdateSet(complaint)
		)
		.execute()
	change.log(REPORTED, { schemeId, targetId: postId })
	change.server.log.warn(
		{ postId, schemeId: post.schemeId },
		'A post has been reported: run list-reports'
	)
})

export const sources: Endpoint[] = [mute, muted, unmute, report]
