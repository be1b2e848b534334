import type { ReactNode } from 'react'
import { View } from 'react-native'

export function App(): ReactNode {
	return <View className='flex-1 bg-page' />
}
