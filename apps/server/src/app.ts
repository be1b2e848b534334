import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify'
import helmet from 'helmet'
import type { ServerOptions } from 'node:https'

import { accessTokens } from '#access/access-tokens'
import type { Server } from '#access/feature'
import { serveApi } from '#access/http/api'
import { sendError, sendNotFound } from '#access/http/errors'
import { serveSockets } from '#access/sockets/socket-route'
import { startInstanceSweeps } from '#access/sweeps'
import { closePromptly } from '#platform/http/closing'
import { webApp } from '#platform/http/web-app'
import { pageAssets } from '#platform/pages/page'
import type { Platform } from '#platform/platform'

import { loadFeatures } from './features.ts'

interface OperatorCommand {
	name: string
	usage: string
	summary: string
	run(args: string[]): Promise<string>
}

export interface App {
	http: FastifyInstance
	server: Server
	commands: OperatorCommand[]
	close(): Promise<void>
}

export interface AppOptions {
	https?: ServerOptions
	/** False leaves jobs to `jobs.drain`. */
	poll?: boolean
}

const BODY_BYTES = 256 * 1024
/** Long enough for the largest upload on a poor signal. Fastify's default is for ever. */
const REQUEST_MS = 15 * 60_000

export async function buildApp(
	platform: Platform,
	{ https, poll }: AppOptions = {}
): Promise<App> {
	const features = await loadFeatures()
	const server: Server = {
		...platform,
		features,
		tokens: accessTokens(platform)
	}
	const { config } = platform

	const http = fastify({
		https: https ?? null,
		loggerInstance: platform.log as FastifyBaseLogger,
		trustProxy: config.trustProxy,
		bodyLimit: BODY_BYTES,
		requestTimeout: REQUEST_MS,
		// Fastify's own 503 is not in the form of error that the app reads.
		return503OnClosing: false,
		routerOptions: { maxParamLength: 1000 },
		frameworkErrors: sendError
	})
	closePromptly(http)
	http.setErrorHandler(sendError)
	http.setNotFoundHandler(sendNotFound)
	// Pinning localhost to TLS would break the operator's other local servers.
	const secure = helmet({ hsts: !config.isPrivate })
	http.addHook('onRequest', (request, reply, done) => {
		secure(request.raw, reply.raw, () => done())
	})
	await serveSockets(http, server)
	await serveApi(http, server)
	await http.register(pageAssets)
	for (const feature of features)
		if (feature.pages)
			await http.register((scope, _, done) => {
				feature.pages?.(scope, server)
				done()
			})
	await http.register(webApp, { config })

	const stopSweeping = startInstanceSweeps(server)
	http.addHook('onClose', (_, done) => {
		stopSweeping()
		done()
	})
	await platform.jobs.start(
		features
			.flatMap(feature => feature.jobs ?? [])
			.map(job => ({
				queue: job.queue,
				run: (data, attempt) => job.run(server, data, attempt)
			})),
		{ poll }
	)
	const commands = features
		.flatMap(feature => feature.commands ?? [])
		.map(command => ({
			...command,
			run: (args: string[]) => command.run(server, args)
		}))
	return { http, server, commands, close: () => http.close() }
}
