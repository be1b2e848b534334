import { once } from 'node:events'
import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import { connect as connectSecurely } from 'node:tls'
import { expect, test } from 'vitest'

import { freshEnv } from '#test/platform'

import { readCertificate } from './driver/client.ts'
import { startServer } from './serve.ts'

test('stopping answers the request in hand, and waits on no idle connection', async () => {
	const env = await freshEnv()
	const server = await startServer({ ...env, PORT: '0' }, { poll: false })
	const { host, port } = server.platform.config
	const address = { host, port, ca: await readCertificate(env.DATA_DIR) }
	const silent = connect(address)
	const unused = connectSecurely(address)
	await once(unused, 'session')

	const body = '{"email":"ann@example.com","password":"not the password"}'
	const busy = connectSecurely(address)
	busy.write(
		`POST /auth/sign-in HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`
	)
	await once(busy, 'readable')

	const closing = server.close()
	expect(await Promise.all([text(silent), text(unused)])).toEqual(['', ''])
	busy.write(body)
	expect(await text(busy)).toContain('HTTP/1.1 401')
	await closing
})
