import { type ComponentRef, type ReactNode, type Ref, useState } from 'react'
import type { View } from 'react-native'

import type { Option } from '@/types/option.types'

import { ChoiceSheet } from '../overlay/ChoiceSheet'
import { PickerBox } from './PickerBox'

interface Props<Value extends string> {
	label: string
	options: readonly Option<Value>[]
	value: Value | null | undefined
	onChange: (value: Value) => void
	placeholder?: string
	invalid?: boolean
	ref?: Ref<ComponentRef<typeof View>>
}

/** The bare drop-down, for filters. In a form, use ChoiceField. */
export function Select<Value extends string>({
	placeholder = 'Choose',
	invalid,
	ref,
	...choice
}: Props<Value>): ReactNode {
	const [open, setOpen] = useState(false)
	const chosen = choice.options.find(option => option.value === choice.value)
	const shown = chosen?.label ?? placeholder
	return (
		<>
			<PickerBox
				ref={ref}
				text={shown}
				isPlaceholder={!chosen}
				invalid={invalid}
				aria-label={`${choice.label}: ${shown}`}
				aria-expanded={open}
				onPress={() => setOpen(true)}
			/>
			{open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
		</>
	)
}
