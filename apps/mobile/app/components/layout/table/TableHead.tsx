import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'

import { cn } from '@/utils/cn'

import type { Column } from './table.types'

interface Props<Item> {
	columns: readonly Column<Item>[]
	leading?: ReactNode
}

export function TableHead<Item>({ columns, leading }: Props<Item>): ReactNode {
	return (
		<View className='-mb-1 flex-row items-center border-b border-line'>
			{leading}
			{/* A screen reader hears each row whole, so the titles would only be noise. */}
			<View
				aria-hidden
				className={cn(
					'flex-1 flex-row gap-3 py-2 pr-gutter',
					!leading && 'pl-gutter'
				)}
			>
				{columns.map(({ title, share }) => (
					<Text
						key={title}
						variant='caption'
						tone='quiet'
						style={{ flex: share }}
					>
						{title}
					</Text>
				))}
			</View>
		</View>
	)
}
