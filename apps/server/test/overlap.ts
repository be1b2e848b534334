import { sql } from 'kysely'
import { vi } from 'vitest'

import { onPostgres } from './database.ts'
import type { TestServer } from './server.ts'

async function waitingFor(t: TestServer): Promise<string[]> {
	const { rows } = await sql<{ lock: string }>`
		select wait_event as lock from pg_stat_activity
		where datname = current_database() and wait_event_type = 'Lock'
	`.execute(t.db)
	return rows.map(row => row.lock)
}

/**
 * Starts each request once those before it have gone as far as they can without
 * committing, then lets them all finish. `queued` counts those that had to wait
 * for another. The embedded database can only run them in turn.
 */
export async function overlap<Reply>(
	t: TestServer,
	...requests: (() => Promise<Reply>)[]
): Promise<{ replies: Reply[]; queued?: number }> {
	const started: Promise<Reply>[] = []
	if (!onPostgres) {
		const replies = []
		for (const request of requests) replies.push(await request())
		return { replies }
	}
	const waits = await t.db.transaction().execute(async gate => {
		// The activity row is the last thing that a change writes.
		await sql`lock table activity in share mode`.execute(gate)
		let running = 0
		for (const request of requests) {
			running++
			started.push(request().finally(() => running--))
			await vi.waitUntil(
				async () => (await waitingFor(t)).length === running,
				{ interval: 5, timeout: 10_000 }
			)
		}
		return await waitingFor(t)
	})
	return {
		replies: await Promise.all(started),
		queued: waits.filter(lock => lock !== 'relation').length
	}
}
