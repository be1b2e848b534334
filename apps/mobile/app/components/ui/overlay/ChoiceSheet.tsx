import { type ReactNode, useState } from 'react'

import type { Option } from '@/types/option.types'
import { matches } from '@/utils/words'

import { SearchBox } from '../SearchBox'
import { Text } from '../Text'
import { ChoiceList } from '../list/ChoiceList'
import { Sheet } from './Sheet'

const SEARCH_FROM = 9
const MOST_DRAWN = 60

interface Props<Value extends string> {
	label: string
	options: readonly Option<Value>[]
	value: Value | null | undefined
	onChange: (value: Value) => void
	onClose: () => void
}

/** Picks one option and closes. A long list gets a search box. */
export function ChoiceSheet<Value extends string>({
	label,
	options,
	value,
	onChange,
	onClose
}: Props<Value>): ReactNode {
	const [search, setSearch] = useState('')
	const found = options.filter(option =>
		matches(search, option.label, option.hint)
	)
	return (
		<Sheet title={label} onClose={onClose}>
			{options.length >= SEARCH_FROM && (
				<SearchBox label='Search' onSearch={setSearch} />
			)}
			<ChoiceList
				label={label}
				options={found.slice(0, MOST_DRAWN)}
				value={value}
				onChange={chosen => {
					onClose()
					onChange(chosen)
				}}
			/>
			{found.length === 0 && (
				<Text tone='quiet'>Nothing to choose from.</Text>
			)}
			{found.length > MOST_DRAWN && (
				<Text variant='small' tone='quiet'>
					Search to find the other {found.length - MOST_DRAWN}.
				</Text>
			)}
		</Sheet>
	)
}
