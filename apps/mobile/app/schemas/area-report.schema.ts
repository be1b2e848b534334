import { z } from 'zod'

import { periodOf, whyNotPeriod } from '@crime-watch/contract/area-report'
import { day } from '@crime-watch/contract/fields'
import { londonDay } from '@crime-watch/contract/london'

export const periodForm = z
	.object({ from: day.nullable(), to: day.nullable() })
	.transform(({ from, to }, context) => {
		const period = periodOf(
			{ from: from ?? undefined, to: to ?? undefined },
			londonDay(new Date())
		)
		const message = whyNotPeriod(period)
		if (message)
			context.addIssue({ code: 'custom', path: ['from'], message })
		return period
	})
