import { AppState } from 'react-native'

import type { Notification } from '@crime-watch/contract/notifications'
import {
	type PushPayload,
	checkNotifications,
	payloadOf,
	slotOf
} from '@crime-watch/contract/push'

import { isOnScreen } from '@/navigation/notification-targets'
import { callApi } from '@/services/api/call-api.service'
import { store } from '@/store/store'

import { gateway } from './gateway.service'
import type { Held } from './push.types'
import { claim, occasionKey } from './shown.service'

export function isSignedIn(userId: string): boolean {
	return store.getState().session.user?.id === userId
}

/** Whether to show this now. Asking uses it up, so that it shows only once. */
export async function isNews(
	payload: PushPayload,
	alias?: string
): Promise<boolean> {
	const watching = AppState.currentState === 'active' && isOnScreen(payload)
	return (
		isSignedIn(payload.userId) &&
		(await claim(payload.id, alias)) &&
		!watching &&
		// They may have signed out while the record was read.
		isSignedIn(payload.userId)
	)
}

export async function raise(
	notification: Notification,
	userId: string
): Promise<void> {
	const { title, text, urgent } = notification
	const payload = payloadOf(notification, userId)
	if ((await gateway.permission()) !== 'granted') return
	if (!(await isNews(payload, occasionKey(notification)))) return
	const identifier = slotOf(notification)
	await gateway.show({ identifier, title, text, urgent, payload })
}

/** Raises what has come while the socket was closed. */
export async function raiseMissed(userId: string): Promise<void> {
	const { items } = await callApi(checkNotifications)
	// The last to be raised lies on top.
	for (const item of items.reverse()) await raise(item, userId)
}

export async function removeWhere(
	matches: (payload: PushPayload) => boolean,
	among?: Held[]
): Promise<void> {
	const held = among ?? [
		...(await gateway.scheduled()),
		...(await gateway.showing())
	]
	for (const { identifier, payload } of held)
		if (matches(payload)) await gateway.remove(identifier)
}
