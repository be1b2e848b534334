import CameraOff from 'lucide-react-native/icons/camera-off'
import EyeOff from 'lucide-react-native/icons/eye-off'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Heading } from '@/components/ui/Heading'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

const DUTIES = [
	{
		icon: EyeOff,
		text: 'Look only where customers and the public cannot see your screen.'
	},
	{
		icon: CameraOff,
		text: 'Do not copy, photograph, print or pass on anything here.'
	},
	{
		icon: ScrollText,
		text: 'Each entry that you open is logged in your name.'
	}
]

export function DataNotice(): ReactNode {
	return (
		<Card className='gap-4'>
			<Avatar icon={ShieldCheck} tone='accent' />
			<View className='gap-1'>
				<Heading variant='title'>Data protection notice</Heading>
				<Text tone='quiet'>
					The gallery holds personal data, including alleged offences.
					Use it only to prevent crime and keep premises safe.
					Misusing it can be an offence.
				</Text>
			</View>
			{DUTIES.map(({ icon, text }) => (
				<View key={text} className='flex-row gap-3'>
					<Icon icon={icon} tone='accent' />
					<Text className='flex-1'>{text}</Text>
				</View>
			))}
		</Card>
	)
}
