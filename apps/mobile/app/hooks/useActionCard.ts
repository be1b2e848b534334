import { createContext, useContext } from 'react'

import type { Actions } from '@/components/ui/overlay/ActionCard'

export interface Offer {
	title: string
	actions: Actions
}

type ShowActions = (offer: Offer) => void

export const ActionCardContext = createContext<ShowActions | null>(null)

export function useActionCard(): ShowActions {
	const show = useContext(ActionCardContext)
	if (!show) throw new Error('useActionCard works only inside a screen.')
	return show
}
