import { ConfigError } from '#platform/config'

/** A bad setting is one line. Any other failure is a fault, with its stack. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
	try {
		await main()
	} catch (error) {
		console.error(error instanceof ConfigError ? error.message : error)
		process.exitCode = 1
	}
}
