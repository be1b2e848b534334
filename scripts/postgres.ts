import { execFile, spawnSync } from 'node:child_process'
import { chownSync, mkdtempSync, realpathSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'

import { freePort } from './free-port.ts'
import { fromCondaForge, isRoot, onPath } from './programs.ts'
import type { Service } from './service.ts'

const NOBODY = 65534
/** With no checkpoint, so that the next start has to recover. */
const CRASH = ['pg_ctl', 'stop', '-m', 'immediate'] as const

/** PostgreSQL refuses to run as root, and others may not see root's clone. */
const ROOTS_TOOLS = '/usr/local/lib/crime-watch'

function programFolder(): string {
	const initdb =
		onPath('initdb') ??
		fromCondaForge(
			'postgresql=18',
			'initdb',
			isRoot ? ROOTS_TOOLS : undefined
		)
	return dirname(realpathSync(initdb))
}

/**
 * Starts an empty PostgreSQL on loopback. It is stopped and
 * deleted when this process exits.
 */
export async function startPostgres({
	durable
}: {
	durable: boolean
}): Promise<Service & { url: string }> {
	const programs = programFolder()
	const folder = mkdtempSync(join(tmpdir(), 'crime-watch-postgres-'))
	if (isRoot) chownSync(folder, NOBODY, NOBODY)

	const command = (program: string, ...args: string[]) =>
		[
			join(programs, program),
			['-D', folder, ...args],
			{ cwd: folder, ...(isRoot && { uid: NOBODY, gid: NOBODY }) }
		] as const
	const run = async (...given: Parameters<typeof command>) =>
		void (await promisify(execFile)(...command(...given)))

	const port = await freePort()
	const settings = [
		`port=${port}`,
		'listen_addresses=127.0.0.1',
		'unix_socket_directories=',
		'max_connections=300',
		`fsync=${durable ? 'on' : 'off'}`
	].map(setting => `-c ${setting}`)

	await run(
		'initdb',
		'-U',
		'postgres',
		'-A',
		'trust',
		'-E',
		'UTF8',
		'--locale=C.UTF-8',
		'--no-sync'
	)
	const log = join(folder, 'log')
	const start = () =>
		run('pg_ctl', 'start', '-l', log, '-o', settings.join(' '))
	await start()
	process.once('exit', () => {
		spawnSync(...command(...CRASH))
		rmSync(folder, { recursive: true })
	})
	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		start,
		stop: () => run(...CRASH)
	}
}
