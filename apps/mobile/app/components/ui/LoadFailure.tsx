import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

import { isRefusal } from '@/services/api/api-error'

import { EmptyState } from './EmptyState'

interface Props {
	error: { status: number; message: string; offline: boolean }
	onRetry: () => unknown
}

export function LoadFailure({ error, onRetry }: Props): ReactNode {
	return (
		<EmptyState
			icon={error.offline ? WifiOff : CircleAlert}
			title={error.offline ? 'No connection' : 'This could not be opened'}
			hint={
				error.offline
					? 'This is not saved on your device yet. Check your signal and try again.'
					: error.message
			}
			action={
				isRefusal(error)
					? undefined
					: {
							label: 'Try again',
							variant: 'outline',
							onPress: onRetry
						}
			}
		/>
	)
}
