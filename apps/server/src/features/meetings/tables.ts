import type { Generated } from 'kysely'

import type { Rsvp } from '@crime-watch/contract/meetings'

declare module '#platform/database/tables' {
	interface Tables {
		meetings: {
			id: string
			schemeId: string
			createdBy: string
			title: string
			startAt: string
			endAt: string
			place: string
			agenda: string
			reminderMinutes: number[]
			/** Null once none is left to send. */
			nextReminderAt: string | null
			cancelledAt: string | null
			version: Generated<number>
			createdAt: string
		}
		rsvps: { meetingId: string; userId: string; rsvp: Rsvp }
	}
}
