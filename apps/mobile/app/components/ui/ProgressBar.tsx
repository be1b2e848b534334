import type { ReactNode } from 'react'
import { View } from 'react-native'

interface Props {
	label: string
	percent: number
}

export function ProgressBar({ label, percent }: Props): ReactNode {
	return (
		<View
			role='progressbar'
			aria-label={label}
			aria-valuenow={percent}
			className='h-1 overflow-hidden rounded-full bg-tile'
		>
			<View className='h-1 bg-action' style={{ width: `${percent}%` }} />
		</View>
	)
}
