import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'
import { initialsOf } from '@/utils/words'

import { Icon } from './Icon'
import { Text } from './Text'
import { AvatarPhoto } from './attachments/AvatarPhoto'
import { WASHES, type Wash } from './wash.data'

const SIZES = {
	small: { box: 'h-8 w-8', text: 'text-xs', icon: 16 },
	medium: { box: 'h-11 w-11', text: 'text-base', icon: 22 },
	large: { box: 'h-20 w-20', text: 'text-3xl', icon: 36 }
}

// Red is left out, as it means attention.
const NAME_TONES = ['accent', 'info', 'success', 'warning'] as const

function toneFor(name: string): Wash {
	const sum = [...name].reduce(
		(total, letter) => total + letter.charCodeAt(0),
		0
	)
	return NAME_TONES[sum % NAME_TONES.length] ?? 'accent'
}

export interface AvatarProps {
	name?: string
	/** Drawn in place of the name's initials. */
	icon?: Glyph
	photoId?: string | null
	tone?: Wash
	size?: keyof typeof SIZES
}

export function Avatar({
	name = '',
	icon,
	photoId,
	tone = toneFor(name),
	size = 'medium'
}: AvatarProps): ReactNode {
	const { box, text, icon: iconSize } = SIZES[size]
	return (
		<View
			aria-hidden
			className={cn(
				'items-center justify-center overflow-hidden rounded-full',
				box,
				WASHES[tone]
			)}
		>
			{icon ? (
				<Icon icon={icon} size={iconSize} tone={tone} />
			) : (
				<Text
					variant='strong'
					tone={tone}
					allowFontScaling={false}
					className={text}
				>
					{initialsOf(name)}
				</Text>
			)}
			{!!photoId && <AvatarPhoto photoId={photoId} />}
		</View>
	)
}
