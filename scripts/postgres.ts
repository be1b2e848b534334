import { execFileSync } from 'node:child_process'
import { chownSync, mkdtempSync, realpathSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import { freePort } from './free-port.ts'
import { fromCondaForge, isRoot, onPath } from './programs.ts'

const NOBODY = 65534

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
 * Starts an empty PostgreSQL on loopback and gives its URL. It is stopped and
 * deleted when this process exits.
 */
export async function startPostgres({
	durable
}: {
	durable: boolean
}): Promise<string> {
	const programs = programFolder()
	const folder = mkdtempSync(join(tmpdir(), 'crime-watch-postgres-'))
	if (isRoot) chownSync(folder, NOBODY, NOBODY)

	function run(program: string, ...args: string[]): void {
		execFileSync(join(programs, program), ['-D', folder, ...args], {
			cwd: folder,
			stdio: ['ignore', 'ignore', 'inherit'],
			...(isRoot && { uid: NOBODY, gid: NOBODY })
		})
	}

	const port = await freePort()
	const settings = [
		`port=${port}`,
		'listen_addresses=127.0.0.1',
		'unix_socket_directories=',
		'max_connections=300',
		`fsync=${durable ? 'on' : 'off'}`
	].map(setting => `-c ${setting}`)

	run(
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
	run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', settings.join(' '))
	process.once('exit', () => {
		run('pg_ctl', 'stop', '-m', 'immediate')
		rmSync(folder, { recursive: true })
	})
	return `postgres://postgres@127.0.0.1:${port}/postgres`
}
