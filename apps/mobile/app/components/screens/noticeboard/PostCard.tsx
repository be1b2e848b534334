import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import type { Post } from '@crime-watch/contract/posts'

import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { IconButton } from '@/components/ui/button/IconButton'
import {
	ActionCard,
	type Actions,
	offered
} from '@/components/ui/overlay/ActionCard'

import { useStack } from '@/hooks/useStack'
import { cn } from '@/utils/cn'
import { counted } from '@/utils/words'

import { Byline } from './Byline'
import { PostTags } from './PostTags'
import { sayOrigin } from './describe-post'

interface Props {
	post: Post
	/** The name of the viewer's scheme, in a list that spans schemes. */
	schemeName?: string
	actions?: Actions
}

export function PostCard({ post, schemeName, actions = [] }: Props): ReactNode {
	const stack = useStack()
	// Holds the id, so that a recycled card never shows another's actions.
	const [openFor, setOpenFor] = useState<string | null>(null)
	const showActions =
		offered(actions).length > 0 ? () => setOpenFor(post.id) : undefined
	const source = sayOrigin(post) ?? schemeName
	const extras = [
		{ icon: Paperclip, count: post.attachments.length, noun: 'attachment' },
		{ icon: MessageCircle, count: post.commentCount, noun: 'comment' }
	].filter(extra => extra.count > 0)

	return (
		<View>
			<Pressable
				role='button'
				onPress={() =>
					stack.navigate('PostDetail', {
						schemeId: post.viaSchemeId,
						postId: post.id
					})
				}
				onLongPress={showActions}
				className='gap-2 rounded-lg bg-card p-gutter active:opacity-70'
			>
				<View className={cn('gap-2', showActions && 'pr-8')}>
					<PostTags post={post} />
					<View className='gap-0.5'>
						{!!source && (
							<Text variant='small' tone='link'>
								{source}
							</Text>
						)}
						<Text variant='heading' className='leading-snug'>
							{post.title}
						</Text>
						<Text tone='quiet' numberOfLines={2}>
							{post.body.replace(/\s+/g, ' ')}
						</Text>
					</View>
				</View>
				{extras.length > 0 && (
					<View className='flex-row flex-wrap gap-1.5'>
						{extras.map(({ icon, count, noun }) => (
							<Tag
								key={noun}
								icon={icon}
								label={counted(count, noun)}
							/>
						))}
					</View>
				)}
				<Byline item={post} />
			</Pressable>
			{showActions && (
				<View className='absolute right-0 top-1'>
					<IconButton
						icon={EllipsisVertical}
						label={`More for ${post.title}`}
						tone='quiet'
						onPress={showActions}
					/>
				</View>
			)}
			{openFor === post.id && (
				<ActionCard
					title={post.title}
					actions={actions}
					onClose={() => setOpenFor(null)}
				/>
			)}
		</View>
	)
}
