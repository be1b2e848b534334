import { backUp } from '#platform/backup/backup'
import type { Platform } from '#platform/platform'

import type { App } from '../app.ts'

/** Runs an operator command against an open installation. */
export async function runCommand(
	platform: Platform,
	app: App,
	[name, ...args]: string[]
): Promise<string> {
	if (name === 'backup') {
		const [file] = args
		if (!file || args.length > 1) throw new Error('Usage: backup FILE')
		const { rows, files } = await backUp(platform, file)
		return `Backed up ${rows} rows and ${files} files to ${file}. It holds personal data and this server's secret, so keep it safe.`
	}
	const command = app.commands.find(candidate => candidate.name === name)
	if (!command)
		throw new Error(
			`There is no command "${name}". For a list, use --help.`
		)
	return command.run(args)
}
