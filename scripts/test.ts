import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { exitOnSignal } from './exit-on-signal.ts'
import { MOBILE, ROOT, bin } from './paths.ts'
import { startPostgres } from './postgres.ts'
import { succeeds } from './run.ts'
import { startS3 } from './s3.ts'

interface Tally {
	passed: number
	failed: number
}

/** Jest and Vitest write the first kind of report, Playwright the second. */
type Report =
	| { numPassedTests: number; numFailedTests: number }
	| { stats: { expected: number; unexpected: number } }

type Runner = (report: string) => Promise<boolean>

const vitest = (report: string, args: string[], env = {}) =>
	succeeds(
		bin('vitest'),
		[
			'run',
			'--reporter=default',
			'--reporter=json',
			`--outputFile=${report}`,
			...args
		],
		{ env: { ...process.env, ...env } }
	)

const RUNNERS: Record<string, Runner> = {
	server: report => vitest(report, []),
	app: report =>
		succeeds(bin('jest'), ['--json', `--outputFile=${report}`], {
			cwd: MOBILE
		}),
	browser: report =>
		succeeds(bin('playwright'), ['test', '--reporter=list,json'], {
			env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report }
		}),
	postgres: async report =>
		vitest(report, ['--root', join(ROOT, 'apps/server')], {
			TEST_DATABASE_URL: (await startPostgres({ durable: false })).url,
			...(await startS3()).env
		})
}

const USUAL = ['server', 'app', 'browser']

function readTally(path: string): Tally {
	if (!existsSync(path)) return { passed: 0, failed: 0 }
	const report: Report = JSON.parse(readFileSync(path, 'utf8'))
	return 'stats' in report
		? { passed: report.stats.expected, failed: report.stats.unexpected }
		: { passed: report.numPassedTests, failed: report.numFailedTests }
}

const asked = process.argv.slice(2)
const chosen = (asked.length > 0 ? asked : USUAL).map(name => {
	const runner = RUNNERS[name]
	if (runner) return { name, runner }
	console.error(`Choose from: ${Object.keys(RUNNERS).join(', ')}.`)
	return process.exit(2)
})

exitOnSignal()
const reports = mkdtempSync(join(tmpdir(), 'crime-watch-reports-'))
process.once('exit', () => rmSync(reports, { recursive: true }))

const total: Tally = { passed: 0, failed: 0 }
for (const { name, runner } of chosen) {
	const report = join(reports, `${name}.json`)
	const finishedWell = await runner(report)
	const { passed, failed } = readTally(report)
	total.passed += passed
	// A runner can fail outside any test, as when a file does not load.
	total.failed += finishedWell ? failed : Math.max(failed, 1)
}
console.log(`${total.passed} passed, ${total.failed} failed`)
process.exit(total.failed === 0 ? 0 : 1)
