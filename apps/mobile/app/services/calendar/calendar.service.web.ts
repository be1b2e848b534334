import { safeFileName } from '@crime-watch/contract/attachments'

import { askForDownloads } from '@/services/files/hand-over.service'

import type { CalendarEntry } from './calendar.types'
import { toICalendar } from './icalendar'

/** A browser has no calendar, so this downloads a file that any calendar opens. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
	const save = await askForDownloads()
	await save?.({
		name: safeFileName(`${entry.title}.ics`),
		mime: 'text/calendar',
		bytes: new TextEncoder().encode(toICalendar(entry, new Date()))
	})
}
