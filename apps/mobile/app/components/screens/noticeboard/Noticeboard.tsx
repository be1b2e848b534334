import Megaphone from 'lucide-react-native/icons/megaphone'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { createPost, listPosts } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useOutbox } from '@/hooks/useOutbox'
import type { ScreenProps } from '@/navigation/navigation.types'

import { PendingPost } from './PendingPost'
import { PostCard } from './PostCard'

export function Noticeboard({
	navigation,
	route
}: ScreenProps<'Noticeboard'>): ReactNode {
	const { schemeId } = route.params
	const list = useList(listPosts, { params: { schemeId } })
	const pending = useOutbox(createPost, { schemeId }, list.items)
	const write = {
		label: 'New post',
		icon: Plus,
		onPress: () => navigation.navigate('PostForm', { schemeId })
	}
	return (
		<Page title='Noticeboard' scroll={false} footer={<Button {...write} />}>
			<PagedList
				list={{
					...list,
					items: [...[...pending].reverse(), ...list.items]
				}}
				layout='cards'
				keyOf={post => ('id' in post ? post.id : post.clientId)}
				empty={{
					icon: Megaphone,
					title: 'No posts yet',
					hint: 'Write one, and every member will see it.'
				}}
				renderItem={post =>
					!('id' in post) ? (
						<PendingPost item={post} />
					) : (
						<PostCard
							post={post}
							onPress={() =>
								navigation.navigate('PostDetail', {
									schemeId,
									postId: post.id
								})
							}
						/>
					)
				}
			/>
		</Page>
	)
}
