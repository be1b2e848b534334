import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Readable } from 'node:stream'
import type { z } from 'zod'

import {
	BACKGROUND_HEADER,
	type Body,
	type Params,
	type Query,
	type Route
} from '@crime-watch/contract/route'

import type { Db } from '#platform/database/tables'

import type { Bearer } from '../access-tokens.ts'
import { type Caller, identify, noteSeen } from '../caller.ts'
import type { Change } from '../change.ts'
import type { Server } from '../feature.ts'
import { signedOut } from '../refusal.ts'
import {
	type SchemeAccess,
	type Scope,
	type Standing,
	assertAccess,
	scopeOf
} from '../standing.ts'
import { VISITOR, write } from '../write.ts'
import { assertStorable, checked, filledIn } from './validation.ts'

export interface FileReply {
	content: string | Uint8Array | Readable
	/** Set to have the browser save the file under this name. */
	filename?: string
	/** Where it differs from the route's. */
	type?: string
}

type Result<R extends Route> = R extends { reply: z.ZodType }
	? z.input<R['reply']>
	: R extends { reply: string }
		? FileReply
		: unknown

type Who<R extends Route> = R['access'] extends 'public'
	? unknown
	: { caller: Caller; scope: Scope } & (R['access'] extends 'user'
			? unknown
			: { standing: Standing })

/** A request that has passed its route's access check and schemas. */
export type Call<R extends Route> = Who<R> & {
	server: Server
	now: string
	params: Params<R>
	query: Query<R>
	body: Body<R>
	request: FastifyRequest
	reply: FastifyReply
}

export interface WriteOptions {
	/**
	 * Locks the scheme in the path before anything is read. Membership changes need it.
	 * A share holds only the caller's membership and any that the path names.
	 */
	locks?: true | 'share'
}

type Write<R extends Route> = <Done>(
	work: (change: Change, call: Call<R>) => Promise<Done>,
	options?: WriteOptions
) => Promise<Done>

export interface Endpoint {
	route: Route
	handle(
		server: Server,
		request: FastifyRequest,
		reply: FastifyReply
	): Promise<unknown>
}

export function bearerOf(server: Server, request: FastifyRequest): Bearer {
	const token = /^Bearer (.+)$/i.exec(
		request.headers.authorization ?? ''
	)?.[1]
	if (!token) throw signedOut()
	return server.tokens.read(token)
}

export function isBackground(request: FastifyRequest): boolean {
	return BACKGROUND_HEADER in request.headers
}

/** One request's way through its route's checks. */
class Passage<R extends Route> {
	readonly #route: R
	readonly #server: Server
	readonly #request: FastifyRequest
	readonly #reply: FastifyReply
	readonly #bearer?: Bearer
	readonly #schemeId?: string
	#input?: object
	#caller?: Caller

	constructor(
		route: R,
		server: Server,
		request: FastifyRequest,
		reply: FastifyReply
	) {
		assertStorable(request.params)
		this.#route = route
		this.#server = server
		this.#request = request
		this.#reply = reply
		if (route.access === 'public') return
		this.#bearer = bearerOf(server, request)
		if (route.access !== 'user')
			this.#schemeId = (request.params as { schemeId: string }).schemeId
	}

	// Access comes before the schemas, so that a stranger learns nothing from a 400.
	async admit(db: Db, now: string): Promise<Call<R>> {
		const who =
			this.#bearer && (await this.#identify(db, this.#bearer, now))
		const { query, body } = this.#route
		const request = this.#request
		this.#input ??= {
			params: request.params,
			query: query && checked(query, filledIn(request.query as object)),
			body:
				typeof body === 'object'
					? checked(body, request.body ?? {})
					: (request.body ?? Buffer.alloc(0))
		}
		return {
			...who,
			...this.#input,
			server: this.#server,
			now,
			request,
			reply: this.#reply
		} as Call<R>
	}

	async #identify(db: Db, bearer: Bearer, now: string): Promise<object> {
		const { caller, standing } = await identify(
			db,
			bearer,
			now,
			this.#schemeId
		)
		this.#caller = caller
		if (this.#schemeId !== undefined)
			assertAccess(standing, this.#route.access as SchemeAccess)
		return {
			caller,
			standing,
			scope: scopeOf(caller.userId, now, this.#schemeId)
		}
	}

	async #lock(change: Change, { locks }: WriteOptions = {}): Promise<void> {
		const schemeId = this.#schemeId
		const actorId = this.#bearer?.userId
		if (!locks || !schemeId || !actorId) return
		if (locks === true) return await change.lock([schemeId])
		const { membershipId } = this.#request.params as {
			membershipId?: string
		}
		await change.locks.share({ schemeId, actorId, membershipId })
	}

	write: Write<R> = (work, options) => {
		const route: Route = this.#route
		const userId = this.#bearer?.userId
		const schemeId = this.#schemeId
		return write(
			this.#server,
			userId ? { kind: 'user', userId } : VISITOR,
			async change => {
				await this.#lock(change, options)
				const done = await work(
					change,
					await this.admit(change.trx, change.now)
				)
				if (route.method === 'GET') return done
				if (schemeId && change.hasLogged && !route.quiet)
					change.announce(schemeId, route.topics)
				else if (userId) change.refresh([userId], route.topics)
				return done
			}
		)
	}

	async finish(): Promise<void> {
		if (!this.#caller || isBackground(this.#request)) return
		const { db, clock, log } = this.#server
		// The work is committed, so a fault here must not be reported as its failure.
		await noteSeen(db, this.#caller, clock.now().toISOString()).catch(
			(err: unknown) => {
				log.error({ err }, 'Last use could not be recorded')
			}
		)
	}
}

function endpoint<R extends Route>(
	route: R,
	run: (passage: Passage<R>, server: Server) => Promise<unknown>
): Endpoint {
	if (
		route.access !== 'public' &&
		route.access !== 'user' &&
		!route.path.includes(':schemeId')
	)
		throw new Error(
			`${route.path} asks for standing in a scheme but names none`
		)
	return {
		route,
		async handle(server, request, reply) {
			const passage = new Passage(route, server, request, reply)
			const result = await run(passage, server)
			await passage.finish()
			return result
		}
	}
}

/**
 * Serves a read, or a write with slow work to do first, such as hashing or an
 * upload. Its `write` checks the caller again inside the transaction.
 */
export function answers<R extends Route>(
	route: R,
	handler: (call: Call<R> & { db: Db; write: Write<R> }) => Promise<Result<R>>
): Endpoint {
	return endpoint(route, async (passage, { db, clock }) =>
		handler({
			...(await passage.admit(db, clock.now().toISOString())),
			db,
			write: passage.write
		})
	)
}

/** Serves a write that is one transaction from the access check onwards. */
export function writes<R extends Route>(
	route: R,
	handler: (change: Change, call: Call<R>) => Promise<Result<R>>,
	options?: WriteOptions
): Endpoint {
	return endpoint(route, passage => passage.write(handler, options))
}
