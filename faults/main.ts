import { randomBytes } from 'node:crypto'
import { parseArgs } from 'node:util'

import { DATABASES } from '../bench/support/databases.ts'
import { exitOnSignal } from '../scripts/exit-on-signal.ts'
import { type Outcome, runFaults } from './run.ts'

const FULL = { kills: 20, outages: 3, skipWaits: false }
const SHORT = { kills: 3, outages: 1, skipWaits: true }
const PROBLEMS_SHOWN = 20

const { values, positionals } = parseArgs({
	allowPositionals: true,
	options: {
		short: { type: 'boolean' },
		seed: { type: 'string', default: randomBytes(4).toString('hex') }
	}
})
const chosen = DATABASES.filter(
	name => positionals.length === 0 || positionals.includes(name)
)
if (chosen.length < positionals.length) {
	console.error(`Choose from: ${DATABASES.join(', ')}.`)
	process.exit(2)
}
const plan = { ...(values.short ? SHORT : FULL), seed: values.seed }

function report({ ledger, emails, repeatedEmails, problems }: Outcome): string {
	const { invitations, roles, posts, messages, uploads, failures } = ledger
	const changes = new Set(
		roles
			.filter(told => told.version > 0)
			.map(told => told.id + told.version)
	)
	return [
		`Acknowledged: ${invitations.length} invitations, ${changes.size} role changes, ${posts.length} posts, ${messages.length} messages, ${uploads.length} uploads`,
		`Not acknowledged: ${Array.from(failures, ([kind, count]) => `${count} × ${kind}`).join(', ')}`,
		`Invitations emailed: ${emails}, with ${repeatedEmails} second copies`,
		`Problems: ${problems.length}`,
		...problems.slice(0, PROBLEMS_SHOWN)
	].join('\n')
}

exitOnSignal()
console.log(
	`Seed ${plan.seed}: ${plan.kills} kills, and ${plan.outages} of each outage`
)
// Side by side, since most of a run is waiting.
const sound = await Promise.all(
	chosen.map(async database => {
		const outcome = await runFaults(database, plan)
		console.log(`\n## ${database}\n\n${report(outcome)}`)
		return outcome.problems.length === 0
	})
)
process.exit(sound.every(Boolean) ? 0 : 1)
