import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Count } from '@/components/ui/Count'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { withWaiting } from './with-waiting'

interface Props {
	destination: { label: string; icon: Glyph }
	current: boolean
	count: number
	onPress: () => void
}

export function BarButton({
	destination: { label, icon },
	current,
	count,
	onPress
}: Props): ReactNode {
	const tone = current ? 'highlight' : 'onBar'
	return (
		<Pressable
			role='link'
			aria-label={withWaiting(label, count)}
			aria-current={current ? 'page' : undefined}
			accessibilityState={{ selected: current }}
			onPress={onPress}
			className={cn(
				'min-h-control flex-1 items-center gap-0.5 py-2 active:opacity-70 lg:flex-none lg:flex-row lg:gap-3 lg:rounded-lg lg:px-3',
				current ? 'lg:bg-scrim/30' : 'web:lg:hover:bg-scrim/15'
			)}
		>
			<View
				className={cn(
					'rounded-full px-4 py-1 lg:bg-transparent lg:px-0',
					current && 'bg-scrim/30'
				)}
			>
				<Icon icon={icon} size={22} tone={tone} />
			</View>
			<Text
				variant='caption'
				tone={tone}
				maxFontSizeMultiplier={1.3}
				className='text-center lg:min-w-0 lg:flex-1 lg:text-left lg:text-base'
			>
				{label}
			</Text>
			<View className='absolute left-1/2 top-1 ml-2 lg:relative lg:left-0 lg:top-0 lg:ml-0'>
				<Count count={count} />
			</View>
		</Pressable>
	)
}
