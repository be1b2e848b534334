import type { Generated } from 'kysely'

declare module '#platform/database/tables' {
	interface Tables {
		/** Only a set-up under way until `users.twoStepEnabled` is set. */
		authenticators: {
			userId: string
			sealedKey: string
			/** The half minute of the last code accepted. None up to it works again. */
			lastStep: Generated<number>
			recoveryDigests: Generated<string[]>
		}
	}
}
