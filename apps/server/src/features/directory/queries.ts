import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import { PLAIN_LETTERS, fold } from '@crime-watch/contract/fold'

import type { Db, Tables } from '#platform/database/tables'

export type Listed = SelectQueryBuilder<Tables, 'schemes' | 'listings', object>

export function listedSchemes(db: Db): Listed {
	return db
		.selectFrom('schemes')
		.innerJoin('listings', 'listings.schemeId', 'schemes.id')
		.where('verifiedAt', 'is not', null)
		.where('closedAt', 'is', null)
}

/** The contract's `fold`, as SQL. */
function folded(text: RawBuilder<unknown>): RawBuilder<unknown> {
	return Object.entries(PLAIN_LETTERS).reduce(
		(rest, [letter, plain]) =>
			// `lower` leaves these alone where the database's locale is C.
			sql`regexp_replace(${rest}, ${`${letter}|${letter.toUpperCase()}`}, ${plain}, 'g')`,
		sql`lower(regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f''’‘]', '', 'g'))`
	)
}

/** Whether a scheme has every word of a search in its name or town. */
export function matchesSearch(
	alias: string,
	search: string
): RawBuilder<boolean> {
	const scheme = sql.id(alias)
	return sql`not exists (
		select from unnest(${fold(search).split(' ')}::text[]) as word
		where strpos(${folded(sql`${scheme}.name || ' ' || ${scheme}.town`)}, word) = 0
	)`
}
