import {
	NavigationContext,
	NavigationRouteContext
} from '@react-navigation/native'
import { type PropsWithChildren, type ReactNode, useContext } from 'react'
import { Portal } from 'react-native-paper'

import { ActionCardContext } from '@/hooks/useActionCard'
import { ConfirmContext } from '@/hooks/useConfirm'

/** Paper's Portal drops contexts. This carries over those that a screen's hooks need. */
export function ScreenPortal({ children }: PropsWithChildren): ReactNode {
	const navigation = useContext(NavigationContext)
	const route = useContext(NavigationRouteContext)
	const confirm = useContext(ConfirmContext)
	const showActions = useContext(ActionCardContext)
	return (
		<Portal>
			<NavigationContext value={navigation}>
				<NavigationRouteContext value={route}>
					<ConfirmContext value={confirm}>
						<ActionCardContext value={showActions}>
							{children}
						</ActionCardContext>
					</ConfirmContext>
				</NavigationRouteContext>
			</NavigationContext>
		</Portal>
	)
}
