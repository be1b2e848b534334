import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'

import { useLargeText } from '@/hooks/useLargeText'
import { type TypedMoment, readMoment, writeMoment } from '@/utils/typed-dates'

import type { DayRange } from './CalendarSheet'
import { DayInput } from './DayInput'
import { FieldFrame } from './FieldFrame'
import { Input } from './Input'
import type { FieldProps } from './field.types'

const BLANK: TypedMoment = { day: '', time: '' }

// Text that is no moment is held as '', which every instant schema refuses.
const held = (typed: TypedMoment): string | null =>
	(typed.day + typed.time).trim() ? (readMoment(typed) ?? '') : null

/** Shown in London time. The form holds an instant, or null while both boxes are empty. */
export function DateTimeField<Values extends FieldValues, Parsed>({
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
	const stacked = useLargeText()
	const [typed, setTyped] = useState(BLANK)
	const shown =
		held(typed) === value ? typed : value ? writeMoment(value) : BLANK

	function change(part: Partial<TypedMoment>): void {
		const next = { ...shown, ...part }
		setTyped(next)
		onChange(held(next))
	}

	return (
		<FieldFrame label={label} hint={hint} error={error?.message}>
			<View className={stacked ? 'gap-2' : 'flex-row gap-2'}>
				<View className={stacked ? 'w-full' : 'flex-[2]'}>
					<DayInput
						ref={ref}
						label={`${label}, date`}
						invalid={!!error}
						text={shown.day}
						onChangeText={day => change({ day })}
						{...range}
					/>
				</View>
				<View className={stacked ? 'w-full' : 'flex-1'}>
					<Input
						aria-label={`${label}, time`}
						placeholder='HH:MM'
						keyboardType='numbers-and-punctuation'
						autoComplete='off'
						invalid={!!error}
						value={shown.time}
						onChangeText={time => change({ time })}
					/>
				</View>
			</View>
		</FieldFrame>
	)
}
