import { NavigationRouteContext } from '@react-navigation/native'
import { useContext, useMemo } from 'react'

import type { MyScheme } from '@crime-watch/contract/my-schemes'
import {
	type Ability,
	type Holder,
	may,
	whyNot
} from '@crime-watch/contract/policy'

import { useChosenScheme } from './useChosenScheme'
import { useMySchemes } from './useMySchemes'

export interface SchemeStanding extends MyScheme {
	schemeId: string
	/** The person as the contract's policy functions take them. */
	holder: Holder & { userId: string }
	may: (ability: Ability) => boolean
	whyNot: (ability: Ability) => string | null
}

export function standingIn(mine: MyScheme): SchemeStanding {
	const { userId, role, permissions } = mine.membership
	const { id, advisersOnly } = mine.scheme
	const holder = { userId, role, permissions, advisersOnly }
	return {
		...mine,
		schemeId: id,
		holder,
		may: ability => may(holder, ability),
		whyNot: ability => whyNot(holder, ability)
	}
}

/**
 * The scheme given, or the screen's, or on a screen without one the chosen
 * scheme. Null while loading, and when the person is not in it.
 */
export function useOptionalScheme(schemeId?: string): SchemeStanding | null {
	const screen = useContext(NavigationRouteContext)
	const { schemes } = useMySchemes()
	const { chosen } = useChosenScheme()
	const params = screen?.params as { schemeId?: string } | undefined
	// Outside any screen, as in a portal, guessing could cross schemes.
	const wanted = schemeId ?? params?.schemeId ?? (screen && chosen?.scheme.id)
	const mine = schemes.find(item => item.scheme.id === wanted)
	return useMemo(() => (mine ? standingIn(mine) : null), [mine])
}
