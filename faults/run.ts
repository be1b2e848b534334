import { sql } from 'kysely'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { readConfig } from '../apps/server/src/platform/config.ts'
import {
	type Platform,
	openPlatform
} from '../apps/server/src/platform/platform.ts'
import { freshBucket } from '../apps/server/test/s3.ts'
import type { Database } from '../bench/support/databases.ts'
import { type LiveServer, startLiveServer } from '../e2e/support/live-server.ts'
import { startSmtp } from '../e2e/support/smtp.ts'
import { startPostgres } from '../scripts/postgres.ts'
import { startS3 } from '../scripts/s3.ts'
import type { Service } from '../scripts/service.ts'
import { audit } from './audit.ts'
import { diceFor } from './dice.ts'
import { type Ledger, startLoad } from './load.ts'

export interface Plan {
	seed: string
	kills: number
	/** Of each service. At most a third of the kills. */
	outages: number
	/** Brings the mail queue's retries forward, which otherwise take minutes. */
	skipWaits: boolean
}

export interface Outcome {
	ledger: Ledger
	emails: number
	repeatedEmails: number
	problems: string[]
}

const RECOVERY_SECONDS = 90
const MAIL_SECONDS = 900
const CALM_MS = { least: 500, spread: 1500 }

async function whileStopped<Result>(
	server: LiveServer,
	work: (platform: Platform) => Promise<Result>
): Promise<Result> {
	await server.process.stop()
	const platform = await openPlatform(readConfig(server.settings))
	return work(platform).finally(() => platform.close())
}

async function ageMailQueue({ db }: Platform): Promise<void> {
	await sql`
		update pgboss.job
		set start_after = now(), heartbeat_on = heartbeat_on - interval '1 hour', retry_delay = 0, retry_backoff = false
		where name = 'invite-mail' and state <= 'active';
		update pgboss.queue set monitor_on = null, monitor_claim_on = null
	`.execute(db)
}

/** Puts one installation through the plan, with services of its own on loopback. */
export async function runFaults(
	database: Database,
	plan: Plan
): Promise<Outcome> {
	await using started = new AsyncDisposableStack()
	const keep = <Part extends Pick<Service, 'stop'>>(part: Part) =>
		started.adopt(part, () => part.stop())
	const DATA_DIR = await mkdtemp(join(tmpdir(), 'crime-watch-faults-'))
	started.defer(() => rm(DATA_DIR, { recursive: true }))

	const [smtp, store, postgres] = await Promise.all([
		startSmtp().then(keep),
		startS3().then(keep),
		database === 'PostgreSQL'
			? startPostgres({ durable: true }).then(keep)
			: undefined
	])
	const server = await startLiveServer(
		{
			DATA_DIR,
			SMTP_URL: smtp.url,
			...(await freshBucket(store.env)),
			...(postgres && { DATABASE_URL: postgres.url })
		},
		{ plainHttp: true }
	)
	started.defer(() => server.process.stop('SIGKILL'))
	server.emailTo = smtp.emailTo

	async function until(
		what: string,
		seconds: number,
		isSo: () => boolean | Promise<boolean>
	): Promise<void> {
		const deadline = Date.now() + seconds * 1000
		while (!(await isSo())) {
			if (Date.now() > deadline)
				throw new Error(
					`Waited ${seconds} s for ${what}. The server last said:\n${server.process.terminal.lines.slice(-5).join('\n')}`
				)
			await setTimeout(100)
		}
	}

	const load = keep(
		await startLoad(server.cast, diceFor(`${plan.seed} load`))
	)
	const dice = diceFor(plan.seed)
	const calm = () => setTimeout(CALM_MS.least + dice.below(CALM_MS.spread))
	const recovery = () =>
		until('every kind of write to work', RECOVERY_SECONDS, load.progress())
	const outages = [smtp, store, postgres].flatMap(service =>
		Array.from({ length: plan.outages }, () => service)
	)
	const rounds = Array.from({ length: plan.kills }, (_, at) => outages[at])

	while (rounds.length > 0) {
		const [service] = rounds.splice(dice.below(rounds.length), 1)
		await recovery()
		if (service) {
			await service.stop()
			await calm()
			await service.start()
			// Before the kill, so that the server has to find its way back by itself.
			await recovery()
		}
		await calm()
		await server.process.stop('SIGKILL')
		await server.start()
	}
	await recovery()
	await load.stop()

	if (plan.skipWaits) {
		await whileStopped(server, ageMailQueue)
		await server.start()
	}
	await until(
		'the queued mail to go',
		plan.skipWaits ? RECOVERY_SECONDS : MAIL_SECONDS,
		load.allEmailed
	)

	const { ledger } = load
	const invited = smtp.received.filter(({ to }) => to.startsWith('write-'))
	const emails = new Set(invited.map(({ to }) => to)).size
	return {
		ledger,
		emails,
		repeatedEmails: invited.length - emails,
		problems: await whileStopped(server, platform =>
			audit(platform, ledger, smtp.received)
		)
	}
}
