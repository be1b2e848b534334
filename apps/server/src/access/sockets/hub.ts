import type { Writable } from 'node:stream'
import type { WebSocket } from 'ws'

import {
	SOCKET_CLOSE,
	SOCKET_LIMITS,
	type ServerFrame
} from '@crime-watch/contract/socket'

import type { Bearer } from '../access-tokens.ts'
import type { Server } from '../feature.ts'
import { standings } from '../standing.ts'

/** What a committed change asks of every instance's sockets. */
export type Delivery =
	| { userIds: string[]; frame: ServerFrame }
	| { schemeId: string; frame: ServerFrame }
	| { sessionIds: string[] }

export interface Connection extends Bearer {
	socket: WebSocket
	/** What the socket writes to. */
	stream: Writable
	/** False until the sign-in has been checked against the database. */
	ready: boolean
}

const AS_TEXT = { binary: false }

/** A socket that does not read must not fill the server's memory. */
export function dropIfBehind(socket: WebSocket): void {
	if (socket.bufferedAmount > SOCKET_LIMITS.unreadBytes) socket.terminate()
}

export function sendText(socket: WebSocket, text: string | Buffer): void {
	socket.send(text, AS_TEXT)
	dropIfBehind(socket)
}

/** This instance's signed-in sockets, fed from the bus. */
export class Hub {
	readonly #server: Server
	readonly #byUser = new Map<string, Set<Connection>>()
	readonly #corked = new Set<Writable>()

	constructor(server: Server) {
		this.#server = server
		server.bus.subscribe({
			message: message => {
				for (const delivery of (message as { deliveries: Delivery[] })
					.deliveries)
					this.#deliver(delivery)
				this.#flush()
			},
			missed: () => this.#askToCatchUp()
		})
	}

	isFullFor(userId: string): boolean {
		return (this.#byUser.get(userId)?.size ?? 0) >= SOCKET_LIMITS.eachPerson
	}

	add(connection: Connection): void {
		const own = this.#byUser.get(connection.userId) ?? new Set()
		this.#byUser.set(connection.userId, own.add(connection))
		connection.socket.once('close', () => {
			own.delete(connection)
			if (own.size === 0) this.#byUser.delete(connection.userId)
		})
	}

	*#connections(): Iterable<Connection> {
		for (const own of this.#byUser.values()) yield* own
	}

	#askToCatchUp(): void {
		for (const { socket } of this.#connections())
			socket.close(SOCKET_CLOSE.catchUp)
	}

	#deliver(delivery: Delivery): void {
		if (this.#byUser.size === 0) return
		if ('userIds' in delivery) this.#send(delivery.userIds, delivery.frame)
		else if ('schemeId' in delivery)
			this.#sendToScheme(delivery.schemeId, delivery.frame).catch(
				(err: unknown) => {
					this.#server.log.error(
						{ err },
						'A scheme could not be told of a change'
					)
					// Without the database, there is no knowing whom it was for.
					this.#askToCatchUp()
				}
			)
		else
			for (const { socket, sessionId } of this.#connections())
				if (delivery.sessionIds.includes(sessionId))
					socket.close(SOCKET_CLOSE.signedOut)
	}

	#send(userIds: string[], frame: ServerFrame): void {
		let text: Buffer | undefined
		for (const userId of userIds)
			for (const { socket, stream, ready } of this.#byUser.get(userId) ??
				[]) {
				if (!ready) continue
				if (!this.#corked.has(stream)) stream.cork()
				this.#corked.add(stream)
				sendText(socket, (text ??= Buffer.from(JSON.stringify(frame))))
			}
	}

	// A write to the network costs more than all the rest, so one change's frames share one.
	#flush(): void {
		for (const stream of this.#corked) stream.uncork()
		this.#corked.clear()
	}

	// Sockets hold no subscriptions: access is asked afresh for each frame.
	async #sendToScheme(schemeId: string, frame: ServerFrame): Promise<void> {
		const { db, clock } = this.#server
		const members = await db
			.selectFrom(standings(clock.now().toISOString()).as('standing'))
			.select('userId')
			.where('schemeId', '=', schemeId)
			.where('barrier', 'is', null)
			.execute()
		this.#send(
			members.map(member => member.userId),
			frame
		)
		this.#flush()
	}
}
