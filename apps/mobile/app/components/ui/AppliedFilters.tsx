import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Chip } from 'react-native-paper'

import { SHAPE } from '@crime-watch/contract/theme'

import { FONTS } from '@/config/fonts.config'
import { useLook } from '@/hooks/useLook'

import { Icon } from './Icon'

interface Props<Name extends string> {
	applied: readonly { name: Name; label: string }[]
	onClear: (name: Name) => void
}

const CHIP = { maxWidth: '100%', borderRadius: SHAPE.control / 2 } as const
// The margin makes the chip tall enough for a thumb.
const LABEL = {
	fontFamily: FONTS.medium,
	fontWeight: 'normal',
	marginVertical: 14
} as const

/** The filters that are on, each as a chip that clears it. */
export function AppliedFilters<Name extends string>({
	applied,
	onClear
}: Props<Name>): ReactNode {
	const { palette } = useLook()
	if (applied.length === 0) return null
	return (
		<View className='flex-row flex-wrap gap-2'>
			{applied.map(({ name, label }) => (
				<Chip
					key={name}
					icon={() => <Icon icon={X} size={16} tone='accent' />}
					accessibilityLabel={`Clear the filter: ${label}`}
					style={[CHIP, { backgroundColor: palette.accentWash }]}
					textStyle={[LABEL, { color: palette.accent }]}
					onPress={() => onClear(name)}
				>
					{label}
				</Chip>
			))}
		</View>
	)
}
