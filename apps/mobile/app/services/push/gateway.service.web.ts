import type { PushPayload } from '@crime-watch/contract/push'

import { createSignal } from '@/utils/signal'

import type { PushGateway } from './push.types'
import {
	type PushScript,
	createScriptedGateway
} from './scripted-gateway.service'

const PERMISSIONS = {
	default: 'unasked',
	granted: 'granted',
	denied: 'refused'
} as const

// Phones' browsers either lack the class or refuse to construct it.
const supported =
	'Notification' in globalThis && !/Android/.test(navigator.userAgent)

const showing = new Map<string, Notification>()
const opened = createSignal<PushPayload>()

/** A browser's own notifications, which last only while the page is open. */
const browserGateway: PushGateway = {
	register: async () => 'browser',
	unregister: async () => {},
	onReceive: () => () => {},
	onOpen: opened.listen,
	permission: async () =>
		supported ? PERMISSIONS[Notification.permission] : 'unsupported',
	askPermission: async () => void (await Notification.requestPermission()),

	async show({ identifier, title, text, urgent, payload }) {
		showing.get(identifier)?.close()
		const shown = new Notification(title, {
			body: text,
			tag: identifier,
			data: payload,
			requireInteraction: urgent
		})
		shown.onclick = () => {
			window.focus()
			void browserGateway.remove(identifier)
			void opened.send(payload)
		}
		showing.set(identifier, shown)
	},

	showing: async () =>
		[...showing].map(([identifier, { data }]) => ({
			identifier,
			payload: data as PushPayload
		})),
	scheduled: async () => [],

	async remove(identifier) {
		showing.get(identifier)?.close()
		showing.delete(identifier)
	}
}

const page = globalThis as {
	pushScript?: PushScript
	scriptedPush?: PushGateway
}

/** A script counts only in a browser that a test is driving, since a tap skips Unlock. */
export const gateway: PushGateway =
	navigator.webdriver && page.pushScript
		? (page.scriptedPush = createScriptedGateway(page.pushScript))
		: browserGateway
