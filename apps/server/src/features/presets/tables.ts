import type { Generated } from 'kysely'

import type { Permission } from '@crime-watch/contract/roles'

declare module '#platform/database/tables' {
	interface Tables {
		presets: {
			id: string
			schemeId: string
			name: string
			nameKey: string
			permissions: Permission[]
			version: Generated<number>
		}
	}
}
