import { hasUnfinishedRestore } from '#platform/backup/unfinished'
import { type Clock, systemClock } from '#platform/clock'
import { type Config, ConfigError } from '#platform/config'
import { openDatabase } from '#platform/database/database'
import { appliedMigrations, migrate } from '#platform/database/migrate'
import { checkSuitable } from '#platform/database/suitability'
import type { Db } from '#platform/database/tables'
import { makeFolder } from '#platform/disk'
import { type Bus, createLocalBus } from '#platform/events/bus'
import { openSharedBus } from '#platform/events/shared-bus'
import { openKeys } from '#platform/installation'
import type { Jobs } from '#platform/jobs/jobs'
import { openJobs } from '#platform/jobs/open-jobs'
import type { Keys } from '#platform/keys'
import { type Log, createLog } from '#platform/log'
import { type Mailer, createMailer } from '#platform/mail/mailer'
import { Parts } from '#platform/parts'
import { openStorage } from '#platform/storage/open-storage'
import type { Storage } from '#platform/storage/storage'

export interface Platform {
	config: Config
	clock: Clock
	log: Log
	db: Db
	jobs: Jobs
	bus: Bus
	keys: Keys
	mailer: Mailer
	storage: Storage
	/** Writes to the terminal, for the person who started the server. */
	print: (line: string) => void
	close(): Promise<void>
}

export type Overrides = Partial<Pick<Platform, 'clock' | 'print' | 'log'>>

/** Locks, opens and migrates the database, and starts what stands on it. */
export async function openPlatform(
	config: Config,
	overrides: Overrides & { restoring?: boolean; mustExist?: boolean } = {}
): Promise<Platform> {
	const {
		clock = systemClock,
		print = (line: string) => void process.stdout.write(`${line}\n`),
		log = createLog(config.logLevel)
	} = overrides
	const parts = new Parts()
	const close = () => parts.close()

	try {
		await makeFolder(config.dataDir)
		const database = parts.keep(await openDatabase(config, log))
		const { db } = database
		await checkSuitable(db)
		if (!overrides.restoring && (await hasUnfinishedRestore(db)))
			throw new ConfigError('A restore did not finish. Run it again.')
		if (overrides.mustExist && (await appliedMigrations(db)).length === 0)
			throw new ConfigError(
				'DATABASE_URL names an empty database. Use the same settings as the server.'
			)
		await migrate(db)
		const keys = await openKeys(db, config)
		const bus = config.databaseUrl
			? parts.keep(await openSharedBus(config.databaseUrl, log))
			: createLocalBus(log)
		const mailer = parts.keep(createMailer({ config, clock, keys, print }))
		const storage = openStorage(config)
		const jobs = parts.keep(
			await openJobs({ config, database, clock, log })
		)
		return {
			config,
			clock,
			log,
			db,
			jobs,
			bus,
			keys,
			mailer,
			storage,
			print,
			close
		}
	} catch (error) {
		await close()
		throw error
	}
}
