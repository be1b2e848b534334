import { TZDate, tzOffset } from '@date-fns/tz'
import { format } from 'date-fns/format'

export const LONDON = 'Europe/London'

type Moment = string | Date

export function inLondon(moment: Moment): TZDate {
	return new TZDate(new Date(moment), LONDON)
}

/** 2027-03-28 */
export function londonDay(moment: Moment): string {
	const minutes = tzOffset(LONDON, new Date(moment))
	return shift(moment, { minutes }).slice(0, 10)
}

/** 28 March 2027. Also takes a day, which reads as midnight UTC. */
export function sayDay(moment: Moment): string {
	return format(inLondon(moment), 'd MMMM yyyy')
}

/** Takes 2027-03, and gives March 2027. */
export function sayMonth(month: string, pattern: string = 'MMMM yyyy'): string {
	return format(inLondon(`${month}-01`), pattern)
}

/** 28 March 2027 at 10:00 */
export function sayDayAndTime(moment: Moment): string {
	return format(inLondon(moment), "d MMMM yyyy 'at' HH:mm")
}

/** The instant at which London's clocks show this day and time. */
export function londonInstant(day: string, time: string = '00:00'): string {
	const [year = 0, month = 1, date = 1] = day.split('-').map(Number)
	const [hours = 0, minutes = 0] = time.split(':').map(Number)
	return new Date(
		+new TZDate(year, month - 1, date, hours, minutes, LONDON)
	).toISOString()
}

export interface Span {
	days?: number
	hours?: number
	minutes?: number
}

/** An instant moved by an exact length of time, whatever the clocks do. */
export function shift(
	moment: Moment,
	{ days = 0, hours = 0, minutes = 0 }: Span
): string {
	return new Date(
		+new Date(moment) + ((days * 24 + hours) * 60 + minutes) * 60_000
	).toISOString()
}
