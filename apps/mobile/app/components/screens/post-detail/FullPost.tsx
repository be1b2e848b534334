import Eye from 'lucide-react-native/icons/eye'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { sayDayAndTime } from '@crime-watch/contract/london'
import type { OpenPost, Post } from '@crime-watch/contract/posts'

import { Card } from '@/components/ui/Card'
import { Heading } from '@/components/ui/Heading'
import { Icon } from '@/components/ui/Icon'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { AttachmentList } from '@/components/ui/attachments/AttachmentList'

import { PostTags } from '../noticeboard/PostTags'
import { sayOrigin, saySpread } from '../noticeboard/describe-post'

interface Props {
	post: Post
	spread?: OpenPost['spread']
}

export function FullPost({ post, spread }: Props): ReactNode {
	const origin = sayOrigin(post)
	const changed = post.audience === 'scheme' ? 'Edited' : 'Corrected'
	return (
		<Card>
			<PostTags post={{ ...post, unread: false }} />
			<View className='gap-0.5'>
				{!!origin && (
					<Text variant='small' tone='link'>
						{origin}
					</Text>
				)}
				<Heading variant='title' selectable>
					{post.title}
				</Heading>
			</View>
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
			{!!post.editedAt && (
				<Text variant='small' tone='quiet'>
					{changed} on {sayDayAndTime(post.editedAt)}
				</Text>
			)}
			{spread && (
				<View className='flex-row items-center gap-2 border-t border-rule pt-3'>
					<Icon icon={Eye} size={16} tone='quiet' />
					<Text variant='small' tone='quiet' className='flex-1'>
						{saySpread(spread)}
					</Text>
				</View>
			)}
		</Card>
	)
}
