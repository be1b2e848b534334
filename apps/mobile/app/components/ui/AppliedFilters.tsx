import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from './button/Button'

interface Props<Name extends string> {
	applied: readonly { name: Name; label: string }[]
	onClear: (name: Name) => void
}

/** The filters that are on, each as a button that clears it. */
export function AppliedFilters<Name extends string>({
	applied,
	onClear
}: Props<Name>): ReactNode {
	if (applied.length === 0) return null
	return (
		<View className='flex-row flex-wrap gap-2'>
			{applied.map(({ name, label }) => (
				<Button
					key={name}
					variant='outline'
					icon={X}
					label={label}
					spoken={`Clear the filter: ${label}`}
					onPress={() => onClear(name)}
				/>
			))}
		</View>
	)
}
