import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'

import {
	getThread,
	listMessages,
	sendMessage
} from '@crime-watch/contract/chat'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { IconButton } from '@/components/ui/button/IconButton'

import { useList } from '@/hooks/useList'
import { useMe } from '@/hooks/useMe'
import { useOutbox } from '@/hooks/useOutbox'
import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'
import { isRefusal } from '@/services/api/api-error'
import { TRANSCRIPT_QUERY } from '@/services/chat/transcripts.service'

import { nameThread, partnerIn } from '../chat/thread-words'
import { Composer } from './Composer'
import { Transcript } from './Transcript'
import { useReadMark } from './useReadMark'

export function Conversation({
	navigation,
	route
}: ScreenProps<'Conversation'>): ReactNode {
	const { schemeId, threadId } = route.params
	const params = { schemeId, threadId }
	const me = useMe()
	const { data: thread } = useRead(getThread, { params })
	const list = useList(listMessages, { params, query: TRANSCRIPT_QUERY })
	const pending = useOutbox(sendMessage, params, list.items)
	useReadMark(thread, list.items)

	const partner = thread && partnerIn(thread, me.id)
	const gone = list.error && isRefusal(list.error)
	// Keyed, because a notification can turn this screen to another thread.
	return (
		<Page
			key={threadId}
			title={thread ? nameThread(thread, me.id) : 'Chat'}
			scroll={false}
			actions={
				thread?.kind === 'group' && (
					<IconButton
						icon={Users}
						label='People in this chat'
						onPress={() =>
							navigation.navigate('ChatPeople', params)
						}
					/>
				)
			}
			footer={
				partner && !thread.memberIds.includes(partner.id) ? (
					<Notice>
						{partner.displayName} is no longer in this chat. If they
						are in the scheme, choose them in New chat.
					</Notice>
				) : (
					!gone && <Composer params={params} />
				)
			}
		>
			<Transcript
				list={list}
				pending={pending}
				seats={thread?.seats ?? []}
			/>
		</Page>
	)
}
