import {
	PUSH_LIMITS,
	checkNotifications,
	saveDeviceToken
} from '@crime-watch/contract/push'

import { activity } from '#access/activity'
import { type Endpoint, answers, writes } from '#access/http/endpoint'

import { deliverable } from './queries.ts'

const DEVICE_ADDED = activity(
	'push.device_added',
	'session',
	'turned on notifications for a device'
)

const saveToken = writes(saveDeviceToken, async (change, { caller, body }) => {
	const { trx, now } = change
	const { sessionId, userId } = caller
	// A phone has one owner at a time, even if the last one's sign-out was never heard.
	const replaced = await trx
		.deleteFrom('deviceTokens')
		.where(eb =>
			eb.or([
				eb('sessionId', '=', sessionId),
				eb('token', '=', body.token)
			])
		)
		.returning('sessionId')
		.execute()
	await trx
		.insertInto('deviceTokens')
		.values({ ...body, sessionId, userId, updatedAt: now })
		.onConflict(conflict => conflict.doNothing())
		.execute()
	if (!replaced.some(row => row.sessionId === sessionId))
		change.log(DEVICE_ADDED, { schemeId: null, targetId: sessionId })
})

const check = answers(
	checkNotifications,
	async ({ db, server, caller, now }) => {
		const items = await deliverable(db, now)
			.innerJoin('sessions', 'sessions.userId', 'notifications.userId')
			.leftJoin('deviceTokens', 'deviceTokens.sessionId', 'sessions.id')
			.where('sessions.id', '=', caller.sessionId)
			.whereRef('notifications.createdAt', '>=', 'sessions.createdAt')
			.$if(!!server.config.pushRelayUrl, rows =>
				rows.where('deviceTokens.token', 'is', null)
			)
			.orderBy('notifications.urgent', 'desc')
			.orderBy('notifications.id', 'desc')
			.limit(PUSH_LIMITS.perCheck)
			.execute()
		return { items, next: null }
	}
)

export const endpoints: Endpoint[] = [saveToken, check]
