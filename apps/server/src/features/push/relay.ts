import { shift } from '@crime-watch/contract/london'

import { lapseCutoff } from '#access/caller'
import type { Change } from '#access/change'
import type { Events } from '#access/events'
import { type Server, job } from '#access/feature'
import { JOB, write } from '#access/write'
import type { Queue } from '#platform/jobs/jobs'

import { BATCH_SIZE, type Failure, sendToRelay } from './gorush.ts'
import { deliverable } from './queries.ts'

interface Batch {
	id: string
	targetId: string
	sessionIds: string[]
	/** How many times the relay has reported these devices as failed. */
	failures: number
}

const RELAY: Queue<Batch> = { name: 'push-relay' }
const RETRY_MINUTES = [1, 5, 30]

export async function queuePushes(
	change: Change,
	{ id, targetId, userIds }: Events['notified']
): Promise<void> {
	const devices = await change.trx
		.selectFrom('deviceTokens')
		.select('sessionId')
		.where(eb => eb('userId', '=', eb.fn.any(eb.val(userIds))))
		.execute()
	const batches: Batch[] = []
	for (let at = 0; at < devices.length; at += BATCH_SIZE) {
		const sessionIds = devices
			.slice(at, at + BATCH_SIZE)
			.map(device => device.sessionId)
		batches.push({ id, targetId, sessionIds, failures: 0 })
	}
	await change.enqueue(RELAY, batches)
}

/** Forgets dead tokens, and tries the other failures again without those that went. */
async function settle(
	server: Server,
	batch: Batch,
	failed: Failure[]
): Promise<void> {
	const dead = failed.filter(one => one.dead).map(one => one.push.token)
	const passing = failed.filter(one => !one.dead)
	const minutes = RETRY_MINUTES[batch.failures]
	server.log.warn(
		{
			reasons: [...new Set(failed.map(one => one.reason))],
			count: failed.length
		},
		'The push relay could not reach some devices'
	)
	await write(server, JOB, async change => {
		await change.trx
			.deleteFrom('deviceTokens')
			.where(eb => eb('token', '=', eb.fn.any(eb.val(dead))))
			.execute()
		if (passing.length === 0 || minutes === undefined) return
		const sessionIds = passing.map(one => one.push.sessionId)
		await change.enqueue(
			RELAY,
			[{ ...batch, sessionIds, failures: batch.failures + 1 }],
			{ startAfter: shift(change.now, { minutes }) }
		)
	})
}

export const pushThroughRelay = job(RELAY, async (server, batch) => {
	const { pushRelayUrl, appLinks } = server.config
	if (!pushRelayUrl) return
	const now = server.clock.now().toISOString()
	const pushes = await deliverable(server.db, now)
		.innerJoin('deviceTokens', 'deviceTokens.userId', 'users.id')
		.innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
		.select(['sessionId', 'token', 'platform'])
		.where('notifications.targetId', '=', batch.targetId)
		.where('notifications.id', '=', batch.id)
		.where(eb => eb('sessionId', '=', eb.fn.any(eb.val(batch.sessionIds))))
		.where('sessions.lastSeenAt', '>', lapseCutoff(now))
		.execute()
	if (pushes.length === 0) return
	const failed = await sendToRelay(pushRelayUrl, appLinks.appId, pushes)
	if (failed.length > 0) await settle(server, batch, failed)
})
