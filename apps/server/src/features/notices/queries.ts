import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import type { MembershipNotice } from '@crime-watch/contract/notices'

import { standings } from '#access/standing'
import type { Db, Tables } from '#platform/database/tables'

export function isUnread(now: string): RawBuilder<boolean> {
	return sql`exists (
		select from notifications
		where "targetId" = notices.id and "userId" = notices."userId" and type = 'notice' and "readAt" is null
			and occasion in ('', (
				select barrier from ${standings(now)} as standing
				where "schemeId" = notices."schemeId" and "userId" = notices."userId"
			))
	)`
}

export function noticesOf(
	db: Db,
	userId: string
): SelectQueryBuilder<Tables, 'notices', Omit<MembershipNotice, 'unread'>> {
	return db
		.selectFrom('notices')
		.innerJoin('schemes', 'schemes.id', 'notices.schemeId')
		.leftJoin('users', 'users.id', 'notices.askId')
		.select([
			'notices.id',
			'notices.schemeId',
			'notices.text',
			'notices.reason',
			'notices.createdAt',
			'schemes.name as schemeName',
			'users.displayName as ask'
		])
		.where('notices.userId', '=', userId)
}
