import Fastify from 'fastify'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib'
import { expect, test } from 'vitest'

import { readConfig } from '#platform/config'
import { webApp } from '#platform/http/web-app'
import { freshFolder } from '#test/platform'

const SCRIPT = `index-${'ab12'.repeat(8)}.js`

async function serving(env = {}) {
	const parent = await freshFolder()
	const folder = join(parent, 'web')
	const config = readConfig({ WEB_APP_DIR: folder, ...env })
	const http = await Fastify().register(webApp, { config })
	async function build() {
		await mkdir(folder)
		await writeFile(join(parent, 'outside.txt'), 'private')
		await writeFile(join(folder, 'index.html'), '<p>The app')
		await writeFile(join(folder, SCRIPT), 'run()')
		await writeFile(
			join(folder, `${SCRIPT}.br`),
			brotliCompressSync('run()')
		)
	}
	return { http, build }
}

test('any screen’s address gives the app, once it has been built', async () => {
	const { http, build } = await serving()
	expect((await http.inject('/')).headers.location).toBe('/app')
	expect((await http.inject('/app')).body).toContain('has not been built')

	await build()
	for (const url of ['/app', '/app/', '/app/schemes/1?tab=a.b']) {
		const { body, headers } = await http.inject(url)
		expect(body).toBe('<p>The app')
		expect(headers['cache-control']).toBe('no-cache')
		expect(headers['content-security-policy']).toContain(
			"script-src 'self';"
		)
	}
})

test('the app may reach the host of its crash reports, and no other', async () => {
	const { http, build } = await serving({
		EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1'
	})
	await build()
	const { headers } = await http.inject('/app')
	expect(headers['content-security-policy']).toContain(
		"connect-src 'self' https://localhost:8443 data: blob: https://sentry.example.com;"
	)
})

test('hashed files are precompressed and cached for good', async () => {
	const { http, build } = await serving()
	await build()
	const url = `/app/${SCRIPT}`
	const reply = await http.inject({
		url,
		headers: { 'accept-encoding': 'br' }
	})

	expect(brotliDecompressSync(reply.rawPayload).toString()).toBe('run()')
	expect(reply.headers['cache-control']).toContain('immutable')
	expect(reply.headers['content-type']).toContain('javascript')
	expect((await http.inject(url)).body).toBe('run()')
})

test('a missing or outside file is refused', async () => {
	const { http, build } = await serving()
	await build()
	const long = `${'a'.repeat(300)}.js`
	for (const path of ['gone.js', '..%2Foutside.txt', 'a%00.js', long]) {
		const { statusCode } = await http.inject(`/app/${path}`)
		expect([400, 403, 404], path).toContain(statusCode)
	}
})
