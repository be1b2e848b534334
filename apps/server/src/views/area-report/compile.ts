import {
	type AreaChoice,
	type AreaReport,
	type IncidentFigures,
	monthsOf,
	periodOf,
	whyNotPeriod
} from '@crime-watch/contract/area-report'
import { londonDay } from '@crime-watch/contract/london'

import { badField } from '#access/refusal'
import { type Scope, scopeOf } from '#access/standing'
import type { Db } from '#platform/database/tables'

import {
	type Tally,
	describePremises,
	describeSchemes,
	tallyIncidents
} from './queries.ts'

function addUp(months: string[], tallies: Tally[] = []): IncidentFigures {
	const byMonth = months.map(() => 0)
	const byCategory = {
		theft: 0,
		violence: 0,
		abuse: 0,
		drugs: 0,
		damage: 0,
		other: 0
	}
	for (const { month, category, count } of tallies) {
		if (category) byCategory[category] += count
		if (month) byMonth[month - 1] = (byMonth[month - 1] ?? 0) + count
	}
	return { incidents: sum(byMonth), byMonth, byCategory }
}

function sum(counts: number[]): number {
	return counts.reduce((total, count) => total + count, 0)
}

function busiestFirst<Place extends IncidentFigures>(places: Place[]): Place[] {
	return places.sort((a, b) => b.incidents - a.incidents)
}

/** Two queries, or three for a business's own premises, however many schemes there are. */
export async function compileReport(
	db: Db,
	{ userId, now }: Scope,
	choice: AreaChoice
): Promise<AreaReport> {
	const period = periodOf(choice, londonDay(now))
	const refusal = whyNotPeriod(period)
	if (refusal) throw badField('from', refusal)
	const scope = scopeOf(userId, now, choice.schemeIds)
	const chosen = { ...period, ours: choice.ours }
	const months = monthsOf(period)

	const [described, tallies, ours] = await Promise.all([
		describeSchemes(db, scope, chosen),
		tallyIncidents(db, scope, chosen),
		choice.ours ? describePremises(db, scope) : null
	])
	const ofScheme = Map.groupBy(tallies, tally => tally.schemeId)
	const ofPremises = Map.groupBy(tallies, tally => tally.premisesId)
	const active = described.flatMap(scheme => scheme.membersActive ?? [])

	return {
		...period,
		months,
		// From the schemes listed, so that the sums hold even if one is lost between queries.
		totals: {
			...addUp(
				months,
				described.flatMap(
					({ schemeId }) => ofScheme.get(schemeId) ?? []
				)
			),
			activeBans: sum(described.map(scheme => scheme.activeBans)),
			members: sum(described.map(scheme => scheme.members)),
			membersActive: active.length > 0 ? sum(active) : null
		},
		schemes: busiestFirst(
			described.map(scheme => ({
				...scheme,
				...addUp(months, ofScheme.get(scheme.schemeId))
			}))
		),
		premises:
			ours &&
			busiestFirst(
				ours.map(place => ({
					...place,
					...addUp(months, ofPremises.get(place.premisesId))
				}))
			)
	}
}
