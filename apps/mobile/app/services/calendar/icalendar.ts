import type { CalendarEntry } from './calendar.types'

const LINE_BYTES = 75

function stamp(moment: string | Date): string {
	return new Date(moment).toISOString().replace(/[-:]|\.\d+/g, '')
}

function escaped(text: string): string {
	return text
		.replace(/[\\;,]/g, '\\$&')
		.replace(/\r\n?|\n/g, '\\n')
		.replace(/\p{Cc}/gu, ' ')
}

/** A long line carries on after a break and a space, never inside a character. */
function folded(line: string): string {
	const encoder = new TextEncoder()
	let text = ''
	let used = 0
	for (const character of line) {
		const size = encoder.encode(character).length
		if (used + size > LINE_BYTES) {
			text += '\r\n '
			used = 1
		}
		text += character
		used += size
	}
	return `${text}\r\n`
}

/** One event as an RFC 5545 file. Its id and version let a calendar match it to an earlier copy. */
export function toICalendar(entry: CalendarEntry, now: Date): string {
	return [
		'BEGIN:VCALENDAR',
		'VERSION:2.0',
		'PRODID:-//Crime Watch//Meetings//EN',
		'BEGIN:VEVENT',
		`UID:${entry.id}`,
		`SEQUENCE:${entry.version}`,
		`DTSTAMP:${stamp(now)}`,
		`DTSTART:${stamp(entry.startAt)}`,
		`DTEND:${stamp(entry.endAt)}`,
		`SUMMARY:${escaped(entry.title)}`,
		`LOCATION:${escaped(entry.place)}`,
		`DESCRIPTION:${escaped(entry.agenda)}`,
		'END:VEVENT',
		'END:VCALENDAR'
	]
		.map(folded)
		.join('')
}
