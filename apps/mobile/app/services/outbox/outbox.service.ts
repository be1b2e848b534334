import { createId } from '@paralleldrive/cuid2'
import type { z } from 'zod'

import { type Params, type Route, urlFor } from '@crime-watch/contract/route'

import { pickedIn, releasePicked } from '@/services/files/picked.service'
import { sessionEvents } from '@/services/session/session-events.service'
import {
	type Queued,
	itemDropped,
	itemsRead
} from '@/store/outbox/outbox.slice'
import { outboxStore } from '@/store/outbox/outbox.store'
import { SAVED_LIMITS } from '@/store/saved/saved-rules'
import { store } from '@/store/store'

import { addItem, amendItem, eraseItem, loadQueue } from './queue.service'
import { abandon, sendWaiting, stopSending } from './sender.service'

/** A route that makes an item in a scheme, and makes it once for each `clientId`. */
export type Queueable = Route & {
	method: 'POST'
	path: `/schemes/:schemeId/${string}`
	body: z.ZodType<{ clientId?: string }>
	reply: z.ZodType<{ id: string }>
}

export type QueuedBody<R extends Queueable> = z.input<R['body']> & object

/**
 * Stores a request, with any picked files that its body names, and sends it
 * when it can. Resolves to its `clientId` once it would survive a restart.
 */
export async function enqueue<R extends Queueable>(
	target: R,
	{ params, body }: { params: Params<R>; body: QueuedBody<R> }
): Promise<string> {
	const { method, access, topics } = target
	const clientId = createId()
	const picked = pickedIn(body)
	await addItem(
		{
			clientId,
			schemeId: (params as Params<Queueable>).schemeId,
			route: { method, access, topics },
			url: urlFor(target, { params }),
			body,
			uploadIds: {},
			queuedAt: new Date().toISOString(),
			failure: null
		},
		picked
	)
	for (const { id } of picked) releasePicked(id)
	sendWaiting()
	return clientId
}

export async function retry({ clientId }: Queued<unknown>): Promise<void> {
	await amendItem(clientId, { failure: null })
	sendWaiting()
}

export async function discard(item: Queued<unknown>): Promise<void> {
	await eraseItem(item)
	outboxStore.dispatch(itemDropped(item.clientId))
	abandon(item.clientId)
	sendWaiting()
}

export function countUnsent(): number {
	return outboxStore.getState().items.filter(item => !item.sentId).length
}

/** A suspension or new rules may pass, so a person's own words get some time. */
async function dropLostSchemes(): Promise<void> {
	const { saved } = store.getState()
	for (const item of outboxStore.getState().items)
		if (
			saved.lost.includes(item.schemeId) &&
			Date.now() - Date.parse(item.queuedAt) >= SAVED_LIMITS.otherMs
		)
			await discard(item)
}

async function resume(): Promise<void> {
	await loadQueue()
	await dropLostSchemes()
	sendWaiting()
}

function whenBackOnline(act: () => void): () => void {
	let before = store.getState().connection
	return store.subscribe(() => {
		const was = before
		const now = (before = store.getState().connection)
		if ((now.network && !was.network) || (now.server && !was.server)) act()
	})
}

/** Sends the signed-in person's queue, until the returned function is called. */
export function runOutbox(): () => void {
	const stops = [
		stopSending,
		whenBackOnline(sendWaiting),
		sessionEvents.reconnected.listen(sendWaiting),
		sessionEvents.signedIn.listen(resume),
		sessionEvents.signedOut.listen(async ending => {
			stopSending()
			outboxStore.dispatch(itemsRead([]))
			// The vault has been destroyed, so this leaves no file.
			if (ending === 'chosen') await loadQueue()
		})
	]
	if (store.getState().session.user) void resume()
	return () => stops.forEach(stop => stop())
}
