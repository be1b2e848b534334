import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type Post,
	addComment,
	listComments
} from '@crime-watch/contract/posts'

import { Heading } from '@/components/ui/Heading'
import { PendingMark } from '@/components/ui/PendingMark'
import { Text } from '@/components/ui/Text'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useOutbox } from '@/hooks/useOutbox'
import { useScrollToWritten } from '@/hooks/useScrollToWritten'

import { CommentRow } from './CommentRow'

interface Props {
	post: Post
	/** The post, which scrolls away above its comments. */
	children: ReactNode
}

export function Comments({ post, children }: Props): ReactNode {
	const params = { schemeId: post.viaSchemeId, postId: post.id }
	const list = useList(listComments, { params })
	const pending = useOutbox(addComment, params, list.items)
	const items = [...list.items, ...pending]
	const view = useScrollToWritten<(typeof items)[number]>(
		pending.at(-1)?.clientId,
		'scrollToEnd'
	)
	return (
		<PagedList
			ref={view}
			list={{ ...list, items }}
			keyOf={item => ('id' in item ? item.id : item.clientId)}
			header={
				<>
					{children}
					<Heading className='pt-1'>Comments</Heading>
				</>
			}
			empty={{
				icon: MessageCircle,
				title: 'No comments yet',
				hint: 'Only this scheme’s members will see what you write.'
			}}
			renderItem={item =>
				'id' in item ? (
					<CommentRow comment={item} />
				) : (
					<View className='gap-1 px-gutter pb-1 pt-3'>
						<Text selectable>{item.body.body}</Text>
						<PendingMark item={item} />
					</View>
				)
			}
		/>
	)
}
