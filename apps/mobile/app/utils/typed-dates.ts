import { format } from 'date-fns/format'

import { day as daySchema } from '@crime-watch/contract/fields'
import { inLondon, londonInstant } from '@crime-watch/contract/london'

const two = (digits: string): string => digits.padStart(2, '0')

/** Reads a day typed the British way: 28/3/2027, 28.03.27 or 28032027. */
export function readDay(text: string): string | null {
	const [, date = '', month = '', year = ''] =
		/^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{2}|\d{4})$/.exec(text.trim()) ??
		/^(\d{2})(\d{2})(\d{4})$/.exec(text.trim()) ??
		[]
	const day = `${year.padStart(4, '20')}-${two(month)}-${two(date)}`
	return daySchema.safeParse(day).data ?? null
}

/** 2027-03-28 as 28/03/2027. */
export function writeDay(day: string): string {
	return day.split('-').reverse().join('/')
}

/** Reads 19:30, 19.30, 1930, 7:30pm or 7pm. */
export function readTime(text: string): string | null {
	const parts = /^(\d{1,2})[:. ]?([0-5]\d)?\s*(am|pm)?$/i.exec(text.trim())
	if (!parts) return null
	const [, hours, minutes = '00', half] = parts
	const hour = Number(hours)
	if (half ? hour < 1 || hour > 12 : hour > 23) return null
	const clock = half
		? (hour % 12) + (half.toLowerCase() === 'pm' ? 12 : 0)
		: hour
	return `${two(String(clock))}:${minutes}`
}

export interface TypedMoment {
	day: string
	time: string
}

/** The instant that a typed day and time mean in London. */
export function readMoment(typed: TypedMoment): string | null {
	const day = readDay(typed.day)
	const time = readTime(typed.time)
	return day && time && londonInstant(day, time)
}

export function writeMoment(instant: string): TypedMoment {
	const moment = inLondon(instant)
	return { day: format(moment, 'dd/MM/yyyy'), time: format(moment, 'HH:mm') }
}
