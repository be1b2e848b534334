import { countActivity, listActivity } from '@crime-watch/contract/reports'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { sayActivity, sayActor } from '#access/sentence'

import { monthlyCounts } from './months.ts'
import { NEWEST_FIRST, allowedFilter, visibleActivity } from './queries.ts'
import { spreadsheet } from './spreadsheet.ts'

const log = answers(listActivity, async ({ db, standing, query }) => {
	const { items, next } = await paginate(
		visibleActivity(db, standing, allowedFilter(standing, query)),
		query,
		NEWEST_FIRST
	)
	return {
		next,
		items: items.map(row => ({
			...row,
			actorName: sayActor(row),
			text: sayActivity(row)
		}))
	}
})

const counts = answers(countActivity, async ({ db, standing, query, now }) => ({
	months: await monthlyCounts(
		db,
		standing,
		allowedFilter(standing, query),
		now
	)
}))

export const feature: Feature = { endpoints: [log, counts, spreadsheet] }
