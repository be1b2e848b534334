import Megaphone from 'lucide-react-native/icons/megaphone'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { listPosts } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import type { ScreenProps } from '@/navigation/navigation.types'

import { PostCard } from './PostCard'

export function Noticeboard({
	navigation,
	route
}: ScreenProps<'Noticeboard'>): ReactNode {
	const { schemeId } = route.params
	const list = useList(listPosts, { params: { schemeId } })
	const write = {
		label: 'New post',
		icon: Plus,
		onPress: () => navigation.navigate('PostForm', { schemeId })
	}
	return (
		<Page title='Noticeboard' scroll={false} footer={<Button {...write} />}>
			<PagedList
				list={list}
				layout='cards'
				keyOf={post => post.id}
				empty={{
					icon: Megaphone,
					title: 'No posts yet',
					hint: 'Write one, and every member will see it.'
				}}
				renderItem={post => (
					<PostCard
						post={post}
						onPress={() =>
							navigation.navigate('PostDetail', {
								schemeId,
								postId: post.id
							})
						}
					/>
				)}
			/>
		</Page>
	)
}
