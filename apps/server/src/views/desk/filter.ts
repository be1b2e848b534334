import { sql } from 'kysely'

import type { DeskFilters } from '@crime-watch/contract/desk'
import { londonDay, londonInstant, shift } from '@crime-watch/contract/london'

import type { Selection } from '#access/paging'
import type { Scope } from '#access/standing'
import { type IncidentRow, visibleIncidents } from '#features/incidents'
import { claimedPremises } from '#features/organisations'
import type { Db } from '#platform/database/tables'

/** The incidents that the viewer may see and that pass every filter. */
export function incidentsMatching(
	db: Db,
	scope: Scope,
	filters: DeskFilters
): Selection<'incidents', IncidentRow> {
	const { schemeIds, town, category, status, from, to, premisesId } = filters
	let found = visibleIncidents(db, scope, { status })
	if (schemeIds)
		found = found.where(sql<boolean>`mine."schemeId" = any(${schemeIds})`)
	if (town)
		found = found.where(
			sql<boolean>`(select lower(town) from schemes where id = mine."schemeId") = lower(${town})`
		)
	if (category) found = found.where('incidents.category', '=', category)
	if (from)
		found = found.where('incidents.occurredAt', '>=', londonInstant(from))
	if (to) {
		const dayAfter = londonDay(shift(to, { days: 1 }))
		found = found.where(
			'incidents.occurredAt',
			'<',
			londonInstant(dayAfter)
		)
	}
	if (premisesId) found = found.where('incidents.premisesId', '=', premisesId)
	if (filters.ours) {
		const claimed = claimedPremises(db, scope)
			.clearSelect()
			.select('premisesClaims.premisesId')
		found = found.where(
			sql<boolean>`incidents."premisesId" = any(array${claimed})`
		)
	}
	return found
}
