import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Member } from '@crime-watch/contract/members'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'

import { sayWho } from '../members/describe-member'
import { memberTags } from '../members/member-tags'

export function MemberHeading({ member }: { member: Member }): ReactNode {
	const tags = memberTags(member)
	return (
		<View className='flex-row items-center gap-4'>
			<PersonAvatar person={member} size='large' />
			<View className='flex-1 gap-1'>
				<PersonName person={member} variant='title' />
				<Text tone='quiet'>{sayWho(member)}</Text>
				{!!tags && (
					<View className='flex-row flex-wrap gap-1.5'>{tags}</View>
				)}
			</View>
		</View>
	)
}
