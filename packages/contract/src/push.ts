import { z } from 'zod'

import { id } from './fields.ts'
import { type Notification, notification } from './notifications.ts'
import { route } from './route.ts'

export const PUSH_LIMITS = {
	/** A notification that has not reached a phone in this time is left to its tile. */
	freshHours: 24,
	/** The most that one background check raises. */
	perCheck: 20,
	checkMinutes: 15,
	/** iOS keeps no more than 64 scheduled notifications. */
	scheduledReminders: 60
} as const

/** Android's channels, whose sound a person sets in the phone's own settings. */
export const CHANNELS = { urgent: 'Urgent posts', updates: 'Updates' } as const

export function channelOf({
	urgent
}: Pick<Notification, 'urgent'>): keyof typeof CHANNELS {
	return urgent ? 'urgent' : 'updates'
}

/** All that travels with a notification: ids, and whom it is for. */
export const pushPayload = notification
	.pick({ schemeId: true, type: true, targetId: true })
	.extend({ id: z.string(), userId: id })
export type PushPayload = z.infer<typeof pushPayload>

export function payloadOf(
	{ id, schemeId, type, targetId }: Omit<PushPayload, 'userId'>,
	userId: string
): PushPayload {
	return { id, schemeId, type, targetId, userId }
}

/** A newer notification of an item takes the older one's place on the phone. */
export function slotOf({
	type,
	targetId
}: Pick<Notification, 'type' | 'targetId'>): string {
	return `${type}:${targetId}`
}

export const devicePlatform = z.enum(['ios', 'android'])
export type DevicePlatform = z.infer<typeof devicePlatform>

export const saveDeviceToken = route({
	method: 'PUT',
	path: '/me/device-token',
	summary: 'Have the relay push to this device until this sign-in ends',
	access: 'user',
	logs: true,
	topics: [],
	body: z.object({
		token: z
			.string()
			.regex(/^[\w:.-]{16,1024}$/, 'That is not a device token.'),
		platform: devicePlatform
	})
})

export const checkNotifications = route({
	method: 'GET',
	path: '/me/notifications',
	summary:
		'Recent unread notifications for this device to raise, urgent then newest first. None if the relay pushes to it',
	access: 'user',
	topics: [],
	reply: z.object({ items: z.array(notification), next: z.null() })
})
