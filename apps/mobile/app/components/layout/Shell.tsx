import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useDesk } from '@/hooks/useDesk'
import { useLook } from '@/hooks/useLook'

import { BottomBar, type OpenScreens } from './bar/BottomBar'

interface Props {
	/** Null until the app is open. */
	stack: OpenScreens | null
	/** Whether the top screen shows the bar on a phone. At a desk it is always there. */
	bar: boolean
	children: ReactNode
}

export function Shell({ stack, bar, children }: Props): ReactNode {
	const desk = useDesk()
	const { dark } = useLook()
	const onIndigo = stack?.length === 1
	return (
		<View className='flex-1 bg-page lg:flex-row-reverse'>
			<StatusBar style={dark || onIndigo ? 'light' : 'dark'} />
			<View className='flex-1'>{children}</View>
			{stack && (bar || desk) && <BottomBar stack={stack} />}
		</View>
	)
}
