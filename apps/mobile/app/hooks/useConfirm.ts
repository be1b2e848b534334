import { createContext, useContext } from 'react'

export interface Question {
	title: string
	message?: string
	/** The verb on the button that goes ahead, such as "Remove". */
	action: string
	cancel?: string
	destructive?: boolean
}

export type Confirm = (question: Question) => Promise<boolean>

export const ConfirmContext = createContext<Confirm | null>(null)

export function useConfirm(): Confirm {
	const confirm = useContext(ConfirmContext)
	if (!confirm) throw new Error('useConfirm works only inside a screen.')
	return confirm
}
