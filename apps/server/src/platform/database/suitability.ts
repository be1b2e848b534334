import { sql } from 'kysely'

import { ConfigError } from '#platform/config'
import type { Db } from '#platform/database/tables'

/** PostgreSQL installed without a locale makes SQL_ASCII databases, in which searches fail. */
export async function checkSuitable(db: Db): Promise<void> {
	const { rows } = await sql<{ encoding: string; mayCreate: boolean }>`
		select current_setting('server_encoding') as encoding,
			has_database_privilege(current_database(), 'create') as "mayCreate"
	`.execute(db)
	if (rows[0]?.encoding !== 'UTF8')
		throw new ConfigError(
			'DATABASE_URL must name a database encoded in UTF8.'
		)
	if (!rows[0].mayCreate)
		throw new ConfigError(
			'DATABASE_URL must name a role that owns the database.'
		)
}
