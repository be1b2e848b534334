import type { ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from './Text'

interface Props {
	count: number
	/** White, for a ground that is already red. */
	inverse?: boolean
}

/** How many things wait. Draws nothing for none. */
export function Count({ count, inverse }: Props): ReactNode {
	if (count <= 0) return null
	return (
		<View
			className={cn(
				'items-center rounded-full',
				inverse
					? 'min-w-8 bg-on-alarm px-2 py-1'
					: 'min-w-5 bg-alarm px-1.5 py-0.5'
			)}
		>
			<Text
				variant={inverse ? 'strong' : 'caption'}
				className={cn(
					'font-bold',
					inverse ? 'text-alarm' : 'text-on-alarm'
				)}
			>
				{count > 99 ? '99+' : count}
			</Text>
		</View>
	)
}
