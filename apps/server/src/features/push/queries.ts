import { type SelectQueryBuilder, sql } from 'kysely'

import { shift } from '@crime-watch/contract/london'
import {
	APP_TITLE,
	type Notification,
	PERSONAL_TYPES
} from '@crime-watch/contract/notifications'
import { PUSH_LIMITS } from '@crime-watch/contract/push'

import { standings } from '#access/standing'
import type { Db, Tables } from '#platform/database/tables'

type Deliverable = SelectQueryBuilder<
	Tables,
	'notifications' | 'users',
	Notification & { userId: string }
>

/** What may be raised now. Access and switches are asked again, since delivery can be late. */
export function deliverable(db: Db, now: string): Deliverable {
	return db
		.selectFrom('notifications')
		.innerJoin('users', 'users.id', 'notifications.userId')
		.select([
			'notifications.id',
			'notifications.userId',
			'notifications.schemeId',
			'notifications.type',
			'notifications.targetId',
			'notifications.occasion',
			'notifications.text',
			'notifications.urgent',
			'notifications.createdAt',
			sql<string>`coalesce((select name from schemes where id = notifications."schemeId"), ${APP_TITLE})`.as(
				'title'
			)
		])
		.where('notifications.readAt', 'is', null)
		.where('notifications.silent', '=', false)
		.where(
			'notifications.createdAt',
			'>',
			shift(now, { hours: -PUSH_LIMITS.freshHours })
		)
		.where(sql<boolean>`notifications.type <> all(users."mutedTypes")`)
		.where(
			sql<boolean>`(notifications."schemeId" is null or notifications.type = any(${PERSONAL_TYPES}) or exists (
				select from ${standings(now)} as standing
				where standing."schemeId" = notifications."schemeId" and standing."userId" = notifications."userId"
					and barrier is null and (notifications.urgent or not muted)
			))`
		)
}
