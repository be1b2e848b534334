import type { OfficerDetails } from '@crime-watch/contract/badges'

declare module '#platform/database/tables' {
	interface Tables {
		/** The last time that six digits, entered while signed in, proved a mailbox at this domain. */
		domainProofs: {
			userId: string
			domain: string
			expiresAt: string
			warned: boolean
		}
		officers: OfficerDetails & { userId: string }
	}
}

declare module '#access/events' {
	interface Events {
		domainProved: { userId: string }
	}
}
