import Fastify from 'fastify'
import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { createLog } from '#platform/log'
import { freshEnv, quietPlatform } from '#test/platform'

function capture() {
	const lines = []
	const log = createLog('info', { write: line => lines.push(line) })
	return { log, text: () => lines.join('') }
}

test('a request is logged by its route, never its URL or headers', async () => {
	const { log, text } = capture()
	const http = Fastify({ loggerInstance: log })
	http.get('/join/:code', () => 'ok')
	await http.inject({
		url: '/join/hush?q=hush',
		headers: { authorization: 'Bearer hush' }
	})

	expect(text()).toContain('"route":"/join/:code"')
	expect(text()).not.toContain('hush')
})

test('an error is logged without the values that it quotes', async () => {
	const { db } = await quietPlatform(await freshEnv())
	await sql`create table names (name text primary key)`.execute(db)
	const { log, text } = capture()
	const record = err => log.error({ err })

	await sql`insert into names values (${'hush'}), (${'hush'})`
		.execute(db)
		.catch(record)
	await sql`select ${'hush'}::int`.execute(db).catch(record)
	await Promise.resolve('hush').then(JSON.parse).catch(record)
	const failure = new Error('No mailbox hush@example.com')
	log.error({ err: failure }, failure.message)
	log.error(failure)
	record(new Error('Failed', { cause: new Error('<hush@example.com> gone') }))

	expect(text()).toContain('names_pkey')
	expect(text()).toContain('22P02')
	expect(text()).toContain('[address]')
	expect(text()).not.toContain('hush')
})
