// What the npm scripts and the installed command share. These must run on
// Node 20, with nothing installed, so they are plain JavaScript.
import { spawn } from 'node:child_process'
import { existsSync, rmSync } from 'node:fs'
import { constants } from 'node:os'
import { dirname, join } from 'node:path'

const NODE_MAJOR = 24
export const ROOT = dirname(import.meta.dirname)
export const nodeIsNewEnough = parseInt(process.versions.node) >= NODE_MAJOR

// Installers talk on standard error, leaving the command's own output clean.
export const INSTALLING = { cwd: ROOT, stdio: ['ignore', 2, 2] }

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

/** Resolves if the program succeeds. Otherwise the launcher ends as it did. */
export function run(program, args, options) {
	return new Promise((resolve, reject) => {
		const child = spawn(program, args, { stdio: 'inherit', ...options })
		let interrupted = false
		function passOn(signal) {
			interrupted = true
			child.kill(signal)
		}
		for (const signal of SIGNALS) process.on(signal, passOn)
		child.on('error', reject)
		child.on('exit', (code, signal) => {
			for (const name of SIGNALS) process.off(name, passOn)
			if (code === 0 && !interrupted) resolve()
			else process.exit(code ?? 128 + constants.signals[signal])
		})
	})
}

export async function findNode() {
	if (nodeIsNewEnough) return process.execPath
	const prefix = join(ROOT, '.tools/node')
	if (!existsSync(join(prefix, 'bin/npm'))) {
		rmSync(prefix, { recursive: true, force: true })
		const create = ['create', '-qy', '-c', 'conda-forge', '-p', prefix]
		await run(
			'micromamba',
			[...create, `nodejs=${NODE_MAJOR}`],
			INSTALLING
		).catch(() => {
			console.error(
				`Crime Watch needs Node ${NODE_MAJOR} or newer (this is ${process.version}): install it, or install micromamba and run this again.`
			)
			process.exit(1)
		})
	}
	return join(prefix, 'bin/node')
}
