import { type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'

import type { sendMessage } from '@crime-watch/contract/chat'

import { PendingMark } from '@/components/ui/PendingMark'
import { Text } from '@/components/ui/Text'

import { useOnline } from '@/hooks/useOnline'
import type { QueuedBody } from '@/services/outbox/outbox.service'
import type { Queued } from '@/store/outbox/outbox.slice'

import { Bubble } from './Bubble'

export type QueuedMessage = Queued<QueuedBody<typeof sendMessage>>

/** Most messages have gone by then, and buttons that flashed up would jolt the list. */
const USUAL_WAIT_MS = 2000

export function PendingMessage({ item }: { item: QueuedMessage }): ReactNode {
	const online = useOnline()
	const [slow, setSlow] = useState(false)
	useEffect(() => {
		const timer = setTimeout(() => setSlow(true), USUAL_WAIT_MS)
		return () => clearTimeout(timer)
	}, [])
	const { text } = item.body
	return (
		<View className='w-[88%] items-end gap-1 self-end pt-2'>
			{!!text && <Bubble text={text} own />}
			{slow || !online || item.failure || item.files.length > 0 ? (
				<View
					className={
						item.files.length > 0
							? 'w-full max-w-entry'
							: 'max-w-full'
					}
				>
					<PendingMark item={item} />
				</View>
			) : (
				<Text variant='caption' tone='quiet' className='px-1'>
					Pending
				</Text>
			)}
		</View>
	)
}
