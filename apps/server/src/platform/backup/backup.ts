import { sql } from 'kysely'
import { existsSync } from 'node:fs'
import { buffer } from 'node:stream/consumers'

import {
	type Entry,
	FORMAT,
	type Manifest,
	jsonEntry,
	writeArchive
} from '#platform/backup/archive'
import { dumpRows, dumpSequences } from '#platform/backup/rows'
import { appliedMigrations } from '#platform/database/migrate'
import type { Db } from '#platform/database/tables'
import { CRON_KEY } from '#platform/jobs/runner'
import { loadSecret } from '#platform/keys'
import type { Platform } from '#platform/platform'

export interface WaitingJobs {
	queue: string
	startAfter: string
	items: object[]
}

export interface Totals {
	rows: number
	files: number
}

async function waitingJobs(trx: Db): Promise<WaitingJobs[]> {
	const { rows } = await sql<WaitingJobs>`
		select name as queue, start_after as "startAfter", json_agg(data) as items
		from pgboss.job
		where state <= 'active' and singleton_key is distinct from ${CRON_KEY}
		group by name, start_after
	`.execute(trx)
	return rows
}

async function* databaseEntries(
	{ db, config, clock }: Platform,
	totals: Totals
): AsyncIterable<Entry> {
	const snapshot = await db
		.startTransaction()
		.setIsolationLevel('repeatable read')
		.setAccessMode('read only')
		.execute()
	try {
		yield jsonEntry('manifest.json', {
			format: FORMAT,
			createdAt: clock.now().toISOString(),
			migrations: await appliedMigrations(snapshot),
			secret: await loadSecret(config)
		} satisfies Manifest)
		for await (const rows of dumpRows(snapshot)) {
			yield jsonEntry(`rows/${rows.table}/${totals.rows}.json`, rows)
			totals.rows += rows.values.length
		}
		yield jsonEntry('sequences.json', await dumpSequences(snapshot))
		yield jsonEntry('jobs.json', await waitingJobs(snapshot))
	} finally {
		await snapshot.rollback().execute()
	}
}

/** One moment of the database, then the files, while the server serves. */
export async function backUp(
	platform: Platform,
	path: string
): Promise<Totals> {
	if (existsSync(path))
		throw new Error(`${path} already exists. Choose another name.`)
	const totals: Totals = { rows: 0, files: 0 }

	async function* entries(): AsyncIterable<Entry> {
		yield* databaseEntries(platform, totals)
		// A file is stored before its row, so every row above finds its file.
		for await (const key of platform.storage.list()) {
			const file = await platform.storage.get(key)
			if (!file) continue
			yield { name: `files/${key}`, content: await buffer(file) }
			totals.files += 1
		}
	}

	await writeArchive(path, entries())
	return totals
}
