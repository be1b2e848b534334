import { type RawBuilder, sql } from 'kysely'

import type { NotificationType } from '@crime-watch/contract/notifications'
import type { Ability } from '@crime-watch/contract/policy'

import { prepared } from '#platform/database/prepared'

import type { Change } from './change.ts'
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
	/** Who not to tell, where that is not the actor. */
	except?: string
}

interface Stored {
	id: string
	userId: string
	schemeId: string | null
	title: string | null
	silent: boolean
}

function amongMembers(
	to: Members,
	now: string,
	urgent: boolean
): RawBuilder<unknown> {
	// Someone with rules to accept still gets a row, so that the item is unread once they are in.
	return sql`
		select distinct on ("userId") "userId", "schemeId",
			barrier is not null or (muted and not ${urgent}) as silent
		from ${standings(now)} as standing
		where "schemeId" = any(${to.schemeIds})
			and coalesce(barrier in ('agreement', 'two_step'), true)
			${to.holding ? sql`and ${holds(to.holding, 'standing')}` : sql``}
			${to.userIds ? sql`and "userId" = any(${to.userIds})` : sql``}
		order by "userId", silent, array_position(${to.schemeIds}::text[], "schemeId")`
}

type Fields = Required<Omit<Notice, 'to'>> & { now: string }

function store(
	{ type, targetId, text, urgent, occasion, except, now }: Fields,
	recipients: RawBuilder<unknown>
): RawBuilder<Stored> {
	return sql<Stored>`
		insert into notifications ("userId", "schemeId", type, "targetId", occasion, text, urgent, silent, "createdAt")
		select u.id, r."schemeId", ${type}, ${targetId}, ${occasion}, ${text}, ${urgent},
			r.silent or ${type} = any(u."mutedTypes"), ${now}
		from (${recipients}) as r join users u on u.id = r."userId"
		where u.id <> ${except} and u."erasedAt" is null
		on conflict do nothing
		returning id, "userId", "schemeId", silent,
			(select name from schemes where schemes.id = notifications."schemeId") as title
	`
}

const storeForPeople = prepared((values: Fields & People) =>
	store(
		values,
		sql`select unnest(${values.people}::text[]) as "userId", ${values.schemeId}::text as "schemeId", false as silent`
	)
)

/**
 * The one way to notify. It stores a row for each recipient, once; the socket,
 * the relay and the background check all deliver from those rows.
 */
export async function notify(change: Change, notice: Notice): Promise<void> {
	const { type, targetId, text, to, urgent = false, occasion = '' } = notice
	const { trx, now } = change
	const except = notice.except ?? change.actor.userId ?? ''
	const fields = { type, targetId, text, urgent, occasion, except, now }
	const { rows } = await trx.executeQuery(
		'people' in to
			? storeForPeople(trx, { ...fields, ...to })
			: store(fields, amongMembers(to, now, urgent)).compile(trx)
	)

	for (const [schemeId, group] of Map.groupBy(rows, row => row.schemeId))
		change.send(
			group.map(row => row.userId),
			{ type: 'badge.update', schemeId }
		)
	const raised = rows.filter(row => !row.silent)
	for (const { id, userId, schemeId, title } of raised)
		change.send([userId], {
			type: 'notification.new',
			notification: {
				id,
				userId,
				schemeId,
				type,
				targetId,
				title: title ?? 'Crime Watch',
				text,
				urgent,
				createdAt: change.now
			}
		})
	if (raised.length > 0)
		await change.emit('notified', {
			notificationIds: raised.map(row => row.id)
		})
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

/** Takes back every notification of an item that has gone. */
export async function withdrawNotifications(
	change: Change,
	type: NotificationType,
	targetId: string
): Promise<void> {
	const rows = await change.trx
		.deleteFrom('notifications')
		.where('targetId', '=', targetId)
		.where('type', '=', type)
		.returning(['userId', 'readAt'])
		.execute()
	change.send(
		rows.filter(row => !row.readAt).map(row => row.userId),
		{ type: 'badge.update', schemeId: null }
	)
}
