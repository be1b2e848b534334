import { type ReactNode, useState } from 'react'

import { acceptAgreement } from '@crime-watch/contract/agreements'

import { Card } from '@/components/ui/Card'
import { Button } from '@/components/ui/button/Button'
import { TickRow } from '@/components/ui/list/TickRow'
import { toast } from '@/components/ui/toast'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	version: number
	/** Stays on this screen afterwards, where the default is to open the scheme. */
	inPlace?: boolean
}

/** Sits beneath the text, so that it is reached by scrolling through the rules. */
export function AcceptRules({ version, inPlace }: Props): ReactNode {
	const { schemeId, scheme } = useScheme()
	const { choose } = useChosenScheme()
	const stack = useStack()
	const [accept] = useWrite(acceptAgreement)
	// Holds the version, so that a tick never carries over to a newer text.
	const [ticked, setTicked] = useState<number | null>(null)

	async function enter(): Promise<void> {
		await accept({ params: { schemeId }, body: { version } })
		toast.success(`Thank you. You can now use ${scheme.name}.`)
		if (inPlace) return
		choose(schemeId)
		stack.popToTop()
	}

	return (
		<>
			<Card rows>
				<TickRow
					label='I have read these rules and agree to follow them'
					checked={ticked === version}
					onChange={checked => setTicked(checked ? version : null)}
				/>
			</Card>
			<Button
				label='Accept and continue'
				disabled={ticked !== version}
				onPress={enter}
			/>
		</>
	)
}
