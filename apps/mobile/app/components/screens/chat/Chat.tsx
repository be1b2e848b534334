import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'

import { listThreads } from '@crime-watch/contract/chat'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import type { ScreenProps } from '@/navigation/navigation.types'

import { NewChatSheet } from './NewChatSheet'
import { ThreadRow } from './ThreadRow'

export function Chat({ navigation, route }: ScreenProps<'Chat'>): ReactNode {
	const { schemeId } = route.params
	const list = useList(listThreads, { params: { schemeId } })
	const [starting, setStarting] = useState(false)
	const whyNot = useNeedsConnection()
	return (
		<Page
			title='Chat'
			scroll={false}
			footer={
				<Button
					label='New chat'
					icon={Plus}
					whyNot={whyNot}
					onPress={() => setStarting(true)}
				/>
			}
		>
			<PagedList
				list={list}
				keyOf={thread => thread.id}
				renderItem={thread => <ThreadRow thread={thread} />}
				empty={{
					icon: MessagesSquare,
					title: 'No chats yet',
					hint: 'Start one with a member, several or everyone.'
				}}
			/>
			{starting && (
				<NewChatSheet
					onClose={() => setStarting(false)}
					onStarted={threadId => {
						setStarting(false)
						navigation.navigate('Conversation', {
							schemeId,
							threadId
						})
					}}
				/>
			)}
		</Page>
	)
}
