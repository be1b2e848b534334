import { sql } from 'kysely'

import type { Barrier } from '@crime-watch/contract/membership'

import type { Change } from '#access/change'
import { newId } from '#access/ids'
import { notify } from '#access/notify'
import { standings } from '#access/standing'
import { anyValue, prepared, sendAhead } from '#platform/database/prepared'

import { NOTICE_MAIL } from './mail.ts'
import type { NoticeRow } from './tables.ts'

export interface News {
	schemeId: string
	userIds: string[]
	/** Whole sentences that name nobody, such as "You have been removed." */
	text: string
	/** A manager's own words. */
	reason?: string | null
	/** What it says keeps them out. Once that no longer does, the notice counts as read. */
	explains?: Barrier
	/** Whom to ask, where that is not the actor or the longest-serving Coordinator. */
	askId?: string
	/** Names nobody to ask, for a stranger to the scheme. */
	unsigned?: boolean
	/** Emails even those who can still open the scheme, as a warning must. */
	alwaysEmail?: boolean
	/** Emails nobody, for news that leaves access as it was. */
	appOnly?: boolean
}

const LONGEST_SERVING_COORDINATOR = sql`(
	select "userId" from memberships
	where "schemeId" = scheme.id and role = 'coordinator' and status = 'active' and "userId" <> users.id
	order by "joinedAt" limit 1
)`

const insertNotices = prepared(
	({
		noticeId,
		schemeId,
		userIds,
		text,
		reason,
		askId,
		unsigned,
		now
	}: News & { noticeId: string; now: string }) => sql`
		insert into notices (id, "userId", "schemeId", text, reason, "askId", "createdAt")
		select ${noticeId}, users.id, scheme.id, ${text}, ${reason}, 
			case when not ${unsigned} then coalesce(${anyValue(askId, 'text')}, ${LONGEST_SERVING_COORDINATOR}) end, ${now}
		from users, (values (${schemeId})) as scheme (id)
		where users.id = any(${anyValue(userIds, 'text[]')}) and "erasedAt" is null
	`
)

async function queueMail(
	change: Change,
	noticeId: string,
	{ schemeId, userIds, alwaysEmail = false }: News
): Promise<void> {
	const actorId = change.actor.userId ?? null
	// An unverified actor may not have mail sent to an address that nobody has proved.
	const { rows } = await sql<Pick<NoticeRow, 'userId'>>`
		select "userId" from notices
		where id = ${noticeId} and "userId" = any(${userIds})
			and (${alwaysEmail} or not exists (
				select from ${standings(change.now)} as standing
				where "schemeId" = ${schemeId} and "userId" = notices."userId" and barrier is null
			))
			and (${actorId}::text is null or exists (
				select from users where id in (notices."userId", ${actorId}) and "emailVerifiedAt" is not null
			))
	`.execute(change.trx)
	await change.enqueue(
		NOTICE_MAIL,
		rows.map(({ userId }) => ({ noticeId, userId }))
	)
}

/**
 * Tells people what has happened to their membership and whom to ask. Call it
 * after the change: those who cannot now open the scheme are emailed too.
 */
export async function tellMembers(change: Change, news: News): Promise<void> {
	const { schemeId, text, reason = null, askId = change.actor.userId } = news
	const userIds = news.userIds.filter(id => id !== change.actor.userId)
	if (userIds.length === 0) return
	const noticeId = newId()
	const notice = {
		noticeId,
		schemeId,
		userIds,
		text,
		reason,
		askId,
		unsigned: news.unsigned ?? false,
		now: change.now
	}
	await sendAhead(change.trx, insertNotices(change.trx, notice))
	await notify(change, {
		type: 'notice',
		targetId: noticeId,
		occasion: news.explains,
		text: 'News about your membership',
		to: { people: [...new Set(userIds)], schemeId }
	})
	change.refresh(userIds, ['notices'])
	if (!news.appOnly) await queueMail(change, noticeId, news)
}
