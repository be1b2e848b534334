import { type PropsWithChildren, type ReactNode, useState } from 'react'

import { ActionCard } from '@/components/ui/overlay/ActionCard'

import { ActionCardContext, type Offer } from '@/hooks/useActionCard'

/**
 * Holds a row's actions as they were when it was pressed. A list reuses its
 * rows, so a card kept in one could vanish, or pass to someone of the same name.
 */
export function ActionCardProvider({ children }: PropsWithChildren): ReactNode {
	const [offer, setOffer] = useState<Offer | null>(null)
	return (
		<ActionCardContext value={setOffer}>
			{children}
			{offer && <ActionCard {...offer} onClose={() => setOffer(null)} />}
		</ActionCardContext>
	)
}
