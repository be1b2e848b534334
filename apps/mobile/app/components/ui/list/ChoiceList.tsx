import type { ComponentRef, ReactNode, Ref } from 'react'
import { View } from 'react-native'

import type { Option } from '@/types/option.types'

import { Card } from '../Card'
import { TickRow } from './TickRow'

interface Props<Value extends string> {
	label: string
	options: readonly Option<Value>[]
	value: Value | null | undefined
	onChange: (value: Value) => void
	/** The first row, which takes the focus when a form finds nothing chosen. */
	ref?: Ref<ComponentRef<typeof View>>
}

export function ChoiceList<Value extends string>({
	label,
	options,
	value,
	onChange,
	ref
}: Props<Value>): ReactNode {
	return (
		<View role='radiogroup' aria-label={label}>
			<Card rows>
				{options.map((option, index) => (
					<TickRow
						key={option.value}
						ref={index === 0 ? ref : undefined}
						radio
						label={option.label}
						hint={option.hint}
						whyNot={option.whyNot}
						checked={option.value === value}
						onChange={() => onChange(option.value)}
					/>
				))}
			</Card>
		</View>
	)
}
