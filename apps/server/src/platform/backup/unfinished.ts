import { sql } from 'kysely'

import type { Db } from '#platform/database/tables'

// An empty schema stands for as long as a restore is under way. Until the
// last step, the data could let people who have been removed back in.

export async function markUnfinished(db: Db): Promise<void> {
	await sql`create schema if not exists unfinished_restore`.execute(db)
}

export async function markFinished(db: Db): Promise<void> {
	await sql`drop schema unfinished_restore`.execute(db)
}

export async function hasUnfinishedRestore(db: Db): Promise<boolean> {
	const { rows } = await sql`
		select from pg_namespace where nspname = 'unfinished_restore'
	`.execute(db)
	return rows.length > 0
}
