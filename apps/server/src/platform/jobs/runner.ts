import { performance } from 'node:perf_hooks'
import { setTimeout } from 'node:timers/promises'
import type { Job, PgBoss, QueueOptions } from 'pg-boss'
import { v5 as uuidFromName } from 'uuid'

import type { Clock } from '#platform/clock'
import type { Queue, Worker } from '#platform/jobs/jobs'
import type { Log } from '#platform/log'

/** Marks the jobs that are booked by the clock rather than queued. */
export const CRON_KEY = 'cron'

const BATCH_SIZE = 8
/** About a week, so that mail and erasures outlast a bank holiday's outage. */
const DEFAULT_RETRIES = 175
/** A job whose process has been silent for this long is given to another. */
const HEARTBEAT_SECONDS = 30

const GIVING_WAY = { watchMs: 10, busyShare: 0.5, waitMs: 500 }

/** Waits a little if the event loop stays busy without this queue's help. */
async function giveWay(): Promise<void> {
	const before = performance.eventLoopUtilization()
	await setTimeout(GIVING_WAY.watchMs)
	const { utilization } = performance.eventLoopUtilization(before)
	if (utilization > GIVING_WAY.busyShare) await setTimeout(GIVING_WAY.waitMs)
}

export function queueOptions(
	queue: Queue<unknown>
): QueueOptions & { retryLimit: number } {
	return {
		retryLimit: queue.retries ?? DEFAULT_RETRIES,
		retryDelay: 30,
		retryBackoff: true,
		retryDelayMax: 3600,
		heartbeatSeconds: HEARTBEAT_SECONDS,
		expireInSeconds: 3600,
		deleteAfterSeconds: 3600,
		// Work that is waiting must outlast a long stop or an old backup.
		retentionSeconds: 365 * 24 * 3600
	}
}

/** Works through one queue, a batch at a time, until nothing is due. */
export class Runner {
	readonly #boss: PgBoss
	readonly #worker: Worker
	readonly #clock: Clock
	readonly #log: Log
	#pass: Promise<void> | null = null
	#askedAgain = false
	#stopped = false

	constructor(boss: PgBoss, worker: Worker, clock: Clock, log: Log) {
		this.#boss = boss
		this.#worker = worker
		this.#clock = clock
		this.#log = log.child({ queue: worker.queue.name })
	}

	get busy(): boolean {
		return this.#pass !== null
	}

	run(): Promise<void> {
		this.#askedAgain = true
		this.#pass ??= this.#runDue().finally(() => (this.#pass = null))
		return this.#pass
	}

	async stop(): Promise<void> {
		this.#stopped = true
		await Promise.allSettled([this.#pass])
	}

	/** The id comes from the time, so every instance books the same one job. */
	async bookNextRun(after = this.#clock.now()): Promise<void> {
		const { name, cron } = this.#worker.queue
		if (!cron) return
		const times = this.#boss.previewSchedule(cron, {
			tz: 'Europe/London',
			from: after,
			count: 1
		})
		await this.#boss.insert(
			name,
			times.map(time => ({
				id: uuidFromName(
					`${name}@${time.toISOString()}`,
					uuidFromName.URL
				),
				startAfter: time,
				singletonKey: CRON_KEY,
				data: {}
			}))
		)
	}

	async #runDue(): Promise<void> {
		const { name, cron, givesWay } = this.#worker.queue
		while (this.#askedAgain && !this.#stopped) {
			this.#askedAgain = false
			const jobs = await this.#boss.fetch(name, {
				batchSize: cron ? 1 : BATCH_SIZE,
				includeMetadata: true
			})
			const [first] = jobs
			if (!first) continue
			// The database's clock may be a little ahead of ours.
			const due = new Date(first.startAfter).getTime()
			await this.bookNextRun(new Date(Math.max(due, +this.#clock.now())))
			await this.#runBatch(jobs)
			if (givesWay && jobs.length === BATCH_SIZE) await giveWay()
			this.#askedAgain = true
		}
	}

	async #runBatch(jobs: Job<unknown>[]): Promise<void> {
		const { name } = this.#worker.queue
		const heartbeat = setInterval(
			() => {
				this.#boss
					.touch(name, jobs)
					.catch(err =>
						this.#log.warn({ err }, 'Job heartbeat failed')
					)
			},
			(HEARTBEAT_SECONDS * 1000) / 3
		).unref()
		const succeeded = await Promise.all(jobs.map(job => this.#attempt(job)))
		clearInterval(heartbeat)

		const done = jobs.filter((_, index) => succeeded[index])
		const failed = jobs.filter((_, index) => !succeeded[index])
		if (done.length > 0) await this.#boss.complete(name, done)
		if (failed.length > 0) await this.#boss.fail(name, failed)
	}

	async #attempt(job: Job<unknown>): Promise<boolean> {
		const retry = job.retryCount
		const last = retry >= queueOptions(this.#worker.queue).retryLimit
		try {
			await this.#worker.run(job.data, { retry, last })
			return true
		} catch (err) {
			this.#log[last ? 'error' : 'warn'](
				{ err, job: job.id, retry },
				last ? 'Job failed for the last time' : 'Job failed'
			)
			return false
		}
	}
}
