import { sql } from 'kysely'

import {
	type Message,
	type ThreadParams,
	sendMessage
} from '@crime-watch/contract/chat'
import { shift } from '@crime-watch/contract/london'
import { NOTIFICATION_LIMITS } from '@crime-watch/contract/notifications'
import type { Person } from '@crime-watch/contract/people'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { justTold, notify } from '#access/notify'
import { personAt } from '#access/people'
import { found } from '#access/refusal'
import { claimAttachments } from '#features/attachments'
import { preparedRows } from '#platform/database/prepared'

import { SENT } from './activities.ts'
import { present } from './messages.ts'
import { type MessageRow, listeners, messageRows } from './queries.ts'
import { lockThread } from './seating.ts'

type Draft = Pick<
	Message,
	'id' | 'senderId' | 'clientId' | 'text' | 'attachmentId'
> &
	ThreadParams

interface Stored extends Pick<Message, 'position' | 'createdAt'> {
	sender: Person
	others: string[]
	/** Those of them with no fresh, unread notification of this thread. */
	untold: string[]
}

/**
 * The whole of a send in one statement. It gives no row if the sender is not
 * in the thread, or has sent this before.
 */
const store = preparedRows(
	(draft: Draft & { now: string; quietSince: string }) => sql<Stored>`
		with moved as (
			update threads set "lastPosition" = "lastPosition" + 1,
				"lastMessageAt" = greatest(${draft.now}, "lastMessageAt" + interval '1 millisecond')
			where id = ${draft.threadId} and "schemeId" = ${draft.schemeId}
				and exists (select from seats where "threadId" = ${draft.threadId} and "userId" = ${draft.senderId})
				and not exists (
					select from messages
					where "senderId" = ${draft.senderId} and "clientId" = ${draft.clientId} and "threadId" = ${draft.threadId}
				)
			returning id, "lastPosition", "lastMessageAt"
		), stored as (
			insert into messages (id, "threadId", "senderId", "clientId", text, "attachmentId", position, "createdAt")
			select ${draft.id}, id, ${draft.senderId}, ${draft.clientId}, ${draft.text}, ${draft.attachmentId},
				"lastPosition", "lastMessageAt"
			from moved
			returning ${draft.schemeId}::text as "schemeId", "senderId", position, "createdAt"
		)
		select position, "createdAt", ${personAt('stored.senderId', draft.now, 'stored.schemeId')} as sender, others, untold
		from stored, (
			select coalesce(json_agg("userId"), '[]') as others,
				coalesce(json_agg("userId") filter (where "userId" not in ${justTold({ type: 'message', targetId: draft.threadId, quietSince: draft.quietSince })}), '[]') as untold
			from ${listeners(draft, draft.now)} as listening
			where "userId" <> ${draft.senderId}
		) as audience`
)

/** The first copy of a message that has been sent again, if its sender may still see it. */
function findEarlier(
	{ trx, now }: Change,
	draft: Draft
): Promise<MessageRow | undefined> {
	return messageRows(trx, now)
		.where('senderId', '=', draft.senderId)
		.where('clientId', '=', draft.clientId)
		.where('threadId', '=', draft.threadId)
		.where('schemeId', '=', draft.schemeId)
		.where(
			sql<boolean>`exists (
				select from seats
				where "threadId" = threads.id and "userId" = "senderId" and "seesAfter" < "createdAt"
			)`
		)
		.executeTakeFirst()
}

async function deliver(
	change: Change,
	schemeId: string,
	message: Message,
	{ others, untold }: Stored
): Promise<void> {
	change.send(others, {
		type: 'message.new',
		schemeId,
		message: { ...message, clientId: null }
	})
	change.send([message.senderId], { type: 'message.new', schemeId, message })
	// Notifying sends the rest their badge.
	const notified = new Set(untold)
	change.send(
		others.filter(id => !notified.has(id)),
		{ type: 'badge.update', schemeId }
	)
	if (untold.length > 0)
		await notify(change, {
			type: 'message',
			targetId: message.threadId,
			text: 'New message',
			repeats: true,
			to: { schemeIds: [schemeId], userIds: untold }
		})
}

export const send: Endpoint = writes(sendMessage, async (change, call) => {
	const { trx, now } = change
	const { schemeId, threadId } = call.params
	const fields = {
		id: newId(),
		threadId,
		senderId: call.caller.userId,
		clientId: call.body.clientId ?? null,
		text: call.body.text || null,
		attachmentId: call.body.attachmentId ?? null
	}
	const draft = { ...fields, schemeId }
	// Held to the commit, so that times rise in commit order and the statement sees every earlier change.
	await lockThread(change, draft)
	const [stored] = await store(trx, {
		...draft,
		now,
		quietSince: shift(now, { minutes: -NOTIFICATION_LIMITS.repeatMinutes })
	})
	if (!stored)
		return present(call, found(await findEarlier(change, draft), 'chat'))

	const [attachment = null] = await claimAttachments(
		change,
		{ itemType: 'message', itemId: draft.id, schemeId },
		draft.attachmentId ? [draft.attachmentId] : [],
		{ field: 'attachmentId' }
	)
	const { sender, position, createdAt } = stored
	const message = {
		...fields,
		sender,
		attachment,
		position,
		createdAt,
		readBy: {}
	}
	change.log(SENT, { schemeId, targetId: draft.id })
	await deliver(change, schemeId, message, stored)
	return present(call, message)
})
