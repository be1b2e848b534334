import { type ReactNode, useState } from 'react'

import type { MyScheme } from '@crime-watch/contract/my-schemes'
import { sayPlace } from '@crime-watch/contract/schemes'

import { SearchBox } from '@/components/ui/SearchBox'
import { Text } from '@/components/ui/Text'
import { TickList } from '@/components/ui/list/TickList'

import { matches } from '@/utils/words'

const SEARCH_FROM = 8

interface Props<Mine> {
	schemes: readonly Mine[]
	value: readonly string[]
	onChange: (schemeIds: string[]) => void
	whyNot?: (mine: Mine) => string | null
}

/** Ticks some of a person's schemes. After a search, "Tick all" takes a whole town. */
export function SchemeTicks<Mine extends MyScheme>({
	schemes,
	whyNot,
	...ticks
}: Props<Mine>): ReactNode {
	const [search, setSearch] = useState('')
	const options = schemes
		.filter(({ scheme }) => matches(search, scheme.name, scheme.town))
		.map(mine => ({
			value: mine.scheme.id,
			label: mine.scheme.name,
			hint: sayPlace(mine.scheme),
			whyNot: whyNot?.(mine)
		}))
	return (
		<>
			{schemes.length >= SEARCH_FROM && (
				<SearchBox
					label='Search by name or town'
					onSearch={setSearch}
				/>
			)}
			{options.length > 0 ? (
				<TickList
					label='Schemes'
					options={options}
					tickAll
					{...ticks}
				/>
			) : (
				<Text tone='quiet'>No schemes match.</Text>
			)}
		</>
	)
}
