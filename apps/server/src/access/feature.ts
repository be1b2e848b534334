import type { FastifyInstance } from 'fastify'
import type { Expression } from 'kysely'

import type { CountedTile } from '@crime-watch/contract/my-schemes'

import type { Db } from '#platform/database/tables'
import type { Attempt, Queue } from '#platform/jobs/jobs'
import type { Platform } from '#platform/platform'

import type { AccessTokens } from './access-tokens.ts'
import type { Reaction } from './events.ts'
import type { Endpoint } from './http/endpoint.ts'
import type { Scope } from './standing.ts'

/** The platform, with the features that run on it. */
export interface Server extends Platform {
	features: readonly Feature[]
	tokens: AccessTokens
}

export interface Job {
	queue: Queue<unknown>
	run(server: Server, data: unknown, attempt: Attempt): Promise<void>
}

/** A job's data holds ids, never content. It may run more than once. */
export function job<Data extends object>(
	queue: Queue<Data>,
	run: (server: Server, data: Data, attempt: Attempt) => Promise<void>
): Job {
	return { queue, run }
}

/** Work that finds for itself what is due, so that downtime loses none. */
export type Sweep = (server: Server, now: string) => Promise<unknown>

interface TileCount {
	tile: CountedTile
	/** One row for each thing that waits on the viewer. */
	waiting(db: Db, scope: Scope): Expression<{ schemeId: string }>
}

export interface Command {
	name: string
	usage: string
	summary: string
	run(server: Server, args: string[]): Promise<string>
}

/** What a folder under features/ or views/ adds to the server. */
export interface Feature {
	endpoints?: Endpoint[]
	/** Public web pages, outside the JSON API. */
	pages?(http: FastifyInstance, server: Server): void
	reactions?: Reaction[]
	jobs?: Job[]
	everyMinute?: Sweep[]
	/** Runs just after midnight in London. */
	daily?: Sweep[]
	/** For what is on an instance's own disk. Each runs it at its start, then hourly. */
	onEachInstance?: Sweep[]
	counts?: TileCount[]
	commands?: Command[]
	/** The sections that it adds to a person's download of their own data. */
	exportUser?(db: Db, userId: string): Promise<Record<string, unknown>>
}
