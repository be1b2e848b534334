import { sql } from 'kysely'

import type { Change } from '#access/change'
import { newId } from '#access/ids'
import { notify } from '#access/notify'
import { standings } from '#access/standing'

import { NOTICE_MAIL } from './mail.ts'
import type { NoticeRow } from './tables.ts'

export interface News {
	schemeId: string
	userIds: string[]
	/** Whole sentences that name nobody, such as "You have been removed." */
	text: string
	/** A manager's own words. */
	reason?: string | null
	/** Whom to ask, where that is not the actor or the longest-serving Coordinator. */
	askId?: string
	/** Emails even those who can still open the scheme, as a warning must. */
	alwaysEmail?: boolean
}

/**
 * Tells people what has happened to their membership and whom to ask. Call it
 * after the change: those who cannot now open the scheme are emailed too.
 */
export async function tellMembers(change: Change, news: News): Promise<void> {
	const { schemeId, text, reason = null, alwaysEmail = false } = news
	const actorId = change.actor.userId ?? null
	const userIds = [...new Set(news.userIds)].filter(id => id !== actorId)
	if (userIds.length === 0) return
	const noticeId = newId()
	// An unverified actor may not have mail sent to an address that nobody has proved.
	const { rows } = await sql<Pick<NoticeRow, 'userId'> & { email: boolean }>`
		with told as (
			insert into notices (id, "userId", "schemeId", text, reason, "askId", "createdAt")
			select ${noticeId}, u.id, ${schemeId}, ${text}, ${reason}, coalesce(${news.askId ?? actorId}, (
				select "userId" from memberships
				where "schemeId" = ${schemeId} and role = 'coordinator' and status = 'active' and "userId" <> u.id
				order by "joinedAt" limit 1
			)), ${change.now}
			from users u where u.id = any(${userIds}) and u."erasedAt" is null
			returning "userId"
		)
		select "userId",
			(${alwaysEmail} or not exists (
				select from ${standings(change.now)} as standing
				where "schemeId" = ${schemeId} and "userId" = told."userId" and barrier is null
			)) and (${actorId}::text is null or exists (
				select from users where id in (told."userId", ${actorId}) and "emailVerifiedAt" is not null
			)) as email
		from told
	`.execute(change.trx)

	await notify(change, {
		type: 'notice',
		targetId: noticeId,
		text: 'News about your membership',
		to: { people: userIds, schemeId }
	})
	change.refresh(userIds, ['notices'])
	await change.enqueue(
		NOTICE_MAIL,
		rows
			.filter(row => row.email)
			.map(({ userId }) => ({ noticeId, userId }))
	)
}
