import { existsSync } from 'node:fs'
import { join, resolve } from 'node:path'

import type { Config } from '#platform/config'

import { askServer } from './operator-socket.ts'

async function throughServer(
	dataDir: string,
	args: string[]
): Promise<string | undefined> {
	if (!existsSync(join(dataDir, 'database')))
		throw new Error(
			`DATA_DIR (${dataDir}) holds no database. Run this as the server's user, with its settings.`
		)
	const outcome = await askServer(dataDir, args)
	if (!outcome) return
	if (!outcome.ok) throw new Error(outcome.message)
	// Under systemd the server has a /tmp of its own, which goes when it stops.
	const [name, file = ''] = args
	if (name === 'backup' && !existsSync(file))
		throw new Error(
			`The server wrote ${file} where only it can see it. Back up to a folder that you both share.`
		)
	return outcome.message
}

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
		const answer = await throughServer(config.dataDir, args)
		if (answer !== undefined) return answer
	}
	const { withApp } = await import('./with-app.ts')
	const { runCommand } = await import('./commands.ts')
	return withApp(
		config,
		{ mustExist: Boolean(config.databaseUrl) },
		(platform, app) => runCommand(platform, app, args)
	)
}
