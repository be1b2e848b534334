import { sql } from 'kysely'

import { premisesKey } from '@crime-watch/contract/premises'

import { type Reaction, on } from '#access/events'

import { refreshViewers } from './news.ts'

/** Each venue once, with the key that the filter matches. */
export function venueColumns(names: string[]): {
	venues: string[]
	venueKeys: string[]
} {
	const byKey = new Map(names.map(name => [premisesKey(name), name]))
	return { venues: [...byKey.values()], venueKeys: [...byKey.keys()] }
}

/** A ban holds a venue's name, and would otherwise stop covering a premises that takes a new one. */
export const followRename: Reaction = on(
	'premisesRenamed',
	async (change, { schemeId, before, after }) => {
		const key = premisesKey(before)
		const entries = await change.trx
			.selectFrom('galleryEntries')
			.select([
				'id',
				'schemeId',
				'status',
				'createdBy',
				'venues',
				'version'
			])
			.where('schemeId', '=', schemeId)
			.where(sql<boolean>`${key} = any("venueKeys")`)
			.forNoKeyUpdate()
			.execute()
		for (const entry of entries) {
			const names = entry.venues.map(name =>
				premisesKey(name) === key ? after : name
			)
			await change.trx
				.updateTable('galleryEntries')
				.set({ ...venueColumns(names), version: entry.version + 1 })
				.where('id', '=', entry.id)
				.execute()
			await refreshViewers(change, entry)
		}
	}
)
