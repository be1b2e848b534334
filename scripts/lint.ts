import { exitOnSignal } from './exit-on-signal.ts'
import { bin } from './paths.ts'
import { succeeds } from './run.ts'

const CHECKS = [
	['prettier', '--check', '--log-level=warn', '.'],
	['eslint', '--max-warnings=0', '.'],
	['tsc', '-p', 'apps/server'],
	['tsc', '-p', 'apps/mobile'],
	['tsc', '-p', '.']
] as const

exitOnSignal()
for (const [name, ...args] of CHECKS) {
	const passed = await succeeds(bin(name), args)
	console.log(`${passed ? 'ok' : 'FAILED'}: ${name} ${args.join(' ')}`)
	if (!passed) process.exitCode = 1
}
