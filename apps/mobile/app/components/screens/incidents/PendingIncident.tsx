import type { ReactNode } from 'react'

import type { reportIncident } from '@crime-watch/contract/incidents'
import { sayDayAndTime } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { PendingMark } from '@/components/ui/PendingMark'
import { Text } from '@/components/ui/Text'

import type { QueuedBody } from '@/services/outbox/outbox.service'
import type { Queued } from '@/store/outbox/outbox.slice'

import { incidentTitle } from './describe-incident'

interface Props {
	item: Queued<QueuedBody<typeof reportIncident>>
}

/** In full and selectable, so that a refused report's words can be copied. */
export function PendingIncident({ item }: Props): ReactNode {
	const { body } = item
	return (
		<Card className='gap-1 pb-2'>
			<Text variant='strong'>{incidentTitle(body)}</Text>
			<Text variant='small' tone='quiet'>
				{sayDayAndTime(body.occurredAt)}
			</Text>
			<Text selectable>{body.description}</Text>
			<PendingMark item={item} />
		</Card>
	)
}
