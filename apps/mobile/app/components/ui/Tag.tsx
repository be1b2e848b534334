import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Icon } from './Icon'
import { Text } from './Text'
import { WASHES, type Wash } from './wash.data'

interface Props {
	label: string
	tone?: Wash
	icon?: Glyph
}

export function Tag({ label, tone = 'quiet', icon }: Props): ReactNode {
	return (
		<View className='max-w-full shrink flex-row'>
			<View
				className={cn(
					'shrink flex-row items-center gap-1 rounded-lg px-2 py-0.5',
					WASHES[tone]
				)}
			>
				{icon && <Icon icon={icon} size={13} tone={tone} />}
				<Text variant='caption' tone={tone} className='min-w-0 shrink'>
					{label}
				</Text>
			</View>
		</View>
	)
}
