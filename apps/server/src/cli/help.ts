import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { readConfig } from '#platform/config'

import { withApp } from './with-app.ts'

const BUILT_IN = [
	{
		usage: 'serve',
		summary: 'Serves the API, the public pages and the app.'
	},
	{
		usage: 'backup FILE',
		summary: 'Saves the database, the files and the secret to one new file.'
	},
	{
		usage: 'restore FILE [--replace]',
		summary:
			'Loads a backup, with the server stopped. --replace erases what is there.'
	}
]

/** Features declare their commands as they load, so a scratch app is built. */
export async function help(): Promise<string> {
	const scratch = await mkdtemp(join(tmpdir(), 'crime-watch-help-'))
	try {
		const declared = await withApp(
			readConfig({ DATA_DIR: scratch }),
			{},
			(_, app) => Promise.resolve(app.commands)
		)
		return [
			'Usage: crime-watch COMMAND',
			...[...BUILT_IN, ...declared].map(
				({ usage, summary }) => `  ${usage}\n      ${summary}`
			),
			'Settings come from the environment: see docs/deploy.md.'
		].join('\n\n')
	} finally {
		await rm(scratch, { recursive: true, force: true })
	}
}
