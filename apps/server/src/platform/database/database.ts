import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely'
import pg from 'pg'

import { type Config, ConfigError } from '#platform/config'
import { columnTypes } from '#platform/database/column-types'
import { isSentAhead } from '#platform/database/prepared'
import { createStatementNames } from '#platform/database/statement-names'
import type { Db, Tables } from '#platform/database/tables'
import type { Log } from '#platform/log'

export interface Database {
	db: Db
	pool: pg.Pool
	close(): Promise<void>
}

/** How to reach one kind of database. Both are driven through `pg`. */
export interface Engine {
	connection: pg.PoolConfig
	/** Run first on each new connection. */
	setUp: string[]
	close?(): Promise<void>
}

const CONNECT_TIMEOUT_MS = 15_000
const SESSION_SET_UP = `set time zone 'UTC'; set datestyle = 'ISO'; set jit = off`

function serverEngine(config: Config): Engine {
	return {
		connection: {
			connectionString: config.databaseUrl,
			max: config.databasePoolSize,
			keepAlive: true,
			pipeline: true,
			application_name: 'crime-watch'
		},
		// An instance that hangs must not hold a scheme's lock for ever.
		setUp: [`set idle_in_transaction_session_timeout = '60s'`]
	}
}

async function startEngine(config: Config): Promise<Engine> {
	if (config.databaseUrl) return serverEngine(config)
	const { embeddedEngine } =
		await import('#platform/database/embedded/engine')
	return embeddedEngine(config.dataDir)
}

/** A write to the socket costs more than most statements, so those that follow at once share one. */
function gatherWrites({ connection: { stream } }: pg.PoolClient): void {
	if (stream.writableCorked) return
	stream.cork()
	process.nextTick(() => stream.uncork())
}

function wrap(
	client: pg.PoolClient,
	nameOf: ReturnType<typeof createStatementNames>,
	pipelined: boolean
): PostgresPoolClient {
	// The error arrives before the connection closes, and before the pool knows.
	let doomed = false
	let ahead: Promise<unknown>[] = []

	function send(text: string, values: unknown[]): Promise<unknown> {
		return new Promise((resolve, reject) => {
			// Given an object of settings instead, pg makes a slow copy of it.
			const statement = new pg.Query(text, values, (error, result) => {
				doomed ||=
					error instanceof pg.DatabaseError &&
					error.severity !== 'ERROR'
				if (error) reject(error)
				else resolve(result)
			})
			client.query(
				Object.assign(statement, { name: nameOf(text, values.length) })
			)
		})
	}

	async function query(text: string, values: unknown[]): Promise<unknown> {
		if (pipelined && (text === 'begin' || isSentAhead(values))) {
			gatherWrites(client)
			const reply = send(text, values)
			reply.catch(() => {})
			ahead.push(reply)
			return { rows: [] }
		}
		const reply = send(text, values)
		if (ahead.length === 0) return await reply
		const earlier = ahead
		ahead = []
		await Promise.allSettled([...earlier, reply])
		// The first failure is the cause of any that follow it.
		if (text !== 'rollback') for (const sent of earlier) await sent
		return await reply
	}

	return {
		query: query as PostgresPoolClient['query'],
		release: (discard?: boolean) => client.release(doomed || discard)
	}
}

/** Kysely over the pool, with repeated SQL sent as prepared statements. */
function createQueryBuilder(pool: pg.Pool): Db {
	const nameOf = createStatementNames()
	const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>()

	async function connect(): Promise<PostgresPoolClient> {
		const client = await pool.connect()
		const wrapper =
			wrappers.get(client) ??
			wrap(client, nameOf, pool.options.pipeline ?? false)
		wrappers.set(client, wrapper)
		return wrapper
	}

	return new Kysely<Tables>({
		dialect: new PostgresDialect({
			pool: { connect, end: () => pool.end(), options: pool.options }
		})
	})
}

/** Opens the database as it is, without migrating it. */
export async function openDatabase(
	config: Config,
	log: Log
): Promise<Database> {
	const engine = await startEngine(config)
	const pool = new pg.Pool({
		...engine.connection,
		types: columnTypes,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		// A connection is worth keeping for the statements that it has prepared.
		idleTimeoutMillis: 0,
		// eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits this, though its types say void
		onConnect: async client => {
			client.on('error', err =>
				log.warn({ err }, 'Database connection lost')
			)
			for (const sql of [...engine.setUp, SESSION_SET_UP])
				await client.query(sql)
		}
	})
	// The pool repeats an idle client's error, and drops that client itself.
	pool.on('error', () => {})

	async function close(): Promise<void> {
		await pool.end()
		await engine.close?.()
	}

	try {
		await pool.query('select 1')
	} catch (error) {
		await close()
		if (!config.databaseUrl) throw error
		const { message, code } = error as NodeJS.ErrnoException
		throw new ConfigError(
			`DATABASE_URL cannot be used: ${message || code}.`
		)
	}
	return { db: createQueryBuilder(pool), pool, close }
}
