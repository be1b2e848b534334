import { type ReactNode, useState } from 'react'

import { Button } from '@/components/ui/button/Button'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useOpenSchemes } from '@/hooks/useOpenSchemes'
import { counted } from '@/utils/words'

import { SchemeTicks } from '../my-schemes/SchemeTicks'

interface Props {
	/** Undefined stands for them all. */
	schemeIds: string[] | undefined
	onChoose: (schemeIds: string[] | undefined) => void
	onClose: () => void
}

export function SchemesSheet({
	schemeIds,
	onChoose,
	onClose
}: Props): ReactNode {
	const schemes = useOpenSchemes()
	const [ticks, setTicks] = useState(schemeIds ?? [])
	const ticked = ticks.filter(id =>
		schemes.some(({ scheme }) => scheme.id === id)
	)
	const all = ticked.length === 0 || ticked.length === schemes.length
	return (
		<Sheet
			title='Schemes'
			onClose={onClose}
			footer={
				<Button
					label={`Report on ${all ? 'all schemes' : counted(ticked.length, 'scheme')}`}
					onPress={() => onChoose(all ? undefined : ticked)}
				/>
			}
		>
			<SchemeTicks schemes={schemes} value={ticked} onChange={setTicks} />
		</Sheet>
	)
}
