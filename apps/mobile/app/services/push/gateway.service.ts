import { registerTaskAsync } from 'expo-background-task'
import {
	AndroidImportance,
	type NotificationRequest,
	type NotificationResponse,
	type PushNotificationTrigger,
	SchedulableTriggerInputTypes,
	addNotificationResponseReceivedListener,
	cancelScheduledNotificationAsync,
	clearLastNotificationResponse,
	dismissNotificationAsync,
	getAllScheduledNotificationsAsync,
	getDevicePushTokenAsync,
	getLastNotificationResponse,
	getPermissionsAsync,
	getPresentedNotificationsAsync,
	requestPermissionsAsync,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
	setNotificationHandler,
	unregisterForNotificationsAsync
} from 'expo-notifications'
import { Linking, Platform } from 'react-native'

import {
	CHANNELS,
	PUSH_LIMITS,
	type PushPayload,
	channelOf,
	devicePlatform,
	pushPayload,
	saveDeviceToken
} from '@crime-watch/contract/push'
import { getHealth } from '@crime-watch/contract/server'

import { callApi } from '@/services/api/call-api.service'
import { store } from '@/store/store'

import type { Held, PushGateway } from './push.types'

export const BACKGROUND_CHECK = 'notification-check'

function payloadIn(request: NotificationRequest): PushPayload | undefined {
	return pushPayload.safeParse(request.content.data).data
}

function held(requests: NotificationRequest[]): Held[] {
	return requests.flatMap(request => {
		const payload = payloadIn(request)
		return payload ? { identifier: request.identifier, payload } : []
	})
}

function isRemote({ trigger }: NotificationRequest): boolean {
	return !!trigger && 'type' in trigger && trigger.type === 'push'
}

/**
 * Android makes a "tap" from the extras of any intent that names a message id,
 * and a link or another app can set those. The relay's pushes never come so.
 */
function isFromIntent(request: NotificationRequest): boolean {
	return (
		Platform.OS === 'android' &&
		isRemote(request) &&
		!(request.trigger as PushNotificationTrigger).remoteMessage
	)
}

async function makeChannels(): Promise<void> {
	if (Platform.OS !== 'android') return
	for (const [channelId, name] of Object.entries(CHANNELS))
		await setNotificationChannelAsync(channelId, {
			name,
			importance: AndroidImportance.HIGH
		})
}

/** The gateway on expo-notifications. */
export const gateway: PushGateway = {
	async register(userId) {
		await makeChannels()
		// Wanted with a relay too: it renews the token and delivers owed sign-outs.
		await registerTaskAsync(BACKGROUND_CHECK, {
			minimumInterval: PUSH_LIMITS.checkMinutes
		})
		const { pushRelay } = await callApi(getHealth)
		// A build without the operator's push credentials is refused a token.
		const device =
			pushRelay && (await getDevicePushTokenAsync().catch(() => null))
		if (!device || store.getState().session.user?.id !== userId)
			return 'check'
		const platform = devicePlatform.parse(device.type)
		const body = { token: String(device.data), platform }
		await callApi(saveDeviceToken, { body })
		return 'relay'
	},

	// Android needs a network and Firebase for this. The server's token ends either way.
	unregister: () => unregisterForNotificationsAsync().catch(() => {}),

	onReceive(listener) {
		setNotificationHandler({
			async handleNotification({ request }) {
				const payload = payloadIn(request)
				const show =
					!isRemote(request) ||
					(!!payload && (await listener(payload)))
				return {
					shouldShowBanner: show,
					shouldShowList: show,
					shouldPlaySound: show,
					shouldSetBadge: false
				}
			}
		})
		return () => setNotificationHandler(null)
	},

	onOpen(listener) {
		let launching: string | undefined
		function open({ notification }: NotificationResponse): void {
			// Left in place, it would be replayed, and would unlock, at the next start.
			clearLastNotificationResponse()
			if (isFromIntent(notification.request)) return
			const payload = payloadIn(notification.request)
			if (payload && payload.id !== launching) listener(payload)
		}
		const taps = addNotificationResponseReceivedListener(open)
		const last = getLastNotificationResponse()
		if (last) {
			open(last)
			// The tap that started the app may come as an event as well.
			launching = payloadIn(last.notification.request)?.id
		}
		return () => taps.remove()
	},

	async permission() {
		const { granted, canAskAgain } = await getPermissionsAsync()
		if (granted) return 'granted'
		return canAskAgain ? 'unasked' : 'refused'
	},

	async askPermission() {
		// Android 13 shows its question only to an app that has a channel.
		await makeChannels()
		await requestPermissionsAsync()
	},

	openSettings: () => Linking.openSettings(),

	async show({ identifier, title, text, urgent, payload, at }) {
		const channelId = channelOf({ urgent })
		await scheduleNotificationAsync({
			identifier,
			content: { title, body: text, data: payload, sound: true },
			trigger: at
				? {
						type: SchedulableTriggerInputTypes.DATE,
						date: new Date(at),
						channelId
					}
				: { channelId }
		})
	},

	showing: async () =>
		held((await getPresentedNotificationsAsync()).map(one => one.request)),

	scheduled: async () => held(await getAllScheduledNotificationsAsync()),

	async remove(identifier) {
		await cancelScheduledNotificationAsync(identifier)
		await dismissNotificationAsync(identifier)
	}
}
