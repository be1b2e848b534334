import {
	type AreaChoice,
	type AreaReport,
	exportAreaReport,
	getAreaReport,
	printAreaReport
} from '@crime-watch/contract/area-report'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'
import { conflict } from '#access/refusal'
import type { Scope } from '#access/standing'

import { compileReport } from './compile.ts'
import { areaPage } from './page.ts'
import { areaSpreadsheet } from './spreadsheet.ts'

const EXPORTED = activity(
	'report.area_exported',
	'scheme',
	'exported an area report with this scheme’s figures'
)

/** Each scheme's log shows that its figures left the app. */
async function takeAway(
	change: Change,
	{ scope, query }: { scope: Scope; query: AreaChoice }
): Promise<AreaReport> {
	const report = await compileReport(change.trx, scope, query)
	if (report.schemes.length === 0)
		throw conflict(
			'no_schemes',
			'There is nothing to report on. Choose at least one scheme that you can open.'
		)
	const detail = { from: report.from, to: report.to }
	for (const { schemeId } of report.schemes)
		change.log(EXPORTED, { schemeId, targetId: schemeId, detail })
	return report
}

export const feature: Feature = {
	endpoints: [
		answers(getAreaReport, ({ db, scope, query }) =>
			compileReport(db, scope, query)
		),
		answers(exportAreaReport, async ({ write }) => {
			const report = await write(takeAway)
			return {
				filename: `area-report-${report.to}.csv`,
				content: areaSpreadsheet(report)
			}
		}),
		answers(printAreaReport, async ({ write, now }) => {
			const report = await write(takeAway)
			return {
				filename: `area-report-${report.to}.pdf`,
				content: await areaPage(report, now)
			}
		})
	]
}
