import { randomBytes } from 'node:crypto'
import { setImmediate, setTimeout } from 'node:timers/promises'
import pg from 'pg'

import { type Bus, createLocalBus } from '#platform/events/bus'
import type { Log } from '#platform/log'

/** How a running instance shows in pg_stat_activity. */
export const LISTENER_NAME = 'crime-watch events'

const CHANNEL = 'crime_watch'
/** NOTIFY takes under 8,000 bytes. */
const PART_LENGTH = 7800
const RECONNECT_MS = 500
const TIMEOUT_MS = 10_000
const HEARTBEAT_MS = 2000
/** Counted in our own beats, so that a stall here is not blamed on the others. */
const SILENT_BEATS = 5

/** Messages, or none as a heartbeat; or that the sender has dropped some, or is stopping in good order. */
type Batch = object[] | 'missed' | 'leaving'

/**
 * Parts are numbered down to 0. That also keeps them distinct: PostgreSQL
 * folds identical notifications in one transaction into one.
 */
function toParts(sender: string, batch: Batch): string[] {
	const text = Buffer.from(JSON.stringify(batch)).toString('base64')
	const count = Math.ceil(text.length / PART_LENGTH)
	return Array.from({ length: count }, (_, index) => {
		const start = index * PART_LENGTH
		const part = text.slice(start, start + PART_LENGTH)
		return `${sender} ${count - index - 1} ${part}`
	})
}

/** Joins instances by LISTEN and NOTIFY, on one connection of its own. */
export async function openSharedBus(
	databaseUrl: string,
	log: Log
): Promise<Bus & { close(): Promise<void> }> {
	const local = createLocalBus(log)
	const self = randomBytes(9).toString('base64url')
	let client: pg.Client | null = null
	let outbox: object[] = []
	let sending: Promise<void> | null = null
	let reconnecting: Promise<void> | null = null
	let closed = false
	/** For each other instance, the beats since it was last heard. */
	const silences = new Map<string, number>()

	function hear(sender: string, batch: Batch): void {
		if (batch === 'leaving') return void silences.delete(sender)
		// A newcomer is answered at once, so that it can miss us from the start.
		if (!silences.has(sender) && !closed) sending ??= flush()
		silences.set(sender, 0)
		if (batch === 'missed') local.announceMissed()
		else batch.forEach(message => local.publish(message))
	}

	// An instance that dies between a commit and its NOTIFY takes those messages with it.
	function noticeDeaths(): void {
		for (const [sender, beats] of silences) {
			silences.set(sender, beats + 1)
			if (beats < SILENT_BEATS) continue
			silences.delete(sender)
			log.warn('Another instance has gone silent')
			local.announceMissed()
		}
	}

	// One transaction's notifications arrive together and in order.
	function createReceiver(): (notification: pg.Notification) => void {
		let text = ''
		return ({ payload = '' }) => {
			const [sender = '', remaining, part] = payload.split(' ')
			if (sender === self) return
			text += part
			if (remaining !== '0') return
			const json = Buffer.from(text, 'base64').toString()
			text = ''
			hear(sender, JSON.parse(json) as Batch)
		}
	}

	async function connect(): Promise<pg.Client> {
		const next = new pg.Client({
			connectionString: databaseUrl,
			application_name: LISTENER_NAME,
			connectionTimeoutMillis: TIMEOUT_MS,
			query_timeout: TIMEOUT_MS
		})
		next.on('error', error => lose(next, error))
		next.on('notification', createReceiver())
		try {
			await next.connect()
			await next.query(`listen ${CHANNEL}`)
			return next
		} catch (error) {
			await next.end()
			throw error
		}
	}

	function lose(lost: pg.Client, err: unknown): void {
		if (client !== lost) return
		client = null
		silences.clear()
		log.warn({ err }, 'Lost the connection that carries events')
		void lost.end()
		// Said now as well as on return: a removal could be among the unheard.
		local.announceMissed()
		reconnecting = reconnect()
	}

	async function reconnect(): Promise<void> {
		while (!closed && !client) {
			client = await connect().catch(() => setTimeout(RECONNECT_MS, null))
		}
		if (closed) return
		local.announceMissed()
		await send('missed')
	}

	async function send(batch: Batch): Promise<void> {
		const current = client
		const query = {
			name: 'publish',
			text: `select pg_notify('${CHANNEL}', part) from unnest($1::text[]) part`,
			values: [toParts(self, batch)]
		}
		await current?.query(query).catch(error => lose(current, error))
	}

	async function flush(): Promise<void> {
		await setImmediate()
		do {
			const batch = outbox
			outbox = []
			await send(batch)
		} while (outbox.length > 0)
		sending = null
	}

	client = await connect()
	await send([])
	// This also finds our own connection dead, which shows only when it is used.
	const heartbeat = setInterval(() => {
		noticeDeaths()
		sending ??= flush()
	}, HEARTBEAT_MS)

	return {
		subscribe: listener => local.subscribe(listener),
		publish(message) {
			outbox.push(message)
			sending ??= flush()
			local.publish(message)
		},
		async close() {
			closed = true
			clearInterval(heartbeat)
			await Promise.all([sending, reconnecting])
			await send('leaving')
			const last = client
			client = null
			await last?.end()
		}
	}
}
