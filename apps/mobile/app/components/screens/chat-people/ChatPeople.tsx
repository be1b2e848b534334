import LogOut from 'lucide-react-native/icons/log-out'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'

import { getThread, leaveThread, sendMessage } from '@crime-watch/contract/chat'

import { Page } from '@/components/layout/Page'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useConfirm } from '@/hooks/useConfirm'
import { useMe } from '@/hooks/useMe'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useOutbox } from '@/hooks/useOutbox'
import { useRead } from '@/hooks/useRead'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { discard } from '@/services/outbox/outbox.service'
import { counted } from '@/utils/words'

import { AddPeopleSheet } from './AddPeopleSheet'

export function ChatPeople({
	navigation,
	route
}: ScreenProps<'ChatPeople'>): ReactNode {
	const { schemeId, threadId } = route.params
	const params = { schemeId, threadId }
	const me = useMe()
	const read = useRead(getThread, { params })
	const unsent = useOutbox(sendMessage, params, [])
	const [leave] = useWrite(leaveThread)
	const confirm = useConfirm()
	const whyNot = useNeedsConnection()
	const [adding, setAdding] = useState(false)
	const thread = read.data

	async function askToLeave(): Promise<void> {
		const agreed = await confirm({
			title: 'Leave this group?',
			message: `You will no longer see its messages or files, even if you are added again.${
				unsent.length > 0
					? ` ${counted(unsent.length, 'unsent message')} will be deleted.`
					: ''
			}`,
			action: 'Leave',
			destructive: true
		})
		if (!agreed) return
		await leave({ params })
		for (const item of unsent) await discard(item)
		navigation.reset({
			index: 1,
			routes: [{ name: 'Home' }, { name: 'Chat', params: { schemeId } }]
		})
	}

	return (
		<Page
			title='People in this chat'
			scroll={false}
			footer={
				thread?.kind === 'group' && (
					<>
						<Button
							label='Add people'
							icon={UserPlus}
							disabled={!!whyNot}
							onPress={() => setAdding(true)}
						/>
						<Button
							variant='outline'
							label='Leave group'
							icon={LogOut}
							whyNot={whyNot}
							onPress={askToLeave}
						/>
					</>
				)
			}
		>
			<PagedList
				list={{ ...read, items: thread?.seats ?? [] }}
				keyOf={seat => seat.person.id}
				header={
					thread && (
						<Text variant='small' tone='quiet'>
							{counted(thread.seats.length, 'person', 'people')}.
							Nobody else in the scheme can read this chat.
						</Text>
					)
				}
				empty={{ icon: Users, title: 'Nobody is in this chat' }}
				renderItem={({ person }) => (
					<Row
						title={person.displayName}
						badge={person.badge}
						personRole={person.role}
						avatar={<PersonAvatar person={person} />}
						trailing={person.id === me.id && 'You'}
					/>
				)}
			/>
			{adding && thread && (
				<AddPeopleSheet
					thread={thread}
					onClose={() => setAdding(false)}
				/>
			)}
		</Page>
	)
}
