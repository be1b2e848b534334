import { useEffect } from 'react'
import type { z } from 'zod'

import { shift } from '@crime-watch/contract/london'
import type { meetingFields } from '@crime-watch/contract/meetings'

import type { SchemaForm } from '@/hooks/useSchemaForm'

type Form = SchemaForm<
	z.input<typeof meetingFields>,
	z.output<typeof meetingFields>
>

const USUAL_MINUTES = 60

/** Moves a meeting's end with its start, until the person sets the end themselves. */
export function useEndFollowsStart({
	subscribe,
	getValues,
	setValue
}: Form): void {
	useEffect(() => {
		const first = getValues()
		const minutes =
			(Date.parse(first.endAt) - Date.parse(first.startAt)) / 60_000 ||
			USUAL_MINUTES
		let suggested = first.endAt
		return subscribe({
			name: 'startAt',
			formState: { values: true },
			callback: ({ values: { startAt, endAt } }) => {
				if (!startAt || (endAt && endAt !== suggested)) return
				suggested = shift(startAt, { minutes })
				if (suggested !== endAt)
					setValue('endAt', suggested, { shouldValidate: true })
			}
		})
	}, [subscribe, getValues, setValue])
}
