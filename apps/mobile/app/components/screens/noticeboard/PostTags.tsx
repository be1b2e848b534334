import Pin from 'lucide-react-native/icons/pin'
import Share2 from 'lucide-react-native/icons/share-2'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Post } from '@crime-watch/contract/posts'

import { Tag } from '@/components/ui/Tag'

import { AUDIENCE_LABELS } from './describe-post'

export function PostTags({ post }: { post: Post }): ReactNode {
	const { priority, unread, pinned, audience } = post
	const tags = [
		priority === 'urgent' &&
			({ tone: 'danger', icon: TriangleAlert, label: 'Urgent' } as const),
		unread && ({ tone: 'accent', label: 'Unread' } as const),
		pinned && { icon: Pin, label: 'Pinned' },
		audience !== 'scheme' &&
			({
				tone: 'info',
				icon: Share2,
				label: AUDIENCE_LABELS[audience]
			} as const)
	].filter(tag => tag !== false)
	if (tags.length === 0) return null
	return (
		<View className='flex-row flex-wrap gap-1.5'>
			{tags.map(tag => (
				<Tag key={tag.label} {...tag} />
			))}
		</View>
	)
}
