import { useMemo, useSyncExternalStore } from 'react'

import { type Params, urlFor } from '@crime-watch/contract/route'

import type { Queueable, QueuedBody } from '@/services/outbox/outbox.service'
import type { Queued } from '@/store/outbox/outbox.slice'
import { outboxStore } from '@/store/outbox/outbox.store'

/**
 * What waits to go to this route, oldest first. Pass the items on screen, and
 * whichever of them has arrived is left out, so that none shows twice.
 */
export function useOutbox<R extends Queueable>(
	target: R,
	params: Params<R>,
	shown: readonly { id: string; clientId?: string | null }[]
): Queued<QueuedBody<R>>[] {
	const url = urlFor(target, { params })
	const items = useSyncExternalStore(
		outboxStore.subscribe,
		() => outboxStore.getState().items
	)
	return useMemo(
		() =>
			items.filter(
				({ url: to, clientId, sentId }) =>
					to === url &&
					!shown.some(
						item => item.clientId === clientId || item.id === sentId
					)
			) as Queued<QueuedBody<R>>[],
		[items, url, shown]
	)
}
