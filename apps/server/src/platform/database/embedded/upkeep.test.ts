import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { upkeepWorker } from '#platform/database/embedded/upkeep'
import { onPostgres } from '#test/database'
import { freshEnv, quietPlatform } from '#test/platform'

test.skipIf(onPostgres)(
	'a database whose rows only change stops growing',
	async () => {
		const { db } = await quietPlatform(await freshEnv())
		await sql`
		create table notes as select md5(n::text) as text from generate_series(1, 2000) n
	`.execute(db)

		async function sizeAfter(runs) {
			for (let run = 0; run < runs; run++) {
				await sql`update notes set text = md5(text)`.execute(db)
				await upkeepWorker(db).run()
			}
			const { rows } = await sql`
			select pg_table_size('notes') + pg_table_size('pg_statistic') as bytes
		`.execute(db)
			return rows[0].bytes
		}

		const settled = await sizeAfter(4)
		expect(await sizeAfter(10)).toBeLessThanOrEqual(settled + 16 * 1024)
	}
)
