import { sql } from 'kysely'
import { type Migration, Migrator } from 'kysely/migration'
import { readFile, readdir } from 'node:fs/promises'

import { ConfigError } from '#platform/config'
import type { Db } from '#platform/database/tables'

export const MIGRATIONS_DIR = new URL('../../../migrations/', import.meta.url)

export async function knownMigrations(): Promise<string[]> {
	const files = await readdir(MIGRATIONS_DIR)
	return files
		.filter(file => file.endsWith('.sql'))
		.map(file => file.slice(0, -'.sql'.length))
		.sort()
}

export async function appliedMigrations(db: Db): Promise<string[]> {
	const table = await sql<{
		found: string | null
	}>`select to_regclass('kysely_migration') as found`.execute(db)
	if (!table.rows[0]?.found) return []
	const { rows } = await sql<{
		name: string
	}>`select name from kysely_migration order by name`.execute(db)
	return rows.map(row => row.name)
}

export function newerRelease(subject: string): ConfigError {
	return new ConfigError(
		`${subject} was made by a newer release of Crime Watch and has been left as it is. Upgrade to use it.`
	)
}

export async function refuseIfNewer(
	subject: string,
	migrations: string[]
): Promise<void> {
	const known = await knownMigrations()
	if (migrations.some(name => !known.includes(name)))
		throw newerRelease(subject)
}

function fromFile(name: string): Migration {
	return {
		async up(db) {
			const file = new URL(`${name}.sql`, MIGRATIONS_DIR)
			await sql.raw(await readFile(file, 'utf8')).execute(db)
		}
	}
}

/** Applies what is missing, in one transaction and one instance at a time. */
export async function migrate(db: Db, only?: string[]): Promise<void> {
	const applied = await appliedMigrations(db)
	await refuseIfNewer('The database', applied)
	const wanted = only ?? (await knownMigrations())
	if (wanted.every(name => applied.includes(name))) return

	const migrations = Object.fromEntries(
		wanted.map(name => [name, fromFile(name)])
	)
	const { error, results } = await new Migrator({
		db,
		allowUnorderedMigrations: true,
		provider: { getMigrations: () => Promise.resolve(migrations) }
	}).migrateToLatest()
	if (!error) return
	const failed = results?.find(result => result.status === 'Error')
	throw new Error(
		`Migration ${failed?.migrationName ?? 'set-up'} failed: ${(error as Error).message}`,
		{ cause: error }
	)
}
