import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFile, readdir, stat, writeFile } from 'node:fs/promises'
import { get } from 'node:https'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { expect, onTestFinished, test } from 'vitest'

import { onPostgres } from '#test/database'
import { freshFolder } from '#test/platform'

const MAIN = join(import.meta.dirname, 'main.ts')

function run(args, env, cwd) {
	return new Promise(resolve =>
		execFile(
			process.execPath,
			[MAIN, ...args],
			{ env, cwd },
			(error, out, err) => resolve({ status: error?.code ?? 0, out, err })
		)
	)
}

async function serve(env) {
	const child = spawn(process.execPath, [MAIN, 'serve'], {
		env: { ...env, PORT: '0' },
		stdio: ['ignore', 'pipe', 'inherit']
	})
	onTestFinished(() => void child.kill('SIGKILL'))
	const exited = once(child, 'exit')
	const [line] = await once(createInterface(child.stdout), 'line')
	return { child, exited, url: new URL(line.match(/https:\S+\/app$/)[0]) }
}

test('--help lists the built-in commands and the features’', async () => {
	const { status, out } = await run(['--help'], {})
	expect(status).toBe(0)
	expect(out).toContain('backup FILE')
	expect(out).toContain('run-jobs daily')
})

test('a bad setting, or an empty folder, is one line and a failure', async () => {
	expect(await run(['serve'], { PORT: 'eighty' })).toEqual({
		status: 1,
		out: '',
		err: 'PORT must be a whole number from 0 to 65535.\n'
	})
	const empty = await run(['run-jobs', 'daily'], {
		DATA_DIR: await freshFolder()
	})
	expect(empty.status).toBe(1)
	expect(empty.err).toMatch(/^DATA_DIR .* holds no database.*\n$/)
	const file = join(await freshFolder(), 'file')
	await writeFile(file, '')
	const notAFolder = await run(['serve'], { DATA_DIR: file, PORT: '0' })
	expect(notAFolder.status).toBe(1)
	expect(notAFolder.err).toMatch(/^DATA_DIR cannot be used: .*\n$/)
	const flagged = await run(['serve', '--port', '3000'], {})
	expect(flagged.status).toBe(1)
	expect(flagged.err).toMatch(/^The server takes its settings from the env/)
})

test('a newer release’s folder is refused, and gains no file', async () => {
	const DATA_DIR = await freshFolder()
	await writeFile(join(DATA_DIR, 'lock'), '')
	await writeFile(join(DATA_DIR, 'release.json'), '{"format":2}')
	const { status, err } = await run(['serve'], { DATA_DIR, PORT: '0' })
	expect(status).toBe(1)
	expect(err).toMatch(/^DATA_DIR .* newer release .*\n$/)
	expect(await readdir(DATA_DIR)).toEqual(['lock', 'release.json'])
})

test.skipIf(onPostgres)(
	'it serves over TLS, takes commands running or killed, and stops cleanly',
	{ timeout: 180_000 },
	async () => {
		const folder = await freshFolder()
		const env = { DATA_DIR: join(folder, 'a-long-name-'.repeat(12)) }
		const first = await serve(env)

		const ca = await readFile(join(env.DATA_DIR, 'tls/cert.pem'))
		const [health] = await once(
			get(new URL('/health', first.url), { ca }),
			'response'
		)
		expect(health.resume().statusCode).toBe(200)
		const socket = await stat(join(env.DATA_DIR, 'operator/socket'))
		expect(socket.mode & 0o777).toBe(0o600)

		const backup = await run(['backup', 'here.tgz'], env, folder)
		expect(backup.out).toContain(join(folder, 'here.tgz'))
		expect(await run(['unknown'], env)).toMatchObject({
			status: 1,
			err: expect.stringContaining('no command "unknown"')
		})
		const restore = await run(
			['restore', 'here.tgz', '--replace'],
			env,
			folder
		)
		expect(restore.err).toContain('in use by another')
		const clash = await run(['serve'], { ...env, PORT: first.url.port })
		expect(clash.err).toBe(`PORT ${first.url.port} is already in use.\n`)

		first.child.kill('SIGKILL')
		await first.exited
		expect(await run(['run-jobs', 'daily'], env)).toMatchObject({
			status: 0
		})

		const second = await serve(env)
		second.child.kill('SIGINT')
		second.child.kill('SIGTERM')
		expect(await second.exited).toEqual([0, null])
	}
)
