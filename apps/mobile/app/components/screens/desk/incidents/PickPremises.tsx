import Store from 'lucide-react-native/icons/store'
import { type ReactNode, useState } from 'react'

import { listMyPremises } from '@crime-watch/contract/desk'

import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useList } from '@/hooks/useList'
import { useOpenSchemes } from '@/hooks/useOpenSchemes'

import { PremisesSearch } from '../../premises/PremisesSearch'

interface Props {
	onChoose: (premises: { id: string; name: string }) => void
	onClose: () => void
}

export function PickPremises({ onChoose, onClose }: Props): ReactNode {
	const [q, setQ] = useState('')
	const list = useList(listMyPremises, { query: { q } })
	const schemes = useOpenSchemes()
	return (
		<Sheet title='Which premises?' scroll={false} onClose={onClose}>
			<PremisesSearch
				list={list}
				search={q}
				onSearch={setQ}
				renderItem={premises => (
					<Row
						icon={Store}
						title={premises.name}
						preview={
							schemes.find(
								({ scheme }) => scheme.id === premises.schemeId
							)?.scheme.name
						}
						onPress={() => {
							onChoose(premises)
							onClose()
						}}
					/>
				)}
			/>
		</Sheet>
	)
}
