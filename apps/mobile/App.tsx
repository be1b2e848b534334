import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { Navigation } from '@/navigation/Navigation'
import { LookProvider } from '@/providers/LookProvider'
import { OutboxProvider } from '@/providers/OutboxProvider'
import { PushProvider } from '@/providers/PushProvider'
import { SessionProvider } from '@/providers/SessionProvider'

export function App(): ReactNode {
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<SessionProvider>
						<OutboxProvider>
							<LookProvider>
								<PushProvider>
									<Navigation />
								</PushProvider>
							</LookProvider>
						</OutboxProvider>
					</SessionProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}
