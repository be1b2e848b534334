import type { Homepage } from '@crime-watch/contract/homepage'

declare module '#platform/database/tables' {
	interface Tables {
		/** The logo is the one attachment whose item is the scheme's homepage. */
		homepages: Omit<Homepage, 'logo' | 'logoPath' | 'joinUrl' | 'url'>
	}
}
