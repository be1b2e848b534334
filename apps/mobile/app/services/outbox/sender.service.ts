import { exclusively } from '@/services/storage/exclusive.service'
import { api } from '@/store/api/api'
import { refetch } from '@/store/api/refetch.actions'
import { type Queued, itemDropped, itemKept } from '@/store/outbox/outbox.slice'
import { outboxStore } from '@/store/outbox/outbox.store'
import { store } from '@/store/store'
import { createSignal } from '@/utils/signal'

import { deliver, isFinal } from './deliver.service'
import { amendItem, currentItem, eraseItem } from './queue.service'

/** The items for one address, which go one at a time. */
interface Lane {
	failures: number
	timer?: ReturnType<typeof setTimeout>
	sending?: { clientId: string; controller: AbortController }
	/** It was woken while busy, so a failure is not worth waiting after. */
	woken?: boolean
}

const WAIT_MS = { first: 1000, longest: 60_000 }
const lanes = new Map<string, Lane>()

export const outboxEvents = {
	sent: createSignal<{ item: Queued; reply: unknown }>(),
	/** The server's reason. */
	refused: createSignal<string>()
}

function waiting(): Queued[] {
	return store.getState().connection.network
		? outboxStore
				.getState()
				.items.filter(item => !item.failure && !item.sentId)
		: []
}

/** The item stays on screen until the lists have it, so that it never blinks. */
async function handToLists(item: Queued, sentId: string): Promise<void> {
	outboxStore.dispatch(itemKept({ ...item, sentId }))
	store.dispatch(refetch(item.route.topics, item.schemeId))
	await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()))
	outboxStore.dispatch(itemDropped(item.clientId))
}

async function send(clientId: string, signal: AbortSignal): Promise<void> {
	const item = await currentItem(clientId)
	if (!item || item.failure) return
	try {
		const reply = await deliver(item, signal)
		await eraseItem(item)
		if (signal.aborted) return
		void outboxEvents.sent.send({ item, reply })
		void handToLists(item, reply.id)
	} catch (error) {
		if (signal.aborted) return
		if (!isFinal(error)) throw error
		await amendItem(clientId, { failure: error.message })
		void outboxEvents.refused.send(error.message)
	}
}

async function drain(url: string, lane: Lane): Promise<void> {
	clearTimeout(lane.timer)
	while (lanes.get(url) === lane) {
		const next = waiting().find(item => item.url === url)
		if (!next) return void lanes.delete(url)
		const { clientId } = next
		const controller = new AbortController()
		Object.assign(lane, { sending: { clientId, controller }, woken: false })
		const sent = await exclusively(`outbox ${url}`, () =>
			send(clientId, controller.signal)
		).then(
			() => true,
			() => false
		)
		lane.sending = undefined
		if (sent) lane.failures = 0
		else if (!lane.woken) {
			const wait = WAIT_MS.first * 2 ** lane.failures++
			lane.timer = setTimeout(
				() => void drain(url, lane),
				Math.min(wait, WAIT_MS.longest)
			)
			return
		}
	}
}

/** Sends whatever waits, now, without sitting out a pause after a failure. */
export function sendWaiting(): void {
	for (const url of new Set(waiting().map(item => item.url))) {
		const lane = lanes.get(url) ?? { failures: 0 }
		lanes.set(url, lane)
		if (lane.sending) lane.woken = true
		else void drain(url, lane)
	}
}

export function abandon(clientId: string): void {
	for (const { sending } of lanes.values())
		if (sending?.clientId === clientId) sending.controller.abort()
}

export function stopSending(): void {
	for (const { timer, sending } of lanes.values()) {
		clearTimeout(timer)
		sending?.controller.abort()
	}
	lanes.clear()
}
