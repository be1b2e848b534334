import { NavigationRouteContext, useRoute } from '@react-navigation/native'
import { type ReactNode, useMemo } from 'react'

import { useOptionalScheme } from '@/hooks/useOptionalScheme'

interface Props {
	schemeId: string
	children: ReactNode
}

/**
 * On a screen across schemes, makes its children act as on that scheme's own
 * screen. It draws nothing once the person has lost the scheme.
 */
export function AsScheme({ schemeId, children }: Props): ReactNode {
	const route = useRoute()
	const standing = useOptionalScheme(schemeId)
	const inScheme = useMemo(
		() => ({ ...route, params: { schemeId } }),
		[route, schemeId]
	)
	// Rules are accepted from behind their barrier.
	const barred = standing?.barrier && standing.barrier !== 'agreement'
	if (!standing || barred) return null
	return (
		<NavigationRouteContext value={inScheme}>
			{children}
		</NavigationRouteContext>
	)
}
