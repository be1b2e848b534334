import { type Actor, Change } from './change.ts'
import type { Server } from './feature.ts'
import { ShareTooSmall } from './locks.ts'

export const JOB: Actor = { kind: 'job' }
export const OPERATOR: Actor = { kind: 'operator' }
export const VISITOR: Actor = { kind: 'visitor' }

const DEADLOCK = '40P01'
const TRIES = 3

/** PostgreSQL's code for a failure, which both drivers put in `code`. */
export function errorCode(error: unknown): string {
	return error instanceof Error && 'code' in error ? String(error.code) : ''
}

/**
 * The one write path: the change, its activity rows and its jobs share a
 * transaction, and socket frames leave after commit. `work` is run again after
 * a deadlock, or if it outgrows its share of a scheme, so it must touch nothing
 * outside `change`.
 */
export async function write<Result>(
	server: Server,
	actor: Actor,
	work: (change: Change) => Promise<Result>
): Promise<Result> {
	for (let tried = 1; ; tried++) {
		try {
			const done = await server.db.transaction().execute(async trx => {
				const change = new Change(server, trx, actor, tried === 1)
				const result = await work(change)
				await change.beforeCommit()
				return { change, result }
			})
			done.change.afterCommit()
			return done.result
		} catch (error) {
			const mayPass =
				error instanceof ShareTooSmall || errorCode(error) === DEADLOCK
			if (!mayPass || tried === TRIES) throw error
		}
	}
}
