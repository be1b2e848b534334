import { sql } from 'kysely'

import type { ThreadParams } from '@crime-watch/contract/chat'

import type { Change } from '#access/change'
import { withdrawNotifications } from '#access/notify'
import { eraseAttachments } from '#features/attachments'
import {
	anyValue,
	prepared,
	preparedRows,
	sendAhead
} from '#platform/database/prepared'

import { listeners } from './queries.ts'

const lock = prepared(
	({ ids }: { ids: string[] }) =>
		sql`select from threads where id = any(${anyValue(ids, 'text[]')}) order by id for no key update`
)

/** Takes turns with these threads' other messages and changes. It is the next statement that waits. */
export function lockThreads({ trx }: Change, ids: string[]): Promise<void> {
	return sendAhead(trx, lock(trx, { ids }))
}

const findListeners = preparedRows(
	({ schemeId, threadId, now }: ThreadParams & { now: string }) =>
		listeners(schemeId, threadId, now)
)

export async function listenersOf(
	{ trx, now }: Change,
	place: ThreadParams
): Promise<string[]> {
	const rows = await findListeners(trx, { ...place, now })
	return rows.map(row => row.userId)
}

/** Has the people in a thread fetch it again, and gives those told. */
export async function tellOfChange(
	change: Change,
	place: ThreadParams
): Promise<string[]> {
	const userIds = await listenersOf(change, place)
	change.send(userIds, {
		type: 'changed',
		schemeId: place.schemeId,
		topics: ['chat']
	})
	return userIds
}

/** Seats people at the end of a locked thread, and gives those who were not in it. */
export async function seat(
	change: Change,
	threadId: string,
	userIds: string[]
): Promise<string[]> {
	const { rows } = await sql<{ userId: string }>`
		insert into seats ("threadId", "userId", "seesAfter", "readUpTo")
		select id, unnest(${userIds}::text[]), "lastMessageAt", "lastMessageAt" from threads where id = ${threadId}
		on conflict do nothing
		returning "userId"
	`.execute(change.trx)
	return rows.map(row => row.userId)
}

async function eraseIfEmpty(
	change: Change,
	threadIds: string[]
): Promise<void> {
	const { rows } = await sql<{ id: string; withFiles: string[] }>`
		delete from threads
		where id = any(${threadIds}) and not exists (select from seats where "threadId" = threads.id)
		returning id, array(
			select id from messages where "threadId" = threads.id and "attachmentId" is not null
		) as "withFiles"
	`.execute(change.trx)
	await eraseAttachments(
		change,
		'message',
		rows.flatMap(row => row.withFiles)
	)
	for (const { id } of rows)
		await withdrawNotifications(change, 'message', id)
}

/** Takes someone out of one thread, a scheme's or all. A thread goes with its last person. */
export async function unseat(
	change: Change,
	userId: string,
	only: Partial<ThreadParams> = {}
): Promise<void> {
	const { trx } = change
	const places = await trx
		.selectFrom('threads')
		.innerJoin('seats', 'seats.threadId', 'threads.id')
		.select(['schemeId', 'threadId'])
		.where(eb => eb.and({ ...only, userId }))
		.orderBy('threads.id')
		.forNoKeyUpdate('threads')
		.execute()
	if (places.length === 0) return
	const threadIds = places.map(place => place.threadId)
	await sql`
		with unseated as (delete from seats where "userId" = ${userId} and "threadId" = any(${threadIds}))
		delete from notifications where "userId" = ${userId} and type = 'message' and "targetId" = any(${threadIds})
	`.execute(trx)
	await eraseIfEmpty(change, threadIds)
	for (const place of places) await tellOfChange(change, place)
}
