import Store from 'lucide-react-native/icons/store'
import { type ReactNode, useState } from 'react'

import { listMyPremises } from '@crime-watch/contract/desk'

import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useList } from '@/hooks/useList'
import { useOpenSchemes } from '@/hooks/useOpenSchemes'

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
			<PagedList
				list={list}
				keyOf={premises => premises.id}
				header={<SearchBox label='Search premises' onSearch={setQ} />}
				empty={{
					icon: Store,
					title: q
						? 'No premises match'
						: 'No premises are listed yet'
				}}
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
