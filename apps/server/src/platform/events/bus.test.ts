import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'

import { createLocalBus } from '#platform/events/bus'
import { LISTENER_NAME, openSharedBus } from '#platform/events/shared-bus'
import { createLog } from '#platform/log'
import { onPostgres } from '#test/database'
import { freshEnv, quietPlatform } from '#test/platform'

const PATIENTLY = { timeout: 20_000 }

function listenTo(bus) {
	const heard = []
	const missed = vi.fn()
	bus.subscribe({ message: message => heard.push(message), missed })
	return { heard, missed }
}

async function instance(env) {
	const platform = await quietPlatform(env)
	return { ...platform, ...listenTo(platform.bus) }
}

test('one listener’s fault keeps a message from nobody else', () => {
	const bus = createLocalBus(createLog('silent'))
	bus.subscribe({ message: () => JSON.parse('{'), missed() {} })
	const { heard } = listenTo(bus)
	bus.publish({ n: 1 })
	expect(heard).toEqual([{ n: 1 }])
})

test.runIf(onPostgres)(
	'instances hear each other once, in order, at any size',
	async () => {
		const env = await freshEnv()
		const all = [
			await instance(env),
			await instance(env),
			await instance(env)
		]
		const messagesFrom = from =>
			Array.from({ length: 40 }, (_, n) => ({
				from,
				n,
				text: n % 10 ? 'short' : '🚨'.repeat(30_000)
			}))

		await Promise.all(
			[0, 1].map(async from => {
				for (const message of messagesFrom(from)) {
					all[from].bus.publish(message)
					expect(all[from].heard.at(-1)).toBe(message)
					if (message.n % 7 === 0)
						await sql`select 1`.execute(all[from].db)
				}
			})
		)

		await vi.waitUntil(
			() => all.every(one => one.heard.length >= 80),
			PATIENTLY
		)
		for (const { heard } of all)
			for (const from of [0, 1])
				expect(heard.filter(one => one.from === from)).toEqual(
					messagesFrom(from)
				)
	}
)

test.runIf(onPostgres)(
	'a lost connection tells both sides to catch up',
	async () => {
		const env = await freshEnv()
		const steady = await instance(env)
		const cutOff = await instance(env)
		await sql`
		select pg_terminate_backend(pid) from (
			select pid from pg_stat_activity
			where datname = current_database() and application_name = ${LISTENER_NAME}
			order by backend_start desc limit 1
		) newest
	`.execute(steady.db)

		await vi.waitUntil(() => steady.missed.mock.calls.length, PATIENTLY)
		expect(cutOff.missed).toHaveBeenCalled()
		steady.bus.publish({ n: 1 })
		await expect.poll(() => cutOff.heard, PATIENTLY).toEqual([{ n: 1 }])
	}
)

test.runIf(onPostgres)(
	'an instance that stops in good order is not missed',
	async () => {
		const { DATABASE_URL } = await freshEnv()
		vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
		onTestFinished(() => void vi.useRealTimers())
		const open = () => openSharedBus(DATABASE_URL, createLog('silent'))
		const staying = await open()
		const { heard, missed } = listenTo(staying)
		await (await open()).close()

		const witness = await open()
		const toWitness = listenTo(witness)
		for (let beat = 1; beat <= 10; beat++) {
			staying.publish({ beat })
			witness.publish({ beat })
			await expect
				.poll(() => heard.length + toWitness.heard.length)
				.toBe(beat * 4)
			vi.advanceTimersByTime(2000)
		}
		await Promise.all([staying.close(), witness.close()])
		expect(missed).not.toHaveBeenCalled()
	}
)
