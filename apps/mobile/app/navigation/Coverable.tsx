import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren, ReactNode } from 'react'
import { Platform, View } from 'react-native'

import { cn } from '@/utils/cn'

/**
 * A browser takes a screen that is under a `card` out of the layout. Its lists
 * then measure as nothing, and are back at the top when the person returns.
 */
export const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card'

/** In a browser, hides a covered screen while it keeps its size. */
export function Coverable({ children }: PropsWithChildren): ReactNode {
	const focused = useIsFocused()
	return (
		<View className={cn('flex-1', !focused && 'web:invisible')}>
			{children}
		</View>
	)
}
