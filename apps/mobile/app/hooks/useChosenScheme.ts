import { useEffect } from 'react'

import type { MyScheme } from '@crime-watch/contract/my-schemes'

import { schemeChosen } from '@/store/saved/saved.slice'
import { store } from '@/store/store'

import { useMySchemes } from './useMySchemes'
import { useStoreValue } from './useStoreValue'

function choose(schemeId: string): void {
	store.dispatch(schemeChosen(schemeId))
}

/** The scheme that Home shows: the last one chosen, or else the first open one. */
export function useChosenScheme(): {
	chosen: MyScheme | null
	choose: (schemeId: string) => void
} {
	const { schemes } = useMySchemes()
	const chosenId = useStoreValue(state => state.saved.chosenSchemeId)
	const chosen =
		schemes.find(item => item.scheme.id === chosenId) ??
		schemes.find(item => !item.barrier) ??
		schemes[0] ??
		null
	// Held from first sight, so that being let into another scheme never moves Home unasked.
	const firstId = chosenId ? undefined : chosen?.scheme.id
	useEffect(() => {
		if (firstId && !store.getState().saved.chosenSchemeId) choose(firstId)
	}, [firstId])
	return { chosen, choose }
}
