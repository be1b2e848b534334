import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { MEETING_LIMITS } from '@crime-watch/contract/meetings'

import { FieldFrame } from '@/components/ui/field/FieldFrame'
import type { FieldProps } from '@/components/ui/field/field.types'
import { TickList } from '@/components/ui/list/TickList'

import { sayOffset } from './describe-meeting'

const USUAL_OFFSETS = [10_080, 2880, 1440, 120, 60, 15]

/** The form holds minutes before the start. */
export function RemindersField<Values extends FieldValues, Parsed>({
	form,
	name,
	label
}: FieldProps<Values, Parsed>): ReactNode {
	const { field, fieldState } = useController({ control: form.control, name })
	const chosen: number[] = field.value
	const [offered] = useState(() =>
		[...new Set([...USUAL_OFFSETS, ...chosen])].sort((a, b) => b - a)
	)
	return (
		<FieldFrame
			label={label}
			hint={`Up to ${MEETING_LIMITS.reminders}. They go to every member who has not said no.`}
			error={fieldState.error?.message}
		>
			<TickList
				label={label}
				options={offered.map(minutes => ({
					value: String(minutes),
					label: sayOffset(minutes)
				}))}
				value={chosen.map(String)}
				onChange={ticked => {
					field.onChange(ticked.map(Number))
					void form.trigger(name)
				}}
			/>
		</FieldFrame>
	)
}
