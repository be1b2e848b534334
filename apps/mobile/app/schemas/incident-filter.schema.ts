import { z } from 'zod'

import { day, daysInOrder, id } from '@crime-watch/contract/fields'
import { incidentCategory } from '@crime-watch/contract/incidents'

/** A form holds null where a query leaves a filter out. */
export const incidentFilterForm = z
	.object({
		schemeId: id.nullable(),
		town: z.string().nullable(),
		category: incidentCategory.nullable(),
		from: day.nullable(),
		to: day.nullable()
	})
	.check(daysInOrder)
export type IncidentFilterForm = z.infer<typeof incidentFilterForm>
