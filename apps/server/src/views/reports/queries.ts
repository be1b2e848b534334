import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import { londonInstant } from '@crime-watch/contract/london'
import { may, whyNot } from '@crime-watch/contract/policy'
import {
	type ActivityFilter,
	type ActivityRow,
	type ActivityType,
	PRIVATE_TYPES
} from '@crime-watch/contract/reports'

import type { Order } from '#access/paging'
import { refuseIf } from '#access/refusal'
import type { NamedActivity } from '#access/sentence'
import type { Standing } from '#access/standing'
import { unapprovedIds } from '#features/gallery'
import type { Db, Tables } from '#platform/database/tables'

export type LogRow = NamedActivity & Omit<ActivityRow, 'actorName' | 'text'>

type Rows<Row = object> = SelectQueryBuilder<Tables, 'activity', Row>

export const NEWEST_FIRST: Order = {
	by: ['activity.at', 'activity.id'],
	descending: true
}

const TYPE = sql<ActivityType>`activity."actionType"`

function nameOf(column: string): RawBuilder<string | null> {
	return sql`(select "displayName" from users where users.id = ${sql.ref(column)})`
}

/** Without the role, a person is held to their own rows, and refused anyone else's. */
export function allowedFilter(
	viewer: Standing,
	filter: ActivityFilter
): ActivityFilter {
	const refusal = whyNot(viewer, 'readReports')
	if (!refusal) return filter
	if (filter.userId && filter.userId !== viewer.userId) refuseIf(refusal)
	return { ...filter, userId: viewer.userId }
}

/** A scheme's rows by person and type, private ones included. */
export function matching(
	db: Db,
	viewer: Standing,
	{ userId, type }: ActivityFilter
): Rows {
	let rows = db.selectFrom('activity').where('schemeId', '=', viewer.schemeId)
	// An Authority who only advises reads the log, but may not learn of a proposal.
	if (userId !== viewer.userId && !may(viewer, 'approveGallery'))
		rows = rows.where(
			sql<boolean>`("actorId" = ${viewer.userId} or "targetId" not in ${unapprovedIds(viewer)})`
		)
	if (userId) rows = rows.where('actorId', '=', userId)
	return type ? rows.where(TYPE, '=', type) : rows
}

/** Leaves out the private rows of everyone but the viewer. */
export function shownTo(
	viewer: Standing,
	rows: Rows,
	{ userId, type }: ActivityFilter
): Rows {
	if (userId === viewer.userId) return rows
	// Says the same as the line below, but lets an index skip everyone else's chat.
	if (type && PRIVATE_TYPES.includes(type))
		return rows.where('actorId', '=', viewer.userId)
	return rows.where(
		sql<boolean>`(not private or "actorId" = ${viewer.userId})`
	)
}

/** The log as the viewer may read it, under a filter from `allowedFilter`. */
export function visibleActivity(
	db: Db,
	viewer: Standing,
	filter: ActivityFilter
): Rows<LogRow> {
	const { from, to } = filter
	let rows = shownTo(viewer, matching(db, viewer, filter), filter)
	if (from) rows = rows.where('at', '>=', londonInstant(from))
	if (to) rows = rows.where('at', '<', londonInstant(to, '24:00'))
	return rows.select(({ ref }) => [
		'id',
		ref('schemeId').$notNull().as('schemeId'),
		'actorId',
		'actorKind',
		'action',
		'targetType',
		'targetId',
		'at',
		TYPE.as('type'),
		nameOf('activity.actorId').as('actorName'),
		nameOf('activity.subjectId').as('subjectName')
	])
}
