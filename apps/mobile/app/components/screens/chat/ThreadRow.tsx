import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Thread, sendMessage } from '@crime-watch/contract/chat'

import { Count } from '@/components/ui/Count'
import { PendingTag } from '@/components/ui/PendingTag'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { useOutbox } from '@/hooks/useOutbox'
import { useStack } from '@/hooks/useStack'
import { sayWhen } from '@/utils/words'

import { nameThread, partnerIn, previewThread } from './thread-words'

/** A thread in a list. It opens the conversation, in whichever scheme that is. */
export function ThreadRow({ thread }: { thread: Thread }): ReactNode {
	const { id: threadId, schemeId, unread } = thread
	const me = useMe()
	const stack = useStack()
	const partner = partnerIn(thread, me.id)
	const unsent = useOutbox(sendMessage, { schemeId, threadId }, [])
	return (
		<Row
			title={nameThread(thread, me.id)}
			badge={partner?.badge}
			personRole={partner?.role}
			avatar={partner && <PersonAvatar person={partner} />}
			icon={Users}
			preview={previewThread(thread, me.id)}
			tags={
				unsent.length > 0 && (
					<PendingTag failed={unsent.some(item => item.failure)} />
				)
			}
			trailing={
				<>
					<Text variant='small' tone='quiet'>
						{sayWhen(thread.lastMessageAt)}
					</Text>
					{unread > 0 && (
						<View role='img' aria-label={`${unread} unread`}>
							<Count count={unread} />
						</View>
					)}
				</>
			}
			onPress={() =>
				stack.navigate('Conversation', { schemeId, threadId })
			}
		/>
	)
}
