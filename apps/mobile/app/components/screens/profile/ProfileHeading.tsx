import type { ReactNode } from 'react'
import { View } from 'react-native'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'

import { useMe } from '@/hooks/useMe'

export function ProfileHeading(): ReactNode {
	const me = useMe()
	return (
		<View className='items-center gap-1'>
			<View className='pb-2'>
				<PersonAvatar person={me} size='large' />
			</View>
			<PersonName person={me} variant='heading' />
			<Text tone='quiet' className='max-w-full text-center'>
				{me.premises ?? me.email}
			</Text>
		</View>
	)
}
