import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'

import { listAlerts } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { PostCard } from '@/components/screens/noticeboard/PostCard'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useMySchemes } from '@/hooks/useMySchemes'
import type { ScreenProps } from '@/navigation/navigation.types'

export function Alerts({ navigation }: ScreenProps<'Alerts'>): ReactNode {
	const list = useList(listAlerts, {})
	const { schemes } = useMySchemes()
	const names = new Map(schemes.map(({ scheme }) => [scheme.id, scheme.name]))
	return (
		<Page title='Alerts' scroll={false}>
			<PagedList
				list={list}
				layout='cards'
				keyOf={post => post.id}
				empty={{
					icon: Bell,
					title: 'No alerts',
					hint: 'Posts from all your schemes appear here.'
				}}
				renderItem={post => (
					<PostCard
						post={post}
						source={names.get(post.schemeId)}
						onPress={() =>
							navigation.navigate('PostDetail', {
								schemeId: post.schemeId,
								postId: post.id
							})
						}
					/>
				)}
			/>
		</Page>
	)
}
