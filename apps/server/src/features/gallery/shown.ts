import { type RawBuilder, type Selectable, sql } from 'kysely'

import { LONDON } from '@crime-watch/contract/london'

import { GALLERY_FLOWS } from '#features/links'
import type { Tables } from '#platform/database/tables'

/** A subquery, so that it is worked out once and not for each row. */
export function todayAt(now: string): RawBuilder<string> {
	return sql`(select (${now}::timestamptz at time zone ${sql.lit(LONDON)})::date)`
}

export type ShownRow = Selectable<Tables['galleryEntries']> & {
	/** The scheme that shared it. Null for a scheme's own. */
	sourceId: string | null
}

const COMMON = sql`e.id, e.kind, e.name, e.alias, e."searchKey", e.reason, e.venues, e."venueKeys",
	e."banStart", e."banEnd", e.status, e.version`

/**
 * Each scheme's own entries, and those shared with it now, in the shape of
 * `galleryEntries`. This is the only way in to a shared entry: it takes the
 * receiving scheme's id, and the source's people are left out.
 */
export function shownRows(now: string): RawBuilder<ShownRow> {
	return sql`(
		select ${COMMON}, e."schemeId", e."createdAt", e."createdBy", e."approvedBy", null as "sourceId"
		from "galleryEntries" e
		union all
		select ${COMMON}, share."toId", share."createdAt", null, null, share."fromId"
		from "galleryShares" share
		join "galleryEntries" e on e.id = share."entryId"
		where share.ending is null
			and e.status = 'active' and coalesce(e."banEnd" >= ${todayAt(now)}, true)
			and exists (
				select from ${GALLERY_FLOWS} as flow
				where flow."fromId" = share."fromId" and flow."toId" = share."toId" offset 0
			)
	)`
}
