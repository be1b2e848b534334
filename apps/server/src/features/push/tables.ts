import type { DevicePlatform } from '@crime-watch/contract/push'

declare module '#platform/database/tables' {
	interface Tables {
		/** One for a sign-in, and deleted with it. */
		deviceTokens: {
			sessionId: string
			userId: string
			token: string
			platform: DevicePlatform
			updatedAt: string
		}
	}
}
