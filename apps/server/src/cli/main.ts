import { readConfig } from '#platform/config'

import { runProgram } from './run-program.ts'

// Each branch loads only what it needs, so that commands start quickly.
async function answer(args: string[]): Promise<string> {
	if (args.length === 0 || args.includes('--help') || args[0] === 'help')
		return (await import('./help.ts')).help()
	const config = readConfig(process.env)
	if (args[0] === 'restore')
		return (await import('./restore.ts')).restore(config, args.slice(1))
	return (await import('./operate.ts')).operate(config, args)
}

await runProgram(async () => {
	const args = process.argv.slice(2)
	if (args[0] === 'serve' && args.length === 1) {
		const { serveUntilStopped, startServer } = await import('./serve.ts')
		return serveUntilStopped(await startServer(process.env))
	}
	try {
		console.log(await answer(args))
	} catch (refusal) {
		console.error((refusal as Error).message)
		process.exitCode = 1
	}
})
