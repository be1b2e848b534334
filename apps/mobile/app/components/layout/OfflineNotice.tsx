import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import { useOnline } from '@/hooks/useOnline'

export function OfflineNotice(): ReactNode {
	if (useOnline()) return null
	return (
		<View
			role='status'
			aria-live='polite'
			className='flex-row items-center justify-center gap-2 bg-warning-wash px-gutter py-2'
		>
			<Icon icon={WifiOff} size={16} tone='warning' />
			<Text variant='label' tone='warning' className='shrink'>
				You are offline
			</Text>
		</View>
	)
}
