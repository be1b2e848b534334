import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { readDay, writeDay } from '@/utils/typed-dates'

import type { DayRange } from './CalendarSheet'
import { DayInput } from './DayInput'
import { FieldFrame } from './FieldFrame'
import type { FieldProps } from './field.types'

// Text that is no day is held as '', which every date schema refuses.
const held = (text: string): string | null =>
	text.trim() ? (readDay(text) ?? '') : null

/** The form holds a day such as 2027-03-28, or null while the box is empty. */
export function DateField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	...range
}: FieldProps<Values, Parsed> & DayRange): ReactNode {
	const {
		field: { ref, value, onChange },
		fieldState: { error }
	} = useController({ control: form.control, name })
	const [typed, setTyped] = useState('')
	return (
		<FieldFrame label={label} hint={hint} error={error?.message}>
			<DayInput
				ref={ref}
				label={label}
				invalid={!!error}
				text={held(typed) === value ? typed : writeDay(value ?? '')}
				onChangeText={text => {
					setTyped(text)
					onChange(held(text))
				}}
				{...range}
			/>
		</FieldFrame>
	)
}
