import { type SelectQueryBuilder, sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'

import type { Db, Tables } from '#platform/database/tables'

export type Listed = SelectQueryBuilder<Tables, 'schemes' | 'listings', object>

export function listedSchemes(db: Db): Listed {
	return db
		.selectFrom('schemes')
		.innerJoin('listings', 'listings.schemeId', 'schemes.id')
		.where('verifiedAt', 'is not', null)
		.where('closedAt', 'is', null)
}

// The contract's `fold`, as SQL.
const FOLDED = sql`lower(regexp_replace(
	normalize(schemes.name || ' ' || schemes.town, nfkd), '[\\u0300-\\u036f''’‘]', '', 'g'
))`

/** Narrows to schemes with every word in their name or town. */
export function matching(listed: Listed, search: string): Listed {
	return listed.where(
		sql<boolean>`not exists (
			select from unnest(${fold(search).split(' ')}::text[]) as word where strpos(${FOLDED}, word) = 0
		)`
	)
}
