import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

interface Bar {
	label: string
	value: number
	/** Shown in place of the bare number, such as "12 votes (40%)". */
	text?: string
}

interface Props {
	label: string
	bars: readonly Bar[]
	/** The value of a full bar. Left out, it is the largest. */
	total?: number
}

/** Bars run sideways with their figures written out, so any label or text size fits. */
export function BarChart({ label, bars, total }: Props): ReactNode {
	const full = Math.max(1, total ?? 0, ...bars.map(bar => bar.value))
	return (
		<View role='list' aria-label={label} className='gap-3'>
			{bars.map((bar, index) => (
				<View key={index} accessible role='listitem' className='gap-1'>
					<View className='flex-row justify-between gap-3'>
						<Text variant='small' className='flex-1'>
							{bar.label}
						</Text>
						<Text variant='label'>
							{bar.text ?? bar.value.toLocaleString('en-GB')}
						</Text>
					</View>
					<View className='h-2 overflow-hidden rounded-full bg-rule'>
						<View
							className='h-2 rounded-full bg-link'
							style={{ width: `${(bar.value / full) * 100}%` }}
						/>
					</View>
				</View>
			))}
		</View>
	)
}
