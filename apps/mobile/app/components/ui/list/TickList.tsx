import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Option } from '@/types/option.types'
import { toggled } from '@/utils/options'

import { Card } from '../Card'
import { Button } from '../button/Button'
import { TickRow } from './TickRow'

interface Props<Value extends string> {
	label: string
	options: readonly Option<Value>[]
	value: readonly Value[]
	onChange: (value: Value[]) => void
	/** Adds a "Tick all" button. */
	tickAll?: boolean
}

/** For a long or paged list, put TickRows in a PagedList instead. */
export function TickList<Value extends string>({
	label,
	options,
	value,
	onChange,
	tickAll
}: Props<Value>): ReactNode {
	const free = options
		.filter(option => !option.whyNot)
		.map(option => option.value)
	const fixed = value.filter(ticked => !free.includes(ticked))
	const allTicked = free.every(one => value.includes(one))
	return (
		<View role='group' aria-label={label}>
			<Card rows>
				{tickAll && free.length > 1 && (
					<Button
						variant='quiet'
						label={allTicked ? 'Untick all' : 'Tick all'}
						onPress={() =>
							onChange(allTicked ? fixed : [...fixed, ...free])
						}
					/>
				)}
				{options.map(option => (
					<TickRow
						key={option.value}
						label={option.label}
						hint={option.hint}
						whyNot={option.whyNot}
						checked={value.includes(option.value)}
						onChange={() => onChange(toggled(value, option.value))}
					/>
				))}
			</Card>
		</View>
	)
}
