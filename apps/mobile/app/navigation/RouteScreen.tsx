import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactNode, createElement, useEffect, useState } from 'react'

import { Page } from '@/components/layout/Page'
import { BarContext } from '@/components/layout/bar/bar.context'
import { EmptyState } from '@/components/ui/EmptyState'
import { Spinner } from '@/components/ui/Spinner'

import { ActionCardProvider } from '@/providers/ActionCardProvider'
import { ConfirmProvider } from '@/providers/ConfirmProvider'

import { Coverable } from './Coverable'
import { SchemeGate } from './SchemeGate'
import type { ScreenRoute } from './area'
import type { ScreenName, ScreenProps } from './navigation.types'
import { schemeIdOf } from './open-screen'

interface Props extends ScreenProps<ScreenName> {
	entry: ScreenRoute
}

// Not React.lazy, whose fallback stays up for 300 ms and which never retries.
function LazyScreen({ entry, ...props }: Props): ReactNode {
	const [state, setState] = useState<'loading' | 'failed' | 'ready'>(
		entry.loaded() ? 'ready' : 'loading'
	)

	useEffect(() => {
		if (state === 'loading')
			entry.load().then(
				() => setState('ready'),
				() => setState('failed')
			)
	}, [entry, state])

	const screen = state === 'ready' && entry.loaded()
	if (screen) return createElement(screen, props)
	if (state === 'loading') return <Spinner />
	return (
		<Page title='No connection'>
			<EmptyState
				icon={WifiOff}
				title='This screen could not be fetched'
				hint='Check your signal and try again. If it still fails, reload the page.'
				action={{
					label: 'Try again',
					onPress: () => setState('loading')
				}}
			/>
		</Page>
	)
}

/** What every screen is wrapped in. */
export function RouteScreen(props: Props): ReactNode {
	const { bar, pastBarrier } = props.entry
	const schemeId = schemeIdOf(props.route)
	const screen = <LazyScreen {...props} />
	return (
		<Coverable>
			<BarContext value={bar}>
				<ConfirmProvider>
					<ActionCardProvider>
						{schemeId ? (
							<SchemeGate
								schemeId={schemeId}
								pastBarrier={pastBarrier}
							>
								{screen}
							</SchemeGate>
						) : (
							screen
						)}
					</ActionCardProvider>
				</ConfirmProvider>
			</BarContext>
		</Coverable>
	)
}
