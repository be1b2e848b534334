import { useLastKnown } from './useLastKnown'
import { type SchemeStanding, useOptionalScheme } from './useOptionalScheme'

/** The person's standing in the screen's scheme, or in the one given. */
export function useScheme(schemeId?: string): SchemeStanding {
	const current = useOptionalScheme(schemeId)
	const standing = useLastKnown(current)
	if (!standing)
		throw new Error('useScheme needs one of the person’s schemes.')
	return current ?? { ...standing, barrier: 'removed' }
}
