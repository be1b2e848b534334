import multipart from '@fastify/multipart'
import swagger from '@fastify/swagger'
import { create as contentDisposition } from 'content-disposition'
import type { FastifyInstance, FastifyReply, FastifySchema } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

import { type Route, errorReply } from '@crime-watch/contract/route'

import type { Server } from '../feature.ts'
import { type Endpoint, type FileReply, bearerOf } from './endpoint.ts'

function describe(route: Route): FastifySchema {
	const names = route.path.match(/(?<=:)\w+/g) ?? []
	const { query, body, reply } = route
	const success = reply === undefined ? 204 : 200
	return {
		summary: route.summary,
		description: `Access: ${route.access}`,
		security: route.access === 'public' ? [] : [{ bearer: [] }],
		params: z.object(
			Object.fromEntries(names.map(name => [name, z.string()]))
		),
		...(query && { querystring: query }),
		...(typeof body === 'object' && { body }),
		...(typeof body === 'string' && {
			consumes: [body === 'bytes' ? '*/*' : 'multipart/form-data']
		}),
		response: {
			[success]:
				typeof reply === 'object'
					? reply
					: z.unknown().describe(reply ?? 'Done'),
			default: errorReply
		}
	}
}

const compiledReplies = new WeakMap<z.ZodType, z.ZodType>()

/** Compiled on first use, so that starting stays quick. */
function compiled(schema: z.ZodType): z.ZodType {
	const quick = compiledReplies.get(schema) ?? z.compile(schema)
	compiledReplies.set(schema, quick)
	return quick
}

function send(
	route: Route,
	result: unknown,
	reply: FastifyReply
): FastifyReply {
	if (route.reply === undefined) return reply.status(204).send()
	// Parsing drops any column that the contract does not promise.
	if (typeof route.reply === 'object')
		return reply
			.type('application/json; charset=utf-8')
			.send(JSON.stringify(compiled(route.reply).parse(result)))
	const { content, filename, type = route.reply } = result as FileReply
	if (filename)
		reply.header('content-disposition', contentDisposition(filename))
	return reply
		.type(
			type.startsWith('text/') && !type.includes(';')
				? `${type}; charset=utf-8`
				: type
		)
		.send(content)
}

function mount(
	http: FastifyInstance,
	server: Server,
	endpoint: Endpoint
): void {
	const { route } = endpoint
	http.route({
		method: route.method,
		url: route.path,
		bodyLimit: route.bodyLimit,
		exposeHeadRoute: false,
		config: {
			swaggerTransform: input =>
				jsonSchemaTransform({ ...input, schema: describe(route) })
		},
		onRequest(request, reply, done) {
			reply.header('cache-control', 'no-store')
			// Refused before a body is read.
			if (route.access !== 'public') bearerOf(server, request)
			done()
		},
		handler: async (request, reply) =>
			send(route, await endpoint.handle(server, request, reply), reply)
	})
}

type BodyKind = 'json' | 'bytes' | 'multipart'

const PARSERS: Record<BodyKind, (http: FastifyInstance) => void> = {
	json(http) {
		const parse = http.getDefaultJsonParser('error', 'error')
		// Clients often name the type on a request that has no body.
		http.addContentTypeParser<string>(
			'application/json',
			{ parseAs: 'string' },
			(request, text, done) => {
				if (text) void parse(request, text, done)
				else done(null)
			}
		)
	},
	bytes(http) {
		http.addContentTypeParser(
			'*',
			{ parseAs: 'buffer' },
			(_, bytes, done) => {
				done(null, bytes)
			}
		)
	},
	multipart: http => void http.register(multipart)
}

/** Serves every feature's endpoints, and their description at /openapi.json. */
export async function serveApi(
	http: FastifyInstance,
	server: Server
): Promise<void> {
	await http.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Crime Watch', version: '1' },
			components: {
				securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } }
			}
		},
		transform: ({ schema, url }) => ({
			schema: { ...schema, hide: true },
			url
		})
	})
	http.get('/openapi.json', () => http.swagger())

	const endpoints = server.features.flatMap(
		feature => feature.endpoints ?? []
	)
	const kinds = Map.groupBy(endpoints, ({ route }): BodyKind =>
		typeof route.body === 'string' ? route.body : 'json'
	)
	for (const [kind, group] of kinds)
		await http.register((scope, _, done) => {
			scope.removeAllContentTypeParsers()
			PARSERS[kind](scope)
			for (const endpoint of group) mount(scope, server, endpoint)
			done()
		})
}
