import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '../Icon'
import { Text } from '../Text'

interface Props {
	label?: string
	hint?: string
	error?: string
	children: ReactNode
}

/** A control with its label above, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
	return (
		<View className='gap-1.5'>
			{!!label && <Text variant='label'>{label}</Text>}
			{children}
			{!!error && (
				<View
					role='alert'
					aria-live='polite'
					className='flex-row gap-1.5'
				>
					<View className='pt-0.5'>
						<Icon icon={CircleAlert} size={16} tone='danger' />
					</View>
					<Text variant='label' tone='danger' className='flex-1'>
						{error}
					</Text>
				</View>
			)}
			{!!hint && !error && (
				<Text variant='small' tone='quiet'>
					{hint}
				</Text>
			)}
		</View>
	)
}
