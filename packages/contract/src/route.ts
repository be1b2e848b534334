import { z } from 'zod'

import type { Ability } from './policy.ts'

/** The kinds of data that the app caches and refetches when they change. */
export const TOPICS = [
	'me',
	'sessions',
	'schemes',
	'members',
	'presets',
	'premises',
	'agreement',
	'invites',
	'joining',
	'organisations',
	'handovers',
	'links',
	'posts',
	'chat',
	'threads',
	'files',
	'gallery',
	'incidents',
	'meetings',
	'votes',
	'homepage',
	'activity',
	'notices'
] as const
export type Topic = (typeof TOPICS)[number]

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `user`: anyone signed in.
 * - `member`: anyone with access now to the scheme in the path.
 * - `enrolled`: as `member`, or kept out only by the scheme's rules, its
 *   two-step requirement, its closure or a suspension.
 * - an ability: a `member` to whom the policy grants it.
 */
export type Access = 'public' | 'user' | 'member' | 'enrolled' | Ability

interface RouteBase {
	/** `:name` marks a parameter. `:schemeId` names the scheme checked. */
	path: string
	summary: string
	access: Access
	query?: z.ZodType
	/** JSON, or `bytes` for any content type, or `multipart` for a stream. */
	body?: z.ZodType | 'bytes' | 'multipart'
	/** JSON, or the media type of a file. Left out, the reply is a 204. */
	reply?: z.ZodType | `${string}/${string}`
	/** The largest body in bytes, where the default is too small. */
	bodyLimit?: number
	/** What a read shows, or what a write changes. */
	topics: readonly Topic[]
}

interface ReadRoute extends RouteBase {
	method: 'GET'
	/** Set on exports and on other reads that add an activity row. */
	logs?: true
}

interface WriteRoute extends RouteBase {
	method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'
	logs: true | { exempt: 'read mark' | 'preview' | 'token refresh' }
	/** Keeps the rest of the scheme from being told to refetch. */
	quiet?: true
}

export type Route = ReadRoute | WriteRoute

export function route<const R extends Route>(definition: R): R {
	return definition
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
	? Rest extends `${infer Name}/${infer Tail}`
		? Name | ParamNames<Tail>
		: Rest
	: never

export type Params<R extends Route> = Record<ParamNames<R['path']>, string>

export type Query<R extends Route> = R extends { query: z.ZodType }
	? z.output<R['query']>
	: undefined

export type Body<R extends Route> = R extends { body: z.ZodType }
	? z.output<R['body']>
	: R extends { body: 'bytes' }
		? Uint8Array
		: undefined

export type Reply<R extends Route> = R extends { reply: z.ZodType }
	? z.output<R['reply']>
	: undefined

/** What a caller passes: only the parts that the route has. */
export type Input<R extends Route> = ([ParamNames<R['path']>] extends [never]
	? { params?: undefined }
	: { params: Params<R> }) &
	(R extends { query: z.ZodType }
		? { query?: Partial<z.output<R['query']>> }
		: { query?: undefined }) &
	(R extends { body: z.ZodType }
		? { body: z.input<R['body']> }
		: R extends { body: 'bytes' }
			? { body: Uint8Array | Blob | string }
			: R extends { body: 'multipart' }
				? { body: FormData }
				: { body?: undefined })

export interface UrlParts {
	params?: Record<string, string>
	query?: Record<string, unknown>
}

export function urlFor(
	target: Route,
	{ params, query }: UrlParts = {}
): string {
	const path = target.path.replace(/:(\w+)/g, (_, name: string) =>
		encodeURIComponent(params?.[name] ?? '')
	)
	const search = Object.entries(query ?? {})
		.filter(
			([, value]) => value !== undefined && value !== null && value !== ''
		)
		.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
		.join('&')
	return search ? `${path}?${search}` : path
}

export const errorReply = z.object({
	error: z.object({
		code: z.string(),
		message: z.string(),
		fields: z.record(z.string(), z.string()).optional()
	})
})
export type ErrorReply = z.infer<typeof errorReply>

/** Sent by background checks, which never count as the person being seen. */
export const BACKGROUND_HEADER = 'x-background'
