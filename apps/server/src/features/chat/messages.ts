import {
	type Message,
	type Seat,
	hasRead,
	listMessages,
	readThread
} from '@crime-watch/contract/chat'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { markRead } from '#access/notify'
import { paginate } from '#access/paging'
import type { Scope } from '#access/standing'
import { type Viewing, withThumbnail } from '#features/attachments'

import {
	type MessageRow,
	loadOwn,
	messageRows,
	ownThreads,
	seatsOf
} from './queries.ts'
import { listenersOf } from './seating.ts'

export function present(
	call: Viewing & { scope: Scope },
	row: MessageRow,
	seats: Seat[] = []
): Message {
	const readBy: Message['readBy'] = {}
	for (const seat of seats)
		if (seat.readAt && hasRead(seat, row))
			readBy[seat.person.id] = seat.readAt
	return {
		...row,
		attachment: row.attachment && withThumbnail(call, row.attachment),
		clientId: row.senderId === call.scope.userId ? row.clientId : null,
		readBy
	}
}

const list = answers(listMessages, async call => {
	const { db, now, scope, query } = call
	const { threadId } = call.params
	const { seesAfter } = await loadOwn(
		ownThreads(db, scope).select('seesAfter'),
		threadId
	)
	const after =
		query.since && query.since > seesAfter ? query.since : seesAfter
	const { items, next } = await paginate(
		messageRows(db, now)
			.where('threadId', '=', threadId)
			.where('createdAt', '>', after),
		query,
		{ by: ['createdAt'], descending: !query.since }
	)
	const seats = query.readBy ? await seatsOf(db, threadId, now) : []
	return { items: items.map(row => present(call, row, seats)), next }
})

const read = writes(readThread, async (change, { scope, params, body }) => {
	const { schemeId, threadId } = params
	const { userId } = scope
	const { lastMessageAt } = await loadOwn(
		ownThreads(change.trx, scope).select('lastMessageAt'),
		threadId
	)
	// Never past the end, or a message yet to be sent would count as read.
	const readUpTo =
		body.upTo && body.upTo < lastMessageAt ? body.upTo : lastMessageAt
	const { numUpdatedRows } = await change.trx
		.updateTable('seats')
		.set({ readUpTo, readAt: change.now })
		.where('threadId', '=', threadId)
		.where('userId', '=', userId)
		.where('readUpTo', '<', readUpTo)
		.executeTakeFirst()
	if (!numUpdatedRows) return
	await markRead(change, 'message', threadId)
	change.send([userId], { type: 'badge.update', schemeId })
	change.send(await listenersOf(change, params), {
		type: 'message.read',
		schemeId,
		threadId,
		userId,
		readUpTo,
		readAt: change.now
	})
})

export const messageEndpoints: Endpoint[] = [list, read]
