import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'

import { sayDayAndTime } from '@crime-watch/contract/london'
import { getPost, readPost } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Heading } from '@/components/ui/Heading'
import { Loaded } from '@/components/ui/Loaded'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { AttachmentList } from '@/components/ui/attachments/AttachmentList'

import { useOnline } from '@/hooks/useOnline'
import { useRead } from '@/hooks/useRead'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

import { PostTags } from '../noticeboard/PostTags'

export function PostDetail({ route }: ScreenProps<'PostDetail'>): ReactNode {
	const { schemeId, postId } = route.params
	const read = useRead(getPost, { params: { schemeId, postId } })
	const [markRead] = useWrite(readPost)
	const online = useOnline()
	const unread = read.data?.unread

	useEffect(() => {
		// A mark that fails leaves the post unread, to be marked next time.
		if (unread && online)
			markRead({ params: { schemeId, postId } }).catch(() => {})
	}, [unread, online, markRead, schemeId, postId])

	return (
		<Page title='Post'>
			<Loaded read={read}>
				{post => (
					<Card>
						<PostTags priority={post.priority} unread={false} />
						<Heading variant='title' selectable>
							{post.title}
						</Heading>
						<View className='flex-row items-center gap-3 border-b border-rule pb-gutter'>
							<PersonAvatar person={post.author} />
							<View className='flex-1'>
								<PersonName person={post.author} />
								<Text variant='small' tone='quiet'>
									{sayDayAndTime(post.createdAt)}
								</Text>
							</View>
						</View>
						<Text selectable>{post.body}</Text>
						<AttachmentList attachments={post.attachments} />
					</Card>
				)}
			</Loaded>
		</Page>
	)
}
