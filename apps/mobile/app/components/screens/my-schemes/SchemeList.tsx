import Layers from 'lucide-react-native/icons/layers'
import { type ReactNode, useState } from 'react'

import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useMySchemes } from '@/hooks/useMySchemes'
import { matches } from '@/utils/words'

import { SchemeRow } from './SchemeRow'

const SEARCH_FROM = 7

interface Props {
	/** Called once a scheme has become the one on Home. */
	onChosen: () => void
	footer?: ReactNode
}

export function SchemeList({ onChosen, footer }: Props): ReactNode {
	const read = useMySchemes()
	const { chosen, choose } = useChosenScheme()
	const [search, setSearch] = useState('')
	const items = read.schemes.filter(({ scheme }) =>
		matches(search, scheme.name, scheme.town)
	)
	return (
		<PagedList
			list={{ ...read, items }}
			keyOf={({ scheme }) => scheme.id}
			header={
				(read.schemes.length >= SEARCH_FROM || !!search) && (
					<SearchBox
						label='Search your schemes'
						onSearch={setSearch}
					/>
				)
			}
			footer={footer}
			empty={
				search
					? {
							icon: Layers,
							title: 'No scheme matches',
							hint: 'Try part of its name or town.'
						}
					: {
							icon: Layers,
							title: 'No schemes yet',
							hint: 'Join one with a code, or create your own.'
						}
			}
			renderItem={mine => (
				<SchemeRow
					mine={mine}
					current={mine.scheme.id === chosen?.scheme.id}
					onPress={() => {
						choose(mine.scheme.id)
						onChosen()
					}}
				/>
			)}
		/>
	)
}
