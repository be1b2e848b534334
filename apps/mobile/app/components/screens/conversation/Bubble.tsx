import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'

import { cn } from '@/utils/cn'

export function Bubble({
	text,
	own
}: {
	text: string
	own: boolean
}): ReactNode {
	return (
		<View
			className={cn(
				'max-w-full rounded-lg px-3 py-2',
				own ? 'bg-action' : 'bg-card'
			)}
		>
			<Text selectable tone={own ? 'onAction' : 'ink'}>
				{text}
			</Text>
		</View>
	)
}
