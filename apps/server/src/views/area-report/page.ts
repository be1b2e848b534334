import {
	type AreaReport,
	QUIET_MEANS,
	busiest,
	headlines,
	quietSchemes,
	sayCovered,
	sayLastActive,
	sayPeriod,
	sayUnmeasured
} from '@crime-watch/contract/area-report'
import { counted } from '@crime-watch/contract/counted'
import {
	CATEGORY_LABELS,
	incidentCategory
} from '@crime-watch/contract/incidents'
import { sayDay } from '@crime-watch/contract/london'

import { A4, type Box, INKS, type Paper, makePdf } from '#platform/paper'

import { drawBars, drawMonths } from './charts.ts'

const MARGIN = 44
const GAP = 28
const FULL = { x: MARGIN, width: A4.width - 2 * MARGIN }
const LEFT = { x: MARGIN, width: (FULL.width - GAP) / 2 }
const RIGHT = { ...LEFT, x: MARGIN + LEFT.width + GAP }
const BAR_STEP = 23
const SHOWN = { towns: 5, places: 13, quiet: 5 }
const QUIET = { size: 9, colour: INKS.quiet }

type Column = Pick<Box, 'x' | 'width'>

function heading(
	{ write }: Paper,
	text: string,
	column: Column,
	y: number
): void {
	write(text, { ...column, y, height: 18 }, { size: 12, bold: true })
}

function sayTowns({ schemes }: AreaReport): string {
	const towns = [...new Set(schemes.map(scheme => scheme.town))]
	const rest = towns.length > SHOWN.towns ? towns.splice(SHOWN.towns - 1) : []
	if (rest.length > 0) towns.push(counted(rest.length, 'other town'))
	return new Intl.ListFormat('en-GB').format(towns)
}

function drawTop({ doc, write }: Paper, report: AreaReport): void {
	write(
		'Crime Watch',
		{ ...FULL, y: 40, height: 14 },
		{ size: 10, bold: true, colour: INKS.link }
	)
	write(
		report.premises ? 'Area report: our premises' : 'Area report',
		{ ...FULL, y: 54, height: 36 },
		{ size: 26, bold: true }
	)
	write(sayPeriod(report), { ...FULL, y: 92, height: 16 }, { size: 12 })
	write(
		`${sayCovered(report)}: ${sayTowns(report)}`,
		{ ...FULL, y: 109, height: 16 },
		{ ...QUIET, size: 10 }
	)

	const figures = headlines(report)
	const step = (FULL.width + 10) / figures.length
	for (const [at, { label, value, note }] of figures.entries()) {
		const x = MARGIN + at * step
		const inside = { x: x + 10, width: step - 26 }
		doc.roundedRect(x, 138, step - 10, 70, 8).fill(INKS.page)
		write(label, { ...inside, y: 146, height: 12 }, { size: 9, bold: true })
		write(
			value,
			{ ...inside, y: 158, height: 30 },
			{ size: 22, bold: true }
		)
		write(note, { ...inside, y: 188, height: 12 }, { ...QUIET, size: 8 })
	}
}

function drawQuiet(paper: Paper, report: AreaReport, y: number): void {
	const quiet = quietSchemes(report)
	const line = (at: number): Box => ({
		...LEFT,
		y: y + 20 + at * 13,
		height: 13
	})
	heading(paper, 'Quiet schemes', LEFT, y)
	paper.write(
		quiet.length > 0 ? QUIET_MEANS : 'None has gone quiet.',
		line(0),
		{ ...QUIET, size: 8 }
	)
	const named = quiet.slice(
		0,
		quiet.length > SHOWN.quiet ? SHOWN.quiet - 1 : SHOWN.quiet
	)
	for (const [at, scheme] of named.entries()) {
		paper.write(scheme.name, line(1.4 + at * 1.9), { size: 9 })
		paper.write(sayLastActive(scheme), line(2.2 + at * 1.9), {
			...QUIET,
			size: 8
		})
	}
	if (quiet.length > named.length)
		paper.write(
			`and ${counted(quiet.length - named.length, 'other')}`,
			line(1.4 + named.length * 1.9),
			{ size: 9 }
		)
}

/** One A4 page of counts and the names of places, whatever the number of schemes. */
export function areaPage(report: AreaReport, now: string): Promise<Buffer> {
	const { months, totals, schemes, premises } = report
	return makePdf(`Area report, ${sayPeriod(report)}`, paper => {
		drawTop(paper, report)

		heading(paper, 'Incidents by month', FULL, 226)
		drawMonths(paper, months, totals.byMonth, {
			...FULL,
			y: 248,
			height: 150
		})

		heading(paper, 'Incidents by category', LEFT, 414)
		drawBars(
			paper,
			incidentCategory.options.map(category => ({
				label: CATEGORY_LABELS[category],
				value: totals.byCategory[category]
			})),
			{ ...LEFT, y: 438, height: BAR_STEP }
		)

		const places = premises ?? schemes
		heading(
			paper,
			`Incidents by ${premises ? 'premises' : 'scheme'}`,
			RIGHT,
			414
		)
		drawBars(
			paper,
			busiest(places, SHOWN.places),
			{ ...RIGHT, y: 438, height: BAR_STEP },
			places[0]?.incidents
		)

		if (totals.membersActive !== null) drawQuiet(paper, report, 588)

		const notes = [
			'Incidents are as reported by scheme members, and are not police recorded crime. A ban or a member counts once in each scheme.',
			sayUnmeasured(report),
			`This page holds no personal data. Made on ${sayDay(now)}.`
		]
		paper.doc.rect(MARGIN, 762, FULL.width, 0.5).fill(INKS.line)
		paper.write(
			notes.filter(Boolean).join('\n'),
			{ ...FULL, y: 768, height: 36 },
			{ ...QUIET, size: 8 }
		)
	})
}
