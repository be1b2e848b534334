import { mkdir, readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'

import { readConfig } from '#platform/config'
import { castOf } from '#test/cast'
import { freshEnv, freshFolder } from '#test/platform'
import { startTestServer } from '#test/server'
import { upload } from '#test/uploads'

import { runCommand } from './commands.ts'
import { operate } from './operate.ts'
import { listenForOperator } from './operator-socket.ts'

const t = await startTestServer()

test('settings that lead to no installation give no backup, and start none', async () => {
	const env = await freshEnv({ empty: true })
	await expect(
		operate(readConfig(env), ['backup', join(env.DATA_DIR, 'backup.tgz')])
	).rejects.toThrow(/holds no database|names an empty database/)
	expect(await readdir(env.DATA_DIR)).toEqual([])
})

test('a backup that finds none of the uploads is a failure', async () => {
	const { params, member } = await castOf(t)
	await upload(t, member, params.schemeId)
	const { dataDir } = t.server.config
	await rm(join(dataDir, 'files'), { recursive: true })
	await expect(
		runCommand(t.server, t.app, ['backup', join(dataDir, 'backup.tgz')])
	).rejects.toThrow(/none of its uploads/)
})

test('a backup that only the server can see is a failure', async () => {
	const DATA_DIR = await freshFolder()
	await mkdir(join(DATA_DIR, 'database'))
	const server = await listenForOperator(DATA_DIR, async () => 'Backed up.')
	onTestFinished(() => server.close())
	await expect(
		operate(readConfig({ DATA_DIR }), ['backup', join(DATA_DIR, 'a.tgz')])
	).rejects.toThrow(/only it can see/)
})
