import { hardware } from '../hardware'

type Listener = (event: object) => unknown

interface Request {
	identifier: string
	content: { title: string; body: string; data?: object; dataString?: string }
	trigger: {
		type?: string
		timestamp?: number
		channelId?: string
		remoteMessage?: object
	} | null
}

export const phone = hardware('notifications', () => ({
	permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
	/** The answer that the person will give to the system's question. */
	allows: true,
	/** Null for a build with no push credentials. */
	token: `phone-${crypto.randomUUID()}` as string | null,
	registered: false,
	channels: new Set<string>(),
	tray: new Map<string, Request>(),
	scheduled: new Map<string, Request>(),
	/** The text of everything that has been shown, in order. */
	alerts: [] as string[],
	lastResponse: null as object | null,
	tasks: new Map<string, object>(),
	listeners: new Map<string, Set<Listener>>(),
	awaited: new Map<string, (answer: unknown) => void>()
}))

const native = () => require('react-native')
const isAndroid = () => native().Platform.OS === 'android'
const listenersOf = (event: string) => [...(phone.listeners.get(event) ?? [])]

/** A module's listeners end with the app's process, so each load starts with none. */
function mockEmitter(...events: string[]) {
	for (const event of events) phone.listeners.set(event, new Set())
	return {
		emit() {},
		addListener(event: string, listener: Listener) {
			const listeners = phone.listeners.get(event)
			listeners?.add(listener)
			return { remove: () => listeners?.delete(listener) }
		}
	}
}

function ask<Answer>(event: string, make: (id: string) => object) {
	const id = crypto.randomUUID()
	return new Promise<Answer>(resolve => {
		phone.awaited.set(id, resolve)
		for (const listener of listenersOf(event)) listener(make(id))
	})
}

// In front, the app's handler decides. Otherwise the system shows it unasked.
async function present(request: Request) {
	if (phone.permission !== 'granted') return
	const inFront = native().AppState.currentState === 'active'
	if (inFront && listenersOf('onHandleNotification').length > 0) {
		const behaviour = await ask<{ shouldShowBanner: boolean }>(
			'onHandleNotification',
			id => ({ id, notification: { request } })
		)
		if (!behaviour.shouldShowBanner) return
	}
	phone.tray.set(request.identifier, request)
	phone.alerts.push(request.content.body)
}

/** What Apple or Google, and then the native module, make of a push from the relay. */
export async function deliver({ title, message, collapse_id, data }) {
	if (!phone.registered) return
	await present({
		identifier: isAndroid() ? data.tag : collapse_id,
		trigger: {
			type: 'push',
			...(isAndroid() && { remoteMessage: { data } })
		},
		content: isAndroid()
			? { title: data.title, body: data.message, dataString: data.body }
			: { title, body: message, data: data.body }
	})
}

export async function fireScheduled() {
	const due = [...phone.scheduled.values()]
	phone.scheduled.clear()
	for (const request of due) await present(request)
}

/** Taps the newest notification, or one that was kept from earlier. */
export function tap(request = [...phone.tray.values()].at(-1)!) {
	phone.tray.delete(request.identifier)
	phone.lastResponse = {
		actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
		notification: { request }
	}
	for (const listener of listenersOf('onDidReceiveNotificationResponse'))
		listener(phone.lastResponse)
}

/** What Android's module makes of the extras in an `intent:` link. iOS has no such thing. */
export function followIntent(extras: {
	'google.message_id': string
	body: string
}) {
	if (!isAndroid()) return
	tap({
		identifier: extras['google.message_id'],
		trigger: { type: 'push' },
		content: { title: '', body: '', dataString: extras.body }
	})
}

/** Runs the registered background tasks, and gives their results. */
export function runBackgroundTasks() {
	return Promise.all(
		[...phone.tasks.keys()].map(taskName =>
			ask('TaskManager.executeTask', eventId => ({
				executionInfo: { eventId, taskName }
			}))
		)
	)
}

const permissions = async () => ({
	status: phone.permission,
	granted: phone.permission === 'granted',
	canAskAgain: phone.permission !== 'denied'
})

const mockModules = {
	emitter: () => ({
		...mockEmitter('onDidReceiveNotificationResponse'),
		getLastNotificationResponse: () => phone.lastResponse,
		clearLastNotificationResponse: () => void (phone.lastResponse = null)
	}),
	handler: () => ({
		...mockEmitter('onHandleNotification'),
		handleNotificationAsync: async (id, behaviour) =>
			phone.awaited.get(id)?.(behaviour)
	}),
	permissions: () => ({
		getPermissionsAsync: permissions,
		async requestPermissionsAsync() {
			phone.permission = phone.allows ? 'granted' : 'denied'
			return permissions()
		}
	}),
	tokens: () => ({
		...mockEmitter(),
		async getDevicePushTokenAsync() {
			if (!phone.token) throw new Error('E_REGISTRATION_FAILED')
			phone.registered = true
			return phone.token
		},
		// Android's token is deleted on Google's servers, which needs a network.
		async unregisterForNotificationsAsync() {
			const network = hardware('network', () => ({ connected: true }))
			if (isAndroid() && !network.connected)
				throw new Error('E_UNREGISTER_FOR_NOTIFICATIONS_FAILED')
			phone.registered = false
		}
	}),
	scheduler: () => ({
		async scheduleNotificationAsync(
			identifier,
			{ data, ...shown },
			trigger
		) {
			const content = isAndroid()
				? { ...shown, dataString: JSON.stringify(data) }
				: { ...shown, data }
			const request = { identifier, content, trigger }
			if (trigger?.type === 'date')
				phone.scheduled.set(identifier, request)
			else await present(request)
			return identifier
		},
		getAllScheduledNotificationsAsync: async () => [
			...phone.scheduled.values()
		],
		cancelScheduledNotificationAsync: async id =>
			void phone.scheduled.delete(id)
	}),
	presenter: () => ({
		getPresentedNotificationsAsync: async () =>
			[...phone.tray.values()].map(request => ({ request })),
		dismissNotificationAsync: async id => void phone.tray.delete(id)
	}),
	channels: () => ({
		setNotificationChannelAsync: async id => void phone.channels.add(id)
	}),
	registration: () => ({ getRegistrationInfoAsync: async () => null }),
	taskManager: () => ({
		...mockEmitter('TaskManager.executeTask'),
		__expo_module_name__: 'ExpoTaskManager',
		EVENT_NAME: 'TaskManager.executeTask',
		isTaskRegisteredAsync: async name => phone.tasks.has(name),
		notifyTaskFinishedAsync: async (_, { eventId, result }) =>
			phone.awaited.get(eventId)?.(result)
	}),
	backgroundTask: () => ({
		getStatusAsync: async () => 2,
		registerTaskAsync: async (name, options) =>
			void phone.tasks.set(name, options)
	})
}

const NATIVE_FILES = {
	'expo-notifications/build/NotificationsEmitterModule': mockModules.emitter,
	'expo-notifications/build/NotificationsHandlerModule': mockModules.handler,
	'expo-notifications/build/NotificationPermissionsModule':
		mockModules.permissions,
	'expo-notifications/build/PushTokenManager': mockModules.tokens,
	'expo-notifications/build/NotificationScheduler': mockModules.scheduler,
	'expo-notifications/build/NotificationPresenterModule':
		mockModules.presenter,
	'expo-notifications/build/NotificationChannelManager': mockModules.channels,
	'expo-notifications/build/NotificationChannelGroupManager': () => ({}),
	'expo-notifications/build/ServerRegistrationModule':
		mockModules.registration,
	'expo-task-manager/build/ExpoTaskManager': mockModules.taskManager,
	'expo-background-task/build/ExpoBackgroundTaskModule':
		mockModules.backgroundTask
}

for (const [file, make] of Object.entries(NATIVE_FILES))
	jest.doMock(`../../../../node_modules/${file}`, () => ({
		__esModule: true,
		default: make()
	}))

// The presets pose as Expo Go, which lacks push and background tasks. This is an installed build.
jest.mock('../../../../node_modules/expo/build/environment/ExpoGo', () => ({
	isRunningInExpoGo: () => false,
	getExpoGoProjectConfig: () => null
}))
