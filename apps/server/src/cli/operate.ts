import { existsSync } from 'node:fs'
import { join, resolve } from 'node:path'

import type { Config } from '#platform/config'

import { askServer } from './operator-socket.ts'

/** Runs an operator command, through the server if it holds the database. */
export async function operate(
	config: Config,
	typed: string[]
): Promise<string> {
	const [name = '', ...rest] = typed
	// The server's working folder is not the operator's.
	const args =
		name === 'backup' ? [name, ...rest.map(file => resolve(file))] : typed

	if (!config.databaseUrl) {
		const outcome = await askServer(config.dataDir, args)
		if (outcome?.ok) return outcome.message
		if (outcome) throw new Error(outcome.message)
		if (!existsSync(join(config.dataDir, 'database')))
			throw new Error(
				`DATA_DIR (${config.dataDir}) holds no database. Use the same settings as the server.`
			)
	}
	const { withApp } = await import('./with-app.ts')
	const { runCommand } = await import('./commands.ts')
	return withApp(config, {}, (platform, app) =>
		runCommand(platform, app, args)
	)
}
