import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react'
import { Pressable, type View } from 'react-native'

import type { Option } from '@/types/option.types'
import { cn } from '@/utils/cn'

import { Icon } from '../Icon'
import { Text } from '../Text'
import { ChoiceSheet } from '../overlay/ChoiceSheet'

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
			<Pressable
				ref={ref}
				role='button'
				aria-label={`${choice.label}: ${shown}`}
				aria-expanded={open}
				onPress={() => setOpen(true)}
				className={cn(
					'min-h-[52px] flex-row items-center gap-2 rounded-lg border bg-card px-3 py-2 active:opacity-70 dark:bg-input',
					invalid ? 'border-danger' : 'border-edge'
				)}
			>
				<Text tone={chosen ? 'ink' : 'quiet'} className='shrink grow'>
					{shown}
				</Text>
				<Icon icon={ChevronDown} tone='quiet' />
			</Pressable>
			{open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
		</>
	)
}
