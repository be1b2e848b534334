import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import type { Page, PageQuery } from '@crime-watch/contract/paging'

import { packedRows } from '#platform/database/prepared'
import type { Db, Tables } from '#platform/database/tables'

import { type Refusal, badField } from './refusal.ts'
import type { Scope, Standing } from './standing.ts'
import { errorCode } from './write.ts'

/** A query of what a viewer may see, which a caller can narrow, count or page. */
export type Selection<From extends keyof Tables, Row> = SelectQueryBuilder<
	Tables & { mine: Standing },
	From | 'mine',
	Row
>

export interface Order {
	/** Columns that together are unique and never null. Each must also be selected under its own name. */
	by: string[]
	descending?: boolean
}

const DATA_EXCEPTION = /^22/

export function badCursor(): Refusal {
	return badField(
		'cursor',
		'That cursor does not belong to this list. Start from the first page.'
	)
}

function readCursor(cursor: string, length: number): string[] {
	const values = Buffer.from(cursor, 'base64url').toString().split('\0')
	if (values.length !== length) throw badCursor()
	return values
}

/** One row more than the page, which shows whether another follows. */
function bounded<Schema, From extends keyof Schema, Row>(
	query: SelectQueryBuilder<Schema, From, Row>,
	{ by, descending = false }: Order,
	limit: number,
	after?: unknown[]
): SelectQueryBuilder<Schema, From, Row> {
	const columns = by.map(column => sql.ref(column))
	let paged = query.limit(sql.lit(limit + 1))
	for (const column of columns)
		paged = paged.orderBy(column, descending ? 'desc' : 'asc')
	return after
		? paged.where(
				sql<boolean>`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(after)})`
			)
		: paged
}

async function readPage<Row extends object>(
	{ cursor, limit }: PageQuery,
	{ by }: Order,
	read: (after?: string[]) => Promise<Row[]>
): Promise<Page<Row>> {
	const after = cursor ? readCursor(cursor, by.length) : undefined
	const rows = await read(after).catch((error: unknown) => {
		throw cursor && DATA_EXCEPTION.test(errorCode(error))
			? badCursor()
			: error
	})
	const items = rows.slice(0, limit)
	const last = rows.length > limit ? items.at(-1) : undefined
	if (!last) return { items, next: null }
	const values = by.map(column =>
		String(last[column.replace(/^.*\./, '') as keyof typeof last])
	)
	return { items, next: Buffer.from(values.join('\0')).toString('base64url') }
}

/** Pages by key rather than offset, so that a deep page costs the same as the first. */
export function paginate<Schema, From extends keyof Schema, Row extends object>(
	query: SelectQueryBuilder<Schema, From, Row>,
	page: PageQuery,
	order: Order
): Promise<Page<Row>> {
	return readPage(page, order, after =>
		bounded(query, order, page.limit, after).execute()
	)
}

/**
 * As `paginate`, over any number of schemes. It merges one page of keys from
 * each scheme's index, where a plain join would sort every row of them all.
 * The order must end with the id. An item in several schemes comes once, from
 * where the `preferring` columns are true.
 */
export function paginateAcross<
	Schema,
	From extends keyof Schema,
	Row extends object
>(
	{ db, scope }: { db: Db; scope: Scope },
	visible: (scope: Scope) => SelectQueryBuilder<Schema, From, Row>,
	page: PageQuery,
	order: Order & { preferring?: string[] }
): Promise<Page<Row>> {
	const { by, descending, preferring } = order
	const inOne = visible({
		...scope,
		mine: sql<Standing>`(select held.*)`.as('mine')
	})
	const columns = [...by, ...(preferring ?? [])]
	const keys = inOne
		.clearSelect()
		.select(columns.map((column, at) => sql.ref(column).as(`key${at}`)))
	const keyList = (word: string): RawBuilder<unknown> =>
		sql.raw(by.map((_, at) => `key${at} ${word}`).join())
	const sorted = keyList(descending ? 'desc' : 'asc')
	const once = preferring ? sql`distinct on (${keyList('')})` : sql``
	const preferred = sql.raw(
		preferring?.map((_, at) => `key${by.length + at} desc,`).join('') ?? ''
	)
	const whole = inOne.where(
		sql<boolean>`${sql.ref(by.at(-1) ?? '')} = held.${sql.raw(`key${by.length - 1}`)}`
	)
	return readPage(page, order, async after => {
		// `offset 0` keeps each row a look-up by its id.
		const { rows } = await sql<Row>`
			select item.* from (
				select ${once} * from (select * from ${scope.mine}) as held,
					lateral ${bounded(keys, order, page.limit, after)} as best
				order by ${sorted}, ${preferred} "schemeId" limit ${sql.lit(page.limit + 1)}
			) as held, lateral ${whole.offset(sql.lit(0))} as item
			order by ${sorted}
		`.execute(db)
		return rows
	})
}

/**
 * As `paginate`, for a much-read list of wide rows. The SQL is built once, as by
 * `prepared`, and a page comes as one JSON value. Name its timestamp columns.
 */
export function preparedPages<
	Values extends object,
	From extends keyof Tables,
	Row extends object
>(
	build: (values: Values, db: Db) => SelectQueryBuilder<Tables, From, Row>,
	order: Order,
	instants: readonly (keyof Row)[]
): (db: Db, values: Values, page: PageQuery) => Promise<Page<Row>> {
	// The cursor's values go by their numbers.
	type Given = Values & Record<number, unknown>
	const statements = new Map<
		string,
		(db: Db, given: Given) => Promise<Row[]>
	>()

	return (db, values, page) =>
		readPage(page, order, after => {
			const shape = `${page.limit} ${Boolean(after)}`
			const statement =
				statements.get(shape) ??
				packedRows(
					(given: Given, db) =>
						bounded(
							build(given, db),
							order,
							page.limit,
							after?.map((_, index) => given[index])
						),
					instants
				)
			statements.set(shape, statement)
			return statement(db, Object.assign({}, values, after))
		})
}

/** Every row of a list, read a page at a time as it is wanted. */
export async function* everyRow<Row>(
	read: (cursor?: string) => Promise<Page<Row>>
): AsyncIterable<Row> {
	let cursor: string | undefined
	do {
		const { items, next } = await read(cursor)
		yield* items
		cursor = next ?? undefined
	} while (cursor)
}
