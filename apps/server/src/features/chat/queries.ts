import {
	type Expression,
	type RawBuilder,
	type SelectQueryBuilder,
	sql
} from 'kysely'

import type { Attachment } from '@crime-watch/contract/attachments'
import {
	CHAT_LIMITS,
	type Message,
	type Seat,
	type Thread,
	type ThreadDetail
} from '@crime-watch/contract/chat'
import type { Person } from '@crime-watch/contract/people'

import { personAt } from '#access/people'
import { found } from '#access/refusal'
import { type Scope, type Standing, standings } from '#access/standing'
import { attachmentsOf } from '#features/attachments'
import type { Db, Tables } from '#platform/database/tables'

/** A query over the threads that a viewer is in, which a caller can narrow or page. */
export type OwnThreads<Row> = SelectQueryBuilder<
	Tables & { mine: Standing },
	'seats' | 'threads' | 'mine',
	Row
>

export type MessageRow = Omit<Message, 'readBy'>

/** Nobody reads a chat that they are not in, whatever their role. */
export function ownThreads(db: Db, scope: Scope): OwnThreads<object> {
	return db
		.selectFrom('seats')
		.innerJoin('threads', 'threads.id', 'seats.threadId')
		.innerJoin(scope.mine, 'mine.schemeId', 'threads.schemeId')
		.where('seats.userId', '=', scope.userId)
}

// Bounded, so that a long thread which someone never opens costs little to count.
const UNREAD = sql`(
	select from (
		select "senderId" from messages
		where "threadId" = seats."threadId" and "createdAt" > seats."readUpTo"
			and threads."lastMessageAt" > seats."readUpTo"
		order by "createdAt" desc limit ${sql.lit(CHAT_LIMITS.counted)}
	) as latest where "senderId" <> seats."userId"
)`

const LAST_MESSAGE = sql<Thread['lastMessage']>`(
	select json_build_object(
		'senderId', m."senderId",
		'senderName', (select "displayName" from users where id = m."senderId"),
		'text', left(m.text, ${sql.lit(CHAT_LIMITS.preview)}),
		'fileName', (select name from attachments where id = m."attachmentId"))
	from messages as m
	where m."threadId" = threads.id and m."createdAt" > seats."seesAfter"
	order by m."createdAt" desc limit 1
)`

const MEMBER_IDS = sql<string[]>`array(
	select "userId" from seats as held where held."threadId" = threads.id order by "seesAfter", "userId"
)`

function outlines(
	db: Db,
	scope: Scope
): OwnThreads<Omit<ThreadDetail, 'seats'>> {
	return ownThreads(db, scope).select([
		'threads.id',
		'threads.schemeId',
		'threads.kind',
		'threads.title',
		'threads.lastMessageAt',
		MEMBER_IDS.as('memberIds'),
		sql<Person[]>`(
			select json_agg(${personAt('named.id', scope.now, 'threads.schemeId')})
			from unnest(coalesce(threads.pair, (${MEMBER_IDS})[:${sql.lit(CHAT_LIMITS.named)}])) as named (id)
		)`.as('people')
	])
}

export function visibleThreads(db: Db, scope: Scope): OwnThreads<Thread> {
	return outlines(db, scope).select([
		LAST_MESSAGE.as('lastMessage'),
		sql<number>`(select count(*) from ${UNREAD} as unread)`.as('unread')
	])
}

/** The viewer's threads with something to read, in any set of schemes. */
export function unreadThreads(db: Db, scope: Scope): OwnThreads<Thread> {
	return visibleThreads(db, scope).where(sql<boolean>`exists ${UNREAD}`)
}

export function unreadMessages(
	db: Db,
	scope: Scope
): Expression<{ schemeId: string }> {
	return ownThreads(db, scope)
		.crossJoinLateral(UNREAD.as('unread'))
		.select('threads.schemeId')
}

export async function loadOwn<Row>(
	threads: OwnThreads<Row>,
	threadId: string
): Promise<Row> {
	const [row] = await threads.where('threads.id', '=', threadId).execute()
	return found(row as Row | undefined, 'chat')
}

export function seatsOf(
	db: Db,
	threadId: string,
	now: string
): Promise<Seat[]> {
	return db
		.selectFrom('seats')
		.innerJoin('threads', 'threads.id', 'seats.threadId')
		.select([
			'seesAfter',
			'readUpTo',
			'readAt',
			personAt('seats.userId', now, 'threads.schemeId').as('person')
		])
		.where('threadId', '=', threadId)
		.orderBy(sql`(select "nameKey" from users where id = seats."userId")`)
		.execute()
}

export async function loadDetail(
	db: Db,
	scope: Scope,
	threadId: string
): Promise<ThreadDetail> {
	const outline = await loadOwn(outlines(db, scope), threadId)
	return { ...outline, seats: await seatsOf(db, threadId, scope.now) }
}

/** Messages as their readers get them. The caller narrows it to what the viewer may see. */
export function messageRows(
	db: Db,
	now: string
): SelectQueryBuilder<Tables, 'messages' | 'threads', MessageRow> {
	return db
		.selectFrom('messages')
		.innerJoin('threads', 'threads.id', 'messages.threadId')
		.selectAll('messages')
		.select([
			personAt('messages.senderId', now, 'threads.schemeId').as('sender'),
			sql<Attachment | null>`case when "attachmentId" is not null
				then ${attachmentsOf('message', 'messages.id')} -> 0 end`.as('attachment')
		])
}

/** Who is in a thread and has access to its scheme now. Frames go to nobody else. */
export function listeners(
	schemeId: string | Expression<unknown>,
	threadId: string | Expression<unknown>,
	now: string
): RawBuilder<{ userId: string }> {
	return sql`(
		select "userId" from seats join ${standings(now)} as standing using ("userId")
		where "threadId" = ${threadId} and "schemeId" = ${schemeId} and barrier is null
	)`
}
