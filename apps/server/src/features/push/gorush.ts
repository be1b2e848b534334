import { getUnixTime } from 'date-fns/getUnixTime'
import { z } from 'zod'

import type { Notification } from '@crime-watch/contract/notifications'
import {
	type DevicePlatform,
	PUSH_LIMITS,
	channelOf,
	payloadOf,
	slotOf
} from '@crime-watch/contract/push'

/** Gorush's default `core.max_notification`. It refuses a longer request whole. */
export const BATCH_SIZE = 100

const PUSH_PATH = '/api/push'
const TIMEOUT_MS = 30_000
const PLATFORM_CODES = { ios: 1, android: 2 }
/** Left to themselves, Apple and Google hold a push for weeks while a phone is off. */
const FRESH_SECONDS = PUSH_LIMITS.freshHours * 3600

/** What Apple and Google say of a token that will never work again. */
const DEAD_TOKEN =
	/Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i

const pushReply = z.object({
	logs: z.array(
		z.object({ notif_id: z.string().optional(), error: z.string() })
	)
})

export interface Push extends Notification {
	userId: string
	sessionId: string
	token: string
	platform: DevicePlatform
}

export interface Failure {
	push: Push
	reason: string
	dead: boolean
}

// expo-notifications hands the app only what is under `body`.
function inRelayForm(push: Push, appId: string | undefined): object {
	const body = payloadOf(push, push.userId)
	const common = {
		// Gorush masks tokens in its reply, so failures are matched by this.
		notif_id: push.sessionId,
		tokens: [push.token],
		platform: PLATFORM_CODES[push.platform]
	}
	if (push.platform === 'ios')
		return {
			...common,
			topic: appId,
			title: push.title,
			message: push.text,
			sound: 'default',
			push_type: 'alert',
			priority: 'high',
			expiration: getUnixTime(push.createdAt) + FRESH_SECONDS,
			collapse_id: slotOf(push),
			data: { body }
		}
	// Data alone, so that the app's own code draws it. A `topic` here would broadcast.
	return {
		...common,
		// Before 1.21.3 Gorush drops a top-level priority from such a push, and a dozing phone gets it late.
		android: { priority: 'high', ttl: `${FRESH_SECONDS}s` },
		data: {
			title: push.title,
			message: push.text,
			channelId: channelOf(push),
			tag: slotOf(push),
			body: JSON.stringify(body)
		}
	}
}

/** Sends one batch, and gives the pushes that failed. Throws if the relay took none. */
export async function sendToRelay(
	relayUrl: string,
	appId: string | undefined,
	pushes: Push[]
): Promise<Failure[]> {
	const url = new URL(relayUrl)
	if (url.pathname === '/') url.pathname = PUSH_PATH
	const response = await fetch(url, {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: JSON.stringify({
			notifications: pushes.map(push => inRelayForm(push, appId))
		}),
		redirect: 'error',
		signal: AbortSignal.timeout(TIMEOUT_MS)
	})
	const text = await response.text()
	if (!response.ok)
		throw new Error(
			`The push relay answered ${response.status}: ${text.slice(0, 200)}`
		)
	const { logs } = pushReply.parse(JSON.parse(text))
	return pushes.flatMap(push => {
		const reason = logs.find(log => log.notif_id === push.sessionId)?.error
		return reason ? { push, reason, dead: DEAD_TOKEN.test(reason) } : []
	})
}
