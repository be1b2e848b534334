import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { Option } from '@/types/option.types'
import { cn } from '@/utils/cn'

import { Count } from './Count'
import { Text } from './Text'

interface Props<Value extends string> {
	options: readonly Option<Value>[]
	value: Value
	onChange: (value: Value) => void
}

/** Switches between parts of one screen. A count here is red: things waiting. */
export function Tabs<Value extends string>({
	options,
	value,
	onChange
}: Props<Value>): ReactNode {
	return (
		<View
			role='tablist'
			className='flex-row flex-wrap rounded-lg bg-rule p-0.5 dark:bg-card'
		>
			{options.map(option => {
				const selected = option.value === value
				return (
					<Pressable
						key={option.value}
						role='tab'
						aria-selected={selected}
						onPress={() => onChange(option.value)}
						className={cn(
							'min-h-control max-w-full grow flex-row items-center justify-center gap-1.5 rounded-[10px] px-1',
							selected
								? 'bg-card active:opacity-80 dark:bg-tile'
								: 'hover:bg-ink/5 active:bg-ink/10'
						)}
					>
						<Text
							variant='label'
							tone={selected ? 'accent' : 'quiet'}
							className='shrink font-semibold'
						>
							{option.label}
						</Text>
						<Count count={option.count ?? 0} />
					</Pressable>
				)
			})}
		</View>
	)
}
