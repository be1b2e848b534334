import BellOff from 'lucide-react-native/icons/bell-off'
import Layers from 'lucide-react-native/icons/layers'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { createPost, listPosts } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { MoreButton } from '@/components/ui/button/MoreButton'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useOpenSchemes } from '@/hooks/useOpenSchemes'
import { useOutbox } from '@/hooks/useOutbox'
import { useScheme } from '@/hooks/useScheme'
import { useScrollToWritten } from '@/hooks/useScrollToWritten'
import type { ScreenProps } from '@/navigation/navigation.types'

import { PendingPost } from './PendingPost'
import { PostCard } from './PostCard'
import { usePostActions } from './usePostActions'

export function Noticeboard({
	navigation,
	route
}: ScreenProps<'Noticeboard'>): ReactNode {
	const { schemeId } = route.params
	const list = useList(listPosts, { params: { schemeId } })
	const pending = useOutbox(createPost, { schemeId }, list.items)
	const items = [...pending.toReversed(), ...list.items]
	const view = useScrollToWritten<(typeof items)[number]>(
		pending.at(-1)?.clientId,
		'scrollToTop'
	)
	const { may } = useScheme()
	const several = useOpenSchemes().length > 1
	const actionsFor = usePostActions()
	const write = {
		label: 'New post',
		icon: Plus,
		onPress: () => navigation.navigate('PostForm', { schemeId })
	}
	return (
		<Page
			title='Noticeboard'
			scroll={false}
			footer={<Button {...write} />}
			actions={
				<MoreButton
					title='Noticeboard'
					actions={[
						several && {
							label: 'Post to several schemes',
							icon: Layers,
							onPress: () => navigation.navigate('PostToSeveral')
						},
						may('runScheme') && {
							label: 'Muted sources',
							icon: BellOff,
							onPress: () =>
								navigation.navigate('MutedSources', {
									schemeId
								})
						}
					]}
				/>
			}
		>
			<PagedList
				ref={view}
				list={{ ...list, items }}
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
						<PostCard post={post} actions={actionsFor(post)} />
					)
				}
			/>
		</Page>
	)
}
