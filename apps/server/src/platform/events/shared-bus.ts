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
const HEARTBEAT_MS = 10_000

/** `null` says that the sender has dropped messages. */
type Batch = object[] | null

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

	// One transaction's notifications arrive together and in order.
	function createReceiver(): (notification: pg.Notification) => void {
		let text = ''
		return ({ payload = '' }) => {
			const [sender, remaining, part] = payload.split(' ')
			if (sender === self) return
			text += part
			if (remaining !== '0') return
			const json = Buffer.from(text, 'base64').toString()
			text = ''
			const batch = JSON.parse(json) as Batch
			if (batch) batch.forEach(message => local.publish(message))
			else local.announceMissed()
		}
	}

	async function connect(): Promise<pg.Client> {
		const next = new pg.Client({
			connectionString: databaseUrl,
			application_name: LISTENER_NAME,
			connectionTimeoutMillis: HEARTBEAT_MS,
			query_timeout: HEARTBEAT_MS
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
		await send(null)
	}

	async function run(query: pg.QueryConfig): Promise<void> {
		const current = client
		await current?.query(query).catch(error => lose(current, error))
	}

	function send(batch: Batch): Promise<void> {
		return run({
			name: 'publish',
			text: `select pg_notify('${CHANNEL}', part) from unnest($1::text[]) part`,
			values: [toParts(self, batch)]
		})
	}

	async function flush(): Promise<void> {
		await setImmediate()
		while (outbox.length > 0) {
			const batch = outbox
			outbox = []
			await send(batch)
		}
		sending = null
	}

	client = await connect()
	// A connection that dies silently is noticed only when it is used.
	const heartbeat = setInterval(() => {
		sending ??= run({ text: 'select 1' }).then(flush)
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
			const last = client
			client = null
			await last?.end()
		}
	}
}
