import { sql } from 'kysely'

import type { Db } from '#platform/database/tables'

/** Values in PostgreSQL's own text form, which every version reads back. */
export interface Rows {
	table: string
	columns: string[]
	values: (string | null)[][]
}

export type Sequences = { name: string; value: string }[]

interface Table {
	name: string
	columns: string[]
	types: string[]
}

const ROWS_AT_ONCE = 2000

export async function listTables(db: Db): Promise<Table[]> {
	const { rows } = await sql<Table>`
		select relname as name,
			array_agg(attname::text order by attnum) as columns,
			array_agg(format_type(atttypid, atttypmod) order by attnum) as types
		from pg_class join pg_attribute on attrelid = pg_class.oid
		where relkind = 'r' and relnamespace = 'public'::regnamespace
			and relname not like 'kysely%'
			and attnum > 0 and not attisdropped and attgenerated = ''
		group by relname order by relname
	`.execute(db)
	return rows
}

export async function* dumpRows(trx: Db): AsyncIterable<Rows> {
	for (const { name, columns } of await listTables(trx)) {
		const texts = columns.map(column => sql`${sql.id(column)}::text`)
		await sql`
			declare dump no scroll cursor for
			select to_json(array[${sql.join(texts)}]) as row from ${sql.id(name)}
		`.execute(trx)
		for (;;) {
			const { rows } = await sql<{
				row: Rows['values'][number]
			}>`fetch ${sql.lit(ROWS_AT_ONCE)} from dump`.execute(trx)
			if (rows.length === 0) break
			yield { table: name, columns, values: rows.map(({ row }) => row) }
		}
		await sql`close dump`.execute(trx)
	}
}

export async function dumpSequences(trx: Db): Promise<Sequences> {
	const { rows } = await sql<Sequences[number]>`
		select sequencename as name, last_value::text as value from pg_sequences
		where schemaname = 'public' and last_value is not null
	`.execute(trx)
	return rows
}

export async function loadSequences(
	trx: Db,
	sequences: Sequences
): Promise<void> {
	for (const { name, value } of sequences)
		await sql`select setval(quote_ident(${name}), ${value})`.execute(trx)
}

async function insertRows(trx: Db, tables: Table[], rows: Rows): Promise<void> {
	const table = tables.find(({ name }) => name === rows.table)
	const values = rows.columns.map((column, index) => {
		const type = table?.types[table.columns.indexOf(column)]
		if (!type)
			throw new Error(
				`This release has no column ${rows.table}.${column}.`
			)
		return sql`(row ->> ${sql.lit(index)})::${sql.raw(type)}`
	})
	await sql`
		insert into ${sql.id(rows.table)}
			(${sql.join(rows.columns.map(column => sql.id(column)))})
		overriding system value
		select ${sql.join(values)}
		from jsonb_array_elements(${JSON.stringify(rows.values)}::jsonb) as list(row)
	`.execute(trx)
}

/**
 * Empties the tables and lets `load` fill them in any order. Foreign keys are
 * dropped and then put back, which checks them and needs no superuser.
 */
export async function replaceRows(
	trx: Db,
	load: (insert: (rows: Rows) => Promise<void>) => Promise<void>
): Promise<void> {
	const tables = await listTables(trx)
	const { rows: keys } = await sql<{ drop: string; add: string }>`
		select
			format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
			format('alter table %s add constraint %I %s', conrelid::regclass, conname,
				pg_get_constraintdef(oid)) as add
		from pg_constraint
		where contype = 'f' and connamespace = 'public'::regnamespace
	`.execute(trx)

	for (const key of keys) await sql.raw(key.drop).execute(trx)
	for (const { name } of tables) {
		await sql`alter table ${sql.id(name)} disable trigger user`.execute(trx)
		await sql`truncate ${sql.id(name)}`.execute(trx)
	}
	await load(rows => insertRows(trx, tables, rows))
	for (const { name } of tables)
		await sql`alter table ${sql.id(name)} enable trigger user`.execute(trx)
	for (const key of keys) await sql.raw(key.add).execute(trx)
}
