import { CommonActions } from '@react-navigation/native'

import { useMySchemes } from '@/hooks/useMySchemes'
import { useStack } from '@/hooks/useStack'

import { ENTRIES, type Entry } from './entries.data'

/** The entries on offer to this person, each with the way to open it. */
export function useEntries(): (Entry & { open: () => void })[] {
	const stack = useStack()
	const { schemes } = useMySchemes()
	return ENTRIES.filter(
		({ fromSchemes = 0 }) => schemes.length >= fromSchemes
	).map(entry => ({
		...entry,
		open: () => stack.dispatch(CommonActions.navigate(entry.screen))
	}))
}
