import { type Expression, type RawBuilder, sql } from 'kysely'

import { shift } from '@crime-watch/contract/london'
import {
	APP_TITLE,
	NOTIFICATION_LIMITS,
	type NotificationType
} from '@crime-watch/contract/notifications'
import type { Ability } from '@crime-watch/contract/policy'

import { anyValue, preparedRows } from '#platform/database/prepared'
import type { Db } from '#platform/database/tables'

import type { Change } from './change.ts'
import { newId } from './ids.ts'
import { holds, standings } from './standing.ts'

/** Members of these schemes. Someone in several is told once, through the earliest listed. */
interface Members {
	schemeIds: string[]
	holding?: Ability
	userIds?: string[]
}

/** People whether or not they have access, as when it has just been taken away. */
interface People {
	people: string[]
	schemeId: string | null
}

export interface Notice {
	type: NotificationType
	targetId: string
	/** The kind of item, never a person in the gallery or a message's words. */
	text: string
	to: Members | People
	urgent?: boolean
	/** Tells apart several notices of one target, such as a meeting's reminders. */
	occasion?: string
	/** For a conversation: one row a person, raised again once read or after a pause. */
	repeats?: boolean
	/** Who not to tell, where that is not the actor. */
	except?: string
}

interface Stored {
	userId: string
	schemeId: string | null
	title: string | null
	silent: boolean
}

type Values = Required<Omit<Notice, 'to' | 'repeats'>> &
	Partial<Members & People> & { id: string; now: string; quietSince: string }

/** What changes the SQL, as against its parameters. */
interface Shape {
	among: 'people' | 'members' | 'chosen members'
	holding?: Ability
	repeats: boolean
}

function recipients(shape: Shape, values: Values): RawBuilder<unknown> {
	const { schemeIds, now, urgent } = values
	if (shape.among === 'people')
		return sql`select distinct unnest(${anyValue(values.people, 'text[]')}) as "userId", ${values.schemeId}::text as "schemeId", false as silent`
	// Someone with rules to accept still gets a row, so that the item is unread once they are in.
	return sql`
		select distinct on ("userId") "userId", "schemeId",
			barrier is not null or (muted and not ${urgent}) as silent
		from ${standings(now)} as standing
		where "schemeId" = any(${schemeIds})
			and coalesce(barrier in ('agreement', 'two_step'), true)
			${shape.holding ? sql`and ${holds(shape.holding, 'standing')}` : sql``}
			${shape.among === 'chosen members' ? sql`and "userId" = any(${values.userIds})` : sql``}
			${shape.repeats ? sql`and "userId" not in ${justTold(values)}` : sql``}
		order by "userId", silent, array_position(${schemeIds}::text[], "schemeId")`
}

/** Those whom a notice that `repeats` would pass over. */
export function justTold({
	type,
	targetId,
	quietSince
}: Pick<Values, 'type' | 'quietSince'> & {
	targetId: string | Expression<string>
}): RawBuilder<unknown> {
	return sql`(
		select "userId" from notifications
		where "targetId" = ${targetId} and type = ${type} and "readAt" is null and "createdAt" > ${quietSince}
	)`
}

/** Told silently through a muted scheme, and now reached through another. */
const NOW_AUDIBLE = sql`where notifications.silent and not excluded.silent
	and notifications."readAt" is null and notifications."schemeId" <> excluded."schemeId"`

function store(shape: Shape, values: Values): RawBuilder<Stored> {
	const { id, type, targetId, text, urgent, occasion, except, now } = values
	// In order of person, so that batches of one wide notice cannot deadlock.
	return sql<Stored>`
		insert into notifications (id, "userId", "schemeId", type, "targetId", occasion, text, urgent, silent, "createdAt")
		select ${id}, u.id, r."schemeId", ${type}, ${targetId}, ${occasion}, ${text}, ${urgent},
			r.silent or ${type} = any(u."mutedTypes"), ${now}
		from (${recipients(shape, values)}) as r join users u on u.id = r."userId"
		where u.id <> ${except} and u."erasedAt" is null
		order by u.id
		on conflict ("targetId", "userId", type, occasion) do update
		set id = excluded.id, "schemeId" = excluded."schemeId", text = excluded.text,
			silent = excluded.silent, "createdAt" = excluded."createdAt", "readAt" = null
		${shape.repeats ? sql`` : NOW_AUDIBLE}
		returning "userId", "schemeId", silent,
			(select name from schemes where schemes.id = notifications."schemeId") as title
	`
}

const statements = new Map<
	string,
	(db: Db, values: Values) => Promise<Stored[]>
>()

function statementFor({
	to,
	repeats = false
}: Notice): (db: Db, values: Values) => Promise<Stored[]> {
	const shape: Shape =
		'people' in to
			? { among: 'people', repeats }
			: {
					among: to.userIds ? 'chosen members' : 'members',
					holding: to.holding,
					repeats
				}
	const key = Object.values(shape).join()
	const statement =
		statements.get(key) ??
		preparedRows((values: Values) => store(shape, values))
	statements.set(key, statement)
	return statement
}

/**
 * The one way to notify. It stores a row for each recipient, once; the socket,
 * the relay and the background check all deliver from those rows.
 */
export async function notify(change: Change, notice: Notice): Promise<void> {
	const { type, targetId, text, urgent = false, occasion = '' } = notice
	const { trx, now } = change
	const shown = { id: newId(), type, targetId, occasion, text, urgent }
	const rows = await statementFor(notice)(trx, {
		...shown,
		...notice.to,
		except: notice.except ?? change.actor.userId ?? '',
		quietSince: shift(now, { minutes: -NOTIFICATION_LIMITS.repeatMinutes }),
		now
	})

	for (const [schemeId, group] of Map.groupBy(rows, row => row.schemeId)) {
		const title = group[0]?.title ?? APP_TITLE
		change.send(
			group.map(row => row.userId),
			{ type: 'badge.update', schemeId }
		)
		change.send(audible(group), {
			type: 'notification.new',
			notification: { ...shown, schemeId, title, createdAt: now }
		})
	}
	const userIds = audible(rows)
	if (userIds.length > 0) await change.emit('notified', { ...shown, userIds })
}

function audible(rows: Stored[]): string[] {
	return rows.filter(row => !row.silent).map(row => row.userId)
}

/** Marks the actor's notifications of an item as read, in every scheme at once. */
export async function markRead(
	change: Change,
	type: NotificationType,
	targetId: string
): Promise<void> {
	const read = await change.trx
		.updateTable('notifications')
		.set({ readAt: change.now })
		.where('targetId', '=', targetId)
		.where('userId', '=', change.actor.userId ?? '')
		.where('type', '=', type)
		.where('readAt', 'is', null)
		.returning(['userId', 'schemeId'])
		.executeTakeFirst()
	if (read)
		change.send([read.userId], {
			type: 'badge.update',
			schemeId: read.schemeId
		})
}

/** Takes back every notification of an item that has gone, or those of one occasion. */
export async function withdrawNotifications(
	change: Change,
	type: NotificationType,
	targetId: string,
	occasion?: string
): Promise<void> {
	const rows = await change.trx
		.deleteFrom('notifications')
		.where(eb => eb.and({ targetId, type, ...(occasion && { occasion }) }))
		.returning(['userId', 'readAt'])
		.execute()
	change.send(
		rows.filter(row => !row.readAt).map(row => row.userId),
		{ type: 'badge.update', schemeId: null }
	)
}
