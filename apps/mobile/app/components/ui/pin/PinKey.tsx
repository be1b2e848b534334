import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Icon } from '../Icon'
import { Text } from '../Text'

export interface PinKeyProps {
	label: string
	/** Drawn in place of the label. */
	icon?: Glyph
	onPress: () => void
}

export function PinKey({ label, icon, onPress }: PinKeyProps): ReactNode {
	return (
		<Pressable
			role='button'
			aria-label={label}
			onPress={onPress}
			className={cn(
				'min-h-16 flex-1 items-center justify-center rounded-lg active:bg-tile',
				icon ? 'bg-page' : 'bg-card'
			)}
		>
			{icon ? (
				<Icon icon={icon} size={28} />
			) : (
				<Text variant='title' className='select-none font-medium'>
					{label}
				</Text>
			)}
		</Pressable>
	)
}
