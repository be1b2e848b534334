import {
	type Compilable,
	type CompiledQuery,
	type Expression,
	type RawBuilder,
	sql
} from 'kysely'

import { fromJsonInstant } from '#platform/database/column-types'
import type { Db, Trx } from '#platform/database/tables'

/** Stands for a value while SQL is built, and refuses to be computed with. */
class Slot {
	readonly name: string

	constructor(name: string) {
		this.name = name
	}

	[Symbol.toPrimitive](): never {
		throw new Error(`"${this.name}" can only be used as a parameter`)
	}
}

/**
 * Builds a much-used query once. `build` sees stand-ins for the values, so it
 * must only pass them on as parameters and never branch on them.
 */
export function prepared<Values extends object, Row>(
	build: (values: Values, db: Db) => Compilable<Row> | RawBuilder<Row>
): (db: Db, values: Values) => CompiledQuery<Row> {
	const slots = new Proxy({} as Values, {
		get: (_, name) => new Slot(String(name))
	})
	let template: CompiledQuery<Row> | undefined
	return (db, values) => {
		template ??= build(slots, db).compile(db)
		return {
			...template,
			parameters: template.parameters.map(given =>
				given instanceof Slot
					? values[given.name as keyof Values]
					: given
			)
		}
	}
}

/** As `prepared`, but runs the query and gives its rows. */
export function preparedRows<Values extends object, Row>(
	build: (values: Values, db: Db) => Compilable<Row> | RawBuilder<Row>
): (db: Db, values: Values) => Promise<Row[]> {
	const bind = prepared(build)
	return async (db, values) => (await db.executeQuery(bind(db, values))).rows
}

/**
 * As `preparedRows`, but the rows come as one JSON value, which is several times
 * quicker to read than a page of cells. JSON has no timestamps, so name them.
 */
export function packedRows<Values extends object, Row>(
	build: (values: Values, db: Db) => Expression<Row>,
	instants: readonly (keyof Row)[]
): (db: Db, values: Values) => Promise<Row[]> {
	const read = preparedRows(
		(values: Values, db) =>
			sql<{
				rows: Record<keyof Row, unknown>[] | null
			}>`select json_agg(packed) as rows from ${build(values, db)} as packed`
	)
	return async (db, values) => {
		const rows = (await read(db, values))[0]?.rows ?? []
		for (const row of rows)
			for (const column of instants) {
				const text = row[column]
				if (typeof text === 'string')
					row[column] = fromJsonInstant(text)
			}
		return rows as Row[]
	}
}

/**
 * A parameter that the planner cannot see. Where it can see a list's length or a
 * scheme's size it plans afresh for each call, which can cost more than the query.
 */
export function anyValue<Value>(
	value: Value,
	type: 'text' | 'text[]'
): RawBuilder<Value> {
	return sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`
}

const sentAhead = new WeakSet<readonly unknown[]>()

/**
 * Sends a statement without waiting for its reply. It still runs in order, and
 * if it fails, the next statement or the commit throws its error.
 */
export async function sendAhead(trx: Trx, query: CompiledQuery): Promise<void> {
	// The parameters are all that Kysely hands to the driver besides the text.
	sentAhead.add(query.parameters)
	await trx.executeQuery(query)
}

export function isSentAhead(parameters: readonly unknown[]): boolean {
	return sentAhead.has(parameters)
}
