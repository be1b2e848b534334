import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton } from '../button/IconButton'
import { FieldFrame } from './FieldFrame'
import { PickerBox } from './PickerBox'

interface Props {
	label: string
	icon: LucideIcon
	/** The name of what is picked, if anything is. */
	picked?: string
	/** What is shown while nothing is picked, such as “Everyone”. */
	none: string
	onPick: () => void
	onClear: () => void
}

/** A filter whose value is picked in a sheet of its own. */
export function FilterPicker({
	label,
	icon,
	picked,
	none,
	onPick,
	onClear
}: Props): ReactNode {
	return (
		<FieldFrame label={label}>
			<View className='flex-row items-center gap-1'>
				<View className='flex-1'>
					<PickerBox
						icon={icon}
						text={picked ?? none}
						onPress={onPick}
					/>
				</View>
				{picked !== undefined && (
					<IconButton
						icon={X}
						label={`Show ${none.toLowerCase()}`}
						tone='quiet'
						onPress={onClear}
					/>
				)}
			</View>
		</FieldFrame>
	)
}
