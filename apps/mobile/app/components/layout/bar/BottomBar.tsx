import { CommonActions } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Logo } from '@/components/ui/Logo'
import { Text } from '@/components/ui/Text'

import { useDesk } from '@/hooks/useDesk'
import { useMySchemes } from '@/hooks/useMySchemes'
import { container } from '@/navigation/open-screen'

import { BarButton } from './BarButton'
import { BarViews } from './BarViews'
import { DESTINATIONS } from './destinations.data'
import { useBarCounts } from './useBarCounts'
import { VIEWS } from './views.data'

export type OpenScreens = readonly { key: string; name: string }[]

/** Along the bottom of a phone, and down the side at a desk. */
export function BottomBar({ stack }: { stack: OpenScreens }): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	const desk = useDesk()
	const counts = useBarCounts()
	const several = useMySchemes().schemes.length > 1
	const hasViews = desk && several
	const places = [...DESTINATIONS, ...(hasViews ? VIEWS : [])]
	const current = stack
		.filter(screen => places.some(({ name }) => name === screen.name))
		.at(-1)?.name

	// Home stays beneath the others, so that Back always ends there.
	function go(name: string): void {
		const routes = [...new Set(['Home', name])].map(
			wanted =>
				stack.find(screen => screen.name === wanted) ?? { name: wanted }
		)
		container.dispatch(
			CommonActions.reset({ index: routes.length - 1, routes })
		)
	}

	const buttons = DESTINATIONS.filter(
		({ name }) => name !== 'MySchemes' || several || name === current
	).map(destination => (
		<BarButton
			key={destination.name}
			destination={destination}
			current={destination.name === current}
			count={counts[destination.name] ?? 0}
			onPress={() => go(destination.name)}
		/>
	))

	return (
		<View
			role='navigation'
			aria-label='Main'
			className='flex-row bg-bar lg:w-60 lg:flex-col'
			style={{ paddingBottom: bottom, paddingTop: desk ? top : 0 }}
		>
			{desk ? (
				<ScrollView contentContainerClassName='gap-1 px-3 pb-3'>
					<View className='flex-row items-center gap-2.5 px-2 py-6'>
						<Logo size={36} />
						<Text variant='heading' tone='onAction'>
							Crime Watch
						</Text>
					</View>
					{buttons}
					{hasViews && <BarViews current={current} onGo={go} />}
				</ScrollView>
			) : (
				buttons
			)}
		</View>
	)
}
