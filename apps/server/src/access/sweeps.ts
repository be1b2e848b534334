import type { Command, Feature, Job, Server, Sweep } from './feature.ts'
import { badField } from './refusal.ts'
import { sweepThrottles } from './throttle.ts'

type Schedule = 'everyMinute' | 'daily' | 'onEachInstance'

const HOUR_MS = 3_600_000

/** Runs every feature's sweeps. One that fails does not hold up the rest. */
export async function runSweeps(
	server: Server,
	schedule: Schedule
): Promise<void> {
	const failures: unknown[] = []
	for (const sweep of server.features.flatMap(
		feature => feature[schedule] ?? []
	))
		await sweep(server, server.clock.now().toISOString()).catch(
			(error: unknown) => failures.push(error)
		)
	if (failures.length > 0) throw failures[0]
}

/** A job goes to one instance alone, so these keep their own time. Gives the way to stop. */
export function startInstanceSweeps(server: Server): () => void {
	const sweep = (): void => {
		runSweeps(server, 'onEachInstance').catch((err: unknown) => {
			server.log.warn({ err }, 'Could not tidy the data folder')
		})
	}
	sweep()
	const timer = setInterval(sweep, HOUR_MS).unref()
	return () => clearInterval(timer)
}

const jobs: Job[] = [
	{
		queue: { name: 'every-minute', cron: '* * * * *', retries: 0 },
		run: server => runSweeps(server, 'everyMinute')
	},
	{
		queue: { name: 'daily', cron: '5 0 * * *' },
		run: server => runSweeps(server, 'daily')
	}
]

const runJobs: Command = {
	name: 'run-jobs',
	usage: 'run-jobs daily',
	summary: 'Run the daily job now',
	async run(server, [schedule]) {
		if (schedule !== 'daily')
			throw badField('schedule', 'Say which jobs to run: run-jobs daily')
		await runSweeps(server, 'everyMinute')
		await runSweeps(server, 'daily')
		return 'The daily job has run.'
	}
}

const sweepMail: Sweep = server => server.mailer.sweep()

export const housekeeping: Feature = {
	jobs,
	commands: [runJobs],
	daily: [sweepThrottles, sweepMail]
}
