import { type SpawnOptions, spawn } from 'node:child_process'
import { once } from 'node:events'

import { ROOT } from './paths.ts'

/** Runs a program in view, ending it if this process ends first. */
export async function succeeds(
	program: string,
	args: string[],
	options?: SpawnOptions
): Promise<boolean> {
	const child = spawn(program, args, {
		cwd: ROOT,
		stdio: 'inherit',
		...options
	})
	const stop = () => child.kill('SIGINT')
	process.once('exit', stop)
	const [code] = await once(child, 'exit')
	process.off('exit', stop)
	return code === 0
}
