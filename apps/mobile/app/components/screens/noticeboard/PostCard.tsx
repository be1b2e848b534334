import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { Post } from '@crime-watch/contract/posts'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'

import { counted, sayWhen } from '@/utils/words'

import { PostTags } from './PostTags'

interface Props {
	post: Post
	/** The scheme's name, in a list that spans schemes. */
	source?: string
	onPress: () => void
}

export function PostCard({ post, source, onPress }: Props): ReactNode {
	return (
		<Pressable
			role='button'
			onPress={onPress}
			className='gap-2 rounded-lg bg-card p-gutter active:opacity-70'
		>
			<PostTags priority={post.priority} unread={post.unread} />
			<View className='gap-0.5'>
				{source && (
					<Text variant='small' tone='link'>
						{source}
					</Text>
				)}
				<Text variant='heading' className='leading-snug'>
					{post.title}
				</Text>
				<Text tone='quiet' numberOfLines={2}>
					{post.body}
				</Text>
			</View>
			{post.attachments.length > 0 && (
				<Tag
					icon={Paperclip}
					label={counted(post.attachments.length, 'attachment')}
				/>
			)}
			<View className='flex-row items-center gap-2 pt-1'>
				<PersonAvatar person={post.author} size='small' />
				<View className='flex-1'>
					<PersonName person={post.author} variant='label' />
				</View>
				<Text variant='small' tone='quiet'>
					{sayWhen(post.createdAt)}
				</Text>
			</View>
		</Pressable>
	)
}
