import { format } from 'date-fns/format'

import { inLondon, londonDay } from '@crime-watch/contract/london'
import type { Meeting } from '@crime-watch/contract/meetings'

import { counted } from '@/utils/words'

const UNITS = [
	['week', 7 * 24 * 60],
	['day', 24 * 60],
	['hour', 60]
] as const

/** "Sunday 28 March 2027, 10:00 to 11:30". The end names its day if that is another. */
export function sayMeetingTime(
	{ startAt, endAt }: Pick<Meeting, 'startAt' | 'endAt'>,
	dayPattern: string = 'EEEE d MMMM yyyy'
): string {
	const whole = `${dayPattern}, HH:mm`
	const oneDay = londonDay(startAt) === londonDay(endAt)
	return `${format(inLondon(startAt), whole)} to ${format(inLondon(endAt), oneDay ? 'HH:mm' : whole)}`
}

/** "1 day before", "90 minutes before" */
export function sayOffset(minutes: number): string {
	const [unit, size] = UNITS.find(([, size]) => minutes % size === 0) ?? [
		'minute',
		1
	]
	return `${counted(minutes / size, unit)} before`
}
