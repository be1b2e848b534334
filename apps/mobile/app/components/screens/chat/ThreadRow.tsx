import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Thread } from '@crime-watch/contract/chat'

import { Count } from '@/components/ui/Count'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { useStack } from '@/hooks/useStack'
import { sayWhen } from '@/utils/words'

import { nameThread, partnerIn, previewThread } from './thread-words'

interface Props {
	thread: Thread
	/** Such as its scheme's name, in a list across schemes. */
	tags?: ReactNode
}

/** A thread in a list. It opens the conversation, in whichever scheme that is. */
export function ThreadRow({ thread, tags }: Props): ReactNode {
	const { id: threadId, schemeId, unread } = thread
	const me = useMe()
	const stack = useStack()
	const partner = partnerIn(thread, me.id)
	return (
		<Row
			title={nameThread(thread, me.id)}
			badge={partner?.badge}
			personRole={partner?.role}
			avatar={partner && <PersonAvatar person={partner} />}
			icon={Users}
			preview={previewThread(thread, me.id)}
			tags={tags}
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
