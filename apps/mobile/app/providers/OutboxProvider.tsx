import { type PropsWithChildren, type ReactNode, useEffect } from 'react'

import { toast } from '@/components/ui/toast'

import { keepFilesTidy } from '@/services/files/tidy.service'
import { runOutbox } from '@/services/outbox/outbox.service'
import { outboxEvents } from '@/services/outbox/sender.service'
import { followWithdrawals } from '@/services/posts/saved-posts.service'

// The person may have left the screen that marks the item as failed.
function sayRefusals(): () => void {
	return outboxEvents.refused.listen(reason =>
		toast.error(`Something that you wrote was not sent. ${reason}`)
	)
}

export function OutboxProvider({ children }: PropsWithChildren): ReactNode {
	useEffect(() => runOutbox(), [])
	useEffect(() => keepFilesTidy(), [])
	useEffect(() => followWithdrawals(), [])
	useEffect(() => sayRefusals(), [])
	return children
}
