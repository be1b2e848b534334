import { hardware } from '../hardware'

export const calendar = hardware('calendar', () => ({
	/** As on iOS 16, where the system's form opens only with permission. */
	needsPermission: false,
	/** What the person answers if they are asked for it. */
	allows: true,
	granted: false,
	/** The events that the form was opened with. */
	offered: [] as object[]
}))

globalThis.expo.modules.ExpoCalendar = {
	async requestCalendarPermissionsAsync() {
		calendar.granted = calendar.allows
		return { granted: calendar.granted }
	},
	async createEventInCalendarAsync(event: object) {
		if (calendar.needsPermission && !calendar.granted)
			throw new Error('CALENDAR permission is required')
		calendar.offered.push(event)
		return { action: 'done', id: null }
	}
}
