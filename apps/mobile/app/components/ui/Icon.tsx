import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Palette } from '@crime-watch/contract/theme'

import { useLook } from '@/hooks/useLook'
import type { Glyph } from '@/types/icon.types'

interface Props {
	icon: Glyph
	size?: number
	tone?: keyof Palette
	/** Only for an icon that says something which no text beside it does. */
	label?: string
}

export function Icon({
	icon: Shape,
	size = 20,
	tone = 'ink',
	label
}: Props): ReactNode {
	const { palette } = useLook()
	return (
		<View
			aria-hidden={!label}
			accessible={!!label}
			role={label ? 'img' : undefined}
			aria-label={label}
		>
			<Shape
				size={size}
				color={palette[tone]}
				strokeWidth={size > 28 ? 1.6 : 2}
			/>
		</View>
	)
}
