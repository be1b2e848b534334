import type { Trx } from '#platform/database/tables'

export interface Queue<Data> {
	name: string
	/** Further tries after a failure, from 30 seconds to an hour apart. By default, a week's worth. */
	retries?: number
	/** In London time. Runs missed while the server was stopped become one. */
	cron?: string
	/** Slows down while the server is busy with anything else. */
	givesWay?: true
	/** Never set: it carries the type of the queue's items. */
	readonly data?: Data
}

export interface Attempt {
	/** 0 on the first try. */
	retry: number
	last: boolean
}

export interface Worker {
	queue: Queue<unknown>
	/** A crash can make a job run again, so repeating it must be harmless. */
	run(data: unknown, attempt: Attempt): Promise<void>
}

export interface Jobs {
	/** With `poll: false`, nothing runs but through `drain`. */
	start(workers: Worker[], options?: { poll?: boolean }): Promise<void>
	/** One statement, however many items there are. */
	enqueue(
		trx: Trx,
		queue: string,
		items: object[],
		options?: { startAfter?: string }
	): Promise<void>
	/** Call after commit, so that the work starts at once. */
	wake(queue: string): void
	/** Runs every job that is due, and those that they queue. */
	drain(): Promise<void>
}
