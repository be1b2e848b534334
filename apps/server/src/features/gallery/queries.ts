import { type RawBuilder, sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import {
	type EntryStatus,
	type GalleryEntry,
	type GalleryFilters,
	SHARED_IS_READ_ONLY
} from '@crime-watch/contract/gallery'
import { premisesKey } from '@crime-watch/contract/premises'

import type { Change } from '#access/change'
import type { Order, Selection } from '#access/paging'
import { forbidden, found } from '#access/refusal'
import { type Scope, type Standing, holds } from '#access/standing'
import { type Viewing, signLink } from '#features/attachments'
import type { Db } from '#platform/database/tables'

import { shownRows, todayAt } from './shown.ts'

export const ITEM_TYPE = 'galleryEntry'

export type EntryRow = Omit<GalleryEntry, 'cover'>
export type Entries = Selection<'galleryEntries', EntryRow>

export const ENTRY_ORDER: Order = {
	by: ['galleryEntries.createdAt', 'galleryEntries.id'],
	descending: true
}

/** Whether the viewer whose standing is `mine` may see a row of `galleryEntries`. */
const SEES_ENTRY = sql<boolean>`("galleryEntries".status in ('active', 'expired') or (
	"galleryEntries".status = 'pending'
	and ("galleryEntries"."createdBy" = mine."userId" or ${holds('approveGallery')})
))`

/** An entry's status by the calendar, whether or not the daily job has run. */
export function statusOn(now: string): RawBuilder<EntryStatus> {
	return sql`case when "galleryEntries".status = 'active' and "galleryEntries"."banEnd" < ${todayAt(now)}
		then 'expired' else "galleryEntries".status end`
}

function inScope(db: Db, scope: Scope): Selection<'galleryEntries', object> {
	return db
		.selectFrom('galleryEntries')
		.innerJoin(scope.mine, 'mine.schemeId', 'galleryEntries.schemeId')
}

function entriesAmong(
	rows: Selection<'galleryEntries', object>,
	scope: Scope,
	source: RawBuilder<EntryRow['source']>,
	{ status, venue, q }: GalleryFilters
): Entries {
	let entries = rows.where(SEES_ENTRY).select([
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
		source.as('source'),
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
			// A shared ban covers its source's premises, not these.
			.where(source, 'is', null)
			.where(
				sql<boolean>`("venueKeys" = '{}' or ${premisesKey(venue)} = any("venueKeys"))`
			)
	for (const word of fold(q ?? '').match(/\S+/g) ?? [])
		entries = entries.where(sql<boolean>`strpos("searchKey", ${word}) > 0`)
	return entries
}

/** The schemes' own entries, without any shared with them. */
export function visibleEntries(
	db: Db,
	scope: Scope,
	filters: GalleryFilters = {}
): Entries {
	return entriesAmong(inScope(db, scope), scope, sql`null::json`, filters)
}

/** What the schemes' galleries show: their own entries, and those shared with them. */
export function shownEntries(
	db: Db,
	scope: Scope,
	filters: GalleryFilters = {}
): Entries {
	const rows = db
		.selectFrom(shownRows(scope.now).as('galleryEntries'))
		.innerJoin(scope.mine, 'mine.schemeId', 'galleryEntries.schemeId')
	return entriesAmong(
		rows,
		scope,
		sql`(select json_build_object('id', id, 'name', name) from schemes where id = "sourceId")`,
		filters
	)
}

/** The id in a column, if the viewer whose standing is `mine` is shown that entry in that scheme. */
export function shownId(
	now: string,
	column: string
): RawBuilder<string | null> {
	return sql`case when ${sql.ref(column)} is not null then (
		select id from ${shownRows(now)} as "galleryEntries"
		where id = ${sql.ref(column)} and "galleryEntries"."schemeId" = mine."schemeId" and ${SEES_ENTRY}
	) end`
}

/** The entries that wait on the viewer's approval. */
export function pendingApprovals(db: Db, scope: Scope): Entries {
	return visibleEntries(db, scope)
		.where('galleryEntries.status', '=', sql.lit('pending'))
		.where(holds('approveGallery'))
}

/** Other people's proposals that were never approved, whether waiting, declined or lapsed. */
export function unapprovedIds({
	schemeId,
	userId
}: Standing): RawBuilder<string> {
	return sql`(select id from "galleryEntries"
		where "schemeId" = ${schemeId} and "approvedBy" is null and "createdBy" <> ${userId})`
}

export function entryById(db: Db, scope: Scope, entryId: string): Entries {
	return shownEntries(db, scope).where('galleryEntries.id', '=', entryId)
}

export async function oneEntry<Row>(
	query: Selection<'galleryEntries', Row>
): Promise<Row> {
	const [entry] = await query.execute()
	return found(entry, 'gallery entry')
}

/** An entry that is the scheme's to change or share. */
export async function ownEntry(
	db: Db,
	scope: Scope,
	entryId: string
): Promise<EntryRow> {
	const entry = await oneEntry(entryById(db, scope, entryId))
	if (entry.source) throw forbidden(SHARED_IS_READ_ONLY)
	return entry
}

/** Locked before it is read, so that an edit cannot slip in behind an approval or a share. */
export async function lockEntry(
	{ trx }: Change,
	scope: Scope,
	entryId: string
): Promise<EntryRow> {
	await inScope(trx, scope)
		.select('id')
		.where('id', '=', entryId)
		.forNoKeyUpdate('galleryEntries')
		.execute()
	return await ownEntry(trx, scope, entryId)
}

/** What a new incident may link to. A queued report is not lost because its entry went while it waited. */
export async function linkableEntry(
	db: Db,
	scope: Scope,
	entryId: string
): Promise<string | null> {
	if (await entryById(db, scope, entryId).executeTakeFirst()) return entryId
	const removed = inScope(db, scope)
		.select('id')
		.where('id', '=', entryId)
		.where('status', '=', 'removed')
	const onceShared = db
		.selectFrom('galleryShares')
		.innerJoin(scope.mine, 'mine.schemeId', 'galleryShares.toId')
		.select('id')
		.where('entryId', '=', entryId)
	found(
		await removed.unionAll(onceShared).executeTakeFirst(),
		'gallery entry'
	)
	return null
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
