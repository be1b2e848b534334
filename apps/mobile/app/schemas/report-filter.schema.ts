import { z } from 'zod'

import { day } from '@crime-watch/contract/fields'
import {
	type ActivityFilter,
	activityFilter,
	activityType
} from '@crime-watch/contract/reports'

/** A form holds null where a query leaves a filter out. */
export const reportFilterForm = z
	.object({
		type: activityType.nullable(),
		from: day.nullable(),
		to: day.nullable()
	})
	.transform(({ type, from, to }): ActivityFilter => ({
		type: type ?? undefined,
		from: from ?? undefined,
		to: to ?? undefined
	}))
	.pipe(activityFilter)
