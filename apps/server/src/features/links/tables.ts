import type { Generated, Selectable } from 'kysely'

import type { Tables } from '#platform/database/tables'

declare module '#platform/database/tables' {
	interface Tables {
		/** A link is two rows with one id, each holding one scheme's choices. Ending it deletes both. */
		links: {
			id: string
			schemeId: string
			otherId: string
			/** Whether this is the side that asked. */
			asked: boolean
			askedById: string
			sends: boolean
			receives: boolean
			gallery: Generated<boolean>
			createdAt: string
			acceptedAt: string | null
		}
	}
}

declare module '#access/events' {
	interface Events {
		/** A link ended or this direction was switched off, so what `fromId` shared must leave `toId`. Both are locked. */
		sharingStopped: { fromId: string; toId: string }
		/** As `sharingStopped`, for gallery entries alone. */
		gallerySharingStopped: { fromId: string; toId: string }
	}
}

export type LinkSide = Selectable<Tables['links']>
