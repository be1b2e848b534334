import type { ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import type { Option } from '@/types/option.types'
import { cn } from '@/utils/cn'

import { Text } from './Text'

interface Props<Value extends string> {
	/** Names the group for screen readers, such as "Status". */
	label: string
	options: readonly Option<Value>[]
	value: Value
	onChange: (value: Value) => void
}

/** Filters a list by one of a few values. */
export function Chips<Value extends string>({
	label,
	options,
	value,
	onChange
}: Props<Value>): ReactNode {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps='handled'
			className='-mx-gutter -my-1.5 shrink-0 grow-0'
			contentContainerClassName='grow px-gutter lg:w-full'
		>
			<View
				role='radiogroup'
				aria-label={label}
				className='flex-row gap-x-2 lg:flex-1 lg:flex-wrap'
			>
				{options.map(option => {
					const checked = option.value === value
					return (
						<Pressable
							key={option.value}
							role='radio'
							aria-checked={checked}
							onPress={() => onChange(option.value)}
							className='min-h-control min-w-control justify-center rounded-full active:opacity-70'
						>
							<View
								className={cn(
									'flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-2',
									checked
										? 'border-action bg-action'
										: 'border-line bg-card'
								)}
							>
								<Text
									variant='label'
									tone={checked ? 'onAction' : 'ink'}
								>
									{option.label}
								</Text>
								{option.count !== undefined && (
									<Text
										variant='small'
										tone={checked ? 'onAction' : 'quiet'}
									>
										{option.count.toLocaleString('en-GB')}
									</Text>
								)}
							</View>
						</Pressable>
					)
				})}
			</View>
		</ScrollView>
	)
}
