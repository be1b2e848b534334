import { format } from 'date-fns/format'

export const LONDON = 'Europe/London'

type Moment = string | Date

const HOUR_MS = 3_600_000
const MARCH = 2
const OCTOBER = 9

/** The clocks change at 01:00 UTC on the last Sunday of these 31-day months. */
function clocksChange(year: number, month: number): number {
	const weekday = new Date(Date.UTC(year, month, 31)).getUTCDay()
	return Date.UTC(year, month, 31 - weekday, 1)
}

// The law since 1996. Time zone libraries need parts of Intl that Hermes lacks.
function aheadOfUtc(time: number): number {
	const year = new Date(time).getUTCFullYear()
	const summer =
		time >= clocksChange(year, MARCH) && time < clocksChange(year, OCTOBER)
	return summer ? HOUR_MS : 0
}

/** A date whose UTC fields are what London's clocks show. */
function onClocks(date: Date): Date {
	return new Date(+date + aheadOfUtc(+date))
}

class LondonDate extends Date {
	override getFullYear(): number {
		return onClocks(this).getUTCFullYear()
	}
	override getMonth(): number {
		return onClocks(this).getUTCMonth()
	}
	override getDate(): number {
		return onClocks(this).getUTCDate()
	}
	override getDay(): number {
		return onClocks(this).getUTCDay()
	}
	override getHours(): number {
		return onClocks(this).getUTCHours()
	}
	override getMinutes(): number {
		return onClocks(this).getUTCMinutes()
	}
}

/** For reading and formatting only: its setters use the device's zone. */
export function inLondon(moment: Moment): Date {
	return new LondonDate(+new Date(moment))
}

/** 2027-03-28 */
export function londonDay(moment: Moment): string {
	return onClocks(new Date(moment)).toISOString().slice(0, 10)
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

/**
 * The first instant at which London's clocks show this day and time, so that a
 * time just gone is never an hour ahead. One that they skip is taken as GMT.
 */
export function londonInstant(day: string, time: string = '00:00'): string {
	const [year = 0, month = 1, date = 1] = day.split('-').map(Number)
	const [hours = 0, minutes = 0] = time.split(':').map(Number)
	const shown = Date.UTC(year, month - 1, date, hours, minutes)
	return new Date(shown - aheadOfUtc(shown - HOUR_MS)).toISOString()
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
