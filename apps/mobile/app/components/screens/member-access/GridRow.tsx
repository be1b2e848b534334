import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { Member } from '@crime-watch/contract/members'
import { PERMISSIONS } from '@crime-watch/contract/roles'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import { useLargeText } from '@/hooks/useLargeText'
import { useStack } from '@/hooks/useStack'
import { cn } from '@/utils/cn'

import { sayPermissions, sayPosition } from '../members/describe-member'
import { PERMISSION_ICONS } from './permission-icons.data'

export const CELL = 'w-6 items-center lg:w-24'

export function GridRow({ member }: { member: Member }): ReactNode {
	const stack = useStack()
	const stacked = useLargeText()
	const {
		schemeId,
		id: membershipId,
		displayName,
		permissions,
		status
	} = member
	const position = `${sayPosition(member)}${status === 'suspended' ? ', suspended' : ''}`
	return (
		<Pressable
			role='button'
			aria-label={`${displayName}, ${position}: ${sayPermissions(permissions)}`}
			onPress={() =>
				stack.navigate('MemberDetail', { schemeId, membershipId })
			}
			className={cn(
				'min-h-14 gap-2 py-2.5 pl-gutter pr-2 active:bg-ink/10',
				!stacked && 'flex-row items-center'
			)}
		>
			<View className={cn(!stacked && 'flex-1')}>
				<Text variant='label' className='font-semibold'>
					{displayName}
				</Text>
				<Text variant='caption' tone='quiet'>
					{position}
				</Text>
			</View>
			<View className='flex-row items-center justify-end'>
				{PERMISSIONS.map(name => (
					<View key={name} className={CELL}>
						{permissions.includes(name) ? (
							<Icon
								icon={PERMISSION_ICONS[name]}
								size={18}
								tone='accent'
							/>
						) : (
							<View className='h-1 w-1 rounded-full bg-edge' />
						)}
					</View>
				))}
			</View>
		</Pressable>
	)
}
