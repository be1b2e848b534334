import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'

import { testClock } from '#test/clock'
import { onPostgres } from '#test/database'
import { freshEnv, quietPlatform } from '#test/platform'

const HOUR = 3600 * 1000
const numbered = count => Array.from({ length: count }, (_, n) => ({ n }))

async function started({ env, clock = testClock(), queue, poll = false } = {}) {
	env ??= await freshEnv()
	const platform = await quietPlatform(env, { clock })
	const run = vi.fn(async () => {})
	const worker = { queue: { name: 'work', ...queue }, run }
	await platform.jobs.start([worker], { poll })
	const enqueue = (items, options) =>
		platform.db
			.transaction()
			.execute(trx => platform.jobs.enqueue(trx, 'work', items, options))
	const later = async ms => {
		await clock.advance(ms)
		await platform.jobs.drain()
	}
	return { ...platform, env, run, enqueue, later }
}

const itemsRun = (...runs) =>
	runs
		.flatMap(run => run.mock.calls.map(([{ n }]) => n))
		.sort((a, b) => a - b)

test('a job exists only if its transaction commits', async () => {
	const { db, jobs, run, enqueue } = await started()
	await expect(
		db.transaction().execute(async trx => {
			await jobs.enqueue(trx, 'work', [{ n: 1 }])
			await jobs.enqueue(trx, 'unknown', [{ n: 1 }])
		})
	).rejects.toThrow(/No worker was started/)
	await enqueue([{ n: 2 }])
	jobs.wake('work')
	expect(run).not.toHaveBeenCalled()

	await jobs.drain()
	expect(itemsRun(run)).toEqual([2])
})

test('a queue that gives way still finishes on a server that is never idle', async () => {
	const { jobs, run, enqueue } = await started({ queue: { givesWay: true } })
	await enqueue(numbered(20))
	let busy = true
	const spin = () => busy && setImmediate(spin)
	spin()
	await jobs.drain()
	busy = false
	expect(run).toHaveBeenCalledTimes(20)
})

test('drain runs the jobs that jobs queue', async () => {
	const { jobs, run, enqueue } = await started()
	run.mockImplementation(({ n }) => enqueue(n < 2 ? [{ n: n + 1 }] : []))
	await enqueue([{ n: 0 }])
	await jobs.drain()
	expect(itemsRun(run)).toEqual([0, 1, 2])
})

test('a delayed job waits for the clock, across a restart', async () => {
	const first = await started()
	const startAfter = new Date(Date.now() + 60 * 24 * HOUR).toISOString()
	await first.enqueue([{ n: 1 }], { startAfter })
	await first.close()

	const { run, later } = await started({ env: first.env })
	await later(60 * 24 * HOUR - HOUR)
	expect(run).not.toHaveBeenCalled()
	await later(HOUR)
	expect(itemsRun(run)).toEqual([1])
})

test('a failing job is retried alone, and told of its last try', async () => {
	const { run, enqueue, later } = await started({ queue: { retries: 2 } })
	run.mockImplementation(async ({ n }) => {
		if (n === 0) throw new Error('Not yet')
	})
	await enqueue(numbered(2))
	await later(0)
	expect(itemsRun(run)).toEqual([0, 1])

	for (let hour = 0; hour < 4; hour++) await later(HOUR)
	expect(run.mock.calls.slice(2)).toEqual([
		[{ n: 0 }, { retry: 1, last: false }],
		[{ n: 0 }, { retry: 2, last: true }]
	])
})

test('a job outlasts an outage of days, and runs within an hour of its end', async () => {
	const { run, enqueue, later } = await started()
	run.mockRejectedValue(new Error('Down'))
	await enqueue([{ n: 1 }])
	for (let hour = 0; hour < 5 * 24; hour++) await later(HOUR + 1000)

	run.mockReset()
	await later(HOUR + 1000)
	expect(itemsRun(run)).toEqual([1])
})

test('cron keeps London time, and missed runs become one', async () => {
	const clock = testClock()
	const year = new Date().getUTCFullYear() + 1
	await clock.advance(Date.UTC(year, 6, 1, 1, 30) - Date.now())
	const { run, later } = await started({
		clock,
		queue: { cron: '0 3 * * *' }
	})

	await later(0)
	expect(run).toHaveBeenCalledTimes(0)
	await later(HOUR)
	expect(run).toHaveBeenCalledTimes(1)
	await later(5 * 24 * HOUR)
	expect(run).toHaveBeenCalledTimes(2)
	await later(24 * HOUR)
	expect(run).toHaveBeenCalledTimes(3)
})

test('a cron job whose next run was never booked carries on, with no restart', async () => {
	vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
	onTestFinished(() => void vi.useRealTimers())
	const { db } = await started({ poll: true, queue: { cron: '0 3 * * *' } })
	const booked = sql`from pgboss.job where name = 'work'`
	for (let loss = 0; loss < 2; loss++) {
		await sql`delete ${booked}`.execute(db)
		await expect
			.poll(
				async () => {
					vi.advanceTimersByTime(30_000)
					return (await sql`select ${booked}`.execute(db)).rows
				},
				{ timeout: 10_000 }
			)
			.toHaveLength(1)
	}
})

test('a woken queue works through its backlog', async () => {
	const { jobs, run, enqueue } = await started({ poll: true })
	const all = Promise.withResolvers()
	run.mockImplementation(async () => {
		if (run.mock.calls.length === 200) all.resolve()
	})
	await enqueue(numbered(200))
	jobs.wake('work')
	await all.promise
	expect(itemsRun(run)).toEqual(numbered(200).map(({ n }) => n))
})

test('a job whose process died is run again', async () => {
	const first = await started()
	await first.enqueue([{ n: 1 }])
	await sql`
		update pgboss.job set state = 'active', started_on = now(), heartbeat_on = now()
	`.execute(first.db)
	await first.close()

	const clock = testClock()
	await clock.advance(60_000)
	const { run, later } = await started({ env: first.env, clock, poll: true })
	await vi.waitUntil(
		async () => {
			await later(60_000)
			return run.mock.calls.length
		},
		{ timeout: 20_000 }
	)
	expect(run.mock.calls).toEqual([[{ n: 1 }, { retry: 1, last: false }]])
})

test('closing lets a running job finish', async () => {
	const first = await started({ poll: true })
	const begun = Promise.withResolvers()
	const release = Promise.withResolvers()
	first.run.mockImplementation(() => {
		begun.resolve()
		return release.promise
	})
	await first.enqueue([{ n: 1 }])
	first.jobs.wake('work')
	await begun.promise
	const closing = first.close()
	release.resolve()
	await closing

	const { db } = await started({ env: first.env })
	const stored = sql`select state from pgboss.job where name = 'work'`
	expect((await stored.execute(db)).rows).toEqual([{ state: 'completed' }])
})

test.runIf(onPostgres)('instances share the jobs, each run once', async () => {
	const env = await freshEnv()
	const [one, two] = await Promise.all([started({ env }), started({ env })])
	await one.enqueue(numbered(100))
	await Promise.all([one.jobs.drain(), two.jobs.drain()])
	expect(itemsRun(one.run, two.run)).toEqual(numbered(100).map(({ n }) => n))
})

test.runIf(onPostgres)('instances share one run of a cron job', async () => {
	const shared = {
		env: await freshEnv(),
		clock: testClock(),
		queue: { cron: '0 3 * * *' }
	}
	const [one, two] = await Promise.all([started(shared), started(shared)])
	await shared.clock.advance(25 * HOUR)
	await Promise.all([one.jobs.drain(), two.jobs.drain()])
	expect([...one.run.mock.calls, ...two.run.mock.calls]).toHaveLength(1)
})
