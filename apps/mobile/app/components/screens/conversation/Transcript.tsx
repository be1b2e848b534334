import { FlashList } from '@shopify/flash-list'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import { type ReactNode, useMemo } from 'react'
import { Platform, View } from 'react-native'

import type { Message, Seat } from '@crime-watch/contract/chat'
import { SHAPE } from '@crime-watch/contract/theme'

import { EmptyState } from '@/components/ui/EmptyState'
import { LoadFailure } from '@/components/ui/LoadFailure'
import { Spinner } from '@/components/ui/Spinner'
import { RetryNotice } from '@/components/ui/list/RetryNotice'

import type { List } from '@/hooks/useList'
import { useScrollToWritten } from '@/hooks/useScrollToWritten'

import { PendingMessage, type QueuedMessage } from './PendingMessage'
import { SentMessage } from './SentMessage'

interface Props {
	/** Newest first. */
	list: List<Message>
	pending: QueuedMessage[]
	seats: Seat[]
}

type Entry =
	| { message: Message; previous?: Message; next?: Message }
	| { queued: QueuedMessage }

const FROM_THE_BOTTOM = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: 0.25,
	animateAutoScrollToBottom: false
}
const PADDING = { paddingHorizontal: SHAPE.gutter, paddingBottom: SHAPE.gutter }

function keyOf(entry: Entry): string {
	return 'queued' in entry
		? entry.queued.clientId
		: (entry.message.clientId ?? entry.message.id)
}

export function Transcript({ list, pending, seats }: Props): ReactNode {
	const { items, error } = list
	const view = useScrollToWritten<Entry>(
		pending.at(-1)?.clientId,
		'scrollToEnd'
	)
	const entries = useMemo<Entry[]>(
		() => [
			...items
				.map((message, index) => ({
					message,
					previous: items[index + 1],
					next: items[index - 1]
				}))
				.reverse(),
			...pending.map(queued => ({ queued }))
		],
		[items, pending]
	)

	if (entries.length === 0)
		return error ? (
			<LoadFailure error={error} onRetry={list.refresh} />
		) : list.isLoading ? (
			<Spinner />
		) : (
			<EmptyState
				icon={MessagesSquare}
				title='No messages yet'
				hint='Only the people in this chat can read what you send.'
			/>
		)

	return (
		<FlashList
			ref={view}
			data={entries}
			extraData={seats}
			keyExtractor={keyOf}
			renderItem={({ item }) =>
				'queued' in item ? (
					<PendingMessage
						key={item.queued.clientId}
						item={item.queued}
					/>
				) : (
					<SentMessage {...item} seats={seats} />
				)
			}
			maintainVisibleContentPosition={FROM_THE_BOTTOM}
			contentContainerStyle={PADDING}
			keyboardShouldPersistTaps='handled'
			keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
			tabIndex={0}
			testID='transcript'
			onStartReached={list.loadMore}
			onStartReachedThreshold={1}
			ListHeaderComponent={list.hasMore ? <Spinner /> : null}
			ListFooterComponent={
				error && !error.offline ? (
					<View className='pt-3'>
						<RetryNotice
							message={error.message}
							onRetry={list.refresh}
						/>
					</View>
				) : null
			}
		/>
	)
}
