import { waitForLock } from 'fs-native-extensions'
import { createHash, randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'

import { readConfig } from '#platform/config'
import { MIGRATIONS_DIR, knownMigrations } from '#platform/database/migrate'
import { openPlatform } from '#platform/platform'

export interface TestSettings {
	env: Record<string, string> & { DATA_DIR: string }
	remove(): Promise<void>
}

interface Options {
	/** The embedded database, even where TEST_DATABASE_URL is set. */
	embedded?: boolean
	/** No tables at all, as before a first start. */
	empty?: boolean
}

const serverUrl = process.env.TEST_DATABASE_URL ?? ''
export const onPostgres = serverUrl !== ''

async function templateName(): Promise<string> {
	const hash = createHash('sha256')
	for (const name of await knownMigrations())
		hash.update(name).update(
			await readFile(new URL(`${name}.sql`, MIGRATIONS_DIR))
		)
	for (const library of ['pg-boss', '@electric-sql/pglite'])
		hash.update(await readFile(new URL(import.meta.resolve(library))))
	return `crime_watch_template_${hash.digest('hex').slice(0, 16)}`
}

async function migrateOnce(env: Record<string, string>): Promise<void> {
	const platform = await openPlatform(
		readConfig({ ...env, SECRET: 'a template holds nothing to protect' })
	)
	// Each copy takes a secret of its own.
	await platform.db.deleteFrom('installation').execute()
	await platform.close()
}

function urlOf(database: string): string {
	const url = new URL(serverUrl)
	url.pathname = database
	return url.href
}

async function asAdmin(work: (admin: pg.Client) => Promise<unknown>) {
	const admin = new pg.Client(serverUrl)
	await admin.connect()
	try {
		await work(admin)
	} finally {
		await admin.end()
	}
}

async function ensurePostgresTemplate(template: string, dataDir: string) {
	await asAdmin(async admin => {
		await admin.query('select pg_advisory_lock(hashtext($1))', [template])
		const found = await admin.query(
			'select from pg_database where datname = $1',
			[template]
		)
		if (found.rowCount) return
		const draft = `${template}_draft`
		await admin.query(`drop database if exists ${draft} with (force)`)
		await admin.query(`create database ${draft}`)
		await migrateOnce({ DATA_DIR: dataDir, DATABASE_URL: urlOf(draft) })
		await admin.query(`alter database ${draft} rename to ${template}`)
	})
}

async function copyEmbeddedTemplate(dataDir: string): Promise<void> {
	const template = join(tmpdir(), await templateName())
	const ready = join(template, 'ready')
	const lock = await open(`${template}.lock`, 'a')
	try {
		await waitForLock(lock.fd)
		if (!existsSync(ready)) {
			await migrateOnce({ DATA_DIR: template })
			await writeFile(ready, '')
		}
	} finally {
		await lock.close()
	}
	await cp(join(template, 'database'), join(dataDir, 'database'), {
		recursive: true
	})
}

/** A fresh data folder and a migrated database, copied from a template. */
export async function testSettings(
	options: Options = {}
): Promise<TestSettings> {
	const dataDir = await mkdtemp(join(tmpdir(), 'crime-watch-'))
	const removeFolder = () => rm(dataDir, { recursive: true, force: true })

	if (options.embedded || !onPostgres) {
		if (!options.empty) await copyEmbeddedTemplate(dataDir)
		return { env: { DATA_DIR: dataDir }, remove: removeFolder }
	}

	const template = options.empty ? 'template0' : await templateName()
	if (!options.empty) await ensurePostgresTemplate(template, dataDir)
	const name = `crime_watch_test_${randomBytes(8).toString('hex')}`
	await asAdmin(admin =>
		admin.query(`create database ${name} template ${template}`)
	)
	return {
		env: { DATA_DIR: dataDir, DATABASE_URL: urlOf(name) },
		async remove() {
			await asAdmin(admin =>
				admin.query(`drop database ${name} with (force)`)
			)
			await removeFolder()
		}
	}
}
