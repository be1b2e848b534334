import type { ReactNode } from 'react'
import { View } from 'react-native'

/** Ends a detail. In a browser it stays in view while the rest scrolls. */
export function DetailActions({
	children
}: {
	children: ReactNode
}): ReactNode {
	return (
		<View className='bottom-0 -mb-3 gap-2 border-t border-rule bg-page py-3 web:sticky'>
			{children}
		</View>
	)
}
