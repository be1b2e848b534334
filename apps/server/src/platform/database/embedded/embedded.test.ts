import { sql } from 'kysely'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { syncBuiltinESMExports } from 'node:module'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { upkeepWorker } from '#platform/database/embedded/upkeep'
import { onPostgres } from '#test/database'
import { freshEnv, quietPlatform } from '#test/platform'

const WRITER = `
	import { sql } from 'kysely'
	import { readConfig } from '#platform/config'
	import { openPlatform } from '#platform/platform'
	const { db } = await openPlatform(readConfig(process.env))
	await sql\`create table notes (n int primary key)\`.execute(db)
	for (let n = 1; ; n++) {
		await sql\`insert into notes values (\${n})\`.execute(db)
		console.log(n)
	}`

function spyOnFs(name) {
	const spy = vi.spyOn(fs, name)
	syncBuiltinESMExports()
	onTestFinished(() => {
		spy.mockRestore()
		syncBuiltinESMExports()
	})
	return spy
}

async function withNotes() {
	const env = await freshEnv()
	const platform = await quietPlatform(env)
	const { db } = platform
	await sql`create table notes (n int primary key)`.execute(db)
	const add = n => sql`insert into notes values (${n})`.execute(db)
	return { ...platform, env, add }
}

const notesIn = async db =>
	(await sql`select n from notes order by n`.execute(db)).rows.map(
		row => row.n
	)

const snapshotOf = folder =>
	fs
		.readdirSync(folder, { recursive: true })
		.map(name => `${name} ${fs.statSync(join(folder, name)).mtimeMs}`)

describe.skipIf(onPostgres)('the embedded database', () => {
	test('syncs every commit to disk', async () => {
		const { add } = await withNotes()
		const fsync = spyOnFs('fsyncSync')
		for (let n = 1; n <= 20; n++) {
			fsync.mockClear()
			await add(n)
			expect(fsync).toHaveBeenCalled()
		}
	})

	test('admits one process, and keeps its writes past kill -9', async () => {
		const env = await freshEnv()
		const writer = spawn(
			process.execPath,
			['--input-type=module', '-e', WRITER],
			{
				cwd: import.meta.dirname,
				env,
				stdio: ['ignore', 'pipe', 'inherit']
			}
		)
		onTestFinished(() => void writer.kill('SIGKILL'))
		const ended = once(writer, 'close')
		let acknowledged = 0
		createInterface(writer.stdout).on(
			'line',
			line => (acknowledged = +line)
		)
		await vi.waitUntil(() => acknowledged > 50, { timeout: 50_000 })

		await expect(quietPlatform(env)).rejects.toThrow(/in use by another/)
		writer.kill('SIGKILL')
		await ended

		const notes = await notesIn((await quietPlatform(env)).db)
		expect(notes.at(-1)).toBe(notes.length)
		expect(notes.length).toBeGreaterThanOrEqual(acknowledged)
	})

	test('reports a full disk, then recovers with nothing lost', async () => {
		const { db, add } = await withNotes()
		await add(1)
		const write = spyOnFs('writeSync').mockImplementation(() => {
			throw Object.assign(new Error('Full'), { code: 'ENOSPC' })
		})
		await expect(add(2)).rejects.toThrow(/No space left on device/)
		write.mockReset()

		await add(3)
		expect(await notesIn(db)).toEqual([1, 3])
	})

	test('begins again after a first start that was cut short', async () => {
		const env = await freshEnv({ empty: true })
		fs.mkdirSync(join(env.DATA_DIR, 'database'))
		fs.writeFileSync(join(env.DATA_DIR, 'database/PG_VERSION'), '19')
		fs.writeFileSync(join(env.DATA_DIR, 'database.unfinished'), '')

		const { db } = await quietPlatform(env)
		expect(
			await db.selectFrom('installation').selectAll().execute()
		).toHaveLength(1)
		expect(fs.readdirSync(env.DATA_DIR)).not.toContain(
			'database.unfinished'
		)
	})

	test('leaves a folder from a newer release untouched', async () => {
		const env = await freshEnv()
		const folder = join(env.DATA_DIR, 'database')
		const before = snapshotOf(folder)
		for (const release of [
			{ format: 2, migrations: [] },
			{ format: 1, migrations: ['999-later'] }
		]) {
			const text = JSON.stringify(release)
			fs.writeFileSync(join(env.DATA_DIR, 'release.json'), text)
			await expect(quietPlatform(env)).rejects.toThrow(/newer release/)
		}
		expect(snapshotOf(folder)).toEqual(before)
	})

	test('stays on the PostgreSQL that wrote existing folders', async () => {
		const { DATA_DIR } = await freshEnv()
		const version = fs.readFileSync(join(DATA_DIR, 'database/PG_VERSION'))
		expect(version.toString().trim()).toBe('19')
	})

	test('gives the event loop a turn between queries', async () => {
		const { add } = await withNotes()
		for (let n = 1; n <= 5; n++) {
			const turn = vi.fn()
			setImmediate(turn)
			await add(n)
			expect(turn).toHaveBeenCalled()
		}
	})

	test('fails rather than hangs if a transaction waits on itself', async () => {
		const { db, add } = await withNotes()
		vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
		onTestFinished(() => void vi.useRealTimers())

		const stuck = db.transaction().execute(async () => {
			const outside = add(1).catch(error => error)
			await vi.waitUntil(() => vi.getTimerCount() > 0)
			vi.runOnlyPendingTimers()
			throw await outside
		})
		await expect(stuck).rejects.toThrow(/timeout exceeded/)
		expect(await notesIn(db)).toEqual([])
	})

	test('vacuums, analyses and checkpoints in its upkeep', async () => {
		const { db } = await withNotes()
		await sql`insert into notes select generate_series(1, 5000)`.execute(db)
		await sql`delete from notes where n > 10`.execute(db)
		const state = sql`
			select reltuples, pg_relation_size(oid) as size,
				(pg_control_checkpoint()).checkpoint_lsn as checkpoint
			from pg_class where relname = 'notes'`
		const [before] = (await state.execute(db)).rows

		await upkeepWorker(db).run({}, { retry: 0, last: true })

		const [after] = (await state.execute(db)).rows
		expect(after.reltuples).toBe(10)
		expect(after.size).toBeLessThan(before.size)
		expect(after.checkpoint).not.toBe(before.checkpoint)
	})
})
