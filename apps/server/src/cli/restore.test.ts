import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'

import { readConfig } from '#platform/config'
import { onPostgres } from '#test/database'
import { freshEnv, freshFolder } from '#test/platform'
import { freshBucket, hasS3 } from '#test/s3'

import { operate } from './operate.ts'
import { restore } from './restore.ts'
import { startServer } from './serve.ts'

const PAT = { email: 'pat@example.com', password: 'lantern otter quay 71' }

async function serving(env) {
	const printed = []
	const server = await startServer(
		{ ...env, PORT: '0' },
		{ poll: false, print: line => printed.push(line) }
	)
	onTestFinished(() => server.close())
	async function send(url, payload, token) {
		const reply = await server.app.http.inject({
			method: payload ? 'POST' : 'GET',
			url,
			payload,
			headers: token ? { authorization: `Bearer ${token}` } : {}
		})
		expect(reply.statusCode, reply.body).toBeLessThan(300)
		return reply.json()
	}
	return { ...server, send, printed }
}

const scheme = slug => ({ name: slug, type: 'shop', town: 'Eastmere', slug })

async function schemesOfPat(server) {
	const { accessToken } = await server.send('/auth/sign-in', PAT)
	const { items } = await server.send('/me/schemes', undefined, accessToken)
	return items.map(item => item.scheme.slug)
}

test(
	'a backup taken while serving moves an embedded installation',
	{ timeout: 180_000 },
	async () => {
		const file = join(await freshFolder(), 'backup.tgz')
		const oldEnv = await freshEnv({ embedded: true })
		const old = await serving(oldEnv)
		const pat = await old.send('/auth/sign-up', {
			...PAT,
			displayName: 'Pat'
		})
		await old.platform.jobs.drain()
		const [, code] = old.printed[0].match(/code (\d{6})/)
		await old.send('/auth/verify-email', { code }, pat.accessToken)
		const { id } = await old.send(
			'/schemes',
			scheme('riverside'),
			pat.accessToken
		)
		const invite = await old.send(
			`/schemes/${id}/invites`,
			{ email: 'sam@example.com', role: 'member' },
			pat.accessToken
		)
		await old.platform.storage.put('kept/photo', Buffer.from('A photo'))
		await operate(readConfig(oldEnv), ['backup', file])
		await old.close()

		const env = {
			...(await freshEnv({ empty: true })),
			...(hasS3 && (await freshBucket()))
		}
		expect(await restore(readConfig(env), [file])).toMatch(
			/rows and 1 files.*Everyone is signed out/s
		)
		const moved = await serving(env)
		expect(await schemesOfPat(moved)).toEqual(['riverside'])
		expect(await text(await moved.platform.storage.get('kept/photo'))).toBe(
			'A photo'
		)
		// The email was still queued, and its code is sealed under the old secret.
		await moved.platform.jobs.drain()
		expect(moved.printed.join().replace(/[ -]/g, '')).toContain(invite.code)

		const { accessToken } = await moved.send('/auth/sign-in', PAT)
		await moved.send('/schemes', scheme('later'), accessToken)
		await moved.platform.storage.put('later', Buffer.from('Another'))
		await expect(
			restore(readConfig(env), [file, '--replace'])
		).rejects.toThrow(
			onPostgres ? /Stop every server/ : /in use by another/
		)
		await moved.close()

		await restore(readConfig(env), [file, '--replace'])
		const again = await serving(env)
		expect(await schemesOfPat(again)).toEqual(['riverside'])
		expect(await again.platform.storage.get('later')).toBeNull()
	}
)
