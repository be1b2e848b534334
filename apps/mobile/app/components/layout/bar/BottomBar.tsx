import { CommonActions } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Logo } from '@/components/ui/Logo'
import { Text } from '@/components/ui/Text'

import { useDesk } from '@/hooks/useDesk'
import { useMySchemes } from '@/hooks/useMySchemes'
import { container } from '@/navigation/open-screen'

import { BarButton } from './BarButton'
import {
	DESTINATIONS,
	type Destination,
	isDestination
} from './destinations.data'
import { useBarCounts } from './useBarCounts'

export type OpenScreens = readonly { key: string; name: string }[]

/** Along the bottom of a phone, and down the side at a desk. */
export function BottomBar({ stack }: { stack: OpenScreens }): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	const desk = useDesk()
	const counts = useBarCounts()
	const current = stack.filter(screen => isDestination(screen.name)).at(-1)

	const { schemes } = useMySchemes()
	const shown = DESTINATIONS.filter(
		({ name }) =>
			name !== 'MySchemes' || schemes.length > 1 || name === current?.name
	)

	// Home stays beneath the other three, so that Back always ends there.
	function go({ name }: Destination): void {
		const routes = [...new Set(['Home', name])].map(
			wanted =>
				stack.find(screen => screen.name === wanted) ?? { name: wanted }
		)
		container.dispatch(
			CommonActions.reset({ index: routes.length - 1, routes })
		)
	}

	return (
		<View
			role='navigation'
			aria-label='Main'
			className='flex-row bg-bar lg:w-60 lg:flex-col lg:gap-1 lg:px-3'
			style={{ paddingBottom: bottom, paddingTop: desk ? top : 0 }}
		>
			{desk && (
				<View className='flex-row items-center gap-2.5 px-2 py-6'>
					<Logo size={36} />
					<Text variant='heading' tone='onAction'>
						Crime Watch
					</Text>
				</View>
			)}
			{shown.map(destination => (
				<BarButton
					key={destination.name}
					destination={destination}
					current={destination.name === current?.name}
					count={counts[destination.name] ?? 0}
					onPress={() => go(destination)}
				/>
			))}
		</View>
	)
}
