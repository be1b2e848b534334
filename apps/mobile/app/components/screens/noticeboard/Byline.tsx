import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Person } from '@crime-watch/contract/people'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'

import { sayWhen } from '@/utils/words'

interface Props {
	item: { author: Person; createdAt: string }
}

export function Byline({ item: { author, createdAt } }: Props): ReactNode {
	return (
		<View className='flex-row items-center gap-2 pt-1'>
			<PersonAvatar person={author} size='small' />
			<View className='flex-1'>
				<PersonName person={author} variant='label' />
			</View>
			<Text variant='small' tone='quiet'>
				{sayWhen(createdAt)}
			</Text>
		</View>
	)
}
