import { sql } from 'kysely'

import {
	CHAT_LIMITS,
	type ChosenPeople,
	GROUP_TOO_LARGE,
	type Thread,
	type ThreadParams,
	addToThread,
	createThread,
	getThread,
	leaveThread,
	listThreads
} from '@crime-watch/contract/chat'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { paginate } from '#access/paging'
import { Refusal, badField, conflict } from '#access/refusal'
import { type Scope, type Standing, standings } from '#access/standing'

import { ADDED, LEFT, STARTED } from './activities.ts'
import { loadDetail, loadOwn, ownThreads, visibleThreads } from './queries.ts'
import { lockThreads, seat, tellOfChange, unseat } from './seating.ts'

const NOT_HERE =
	'Someone you chose cannot use this scheme at the moment, so cannot be in a chat.'

/** The others who were chosen. The scheme is locked, so none can be leaving it. */
async function choose(
	{ trx, now }: Change,
	{ schemeId, userId }: Standing,
	{ memberIds, everyone }: ChosenPeople
): Promise<string[]> {
	const named = [...new Set(memberIds)].filter(id => id !== userId)
	// Someone who has only the rules or two-step to see to will find the chat waiting.
	const rows = await trx
		.selectFrom(standings(now).as('standing'))
		.select('userId')
		.where('schemeId', '=', schemeId)
		.where('userId', '<>', userId)
		.where(
			sql<boolean>`coalesce(barrier in ('agreement', 'two_step'), true)`
		)
		.$if(!everyone, chosen =>
			chosen.where(sql<boolean>`"userId" = any(${named})`)
		)
		.execute()
	if (!everyone && rows.length < named.length)
		throw new Refusal(404, 'not_found', NOT_HERE, { memberIds: NOT_HERE })
	if (rows.length === 0)
		throw badField('memberIds', 'Choose someone to chat with.')
	return rows.map(row => row.userId)
}

/** Seats people, and shows the thread to those of them who are new to it and may see it. */
async function bringIn(
	change: Change,
	scope: Scope,
	place: ThreadParams,
	userIds: string[]
): Promise<{ thread: Thread; changed: boolean }> {
	const newcomers = new Set(await seat(change, place.threadId, userIds))
	const thread = await loadOwn(
		visibleThreads(change.trx, scope),
		place.threadId
	)
	if (thread.memberIds.length > CHAT_LIMITS.groupSize)
		throw conflict('group_full', GROUP_TOO_LARGE, 'memberIds')
	if (newcomers.size === 0) return { thread, changed: false }
	const told = await tellOfChange(change, place)
	change.send(
		told.filter(id => newcomers.has(id)),
		{
			type: 'thread.new',
			schemeId: place.schemeId,
			thread: { ...thread, lastMessage: null, unread: 0 }
		}
	)
	return { thread, changed: true }
}

async function lockGroup(
	change: Change,
	scope: Scope,
	place: ThreadParams,
	refusal: string
): Promise<void> {
	await lockThreads(change, [place.threadId])
	const { kind } = await loadOwn(
		ownThreads(change.trx, scope).select('kind'),
		place.threadId
	)
	if (kind === 'direct') throw conflict('direct_thread', refusal)
}

const start = writes(
	createThread,
	async (change, { scope, standing, body }) => {
		const { schemeId, userId } = standing
		const userIds = [userId, ...(await choose(change, standing, body))]
		const direct = body.kind === 'direct'
		if (direct && userIds.length > 2)
			throw badField(
				'memberIds',
				'A direct chat is with one other person.'
			)
		// A pair that has a thread clashes, and the no-op update locks and returns it.
		const { id: threadId } = await change.trx
			.insertInto('threads')
			.values({
				id: newId(),
				schemeId,
				kind: body.kind,
				title: (!direct && body.title) || null,
				pair: direct ? userIds.toSorted() : null,
				lastMessageAt: change.now
			})
			.onConflict(clash =>
				clash
					.columns(['schemeId', 'pair'])
					.doUpdateSet({ kind: 'direct' })
			)
			.returning('id')
			.executeTakeFirstOrThrow()
		const { thread, changed } = await bringIn(
			change,
			scope,
			{ schemeId, threadId },
			userIds
		)
		if (changed) change.log(STARTED, { schemeId, targetId: threadId })
		return thread
	},
	{ locks: true }
)

const add = writes(
	addToThread,
	async (change, { scope, standing, params, body }) => {
		await lockGroup(
			change,
			scope,
			params,
			'Nobody can be added to a direct chat. Start a group instead.'
		)
		const userIds = await choose(change, standing, body)
		const { thread, changed } = await bringIn(
			change,
			scope,
			params,
			userIds
		)
		if (changed)
			change.log(ADDED, {
				schemeId: params.schemeId,
				targetId: thread.id
			})
		return thread
	},
	{ locks: true }
)

const leave = writes(leaveThread, async (change, { scope, params }) => {
	const { schemeId, threadId } = params
	await lockGroup(change, scope, params, 'Only a group can be left.')
	await unseat(change, scope.userId, { threadId })
	change.log(LEFT, { schemeId, targetId: threadId })
})

export const threadEndpoints: Endpoint[] = [
	answers(listThreads, ({ db, scope, query }) =>
		paginate(visibleThreads(db, scope), query, {
			by: ['threads.lastMessageAt', 'threads.id'],
			descending: true
		})
	),
	answers(getThread, ({ db, scope, params }) =>
		loadDetail(db, scope, params.threadId)
	),
	start,
	add,
	leave
]
