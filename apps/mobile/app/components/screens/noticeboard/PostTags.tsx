import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Post } from '@crime-watch/contract/posts'

import { Tag } from '@/components/ui/Tag'

export function PostTags({
	priority,
	unread
}: Pick<Post, 'priority' | 'unread'>): ReactNode {
	if (priority !== 'urgent' && !unread) return null
	return (
		<View className='flex-row flex-wrap gap-1.5'>
			{priority === 'urgent' && (
				<Tag tone='danger' icon={TriangleAlert} label='Urgent' />
			)}
			{unread && <Tag tone='accent' label='Unread' />}
		</View>
	)
}
