import type { Readable } from 'node:stream'

import type {
	AreaReport,
	IncidentFigures,
	SchemeFigures
} from '@crime-watch/contract/area-report'
import {
	CATEGORY_LABELS,
	incidentCategory
} from '@crime-watch/contract/incidents'

import { type Columns, csvStream } from '#platform/csv'

type Line = IncidentFigures & Partial<SchemeFigures> & { level: string }

function yesOrNo(quiet: boolean | null | undefined): string | null {
	if (typeof quiet !== 'boolean') return null
	return quiet ? 'Yes' : 'No'
}

export function areaSpreadsheet(report: AreaReport): Readable {
	const { from, to, months, totals, schemes, premises } = report
	const columns: Columns<Line> = {
		Level: line => line.level,
		Name: line => line.name,
		Town: line => line.town,
		'First day': () => from,
		'Last day': () => to,
		'Active bans': line => line.activeBans,
		Members: line => line.members,
		'Members active': line => line.membersActive,
		'Last active': line => line.lastActiveMonth,
		Quiet: line => yesOrNo(line.quiet),
		[premises ? 'Incidents at our premises' : 'Incidents']: line =>
			line.incidents
	}
	for (const category of incidentCategory.options)
		columns[CATEGORY_LABELS[category]] = line => line.byCategory[category]
	for (const [at, month] of months.entries())
		columns[month] = line => line.byMonth[at]

	return csvStream(columns, [
		{ ...totals, level: 'Total' },
		...schemes.map(scheme => ({ ...scheme, level: 'Scheme' })),
		...(premises ?? []).map(place => ({ ...place, level: 'Premises' }))
	])
}
