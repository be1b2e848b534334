import type { ReactNode } from 'react'
import { View } from 'react-native'
import Code from 'react-native-qrcode-svg'

import { PALETTES } from '@crime-watch/contract/theme'

interface Props {
	value: string
	label: string
	size?: number
}

/** Dark on white in both themes, which is what scanners read best. */
export function QrCode({ value, label, size = 200 }: Props): ReactNode {
	const { ink, onAction } = PALETTES.light
	return (
		<View
			accessible
			role='img'
			aria-label={label}
			className='self-center rounded-lg bg-on-action p-5'
		>
			<Code
				value={value}
				size={size}
				color={ink}
				backgroundColor={onAction}
			/>
		</View>
	)
}
