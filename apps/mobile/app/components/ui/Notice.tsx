import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Icon } from './Icon'
import { Text } from './Text'
import { Button, type ButtonProps } from './button/Button'
import { WASHES } from './wash.data'

const ICONS = {
	info: Info,
	success: CircleCheck,
	warning: TriangleAlert,
	danger: CircleAlert
}

export type NoticeTone = keyof typeof ICONS

interface Props {
	tone?: NoticeTone
	icon?: Glyph
	title?: string
	/** Text. */
	children: ReactNode
	action?: ButtonProps
}

export function Notice({
	tone = 'info',
	icon,
	title,
	children,
	action
}: Props): ReactNode {
	return (
		<View
			role={tone === 'danger' ? 'alert' : undefined}
			aria-live={tone === 'danger' ? 'assertive' : undefined}
			className={cn('flex-row gap-3 rounded-lg p-3', WASHES[tone])}
		>
			<Icon icon={icon ?? ICONS[tone]} tone={tone} />
			<View className='flex-1 gap-0.5'>
				{!!title && (
					<Text variant='label' tone={tone} className='font-semibold'>
						{title}
					</Text>
				)}
				<Text variant='small'>{children}</Text>
				{action && (
					<Button
						variant='outline'
						className='mt-2 self-start'
						{...action}
					/>
				)}
			</View>
		</View>
	)
}
