import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { type ReactNode, useState } from 'react'

import { readDay, writeDay } from '@/utils/typed-dates'

import { IconButton } from '../button/IconButton'
import { CalendarSheet, type DayRange } from './CalendarSheet'
import { Input, type InputProps } from './Input'

interface Props extends DayRange, Pick<InputProps, 'ref' | 'invalid'> {
	label: string
	/** As typed, such as 28/03/2027. `readDay` makes it a day. */
	text: string
	onChangeText: (text: string) => void
}

/** A day that can be typed, or picked from a calendar. */
export function DayInput({
	label,
	text,
	onChangeText,
	earliest,
	latest,
	...input
}: Props): ReactNode {
	const [picking, setPicking] = useState(false)
	return (
		<>
			<Input
				aria-label={label}
				placeholder='DD/MM/YYYY'
				keyboardType='numbers-and-punctuation'
				autoComplete='off'
				value={text}
				onChangeText={onChangeText}
				trailing={
					<IconButton
						icon={CalendarDays}
						label={`Calendar for ${label}`}
						tone='link'
						onPress={() => setPicking(true)}
					/>
				}
				{...input}
			/>
			{picking && (
				<CalendarSheet
					title={label}
					day={readDay(text)}
					earliest={earliest}
					latest={latest}
					onPick={day => onChangeText(writeDay(day))}
					onClose={() => setPicking(false)}
				/>
			)}
		</>
	)
}
