import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { cn } from '@/utils/cn'

import { Cell } from './Cell'
import type { Column } from './table.types'

interface Props<Item> {
	item: Item
	columns: readonly Column<Item>[]
	current: boolean
	leading?: ReactNode
	onPress: () => void
}

export function TableRow<Item>({
	item,
	columns,
	current,
	leading,
	onPress
}: Props<Item>): ReactNode {
	return (
		<View
			className={cn(
				'flex-row items-center',
				current ? 'bg-accent-wash' : 'bg-card'
			)}
		>
			{leading}
			<Pressable
				role='button'
				aria-expanded={current}
				onPress={onPress}
				className={cn(
					'min-h-14 flex-1 flex-row items-center gap-3 py-2 pr-gutter hover:bg-ink/5 active:bg-ink/10',
					!leading && 'pl-gutter'
				)}
			>
				{columns.map(({ title, share, cell }) => {
					const content = cell(item)
					return (
						<View
							key={title}
							className='gap-0.5'
							style={{ flex: share }}
						>
							{typeof content === 'string' ? (
								<Cell text={content} />
							) : (
								content
							)}
						</View>
					)
				})}
			</Pressable>
		</View>
	)
}
