import type { ReactNode } from 'react'

import type { createPost } from '@crime-watch/contract/posts'

import { Card } from '@/components/ui/Card'
import { PendingMark } from '@/components/ui/PendingMark'
import { Text } from '@/components/ui/Text'

import type { QueuedBody } from '@/services/outbox/outbox.service'
import type { Queued } from '@/store/outbox/outbox.slice'

interface Props {
	item: Queued<QueuedBody<typeof createPost>>
}

/** In full and selectable, so that a refused post's words can be copied. */
export function PendingPost({ item }: Props): ReactNode {
	return (
		<Card className='gap-1 pb-2'>
			<Text variant='heading' selectable className='leading-snug'>
				{item.body.title}
			</Text>
			<Text tone='quiet' selectable className='pb-1'>
				{item.body.body}
			</Text>
			<PendingMark item={item} />
		</Card>
	)
}
