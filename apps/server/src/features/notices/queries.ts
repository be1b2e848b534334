import { type SelectQueryBuilder, sql } from 'kysely'

import type { MembershipNotice } from '@crime-watch/contract/notices'

import type { Db, Tables } from '#platform/database/tables'

export const IS_UNREAD = sql<boolean>`exists (
	select from notifications
	where "targetId" = notices.id and "userId" = notices."userId" and type = 'notice' and "readAt" is null
)`

export function noticesOf(
	db: Db,
	userId: string
): SelectQueryBuilder<Tables, 'notices', MembershipNotice> {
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
			'users.displayName as ask',
			IS_UNREAD.as('unread')
		])
		.where('notices.userId', '=', userId)
}
