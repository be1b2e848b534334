import { format } from 'date-fns/format'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { inLondon } from '@crime-watch/contract/london'

import { Text } from '@/components/ui/Text'
import { WASHES } from '@/components/ui/wash.data'

import { cn } from '@/utils/cn'

interface Props {
	moment: string
	tone: 'accent' | 'quiet'
}

/** A leaf of a desk calendar. The words beside it say the same, so it is not read out. */
export function DateBlock({ moment, tone }: Props): ReactNode {
	const day = inLondon(moment)
	return (
		<View
			aria-hidden
			className={cn(
				'min-w-12 items-center rounded-md px-1.5 py-1.5',
				WASHES[tone]
			)}
		>
			<Text variant='caption' tone={tone}>
				{format(day, 'MMM')}
			</Text>
			<Text variant='heading' tone={tone} className='-mt-0.5'>
				{format(day, 'd')}
			</Text>
		</View>
	)
}
