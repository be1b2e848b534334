import type { ReactNode } from 'react'
import { Platform, Pressable, View } from 'react-native'
import { Switch } from 'react-native-paper'

import { useLook } from '@/hooks/useLook'
import { usePress } from '@/hooks/usePress'

import { Text } from '../Text'

interface Props {
	label: string
	hint?: string
	value: boolean
	/** A failure of the promise that this returns is toasted. */
	onChange: (value: boolean) => unknown
	/** Turns the switch off, and says why. */
	whyNot?: string | null
	disabled?: boolean
}

export function SwitchRow({
	label,
	hint,
	value,
	onChange,
	whyNot,
	disabled
}: Props): ReactNode {
	const { palette } = useLook()
	const [flip] = usePress(() => onChange(!value))
	const off = disabled || !!whyNot
	const note = whyNot ?? hint
	const browserColours = {
		activeThumbColor: palette.onAction,
		style: { height: 24, width: 44, opacity: off ? 0.4 : 1 }
	}
	return (
		<View className='flex-row items-center pr-gutter'>
			<Pressable
				accessible={false}
				tabIndex={-1}
				onPress={off ? undefined : flip}
				className='min-h-14 flex-1 justify-center gap-0.5 px-gutter py-3 active:opacity-70'
			>
				<Text tone={off ? 'quiet' : 'ink'} className='font-medium'>
					{label}
				</Text>
				{!!note && (
					<Text variant='small' tone='quiet'>
						{note}
					</Text>
				)}
			</Pressable>
			<Switch
				aria-label={label}
				value={value}
				disabled={off}
				onValueChange={flip}
				thumbColor={palette.onAction}
				trackColor={{ true: palette.action, false: palette.edge }}
				{...(Platform.OS === 'web' && browserColours)}
			/>
		</View>
	)
}
