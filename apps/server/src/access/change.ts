import { type Insertable, sql } from 'kysely'

import type { Topic } from '@crime-watch/contract/route'
import type { ServerFrame } from '@crime-watch/contract/socket'

import { prepared, sendAhead } from '#platform/database/prepared'
import type { Tables, Trx } from '#platform/database/tables'
import type { Queue } from '#platform/jobs/jobs'

import type { Activity, ActivityEntry } from './activity.ts'
import type { Events } from './events.ts'
import type { Server } from './feature.ts'
import { newId } from './ids.ts'
import { Locks } from './locks.ts'
import type { Delivery } from './sockets/hub.ts'
import {
	type SchemeAccess,
	type Standing,
	assertAccess,
	standings
} from './standing.ts'

export type Actor =
	| { kind: 'user'; userId: string }
	| { kind: 'visitor' | 'job' | 'operator'; userId?: undefined }

const insertActivity = prepared(
	({ rows }: { rows: string }) => sql`
		insert into activity (id, "schemeId", "actorKind", "actorId", action, "targetType", "targetId", "subjectId", detail, private, at)
		select id, "schemeId", "actorKind", "actorId", action, "targetType", "targetId", "subjectId", detail, private, at
		from json_populate_recordset(null::activity, ${rows})`
)

/** One transaction on the write path, with all that follows from it. */
export class Change {
	readonly server: Server
	readonly trx: Trx
	readonly now: string
	readonly locks: Locks
	/** A visitor becomes a user on signing up or signing in. */
	actor: Actor

	readonly #entries: (ActivityEntry &
		Omit<Insertable<Tables['activity']>, 'detail'>)[] = []
	readonly #deliveries: Delivery[] = []
	readonly #announced = new Map<string, Set<Topic>>()
	readonly #queues = new Set<string>()

	constructor(server: Server, trx: Trx, actor: Actor, mayShare: boolean) {
		this.server = server
		this.trx = trx
		this.actor = actor
		this.locks = new Locks(trx, mayShare)
		this.now = server.clock.now().toISOString()
	}

	/** Takes turns with other changes to these schemes' membership. Lock before reading: it is the next statement that waits. */
	lock(schemeIds: readonly string[]): Promise<void> {
		return this.locks.whole(schemeIds)
	}

	hasLocked(schemeId: string): boolean {
		return this.locks.hasWhole(schemeId)
	}

	/** The actor's standing in a scheme, or a 403. */
	async standing(
		schemeId: string,
		access: SchemeAccess = 'member'
	): Promise<Standing> {
		const standing = await this.trx
			.selectFrom(standings(this.now).as('standing'))
			.selectAll()
			.where('schemeId', '=', schemeId)
			.where('userId', '=', this.actor.userId ?? '')
			.executeTakeFirst()
		return assertAccess(standing, access)
	}

	log(kind: Activity, entry: ActivityEntry): void {
		this.#entries.push({
			...entry,
			id: newId(),
			actorKind: this.actor.kind,
			actorId: this.actor.userId ?? null,
			action: kind.action,
			targetType: kind.targetType,
			private: kind.private ?? false,
			at: this.now
		})
	}

	get hasLogged(): boolean {
		return this.#entries.length > 0
	}

	async enqueue<Data extends object>(
		queue: Queue<Data>,
		items: Data[],
		options?: { startAfter: string }
	): Promise<void> {
		if (items.length === 0) return
		await this.server.jobs.enqueue(this.trx, queue.name, items, options)
		this.#queues.add(queue.name)
	}

	async emit<Name extends keyof Events>(
		event: Name,
		payload: Events[Name]
	): Promise<void> {
		for (const { reactions = [] } of this.server.features)
			for (const reaction of reactions)
				if (reaction.event === event) await reaction.run(this, payload)
	}

	/** Sends a frame after commit, to people whose access the caller has checked. */
	send(userIds: string[], frame: ServerFrame): void {
		if (userIds.length > 0) this.#deliveries.push({ userIds, frame })
	}

	/** Tells everyone with access to a scheme to refetch these topics. */
	announce(schemeId: string, topics: readonly Topic[]): void {
		this.#announced.set(
			schemeId,
			new Set([...(this.#announced.get(schemeId) ?? []), ...topics])
		)
	}

	/** Tells people, on all their devices, to refetch their own data. */
	refresh(userIds: string[], topics: readonly Topic[]): void {
		if (topics.length > 0)
			this.send(userIds, { type: 'changed', schemeId: null, topics })
	}

	cutSockets(sessionIds: string[]): void {
		this.#deliveries.push({ sessionIds })
	}

	async beforeCommit(): Promise<void> {
		if (!this.hasLogged) return
		const rows = JSON.stringify(this.#entries)
		await sendAhead(this.trx, insertActivity(this.trx, { rows }))
	}

	afterCommit(): void {
		for (const [schemeId, topics] of this.#announced)
			this.#deliveries.push({
				schemeId,
				frame: { type: 'changed', schemeId, topics: [...topics] }
			})
		if (this.#deliveries.length > 0)
			this.server.bus.publish({ deliveries: this.#deliveries })
		for (const queue of this.#queues) this.server.jobs.wake(queue)
	}
}
