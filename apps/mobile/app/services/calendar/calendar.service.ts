import {
	createEventInCalendarAsync,
	requestCalendarPermissionsAsync
} from 'expo-calendar/legacy'
import { Platform } from 'react-native'

import { LONDON } from '@crime-watch/contract/london'

import type { CalendarEntry } from './calendar.types'

/** Android and later versions of iOS open their own form with no permission. */
const ASKS_BEFORE_IOS = 17

async function isAllowed(): Promise<boolean> {
	const asks =
		Platform.OS === 'ios' &&
		parseInt(Platform.Version, 10) < ASKS_BEFORE_IOS
	return !asks || (await requestCalendarPermissionsAsync()).granted
}

/** Opens the phone's own form for a new event, filled in. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
	if (!(await isAllowed()))
		throw new Error(
			'Allow Crime Watch to use your calendar in Settings, then try again.'
		)
	await createEventInCalendarAsync({
		title: entry.title,
		startDate: new Date(entry.startAt),
		endDate: new Date(entry.endAt),
		timeZone: LONDON,
		location: entry.place,
		notes: entry.agenda
	})
}
