import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

interface Props {
	label: string
	/** A string or a part. With nothing, the detail is left out. */
	value: ReactNode
}

export function Detail({ label, value }: Props): ReactNode {
	if (!value && value !== 0) return null
	return (
		<View className='gap-0.5'>
			<Text variant='small' tone='quiet'>
				{label}
			</Text>
			{typeof value === 'object' ? (
				value
			) : (
				<Text selectable>{value}</Text>
			)}
		</View>
	)
}
