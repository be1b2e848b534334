import type { ReactNode } from 'react'
import { View } from 'react-native'

import { listNotices } from '@crime-watch/contract/notices'

import { Button } from '@/components/ui/button/Button'

import { useRead } from '@/hooks/useRead'
import { useStack } from '@/hooks/useStack'

import { NoticeCard } from './NoticeCard'

/** For Home: the latest unread notice, with a way to the rest. */
export function UnreadNotices(): ReactNode {
	const stack = useStack()
	const { data } = useRead(listNotices, { query: { unread: true, limit: 1 } })
	const latest = data?.items[0]
	if (!latest) return null
	return (
		<View className='gap-1'>
			<NoticeCard notice={latest} />
			{!!data.next && (
				<Button
					variant='quiet'
					label='See your other notices'
					onPress={() => stack.navigate('Notices')}
				/>
			)}
		</View>
	)
}
