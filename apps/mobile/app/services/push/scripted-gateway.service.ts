import type { PushPayload } from '@crime-watch/contract/push'

import { createSignal } from '@/utils/signal'

import type { LocalNotification, PushGateway } from './push.types'

export interface PushScript {
	/** The notification whose tap starts the app. */
	launchTap?: PushPayload
}

export interface ScriptedGateway extends PushGateway {
	/** What is showing or scheduled, by identifier. */
	held: Map<string, LocalNotification>
	/** A push comes while the app is in front. */
	receive(notification: LocalNotification): Promise<void>
	tap(identifier: string): Promise<void>
}

/** The gateway in memory, which fires the notifications that a test asks for. */
export function createScriptedGateway({
	launchTap
}: PushScript = {}): ScriptedGateway {
	const held = new Map<string, LocalNotification>()
	const received = createSignal<LocalNotification>()
	const opened = createSignal<PushPayload>()
	const all = (): LocalNotification[] => [...held.values()]
	const keep = (one: LocalNotification): void =>
		void held.set(one.identifier, one)

	return {
		held,
		receive: received.send,
		async tap(identifier) {
			const tapped = held.get(identifier)
			held.delete(identifier)
			if (tapped) await opened.send(tapped.payload)
		},
		register: async () => 'check',
		unregister: async () => {},
		onReceive: listener =>
			received.listen(async one => {
				if (await listener(one.payload)) keep(one)
			}),
		onOpen(listener) {
			if (launchTap) listener(launchTap)
			launchTap = undefined
			return opened.listen(listener)
		},
		permission: async () => 'granted',
		askPermission: async () => {},
		show: async one => keep(one),
		showing: async () => all().filter(one => !one.at),
		scheduled: async () => all().filter(one => one.at),
		remove: async identifier => void held.delete(identifier)
	}
}
