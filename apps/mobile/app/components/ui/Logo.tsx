import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { MARK } from '@/config/mark.config'
import { useLook } from '@/hooks/useLook'

/** The app's mark, for an indigo ground. */
export function Logo({ size }: { size: number }): ReactNode {
	const { palette } = useLook()
	return (
		<View aria-hidden>
			<Svg
				width={size}
				height={size}
				viewBox={`0 0 ${MARK.size} ${MARK.size}`}
			>
				<Path
					d={MARK.shield + MARK.eye}
					fill={palette.onAction}
					fillRule='evenodd'
				/>
				<Circle {...MARK.iris} fill={palette.highlight} />
			</Svg>
		</View>
	)
}
