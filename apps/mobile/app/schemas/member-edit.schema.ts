import { z } from 'zod'

import { day } from '@crime-watch/contract/fields'
import { londonDay, londonInstant } from '@crime-watch/contract/london'
import { statusReason } from '@crime-watch/contract/members'

export const futureDay = day
	.refine(
		chosen => chosen > londonDay(new Date()),
		'Choose a day after today.'
	)
	.transform(chosen => londonInstant(chosen))
	.nullable()

export const suspensionForm = z.object({
	reason: statusReason,
	suspendedUntil: futureDay
})

export const endDateForm = z.object({ endsAt: futureDay })

export const removalForm = z.object({ reason: statusReason })
