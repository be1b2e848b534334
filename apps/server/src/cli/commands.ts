import { backUp } from '#platform/backup/backup'
import type { Platform } from '#platform/platform'

import type { App } from '../app.ts'

async function runBackup(platform: Platform, args: string[]): Promise<string> {
	const [file] = args
	if (!file || args.length > 1) throw new Error('Usage: backup FILE')
	const anUpload = await platform.db
		.selectFrom('attachments')
		.select('id')
		.limit(1)
		.executeTakeFirst()
	const { rows, files } = await backUp(platform, file)
	if (anUpload && files === 0)
		throw new Error(
			`${file} holds the database but none of its uploads, which were not found. Use the same DATA_DIR and S3 settings as the server.`
		)
	return `Backed up ${rows} rows and ${files} files to ${file}. It holds personal data and this server's secret, so keep it safe.`
}

/** Runs an operator command against an open installation. */
export async function runCommand(
	platform: Platform,
	app: App,
	[name, ...args]: string[]
): Promise<string> {
	if (name === 'backup') return runBackup(platform, args)
	const command = app.commands.find(candidate => candidate.name === name)
	if (!command)
		throw new Error(
			`There is no command "${name}". For a list, use --help.`
		)
	return command.run(args)
}
