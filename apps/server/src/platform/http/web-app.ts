import type {} from '@fastify/swagger'

import fastifyStatic from '@fastify/static'
import type { FastifyInstance, FastifyReply } from 'fastify'
import { existsSync } from 'node:fs'
import { join } from 'node:path'

import type { Config } from '#platform/config'
import { sendPage } from '#platform/pages/page'

const HASHED = /[.-][0-9a-f]{32}[^/]*$/
const HAS_EXTENSION = /\.\w+$/

const NOT_BUILT = {
	title: 'The app has not been built',
	template: `<h1>The app has not been built</h1>
<p>The server is running. To build the web app too, start it with <strong>npm start</strong>.</p>`,
	data: {}
}

function policy({ publicUrl, crashReportOrigin = '' }: Config): string {
	return [
		`default-src 'none'`,
		`script-src 'self'`,
		// React Native for Web writes its styles into the page.
		`style-src 'self' 'unsafe-inline'`,
		`font-src 'self'`,
		`manifest-src 'self'`,
		// Signed file links name the public address, whichever one was opened.
		`img-src 'self' ${publicUrl} data: blob:`,
		`connect-src 'self' ${publicUrl} data: blob: ${crashReportOrigin}`.trim(),
		`base-uri 'none'`,
		`form-action 'none'`,
		`frame-ancestors 'none'`
	].join('; ')
}

/** Serves the app's web build at /app. Any screen's address gives its page. */
export async function webApp(
	http: FastifyInstance,
	{ config }: { config: Config }
): Promise<void> {
	const contentPolicy = policy(config)
	await http.register(fastifyStatic, {
		root: config.webAppDir,
		serve: false,
		suppressWarning: true,
		preCompressed: true,
		cacheControl: false,
		dotfiles: 'ignore',
		setHeaders(reply, path) {
			void reply.headers({
				'content-security-policy': contentPolicy,
				'cache-control': HASHED.test(path)
					? 'public, max-age=31536000, immutable'
					: 'no-cache'
			})
		}
	})

	function sendApp(reply: FastifyReply): FastifyReply {
		return existsSync(join(config.webAppDir, 'index.html'))
			? reply.sendFile('index.html')
			: sendPage(reply.code(404), NOT_BUILT)
	}

	const hidden = { schema: { hide: true } }
	http.get('/', hidden, (_request, reply) => reply.redirect('/app'))
	http.get('/app', hidden, (_request, reply) => sendApp(reply))
	http.get<{ Params: { '*': string } }>(
		'/app/*',
		hidden,
		(request, reply) => {
			const path = request.params['*']
			return HAS_EXTENSION.test(path)
				? reply.sendFile(path)
				: sendApp(reply)
		}
	)
}
