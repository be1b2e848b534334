import type { Generated } from 'kysely'

import type { AskedRole } from '@crime-watch/contract/joining'

declare module '#platform/database/tables' {
	interface Tables {
		joinLinks: {
			schemeId: string
			tokenDigest: string
			sealedToken: string
			enabled: Generated<boolean>
			onHomepage: Generated<boolean>
		}
		/** An approved request is deleted. A declined one stays, so that it cannot be repeated. */
		joinRequests: {
			id: string
			schemeId: string
			userId: string
			role: AskedRole
			note: string | null
			/** Empty for an Authority. */
			premises: string
			premisesKey: string
			createdAt: string
			declinedAt: string | null
		}
	}
}
