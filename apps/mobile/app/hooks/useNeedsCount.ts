import { listNeeds, totalNeeds } from '@crime-watch/contract/needs'

import { useMySchemes } from './useMySchemes'
import { skip, useRead } from './useRead'

/** The length of Needs you, which only someone in several schemes is shown. */
export function useNeedsCount(): number {
	const several = useMySchemes().schemes.length > 1
	const { data } = useRead(
		listNeeds,
		several ? { query: { limit: 1 } } : skip
	)
	return data ? totalNeeds(data.counts) : 0
}
