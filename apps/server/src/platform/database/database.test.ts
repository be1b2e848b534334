import * as fc from 'fast-check'
import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { appliedMigrations, knownMigrations } from '#platform/database/migrate'
import { createStatementNames } from '#platform/database/statement-names'
import { onPostgres } from '#test/database'
import { freshEnv, quietPlatform } from '#test/platform'

const rowsOf = async (db, query) => (await query.execute(db)).rows

test('values come back in one form from either database', async () => {
	const { db } = await quietPlatform(await freshEnv())
	const query = sql`select
		'2027-07-01 00:30:00+01'::timestamptz as summer,
		'2027-01-06 07:06:38.123987Z'::timestamptz as fine,
		array['2027-01-06 07:06:38.5Z'::timestamptz, null] as instants,
		'2027-07-01'::date as day, array['2027-07-01'::date] as days,
		count(*) as count, ${JSON.stringify(['a'])}::jsonb as json,
		${['a,b', '"']}::text[] as texts`

	expect(await rowsOf(db, query)).toEqual([
		{
			summer: '2027-06-30T23:30:00.000Z',
			fine: '2027-01-06T07:06:38.123Z',
			instants: ['2027-01-06T07:06:38.500Z', null],
			day: '2027-07-01',
			days: ['2027-07-01'],
			count: 1,
			json: ['a'],
			texts: ['a,b', '"']
		}
	])

	const min = new Date('1900-01-01')
	const max = new Date('9999-01-01')
	await fc.assert(
		fc.asyncProperty(
			fc.date({ min, max, noInvalidDate: true }),
			async date => {
				const at = date.toISOString()
				const echo = sql`select ${at}::timestamptz as at`
				expect(await rowsOf(db, echo)).toEqual([{ at }])
			}
		),
		{ seed: 1 }
	)
})

test('errors and rollbacks leave other callers’ replies in step', async () => {
	const { db } = await quietPlatform(await freshEnv())
	await sql`create table kept (n int primary key, filler text)`.execute(db)
	const filler = 'é'.repeat(100_000)

	const outcomes = await Promise.all(
		Array.from({ length: 30 }, (_, n) =>
			db
				.transaction()
				.execute(async trx => {
					await sql`insert into kept values (${n}, ${filler})`.execute(
						trx
					)
					const check = sql`select ${n}::int as n, 1 / ${n % 3}::int`
					return (await rowsOf(trx, check))[0].n
				})
				.catch(error => error.code)
		)
	)

	expect(outcomes).toEqual(outcomes.map((_, n) => (n % 3 ? n : '22012')))
	expect(await rowsOf(db, sql`select filler from kept`)).toEqual(
		Array(20).fill({ filler })
	)
})

test('a constraint that fails at commit is an error', async () => {
	const { db } = await quietPlatform(await freshEnv())
	await sql`create table late (n int unique deferrable initially deferred)`.execute(
		db
	)
	const twice = sql`insert into late values (${1}), (${1})`

	const refused = { code: '23505' }
	await expect(twice.execute(db)).rejects.toMatchObject(refused)
	await expect(
		db.transaction().execute(trx => twice.execute(trx))
	).rejects.toMatchObject(refused)
	expect(await rowsOf(db, sql`select n from late`)).toEqual([])
})

test('repeated SQL is prepared', async () => {
	const { db } = await quietPlatform(await freshEnv())
	const prepared = await db.connection().execute(async one => {
		for (const n of [1, 2, 3])
			await sql`select ${n}::int as again`.execute(one)
		return rowsOf(one, sql`select statement from pg_prepared_statements`)
	})
	expect(prepared).toContainEqual({ statement: 'select $1::int as again' })
})

test('prepared statements are bounded in number', () => {
	const nameOf = createStatementNames()
	const names = Array.from({ length: 5000 }, (_, n) => {
		nameOf(`select ${n}`, 1)
		return nameOf(`select ${n}`, 1)
	})
	expect(new Set(names.filter(Boolean)).size).toBe(800)
	expect(nameOf('select 0', 1)).toBe(names[0])
})

test('a database from a newer release is refused', async () => {
	const env = await freshEnv()
	const first = await quietPlatform(env)
	await sql`insert into kysely_migration values ('999-later', '2099')`.execute(
		first.db
	)
	await first.close()

	await expect(quietPlatform(env)).rejects.toThrow(/newer release/)
})

test.runIf(onPostgres)(
	'instances that start together migrate once',
	async () => {
		const env = await freshEnv({ empty: true })
		const [{ db }] = await Promise.all(
			[1, 2, 3].map(() => quietPlatform(env))
		)
		expect(await appliedMigrations(db)).toEqual(await knownMigrations())
	}
)

test.runIf(onPostgres)('lost connections are replaced', async () => {
	const { db } = await quietPlatform(await freshEnv())
	const cutOthers = sql`
		select pg_terminate_backend(pid, 5000) from pg_stat_activity
		where datname = current_database() and pid <> pg_backend_pid()`

	await expect(
		db.transaction().execute(async trx => {
			await cutOthers.execute(db)
			await sql`select 1`.execute(trx)
		})
	).rejects.toThrow()
	await expect.poll(() => rowsOf(db, sql`select 1 as n`)).toEqual([{ n: 1 }])
})

test.runIf(onPostgres)(
	'a database that is not there names the setting',
	async () => {
		const env = await freshEnv()
		await expect(
			quietPlatform({
				...env,
				DATABASE_URL: `${env.DATABASE_URL}_missing`
			})
		).rejects.toThrow(/^DATABASE_URL cannot be used: .*does not exist/)
	}
)
