import type { PushPayload } from '@crime-watch/contract/push'

export type PushPermission = 'granted' | 'unasked' | 'refused' | 'unsupported'

/** How notifications reach this device while the app is not in front. */
export type PushWay = 'relay' | 'check' | 'browser'

export interface LocalNotification {
	/** Showing another under the same identifier replaces this one. */
	identifier: string
	title: string
	text: string
	urgent: boolean
	payload: PushPayload
	/** When to show it, where that is not at once. */
	at?: string
}

export type Held = Pick<LocalNotification, 'identifier' | 'payload'>

/** All that the app needs of the platform's notifications. */
export interface PushGateway {
	/** Sets up delivery to the signed-in person while the app is closed. */
	register(userId: string): Promise<PushWay>
	/** Stops the relay reaching this device, as far as the device itself can. */
	unregister(): Promise<void>
	/** Hears a push that comes while the app is in front, and answers whether to show it. */
	onReceive(listener: (payload: PushPayload) => Promise<boolean>): () => void
	/** Hears each tap once, including the one that started the app. */
	onOpen(listener: (payload: PushPayload) => void): () => void
	permission(): Promise<PushPermission>
	askPermission(): Promise<void>
	/** Where the platform has a page on which a refusal can be undone. */
	openSettings?: () => Promise<void>
	show(notification: LocalNotification): Promise<void>
	showing(): Promise<Held[]>
	scheduled(): Promise<Held[]>
	/** Takes one away, whether it is showing or scheduled. */
	remove(identifier: string): Promise<void>
}
