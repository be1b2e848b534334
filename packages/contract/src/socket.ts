import { z } from 'zod'

import type { Notification } from './notifications.ts'
import type { Topic } from './route.ts'

export const SOCKET_PATH = '/ws'

export const SOCKET_LIMITS = {
	frameBytes: 4096,
	signInSeconds: 10,
	heartbeatSeconds: 30,
	unreadBytes: 1024 * 1024,
	/** Open at once, on one instance. */
	eachPerson: 50
} as const

export const SOCKET_CLOSE = {
	badFrame: 4400,
	/** Refresh the tokens; if that is refused, the sign-in is over. */
	signedOut: 4401,
	/** The server may have missed events: reconnect and catch up. */
	catchUp: 4409
} as const

export const clientFrame = z.discriminatedUnion('type', [
	z.object({ type: z.literal('auth'), token: z.string().min(1).max(2000) }),
	z.object({ type: z.literal('ping') })
])
export type ClientFrame = z.infer<typeof clientFrame>

/** What the server sends, by type. A feature adds its own by augmentation. */
export interface Frames {
	ready: object
	pong: object
	error: { message: string }
	/** The person's tile counts have changed. */
	'badge.update': { schemeId: string | null }
	/** Refetch these. A null scheme means the person's own data. */
	changed: { schemeId: string | null; topics: readonly Topic[] }
	/** Wipe what is cached of this scheme and leave its screens. */
	'access.ended': { schemeId: string }
	'notification.new': { notification: Notification }
}

export type ServerFrame = {
	[Type in keyof Frames]: { type: Type } & Frames[Type]
}[keyof Frames]
