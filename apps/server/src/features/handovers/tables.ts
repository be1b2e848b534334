import type { Generated, JSONColumnType, Selectable } from 'kysely'

import type {
	HandoverKind,
	HandoverState
} from '@crime-watch/contract/handovers'
import type { Workplace } from '@crime-watch/contract/premises'

import type { MembershipRow } from '#access/tables'
import type { Tables } from '#platform/database/tables'

export type Terms = Pick<
	MembershipRow,
	'role' | 'permissions' | 'presetId' | 'endsAt'
>

export interface Loan {
	/** What the stand-in has in their own right. Null if they are there only as cover. */
	before: Terms | null
	/** What they have with all the cover that they are giving. */
	during: Terms
	/** What this cover gives. */
	lent: Terms
}

declare module '#platform/database/tables' {
	interface Tables {
		handovers: {
			id: string
			kind: HandoverKind
			leaverId: string
			namedBy: string
			successorEmail: string
			successorId: string | null
			endsAt: string
			createdAt: string
		}
		/** One scheme's part of a handover. */
		handoverParts: {
			id: string
			handoverId: string
			schemeId: string
			/** The leaver's. Its role and permissions can still be read once it has ended. */
			membershipId: string
			organisationId: string | null
			state: HandoverState
			/** Where the leaver worked, kept once their membership has ended. */
			premises: JSONColumnType<
				Workplace[] | null,
				string | null | undefined,
				string | null
			>
			/** The end date that the leaver had before this handover. */
			endedBefore: string | null
			/** Set when it is not the scheme that ends the leaver's membership. */
			outlivesLeaver: Generated<boolean>
			loan: JSONColumnType<Loan | null, string | null, string | null>
		}
	}
}

type HandoverRow = Selectable<Tables['handovers']>

/** A part, with what it needs of its handover. */
export type Part = Selectable<Tables['handoverParts']> &
	Omit<HandoverRow, 'id' | 'createdAt'>
