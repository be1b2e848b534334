import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View, useWindowDimensions } from 'react-native'
import CalendarPicker from 'react-native-calendar-picker'

import { SHAPE } from '@crime-watch/contract/theme'

import { FONTS } from '@/config/fonts.config'
import { useLook } from '@/hooks/useLook'

import { Icon } from '../Icon'
import { Sheet } from '../overlay/Sheet'

export interface DayRange {
	/** The first and last days that can be picked, as 2027-03-28. */
	earliest?: string
	latest?: string
}

interface Props extends DayRange {
	title: string
	day: string | null
	onPick: (day: string) => void
	onClose: () => void
}

const WIDEST = 420

// The picker works in the device's zone, so days cross as local midnights.
const local = (day?: string | null): Date | undefined =>
	day ? parseISO(day) : undefined

export function CalendarSheet({
	title,
	day,
	earliest,
	latest,
	onPick,
	onClose
}: Props): ReactNode {
	const { palette } = useLook()
	const width = Math.min(useWindowDimensions().width - SHAPE.gutter, WIDEST)
	const heading = { fontFamily: FONTS.semibold, fontSize: 18 }
	return (
		<Sheet title={title} onClose={onClose}>
			<View className='min-h-96 items-center'>
				<CalendarPicker
					startFromMonday
					width={width}
					height={width}
					headingLevel={3}
					initialDate={local(day ?? earliest)}
					selectedStartDate={local(day)}
					minDate={local(earliest)}
					maxDate={local(latest)}
					onDateChange={date => {
						onPick(format(date, 'yyyy-MM-dd'))
						onClose()
					}}
					previousComponent={
						<View className='p-3'>
							<Icon
								icon={ChevronLeft}
								size={24}
								label='Earlier'
							/>
						</View>
					}
					nextComponent={
						<View className='p-3'>
							<Icon icon={ChevronRight} size={24} label='Later' />
						</View>
					}
					textStyle={{ fontFamily: FONTS.normal, color: palette.ink }}
					monthTitleStyle={heading}
					yearTitleStyle={heading}
					dayLabelsWrapper={{ borderColor: palette.rule }}
					disabledDatesTextStyle={{
						color: palette.edge,
						textDecorationLine: 'line-through'
					}}
					selectedDayColor={palette.action}
					selectedDayTextColor={palette.onAction}
					todayBackgroundColor={palette.accentWash}
					todayTextStyle={{ color: palette.accent }}
				/>
			</View>
		</Sheet>
	)
}
