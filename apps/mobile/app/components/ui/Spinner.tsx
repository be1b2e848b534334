import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { useLook } from '@/hooks/useLook'

export function Spinner(): ReactNode {
	const { palette } = useLook()
	return (
		<View className='items-center justify-center py-10'>
			<ActivityIndicator
				aria-label='Loading'
				size='large'
				color={palette.link}
			/>
		</View>
	)
}
