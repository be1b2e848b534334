import { type ReactNode, useState } from 'react'

import { SearchBox } from '@/components/ui/SearchBox'
import { Text } from '@/components/ui/Text'
import { TickList } from '@/components/ui/list/TickList'

import type { Option } from '@/types/option.types'
import { matches } from '@/utils/words'

const SEARCH_FROM = 8

interface Props {
	/** Schemes, each with its town in its hint. */
	options: readonly Option[]
	value: readonly string[]
	onChange: (schemeIds: string[]) => void
}

/** After a search, "Tick all" takes a whole town. */
export function SearchableTicks({ options, ...ticks }: Props): ReactNode {
	const [search, setSearch] = useState('')
	const found = options.filter(({ label, hint }) =>
		matches(search, label, hint)
	)
	return (
		<>
			{options.length >= SEARCH_FROM && (
				<SearchBox
					label='Search by name or town'
					onSearch={setSearch}
				/>
			)}
			{found.length > 0 && (
				<TickList label='Schemes' options={found} tickAll {...ticks} />
			)}
			{found.length === 0 && !!search && (
				<Text tone='quiet'>No schemes match.</Text>
			)}
		</>
	)
}
