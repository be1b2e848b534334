import type { Db } from '#platform/database/tables'

export interface Clock {
	now(): Date
	/**
	 * Jobs fall due by the database's time, so a clock that can be moved keeps
	 * the database in step. Resolves to a function that stops doing so.
	 */
	steer?(db: Db): Promise<() => Promise<void>>
}

export const systemClock: Clock = { now: () => new Date() }
