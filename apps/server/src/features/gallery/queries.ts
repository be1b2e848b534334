import { type RawBuilder, sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import type {
	EntryStatus,
	GalleryEntry,
	GalleryFilters
} from '@crime-watch/contract/gallery'
import { LONDON } from '@crime-watch/contract/london'
import { premisesKey } from '@crime-watch/contract/premises'

import type { Order, Selection } from '#access/paging'
import { found } from '#access/refusal'
import { type Scope, holds } from '#access/standing'
import { type Viewing, signLink } from '#features/attachments'
import type { Db } from '#platform/database/tables'

export const ITEM_TYPE = 'galleryEntry'

export type EntryRow = Omit<GalleryEntry, 'cover'>
export type Entries = Selection<'galleryEntries', EntryRow>

export const ENTRY_ORDER: Order = {
	by: ['galleryEntries.createdAt', 'galleryEntries.id'],
	descending: true
}

/** Whether the viewer whose standing is `mine` may see a row of `galleryEntries`. */
export const SEES_ENTRY = sql<boolean>`("galleryEntries".status in ('active', 'expired') or (
	"galleryEntries".status = 'pending'
	and ("galleryEntries"."createdBy" = mine."userId" or ${holds('approveGallery')})
))`

/** An entry's status by the calendar, whether or not the daily job has run. */
export function statusOn(now: string): RawBuilder<EntryStatus> {
	const today = sql`(${now}::timestamptz at time zone ${sql.lit(LONDON)})::date`
	return sql`case when "galleryEntries".status = 'active' and "galleryEntries"."banEnd" < ${today}
		then 'expired' else "galleryEntries".status end`
}

function inScope(db: Db, scope: Scope): Selection<'galleryEntries', object> {
	return db
		.selectFrom('galleryEntries')
		.innerJoin(scope.mine, 'mine.schemeId', 'galleryEntries.schemeId')
}

export function visibleEntries(
	db: Db,
	scope: Scope,
	{ status, venue, q }: GalleryFilters = {}
): Entries {
	let entries = inScope(db, scope)
		.where(SEES_ENTRY)
		.select([
			'galleryEntries.id',
			'galleryEntries.schemeId',
			'galleryEntries.kind',
			'galleryEntries.name',
			'galleryEntries.alias',
			'galleryEntries.reason',
			'galleryEntries.venues',
			'galleryEntries.banStart',
			'galleryEntries.banEnd',
			'galleryEntries.createdBy',
			'galleryEntries.approvedBy',
			'galleryEntries.createdAt',
			'galleryEntries.version',
			statusOn(scope.now).as('status'),
			sql<string[]>`array(
				select id from attachments
				where "itemId" = "galleryEntries".id and "itemType" = ${sql.lit(ITEM_TYPE)}
				order by position
			)`.as('photoIds')
		])
	if (status) entries = entries.where(statusOn(scope.now), '=', status)
	if (venue)
		entries = entries
			.where('galleryEntries.kind', '=', 'ban')
			.where(
				sql<boolean>`("venueKeys" = '{}' or ${premisesKey(venue)} = any("venueKeys"))`
			)
	for (const word of fold(q ?? '').match(/\S+/g) ?? [])
		entries = entries.where(sql<boolean>`strpos("searchKey", ${word}) > 0`)
	return entries
}

/** The entries that wait on the viewer's approval. */
export function pendingApprovals(db: Db, scope: Scope): Entries {
	return visibleEntries(db, scope)
		.where('galleryEntries.status', '=', sql.lit('pending'))
		.where(holds('approveGallery'))
}

export function entryById(db: Db, scope: Scope, entryId: string): Entries {
	return visibleEntries(db, scope).where('galleryEntries.id', '=', entryId)
}

export async function oneEntry<Row>(
	query: Selection<'galleryEntries', Row>
): Promise<Row> {
	const [entry] = await query.execute()
	return found(entry, 'gallery entry')
}

/** The scheme's premises, and any other place that a visible ban names. */
export async function venuesIn(db: Db, scope: Scope): Promise<string[]> {
	const { rows } = await sql<{ name: string }>`
		select distinct on (key) name from (
			select "nameKey" as key, name, 0 as rank
			from premises join ${scope.mine} using ("schemeId")
			union all
			select distinct key, name, 1
			from ${inScope(db, scope).where(SEES_ENTRY).select(['venueKeys', 'venues'])} as entries,
				unnest("venueKeys", venues) as named (key, name)
		) as places
		order by key, rank
	`.execute(db)
	return rows.map(row => row.name)
}

export function presentEntry<Row extends EntryRow>(
	viewing: Viewing,
	entry: Row
): Row & GalleryEntry {
	const [id] = entry.photoIds
	return {
		...entry,
		cover: id
			? { id, thumbnailUrl: signLink(viewing, id, 'thumbnail').url }
			: null
	}
}
