import { sql } from 'kysely'
import { existsSync } from 'node:fs'

import {
	FORMAT,
	type Manifest,
	readArchive,
	readJson
} from '#platform/backup/archive'
import type { Totals, WaitingJobs } from '#platform/backup/backup'
import {
	type Rows,
	type Sequences,
	listTables,
	loadSequences,
	replaceRows
} from '#platform/backup/rows'
import {
	hasUnfinishedRestore,
	markUnfinished
} from '#platform/backup/unfinished'
import type { Config } from '#platform/config'
import { openDatabase } from '#platform/database/database'
import {
	migrate,
	newerRelease,
	refuseIfNewer
} from '#platform/database/migrate'
import { checkSuitable } from '#platform/database/suitability'
import type { Db } from '#platform/database/tables'
import { hasCode, writeDurably } from '#platform/disk'
import { LISTENER_NAME } from '#platform/events/shared-bus'
import { loadSecret, secretFile } from '#platform/keys'
import type { Log } from '#platform/log'
import { openStorage } from '#platform/storage/open-storage'
import type { Storage } from '#platform/storage/storage'

export interface Restored extends Totals {
	createdAt: string
	jobs: WaitingJobs[]
}

const OCCUPIED =
	'There is an installation here already. To erase it and restore over it, add --replace.'

/** Reads the whole file, so that damage is found before anything changes. */
async function readManifest(path: string): Promise<Manifest> {
	let manifest: Manifest | undefined
	try {
		for await (const entry of readArchive(path))
			if (entry.name === 'manifest.json')
				manifest = readJson(entry) as Manifest
	} catch (cause) {
		const problem = hasCode(cause, 'ENOENT', 'EACCES', 'EISDIR')
			? 'cannot be read'
			: 'is damaged, or is not a backup'
		throw new Error(`${path} ${problem}. Nothing was changed.`, { cause })
	}
	if (!manifest?.migrations)
		throw new Error(`${path} is not a backup. Nothing was changed.`)
	if (manifest.format > FORMAT) throw newerRelease(path)
	await refuseIfNewer(path, manifest.migrations)
	return manifest
}

async function checkTarget(db: Db, replace: boolean): Promise<void> {
	const { rows: servers } = await sql`
		select from pg_stat_activity
		where datname = current_database() and application_name = ${LISTENER_NAME}
	`.execute(db)
	if (servers.length > 0)
		throw new Error(
			'Stop every server that uses this database, then restore.'
		)
	if (replace || (await hasUnfinishedRestore(db))) return
	if ((await listTables(db)).length > 0) throw new Error(OCCUPIED)
}

async function checkSecretFits(
	config: Config,
	secret: string,
	replace: boolean
): Promise<void> {
	if (!config.secret && (replace || !existsSync(secretFile(config)))) return
	if ((await loadSecret(config)) === secret) return
	throw new Error(
		config.secret
			? 'SECRET is not the one that this backup was made with. Unset it, and the restore will write the right one to DATA_DIR/secret.'
			: OCCUPIED
	)
}

async function erase(db: Db): Promise<void> {
	await db.transaction().execute(async trx => {
		await markUnfinished(trx)
		await sql`drop schema if exists pgboss, public cascade`.execute(trx)
		await sql`create schema public`.execute(trx)
	})
}

async function loadDatabase(
	db: Db,
	path: string
): Promise<Pick<Restored, 'rows' | 'jobs'>> {
	const loaded = { rows: 0, jobs: [] as WaitingJobs[] }
	await db.transaction().execute(trx =>
		replaceRows(trx, async insert => {
			for await (const entry of readArchive(path)) {
				if (entry.name.startsWith('files/')) break
				if (entry.name === 'jobs.json')
					loaded.jobs = readJson(entry) as WaitingJobs[]
				if (entry.name === 'sequences.json')
					await loadSequences(trx, readJson(entry) as Sequences)
				if (entry.name.startsWith('rows/')) {
					const rows = readJson(entry) as Rows
					await insert(rows)
					loaded.rows += rows.values.length
				}
			}
		})
	)
	await sql`analyze`.execute(db)
	return loaded
}

async function loadFiles(storage: Storage, path: string): Promise<Set<string>> {
	const keys = new Set<string>()
	for await (const { name, content } of readArchive(path)) {
		if (!name.startsWith('files/')) continue
		const key = name.slice('files/'.length)
		await storage.put(key, content)
		keys.add(key)
	}
	return keys
}

/**
 * Puts back the secret, rows and files, under the tables that the backup was
 * made with. The caller upgrades them, and then marks the restore finished.
 */
export async function restoreData(
	config: Config,
	path: string,
	{ replace, log }: { replace: boolean; log: Log }
): Promise<Restored> {
	const { secret, migrations, createdAt } = await readManifest(path)
	await checkSecretFits(config, secret, replace)
	const storage = openStorage(config)
	// Listed first, so that a store which cannot be reached costs no data.
	const filesBefore: string[] = []
	for await (const key of storage.list()) filesBefore.push(key)
	const database = await openDatabase(config, log)
	try {
		const { db } = database
		await checkSuitable(db)
		await checkTarget(db, replace)
		await erase(db)
		await migrate(db, migrations)
		const loaded = await loadDatabase(db, path)
		const files = await loadFiles(storage, path)
		if (replace)
			for (const key of filesBefore)
				if (!files.has(key)) await storage.remove(key)
		if (!config.secret) await writeDurably(secretFile(config), secret)
		return { ...loaded, files: files.size, createdAt }
	} finally {
		await database.close()
	}
}
