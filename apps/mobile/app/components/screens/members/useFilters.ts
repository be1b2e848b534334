import { useState } from 'react'

import type { MemberFilter } from '@crime-watch/contract/members'
import type { Premises } from '@crime-watch/contract/premises'
import type { Role } from '@crime-watch/contract/roles'

import { VIEWS, type ViewName } from './views.data'

export interface Choices {
	view: ViewName
	role: Role | null
	premises: Pick<Premises, 'id' | 'name'> | null
}

export interface Filters extends Choices {
	/** The choices as the server takes them. */
	query: MemberFilter
	narrowed: boolean
	choose: (some: Partial<Choices>) => void
}

export const UNFILTERED: Choices = {
	view: 'everyone',
	role: null,
	premises: null
}

export function useFilters(): Filters {
	const [choices, setChoices] = useState(UNFILTERED)
	const { view, role, premises } = choices
	return {
		...choices,
		query: {
			...VIEWS[view].filter,
			role: role ?? undefined,
			premisesId: premises?.id
		},
		narrowed: view !== 'everyone' || !!role || !!premises,
		choose: some => setChoices(current => ({ ...current, ...some }))
	}
}
