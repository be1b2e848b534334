import { type SelectQueryBuilder, sql } from 'kysely'

import type { Page, PageQuery } from '@crime-watch/contract/paging'

import type { Tables } from '#platform/database/tables'

import { type Refusal, badField } from './refusal.ts'
import type { Standing } from './standing.ts'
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

/** Pages by key rather than offset, so that a deep page costs the same as the first. */
export async function paginate<
	Schema,
	From extends keyof Schema,
	Row extends object
>(
	query: SelectQueryBuilder<Schema, From, Row>,
	{ cursor, limit }: PageQuery,
	{ by, descending = false }: Order
): Promise<Page<Row>> {
	const columns = by.map(column => sql.ref(column))
	let paged = query.limit(sql.lit(limit + 1))
	for (const column of columns)
		paged = paged.orderBy(column, descending ? 'desc' : 'asc')
	if (cursor)
		paged = paged.where(
			sql<boolean>`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(readCursor(cursor, by.length))})`
		)

	const rows = await paged.execute().catch((error: unknown) => {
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
