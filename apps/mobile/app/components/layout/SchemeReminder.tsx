import { NavigationRouteContext } from '@react-navigation/native'
import { type ReactNode, useContext } from 'react'

import { useMySchemes } from '@/hooks/useMySchemes'
import { schemeIdOf } from '@/navigation/open-screen'

import { SchemeName } from './SchemeName'

/** Names the screen's scheme on what covers its header, for someone who has others. */
export function SchemeReminder(): ReactNode {
	const schemeId = schemeIdOf(useContext(NavigationRouteContext))
	const { schemes } = useMySchemes()
	return (
		!!schemeId && schemes.length > 1 && <SchemeName schemeId={schemeId} />
	)
}
