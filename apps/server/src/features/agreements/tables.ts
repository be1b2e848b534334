import type { Generated } from 'kysely'

declare module '#platform/database/tables' {
	interface Tables {
		/** Every version is kept, as the record of what each person accepted. */
		agreements: {
			schemeId: string
			version: number
			text: string
			publishedAt: string
		}
		acceptances: {
			membershipId: string
			version: number
			acceptedAt: string
			/** Whether the person has been told that this acceptance ran out. */
			renewalAsked: Generated<boolean>
		}
	}
}
