import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

import {
	type Terminal,
	createTerminal
} from '../../apps/server/src/cli/driver/terminal.ts'

export interface ServerProcess {
	pid: number
	terminal: Terminal
	/** The line that said it was ready. */
	readyLine: string
	stop(signal?: NodeJS.Signals): Promise<void>
}

/** Runs Node with these settings alone, until it prints that it is ready. */
export async function startProcess(
	args: string[],
	settings: Record<string, string>,
	ready: RegExp
): Promise<ServerProcess> {
	const child = spawn(process.execPath, args, {
		env: {
			PATH: process.env.PATH,
			TMPDIR: process.env.TMPDIR,
			...settings
		},
		stdio: ['ignore', 'pipe', 'pipe']
	})
	const kill = () => child.kill('SIGKILL')
	process.once('exit', kill)
	const ended = once(child, 'close').then(
		() => void process.off('exit', kill)
	)

	const terminal = createTerminal()
	for (const input of [child.stdout, child.stderr]) {
		createInterface({ input }).on('line', terminal.print)
	}
	const readyLine = await Promise.race([
		terminal.find(line => ready.test(line)),
		ended
	])
	if (!readyLine || !child.pid) {
		throw new Error(
			`${args[0]} did not start:\n${terminal.lines.join('\n')}`
		)
	}
	return {
		pid: child.pid,
		terminal,
		readyLine,
		stop(signal = 'SIGTERM') {
			child.kill(signal)
			return ended
		}
	}
}
