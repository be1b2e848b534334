import { cva } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { useLook } from '@/hooks/useLook'
import { usePress } from '@/hooks/usePress'
import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Icon } from '../Icon'
import { Text } from '../Text'

const TONES = {
	filled: 'onAction',
	outline: 'ink',
	quiet: 'link',
	destructive: 'onAlarm'
} as const

const buttonStyle = cva(
	'min-h-control flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
	{
		variants: {
			variant: {
				filled: 'bg-action active:bg-action/80 web:hover:brightness-90',
				outline: 'border border-edge hover:bg-ink/5 active:bg-ink/10',
				quiet: 'hover:bg-ink/5 active:bg-ink/10',
				destructive:
					'bg-alarm active:bg-alarm/80 web:hover:brightness-90'
			}
		}
	}
)

export interface ButtonProps {
	label: string
	/** Return a promise, and the button is busy until it ends and toasts a failure. */
	onPress: () => unknown
	variant?: keyof typeof TONES
	icon?: Glyph
	busy?: boolean
	disabled?: boolean
	/** Turns the button off, and shows this reason beneath it. */
	whyNot?: string | null
	/** A fuller name for screen readers, where several buttons share a label. */
	spoken?: string
	className?: string
}

export function Button({
	label,
	onPress,
	variant = 'filled',
	icon,
	busy,
	disabled,
	whyNot,
	spoken,
	className
}: ButtonProps): ReactNode {
	const { palette } = useLook()
	const [press, pressing] = usePress(onPress)
	const working = busy || pressing
	const off = disabled || !!whyNot
	const tone = TONES[variant]
	return (
		// Page's footer finds its buttons by the class `button`.
		<View className={cn('button max-w-full gap-1.5', className)}>
			<Pressable
				role='button'
				aria-label={spoken}
				aria-busy={working}
				disabled={off}
				onPress={working ? undefined : press}
				className={cn(
					buttonStyle({ variant }),
					off ? 'opacity-40' : 'opacity-100'
				)}
			>
				{working ? (
					<ActivityIndicator
						aria-hidden
						size='small'
						color={palette[tone]}
					/>
				) : (
					icon && <Icon icon={icon} tone={tone} />
				)}
				<Text
					variant='strong'
					tone={tone}
					className='shrink text-center'
				>
					{label}
				</Text>
			</Pressable>
			{!!whyNot && (
				<Text variant='small' tone='quiet' className='text-center'>
					{whyNot}
				</Text>
			)}
		</View>
	)
}
