import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { hide as hideSplash } from 'expo-splash-screen'
import { type ReactNode, useEffect, useMemo, useRef } from 'react'

import { Shell } from '@/components/layout/Shell'
import { isDestination } from '@/components/layout/bar/destinations.data'

import { useLook } from '@/hooks/useLook'
import { useSession } from '@/hooks/useSession'
import { store } from '@/store/store'

import { PRESENTATION } from './Coverable'
import { RouteScreen } from './RouteScreen'
import { linkingAt } from './linking'
import type { StackParams, Stage, Target } from './navigation.types'
import {
	container,
	identityOf,
	openLater,
	openWaitingScreen,
	schemeIdOf
} from './open-screen'
import { ROUTES, routeNamed } from './routes'

const Stack = createNativeStackNavigator<StackParams>()

// Browsers keep titles in their history, so a title names only the kind of screen.
const documentTitle = {
	formatter: (_: unknown, route?: { name: string }): string =>
		`${route?.name.replace(/\B[A-Z]/g, capital => ` ${capital.toLowerCase()}`)} · Crime Watch`
}

function start(): void {
	hideSplash()
	// Fetched ahead, so that a tap never waits and screens open offline. One
	// that fails here is tried again, with a message, when it is opened.
	for (const route of ROUTES) route.load().catch(() => {})
}

function Screens({ stage }: { stage: Stage }): ReactNode {
	const { navigation: theme } = useLook()
	const linking = useMemo(() => linkingAt(stage), [stage])
	const lastOpen = useRef<Target | null>(null)
	const lastUserId = useRef<string>(undefined)

	// Someone whose sign-in lapses comes back to the screen that they were on.
	useEffect(() => {
		if (stage === 'open' || !lastOpen.current) return
		openLater(lastOpen.current, lastUserId.current)
		lastOpen.current = null
	}, [stage])

	function settle(): void {
		if (stage !== 'open') return
		lastUserId.current = store.getState().session.user?.id
		openWaitingScreen(lastUserId.current)
		const route = container.getCurrentRoute()
		lastOpen.current =
			route && schemeIdOf(route)
				? ({ name: route.name, params: route.params } as Target)
				: null
	}

	return (
		<NavigationContainer
			ref={container}
			theme={theme}
			linking={linking}
			documentTitle={documentTitle}
			onReady={() => {
				start()
				settle()
			}}
			onStateChange={settle}
		>
			<Stack.Navigator
				screenOptions={{
					headerShown: false,
					presentation: PRESENTATION
				}}
				layout={({ state, children }) => (
					<Shell
						stack={stage === 'open' ? state.routes : null}
						bar={
							!!routeNamed(state.routes[state.index]?.name ?? '')
								?.bar
						}
					>
						{children}
					</Shell>
				)}
			>
				{ROUTES.filter(route => route.stages.includes(stage)).map(
					route => (
						<Stack.Screen
							key={route.name}
							name={route.name}
							navigationKey={stage}
							options={
								isDestination(route.name)
									? { animation: 'none' }
									: undefined
							}
						>
							{props => (
								<RouteScreen
									key={identityOf(props.route)}
									entry={route}
									{...props}
								/>
							)}
						</Stack.Screen>
					)
				)}
			</Stack.Navigator>
		</NavigationContainer>
	)
}

export function Navigation(): ReactNode {
	const { status, step } = useSession()
	if (status === 'starting') return null
	return (
		<Screens stage={status === 'setup' ? (step ?? 'quickLogin') : status} />
	)
}
