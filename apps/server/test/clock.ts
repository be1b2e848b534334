import { sql } from 'kysely'

import type { Clock } from '#platform/clock'
import type { Db } from '#platform/database/tables'

export interface TestClock extends Clock {
	advance(ms: number): Promise<void>
}

/** pg-boss reads the time through this one function. */
async function setJobTime(db: Db, aheadMs: number): Promise<void> {
	await sql`
		create or replace function pgboss.job_now() returns timestamptz
		language sql stable
		as $$ select pg_catalog.now() + ${sql.lit(`${aheadMs} ms`)}::interval $$
	`.execute(db)
}

/** Keeps real time, plus however far it has been advanced. */
export function testClock(): TestClock {
	const databases = new Set<Db>()
	let aheadMs = 0

	return {
		now: () => new Date(Date.now() + aheadMs),
		async advance(ms) {
			aheadMs += ms
			for (const db of databases) await setJobTime(db, aheadMs)
		},
		async steer(db) {
			databases.add(db)
			if (aheadMs !== 0) await setJobTime(db, aheadMs)
			return async () => {
				databases.delete(db)
				if (aheadMs !== 0 && databases.size === 0)
					await setJobTime(db, 0)
			}
		}
	}
}
