import { existsSync } from 'node:fs'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'

import { signIn } from '@crime-watch/contract/auth'
import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { onPostgres } from '#test/database'

import { CAST_PASSWORD } from '../driver/cast.ts'
import { connect, readCertificate } from '../driver/client.ts'
import { startDemo } from './demo.ts'

async function scratch() {
	const folder = await mkdtemp(join(tmpdir(), 'crime-watch-demo-'))
	onTestFinished(() => rm(folder, { recursive: true }))
	return folder
}

async function schemesOf(server, email) {
	const certificate = await readCertificate(server.platform.config.dataDir)
	const address = { url: server.url, certificate }
	const { accessToken } = await connect(address)(signIn, {
		body: { email, password: CAST_PASSWORD }
	})
	return (await connect(address, accessToken)(listMySchemes)).items
}

// The demo always uses the embedded database.
test.skipIf(onPostgres)(
	'the demo fills its own folder once, and everyone that it lists can sign in',
	{ timeout: 240_000 },
	async () => {
		const root = await scratch()
		const real = {
			PORT: '0',
			DATA_DIR: join(root, 'real'),
			PUBLIC_URL: 'https://watch.example.com',
			// Any of these would stop the start if it were read.
			DATABASE_URL: 'unusable',
			SMTP_URL: 'unusable',
			S3_ENDPOINT: 'unusable',
			PUSH_RELAY_URL: 'unusable'
		}
		const first = await startDemo(join(root, 'demo'), real, () => {})
		await first.server.close()

		const { server, signIns } = await startDemo(
			join(root, 'demo'),
			real,
			() => {}
		)
		onTestFinished(() => server.close())
		expect(signIns).toBe(first.signIns)
		expect(server.platform.config.isPrivate).toBe(true)
		expect(existsSync(real.DATA_DIR)).toBe(false)

		for (const [email] of signIns.matchAll(/\S+@\S+/g)) {
			expect(await schemesOf(server, email)).not.toEqual([])
		}
		const officers = await schemesOf(
			server,
			/\S*nandra@\S+/.exec(signIns)[0]
		)
		expect(officers.length).toBeGreaterThanOrEqual(4)
		expect(officers.some(({ counts }) => counts.noticeboard > 0)).toBe(true)
	}
)

test('the demo leaves alone a folder that is not its own', async () => {
	const folder = await scratch()
	await expect(
		startDemo(folder, { DATA_DIR: folder }, () => {})
	).rejects.toThrow('DATA_DIR')

	await writeFile(join(folder, 'secret'), 'real')
	await expect(startDemo(folder, {}, () => {})).rejects.toThrow(
		'not the demo'
	)
	expect(await readFile(join(folder, 'secret'), 'utf8')).toBe('real')
})
