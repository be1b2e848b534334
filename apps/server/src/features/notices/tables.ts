import type { Selectable } from 'kysely'

import type { Tables } from '#platform/database/tables'

declare module '#platform/database/tables' {
	interface Tables {
		/** One row for each person told. Those told together share an id. */
		notices: {
			id: string
			userId: string
			schemeId: string
			text: string
			reason: string | null
			askId: string | null
			createdAt: string
		}
	}
}

export type NoticeRow = Selectable<Tables['notices']>
