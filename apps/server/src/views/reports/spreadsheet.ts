import { sql } from 'kysely'

import { LONDON, londonDay } from '@crime-watch/contract/london'
import { ACTIVITY_TYPES, exportActivity } from '@crime-watch/contract/reports'

import { activity } from '#access/activity'
import { type Endpoint, answers } from '#access/http/endpoint'
import { everyRow, paginate } from '#access/paging'
import { sayActivity, sayActor } from '#access/sentence'
import { type Columns, csvStream } from '#platform/csv'

import {
	type LogRow,
	NEWEST_FIRST,
	allowedFilter,
	visibleActivity
} from './queries.ts'

const EXPORTED = activity(
	'report.exported',
	'scheme',
	'exported the activity log'
)

const ROWS_A_QUERY = 1000

// The database converts zones many times faster than the runtime does.
const LONDON_TIME = sql<string>`to_char(at at time zone ${sql.lit(LONDON)}, 'YYYY-MM-DD HH24:MI:SS')`

const COLUMNS: Columns<LogRow & { londonTime: string }> = {
	Date: row => row.londonTime.slice(0, 10),
	'Time (UK)': row => row.londonTime.slice(11),
	Person: sayActor,
	Type: row => ACTIVITY_TYPES[row.type],
	'What happened': sayActivity,
	Action: row => row.action,
	'Item type': row => row.targetType,
	'Item id': row => row.targetId
}

export const spreadsheet: Endpoint = answers(
	exportActivity,
	async ({ db, standing, query, now, write }) => {
		const { schemeId } = standing
		const filter = allowedFilter(standing, query)
		await write(change => {
			change.log(EXPORTED, { schemeId, targetId: schemeId })
			return Promise.resolve()
		})
		const log = visibleActivity(db, standing, filter).select(
			LONDON_TIME.as('londonTime')
		)
		const rows = everyRow(cursor =>
			paginate(log, { cursor, limit: ROWS_A_QUERY }, NEWEST_FIRST)
		)
		return {
			content: csvStream(COLUMNS, rows),
			filename: `activity-${londonDay(now)}.csv`
		}
	}
)
