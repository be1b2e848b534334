import { sql } from 'kysely'

import { premisesKey } from '@crime-watch/contract/premises'

import type { Change } from '#access/change'
import { newId } from '#access/ids'

import { ADDED } from './activities.ts'

/** "The Fox & Hounds" and "Fox and Hounds" are one pub. */
function looseKey(key: string): string {
	return key.replace(/^the /, '').replace(/ ?& ?/g, ' and ')
}

/** Groups names under the key of the premises that they mean. An exact match comes first. */
async function byPremises(
	{ trx }: Change,
	schemeId: string,
	names: readonly string[]
): Promise<Map<string, string[]>> {
	const listed = await trx
		.selectFrom('premises')
		.select('nameKey')
		.where('schemeId', '=', schemeId)
		.execute()
	const exact = new Set(listed.map(row => row.nameKey))
	const loose = new Map([...exact].map(key => [looseKey(key), key]))
	return Map.groupBy(names, name => {
		const key = premisesKey(name)
		if (exact.has(key)) return key
		const meant = loose.get(looseKey(key)) ?? key
		loose.set(looseKey(key), meant)
		return meant
	})
}

/**
 * The id of the premises that each name means, adding those that the scheme
 * lacks. Names should have passed `premisesName`; a blank one gets no entry.
 */
export async function matchOrCreatePremises(
	change: Change,
	schemeId: string,
	names: readonly string[]
): Promise<Map<string, string>> {
	const given = names.filter(premisesKey)
	if (given.length === 0) return new Map()
	const spellings = await byPremises(change, schemeId, given)
	const keys = [...spellings.keys()]
	const ids = keys.map(() => newId())
	const firstSpellings = [...spellings.values()].map(([first]) => first)

	// The no-op update returns rows that exist, even those committed a moment ago.
	const { rows } = await sql<{ id: string; nameKey: string }>`
		insert into premises (id, "schemeId", name, "nameKey", "createdAt")
		select id, ${schemeId}, name, key, ${change.now}
		from unnest(${ids}::text[], ${firstSpellings}::text[], ${keys}::text[]) as given (id, name, key)
		order by key
		on conflict ("schemeId", "nameKey") do update set version = premises.version
		returning id, "nameKey"
	`.execute(change.trx)

	const offered = new Set(ids)
	const added = rows.filter(row => offered.has(row.id))
	for (const { id } of added) change.log(ADDED, { schemeId, targetId: id })
	if (added.length > 0) change.announce(schemeId, ['premises'])
	return new Map(
		rows.flatMap(({ id, nameKey }) =>
			(spellings.get(nameKey) ?? []).map(name => [name, id] as const)
		)
	)
}
