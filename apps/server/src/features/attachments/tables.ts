import type { Generated, Selectable } from 'kysely'

import type { Tables } from '#platform/database/tables'

declare module '#platform/database/tables' {
	interface Tables {
		attachments: {
			id: string
			schemeId: string | null
			uploadedBy: string
			name: string
			mime: string
			sizeBytes: number
			width: number | null
			height: number | null
			/** Null until an item claims it, and then never changed. */
			itemType: string | null
			itemId: string | null
			position: Generated<number>
			createdAt: string
		}
	}
}

export type AttachmentRow = Selectable<Tables['attachments']>
